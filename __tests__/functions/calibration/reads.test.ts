import {createTestServer} from '__tests__/support/testServer';
import {createFleet} from 'dev/benchmark/fleet';
import {storeHistory} from 'dev/benchmark/readings';
import {HOUR_MS} from 'domain/time';
import {readCalibrationSamples} from 'functions/src/calibration/readCalibrationData';
import {readRollupSite} from 'functions/src/rollups/readRollupInput';

it('reads the days of an asset, its sensor and at most 12 peers, however large the site is', async () => {
  const server = await createTestServer();
  const {context, clock, countOperations} = server;
  const [site] = (await createFleet(context, {siteCount: 1, assetsPerSite: 40})).sites;
  await storeHistory(server, 'seed', site, {durationMs: 2 * HOUR_MS, intervalMs: HOUR_MS});
  const stored = await readRollupSite(context, site);
  const range = {start: clock.now() - 2 * HOUR_MS, end: clock.now()};

  const {readCount} = await countOperations(() =>
    readCalibrationSamples(context.firestore, stored, stored.assets.slice(-1), range),
  );

  expect(readCount).toBeLessThanOrEqual(14);
});
