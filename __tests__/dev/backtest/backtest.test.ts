import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {simulateSolarRows, SOLAR_MODEL} from '__tests__/support/modelSeries';

const START = Date.parse('2026-06-01T00:00:00Z');
const FAULT_DAY_INDEX = 10;

function runBacktest(rows) {
  const directory = mkdtempSync(path.join(tmpdir(), 'backtest-'));
  const [asset, input, output] = ['asset.json', 'in.csv', 'out.csv'].map(name => path.join(directory, name));
  const {lat, lng, timezone} = SOLAR_MODEL.site;
  const lines = rows.map(({ts, ...values}) => [new Date(ts).toISOString(), ...Object.values(values)].join());
  try {
    writeFileSync(asset, JSON.stringify({type: 'solar', capacity_kw: 10, lat, lng, timezone}));
    writeFileSync(input, ['timestamp,power_kw,poa_irradiance_w_m2', ...lines].join('\n'));
    execFileSync('npm', [
      'run',
      '--silent',
      'backtest',
      '--',
      '--asset',
      asset,
      '--input',
      input,
      '--output',
      output,
    ]);
    return readFileSync(output, 'utf8').trim().split('\n');
  } finally {
    rmSync(directory, {recursive: true});
  }
}

describe('an array at 90% of its nameplate that loses 30% on its last day', () => {
  const rows = simulateSolarRows({start: START, dayCount: FAULT_DAY_INDEX + 1}, day => ({
    powerFactor: day === FAULT_DAY_INDEX ? 0.63 : 0.9,
  }));
  let header, results;

  beforeAll(() => {
    const lines = runBacktest(rows);
    header = lines[0];
    results = lines.slice(1).map(line => line.split(','));
  }, 120_000);

  it('has one output row for each input row', () => {
    expect(header).toBe('timestamp,expected_power_kw,alert_active');
    expect(results.map(([timestamp]) => Date.parse(timestamp))).toEqual(rows.map(({ts}) => ts));
  });

  it('expects the calibrated power during the fault', () => {
    const noonIndex = FAULT_DAY_INDEX * 48 + 22;

    expect(rows[noonIndex].power_kw / Number(results[noonIndex][1])).toBeCloseTo(0.7, 2);
  });

  it('raises its first alert on the day of the fault', () => {
    const firstAlertIndex = results.findIndex(([, , alertActive]) => alertActive === '1');

    expect(Math.floor(firstAlertIndex / 48)).toBe(FAULT_DAY_INDEX);
  });
});
