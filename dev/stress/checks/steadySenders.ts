import {setTimeout as sleep} from 'node:timers/promises';

import {groupBy} from 'domain/groupBy';
import type {Reading} from 'domain/readings/metrics';
import {LIVE_ROLLUP_DELAY_MS} from 'domain/readings/readingDay';
import {HOUR_MS, MINUTE_MS, type TimeRange} from 'domain/time';
import {getAssetCollection} from 'functions/src/collections';

import {runRecovery, type StressHarness} from '../harness';
import {runKillPoints} from '../killPoints';
import {sendReadings} from '../requests';
import {createSite, type StressSite} from '../site';
import {readEnergy, readSamples} from '../storedData';
import {generateEnergy, generateReadings, tallyEnergy, tallySamples} from '../tally';

/** The first logger has most assets, so its requests are cached and take two commits. Each other has one. */
const SHARED_ASSET_COUNT = 18;
const ASSET_COUNT = 21;
const HISTORY_MS = HOUR_MS;
const ROUND_MS = 4 * MINUTE_MS;
const ROUND_COUNT = 40;
/** Spreads the requests over the time in which a rollup claims the days and saves the tails. */
const MAX_SEND_DELAY_MS = 300;
/** Several readings a minute compete for the one that is kept, also across a request's end. */
const POWER_STEP_MS = 48_000;

function generateSteadyReadings(
  {random}: StressHarness,
  {assetIds}: StressSite,
  range: TimeRange,
): Reading[] {
  return [
    ...generateEnergy(random, assetIds, range, MINUTE_MS),
    ...generateReadings(assetIds, 'power_kw', range, POWER_STEP_MS, () => random.getInteger(200, 1800) / 100),
  ];
}

/** Advances the clock by `durationMs`, and returns the readings of that time. */
function generateNextReadings(harness: StressHarness, site: StressSite, durationMs: number): Reading[] {
  const start = harness.clock.now();
  harness.clock.advance(durationMs);
  return generateSteadyReadings(harness, site, {start, end: start + durationMs});
}

/** Only the days are read, so a sample that is left in a tail is a difference. */
async function verifyStored(
  harness: StressHarness,
  site: StressSite,
  readings: readonly Reading[],
): Promise<void> {
  const {comparisons, context} = harness;
  const intervals = readings.filter(({metric}) => metric === 'energy_kwh');
  comparisons.expectNumbers('samples', await readSamples(harness, site), tallySamples(readings));
  comparisons.expectNumbers('energy', await readEnergy(harness, site), tallyEnergy(intervals));
  const {docs} = await getAssetCollection(context.firestore, site.orgId).get();
  comparisons.expectBetween(
    'assets with a tail',
    docs.filter(asset => asset.data().tail).length,
    1,
    Infinity,
  );
}

/** Loggers post while rollups save their tails. Now and then one resends, or reaches the other process. */
async function runConcurrentRollups(harness: StressHarness): Promise<string> {
  const {random} = harness;
  const instances = await Promise.all([harness.startInstance(), harness.startInstance()]);
  const site = await createSite(harness, ASSET_COUNT);
  const readings = generateNextReadings(harness, site, HISTORY_MS);
  await sendReadings(instances[0], site, readings);
  for (let round = 0; round < ROUND_COUNT; round++) {
    const newReadings = generateNextReadings(harness, site, ROUND_MS);
    readings.push(...newReadings);
    const batches = groupBy(newReadings, ({sourceId}) =>
      Math.max(site.assetIds.indexOf(sourceId), SHARED_ASSET_COUNT - 1),
    );
    const sendBatch = async (batch: Reading[]): Promise<void> => {
      await sleep(random.getInteger(0, MAX_SEND_DELAY_MS));
      for (let copyCount = random.getInteger(0, 9) === 0 ? 2 : 1; copyCount > 0; copyCount--) {
        await sendReadings(instances[random.getInteger(0, 5) === 0 ? 1 : 0], site, batch);
      }
    };
    await Promise.all([instances[1].runDueTasks(), ...[...batches.values()].map(sendBatch)]);
  }
  await runRecovery(harness, instances[0]);
  await verifyStored(harness, site, readings);
  return `${readings.length} readings beside ${ROUND_COUNT} runs of the scheduler`;
}

/** The kill can hit a live request, or the rollup that saves its tails. */
function runKills(harness: StressHarness): Promise<string> {
  return runKillPoints(harness, async setUpInstance => {
    const site = await createSite(harness, SHARED_ASSET_COUNT);
    const history = generateNextReadings(harness, site, HISTORY_MS);
    await sendReadings(setUpInstance, site, history);
    await setUpInstance.runDueTasks();
    const readings = generateNextReadings(harness, site, ROUND_MS);
    return {
      async runWork(instance) {
        await sendReadings(instance, site, readings);
        harness.clock.advance(LIVE_ROLLUP_DELAY_MS);
        await instance.runDueTasks();
      },
      verifyOutcome: () => verifyStored(harness, site, [...history, ...readings]),
    };
  });
}

export async function runCheck(harness: StressHarness): Promise<string> {
  return `${await runConcurrentRollups(harness)}; ${await runKills(harness)}`;
}
