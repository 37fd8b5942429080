import {execFileSync} from 'node:child_process';

import {buildCurlExample} from 'src/components/screens/DataSources/viewModel';

const NEW_KEY = {key: 'abc123', readingsUrl: 'https://example.test/ingest/v1/readings'};
const NOW = Date.parse('2026-06-16T11:00:00.250Z');

/** Returns the arguments that a shell passes to curl, which is replaced by a function that prints them. */
function parseArguments(command) {
  const script = `curl() { printf '%s\\0' "$@"; }\n${command}`;
  return execFileSync('sh', ['-c', script], {encoding: 'utf8'}).split('\0').slice(0, -1);
}

it('passes the address, the key and a reading for each source ID to curl', () => {
  const curlArguments = parseArguments(buildCurlExample(NEW_KEY, ['inv-1', 'inv-2'], NOW));

  expect([...curlArguments.slice(0, -1), JSON.parse(curlArguments.at(-1))]).toEqual([
    NEW_KEY.readingsUrl,
    '-H',
    'Authorization: Bearer abc123',
    '-H',
    'Content-Type: application/json',
    '-d',
    {
      readings: ['inv-1', 'inv-2'].map(sourceId => ({
        sourceId,
        ts: '2026-06-16T11:00:00Z',
        metric: 'power_kw',
        value: 0,
      })),
    },
  ]);
});

it.each(["Bob's roof", '$(echo a) `echo b` $HOME', 'a"b\\c; d!', "'\\''"])(
  'keeps the source ID %s as text',
  sourceId => {
    const body = parseArguments(buildCurlExample(NEW_KEY, [sourceId], NOW)).at(-1);

    expect(JSON.parse(body).readings[0].sourceId).toBe(sourceId);
  },
);
