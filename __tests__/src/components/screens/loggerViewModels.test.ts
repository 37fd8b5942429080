import {buildTestAsset} from '__tests__/support/sites';
import {fromWallClockMs} from 'domain/time';
import {buildMeterRows} from 'src/components/screens/AssetLive/meterViewModel';
import {createMappingValues, describeResult} from 'src/components/screens/ChannelMapping/viewModel';
import {listLoggerSettings} from 'src/components/screens/DataSources/loggerSettings';
import {buildRejectionRows} from 'src/components/screens/DataSources/rejectionsViewModel';

const UTC_OFFSETS = [{from: 0, offsetMin: 0}];

function buildChannel(name, unit, value = 0) {
  return {id: name, name, unit, isSentOnChange: false, latestSample: {ts: 0, value}, mapping: null};
}

it.each([
  ['sensor.pv', 'W', {metric: 'power_kw', unit: 'W'}],
  ['sensor.grid_export', 'kWh', {metric: 'export_energy_kwh', unit: 'kWh'}],
  ['sensor.humidity', '%', {metric: null}],
  ['emontx.power1', null, {metric: null, unit: null}],
])('suggests a mapping for %s only from its stated unit', (name, unit, expectedValues) => {
  expect(createMappingValues(buildChannel(name, unit), [])).toMatchObject(expectedValues);
});

it('shows the direction that a reversed sign gives', () => {
  const meter = buildTestAsset({name: 'Grid', type: 'meter', meterRole: 'grid'});
  const values = {assetId: meter.id, metric: 'power_kw', unit: 'W', isInverted: true};

  expect(describeResult(buildChannel('grid', 'W', 2500), values, [meter]).message).toBe(
    'Grid would show: Exporting 2.5 kW',
  );
});

it('gives every logger the key and the address without a route', () => {
  const settings = listLoggerSettings({key: 'secret', readingsUrl: 'https://example.net/ingest/v1/readings'});

  expect(settings.map(({snippets}) => snippets.map(({code}) => code).join('\n'))).toEqual(
    Array(4).fill(expect.stringMatching(/https:\/\/example\.net\/ingest["\n][^]*secret/)),
  );
});

it('words a channel’s rejection for a manager', () => {
  const reason =
    'power_kw 4200 is over 3 times the asset’s capacity of 5.5 kW. If the value is in watts, divide it.';
  const rejection = {keyId: 'k', subject: 'pv', channelId: 'pv', reason, count: 2, lastAt: 0};

  expect(buildRejectionRows([rejection], [{id: 'k', name: 'Loft'}], UTC_OFFSETS, 0)).toMatchObject([
    {
      reason:
        'Power of 4,200 kW is over 3 times the asset’s capacity of 5.5 kW. Check the channel’s unit and sign.',
      context: 'Loft · 2 times · just now',
    },
  ]);
});

it('shows no rise across a meter replacement', () => {
  const readings = [550, 500, 130, 100].map((kwh, index) => ({
    ts: 4 - index,
    valuesKwh: {energy_kwh: kwh},
    isNewMeter: kwh === 500,
  }));

  expect(buildMeterRows(readings, 'generation', UTC_OFFSETS).map(({registers}) => registers[0].rise)).toEqual(
    ['+50.0 kWh', null, '+30.0 kWh', null],
  );
});

it('titles a reading of one register with its value', () => {
  const readings = [{ts: 0, valuesKwh: {energy_kwh: 4384.1}, isNewMeter: false}];

  expect(buildMeterRows(readings, 'generation', UTC_OFFSETS)).toMatchObject([
    {title: '4,384.1 kWh', lines: ['1 Jan 1970, 00:00']},
  ]);
});

it('reads a time at the site on the day that its clocks change', () => {
  const utcOffsets = [...UTC_OFFSETS, {from: Date.parse('2026-03-29T01:00Z'), offsetMin: 60}];

  expect(fromWallClockMs(utcOffsets, Date.parse('2026-03-29T09:00Z'))).toBe(Date.parse('2026-03-29T08:00Z'));
});
