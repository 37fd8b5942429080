import {spawn, type ChildProcess} from 'node:child_process';

import {getPort, type Endpoints} from 'dev/endpoints';

import {PROJECT_ROOT} from './paths';

/** Starts the bundler that serves debug builds on a phone. Only its errors are printed. */
export function startMetro(endpoints: Endpoints): ChildProcess {
  const cliPath = require.resolve('@react-native-community/cli/build/bin.js');
  const options = [
    '--host',
    endpoints.host,
    '--port',
    String(getPort(endpoints, 'metro')),
    '--no-interactive',
  ];
  return spawn(process.execPath, [cliPath, 'start', ...options], {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
