import {buildTestAlert} from '__tests__/support/alerts';
import {findOfflinePattern} from 'domain/alerts/offlinePattern';

const parseTime = time => Date.parse(`2026-06-${time}Z`);

/** Each silence is `[start, end]`, newest first, on a site in Devon. The first is the alert, and is still open. */
function findPattern([[start, now], ...pastSilences], {machineType = 'solar', ...settings} = {}) {
  const alert = buildTestAlert({kind: 'offline', startedAt: parseTime(start)});
  const pastAlerts = pastSilences.map(([startedAt, resolvedAt]) =>
    buildTestAlert({
      kind: 'offline',
      resolution: 'cleared',
      startedAt: parseTime(startedAt),
      resolvedAt: parseTime(resolvedAt),
    }),
  );
  const asset = {offlineTimeoutMin: 15, isNightStandbyEnabled: false, ...settings};
  const site = {lat: 50.7, lng: -3.5};
  return findOfflinePattern(
    {alert, assetAlerts: [alert, ...pastAlerts], asset, machineType, site},
    parseTime(now),
  );
}

const DUSK = [['16T20:30', '16T23:00']];
const HALF_HOURLY = [
  ['16T11:30', '16T12:00'],
  ['16T11:00', '16T11:30'],
];

it('offers night standby for a solar asset that went silent at dusk', () => {
  expect(findPattern(DUSK)).toMatchObject({settings: {isNightStandbyEnabled: true}});
});

it('offers a timeout that outlasts one missed report of a slow logger', () => {
  expect(findPattern([['16T12:00', '16T12:20'], ...HALF_HOURLY])).toMatchObject({
    settings: {offlineTimeoutMin: 75},
  });
});

it.each([
  {name: 'a turbine at dusk', silences: DUSK, settings: {machineType: 'wind'}},
  {name: 'silence that outlasts the night', silences: [['16T20:30', '17T09:00']]},
  {name: 'silence from noon', silences: [['16T12:00', '16T12:20']]},
  {
    name: 'a slow logger that is silent for much longer',
    silences: [['16T12:00', '16T15:00'], ...HALF_HOURLY],
  },
  {
    name: 'a timeout that is long enough already',
    silences: [['16T12:00', '16T12:20'], ...HALF_HOURLY],
    settings: {offlineTimeoutMin: 75},
  },
  {
    name: 'separate outages',
    silences: [
      ['16T12:00', '16T12:20'],
      ['15T11:00', '15T12:00'],
      ['14T11:00', '14T12:00'],
    ],
  },
])('offers nothing for $name', ({silences, settings}) => {
  expect(findPattern(silences, settings)).toBeNull();
});
