import {createRoofSite} from '__tests__/support/alertFlow';
import {toReadings} from '__tests__/support/monitoredSite';
import {createTestClient} from '__tests__/support/testClient';
import {MAX_SAMPLES_PER_DAY} from 'domain/readings/mergeSamples';
import {unpackMetric} from 'domain/readings/readingDay';
import {SECOND_MS} from 'domain/time';
import {createSeriesReader} from 'src/networking/readings';

it.each([
  ['@firebase/auth', /\/rn\/index\.js$/],
  ['@firebase/firestore', /\.rn\.js$/],
])('loads the React Native build of %s', (packageName, expectedPath) => {
  expect(require.resolve(packageName)).toMatch(expectedPath);
});

it('decodes a packed field that has the maximum sample count', async () => {
  const site = await createRoofSite();
  const date = '2026-06-10';
  const readings = Array.from({length: MAX_SAMPLES_PER_DAY}, (_, index) =>
    toReadings({roof: {fault_code: index}}, Date.parse(date) + index * SECOND_MS),
  ).flat();
  await site.ingest(readings);
  const {backend} = await createTestClient(site, {user: site.viewer});
  const reader = createSeriesReader({...backend, orgId: site.orgId}, {...site.address, assetId: 'roof'});

  const days = await reader.readDays({firstId: date, lastId: date});

  expect(unpackMetric(days, 'fault_code').values).toEqual(readings.map(({value}) => value));
});
