import {createRange} from 'dev/benchmark/fleet';
import type {Reading} from 'domain/readings/metrics';
import {HOUR_MS, MINUTE_MS, SECOND_MS, type EpochMs, type TimeRange} from 'domain/time';
import {getAssetCollection} from 'functions/src/collections';
import {requestSiteRollup} from 'functions/src/rollups/rollupState';

import type {FunctionInstance} from '../functionInstance';
import {runRecovery, type StressHarness} from '../harness';
import type {Random} from '../random';
import {buildReadingsRequest, sendReadings, sendRequest} from '../requests';
import {addOverheatRules, createSite, OVERHEAT_THRESHOLD_C, type StressSite} from '../site';
import {readAlerts, readEnergy, readRollups, readSamples} from '../storedData';
import {countKeys, generateEnergy, generateReadings, tallyEnergy, tallySamples} from '../tally';

const SENDER_COUNT = 20;
/** More than one commit takes, so that a request can lose a conflict for only some of its assets. */
const ASSET_COUNT = 24;
const ROUND_COUNT = 4;
const ROUND_MS = 20 * MINUTE_MS;
const HISTORY_MS = 26 * HOUR_MS;
const ENERGY_STEP_MS = 5 * MINUTE_MS;
/** Several readings a minute compete for the one that is kept. */
const LIVE_STEP_MS = 20 * SECOND_MS;

/** Returns a lifetime counter at the start and end of each of one asset's `intervals`. */
function toCounterReadings(intervals: readonly Reading[]): Reading[] {
  let counterKwh = 50_000;
  return [
    {...intervals[0], value: counterKwh},
    ...intervals.map(interval => ({
      ...interval,
      ts: interval.ts + ENERGY_STEP_MS,
      value: (counterKwh += interval.value),
    })),
  ];
}

/** The temperature is above the threshold in every second round, the last included, so alerts open and clear. */
function generateLiveReadings(random: Random, {assetIds}: StressSite, range: TimeRange): Reading[] {
  const getTempC = (ts: EpochMs): number =>
    OVERHEAT_THRESHOLD_C +
    random.getInteger(5, 20) * (Math.floor((ts - range.start) / ROUND_MS) % 2 ? 1 : -1);
  return [
    ...generateReadings(assetIds, 'temp_c', range, LIVE_STEP_MS, getTempC),
    ...generateReadings(assetIds, 'power_kw', range, LIVE_STEP_MS, () => random.getInteger(200, 1800) / 100),
  ];
}

/**
 * Returns each round's batches. Every reading is in one to three: in the round of its time, or for some
 * in a later one.
 */
function planBatches(random: Random, readings: readonly Reading[], start: EpochMs): Reading[][][] {
  const rounds = createRange(ROUND_COUNT).map(() => createRange(SENDER_COUNT).map((): Reading[] => []));
  for (const reading of random.shuffleItems(readings)) {
    const firstRound = Math.min(ROUND_COUNT - 1, Math.max(0, Math.floor((reading.ts - start) / ROUND_MS)));
    for (let copyCount = random.getInteger(1, 3); copyCount > 0; copyCount--) {
      const round =
        random.getInteger(0, 3) === 0 ? random.getInteger(firstRound, ROUND_COUNT - 1) : firstRound;
      rounds[round][random.getInteger(0, SENDER_COUNT - 1)].push(reading);
    }
  }
  return rounds;
}

/** Sends again after a 503, as a logger does. Resolves with the number of retries. */
async function sendBatch(instance: FunctionInstance, site: StressSite, batch: Reading[]): Promise<number> {
  const {status, text} = await sendRequest(instance, buildReadingsRequest(site, batch));
  if (status === 200 && JSON.parse(text).acceptedCount === batch.length) {
    return 0;
  }
  if (status !== 503) {
    throw new Error(`A batch of ${batch.length} readings got status ${status}: ${text.slice(0, 300)}`);
  }
  await sendReadings(instance, site, batch);
  return 1;
}

async function verifyAlerts(harness: StressHarness, site: StressSite): Promise<number> {
  const alerts = await readAlerts(harness, site);
  const unresolvedAlerts = alerts.filter(({isResolved}) => !isResolved);
  const assets = await getAssetCollection(harness.context.firestore, site.orgId).get();
  harness.comparisons.expectNumbers(
    'unresolved alerts of a rule',
    countKeys(unresolvedAlerts.map(({key}) => key)),
    countKeys(site.assetIds.map(assetId => `${assetId}-overheat`)),
  );
  harness.comparisons.expectEqual(
    'alerts that the assets list',
    assets.docs.flatMap(asset => asset.data().unresolvedAlerts.map(({id}) => id)).sort(),
    unresolvedAlerts.map(({id}) => id).sort(),
  );
  return alerts.length;
}

async function verifyRecomputation(
  harness: StressHarness,
  instance: FunctionInstance,
  site: StressSite,
): Promise<void> {
  const {context, comparisons} = harness;
  const rollups = await readRollups(harness, site);
  const batch = context.firestore.batch();
  for (const name of ['readingMonths', 'readingYears']) {
    (await context.firestore.collectionGroup(name).select().get()).docs.forEach(({ref}) => batch.delete(ref));
  }
  requestSiteRollup(context, batch, site);
  await batch.commit();
  await instance.runDueTasks();
  comparisons.expectNumbers('rollups against a recomputation', rollups, await readRollups(harness, site));
}

export async function runCheck(harness: StressHarness): Promise<string> {
  const {clock, random, comparisons} = harness;
  const instances = await Promise.all([harness.startInstance(), harness.startInstance()]);
  const site = await createSite(harness, ASSET_COUNT, index => (index % 2 ? {counterKind: 'lifetime'} : {}));
  await addOverheatRules(site);
  const start = clock.now();
  const end = start + ROUND_COUNT * ROUND_MS;
  const intervalsByAsset = site.assetIds.map(assetId =>
    generateEnergy(random, [assetId], {start: start - HISTORY_MS, end}, ENERGY_STEP_MS),
  );
  const readings = [
    ...intervalsByAsset.flatMap((intervals, index) => (index % 2 ? toCounterReadings(intervals) : intervals)),
    ...generateLiveReadings(random, site, {start, end}),
  ];

  let retryCount = 0;
  for (const batches of planBatches(random, readings, start)) {
    clock.advance(ROUND_MS);
    const [retryCounts] = await Promise.all([
      Promise.all(batches.map((batch, index) => sendBatch(instances[index % 2], site, batch))),
      instances[0].runDueTasks().then(() => instances[1].runDueTasks()),
    ]);
    retryCount += retryCounts.filter(Boolean).length;
  }
  await runRecovery(harness, instances[0]);

  comparisons.expectNumbers('samples', await readSamples(harness, site), tallySamples(readings));
  comparisons.expectNumbers('energy', await readEnergy(harness, site), tallyEnergy(intervalsByAsset.flat()));
  const alertCount = await verifyAlerts(harness, site);
  await verifyRecomputation(harness, instances[0], site);
  return `${readings.length} readings in ${ROUND_COUNT * SENDER_COUNT} requests, ${retryCount} sent again, ${alertCount} alerts`;
}
