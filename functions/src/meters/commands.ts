import type {Firestore, Transaction} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import {CommandError} from 'domain/commands/commandError';
import type {meterCommands} from 'domain/commands/meters';
import {EARLIEST_READING_TIME, MAX_CLOCK_LEAD_MIN} from 'domain/ingest/validateReadings';
import {findMeterValueError, MIN_METER_VALUE_KWH, type RegisterHistory} from 'domain/meters/meterReadings';
import {addUnsavedSamples} from 'domain/readings/assetTail';
import {COUNTER_METRICS, type CounterMetric, type Reading} from 'domain/readings/metrics';
import {createReadingDay, unpackMetric} from 'domain/readings/readingDay';
import {toSamples} from 'domain/readings/series';
import {floorTime, getUtcDate, MINUTE_MS, type EpochMs} from 'domain/time';
import {readAsset} from 'functions/src/assets/readAsset';
import type {CommandHandlers, MemberCommandContext} from 'functions/src/commands/handler';
import {ingestReadings} from 'functions/src/ingest/ingestReadings';
import {getReadingDayCollection} from 'functions/src/readings/collections';
import {deleteReadingRange} from 'functions/src/readings/deleteReadings';
import {getAssetOwner, sortDays} from 'functions/src/readings/readDays';
import {requestSiteRollup} from 'functions/src/rollups/rollupState';

/** The day of a reading and the nearest other one. */
const NEIGHBOUR_DAY_COUNT = 2;

type MeterValues = Record<CounterMetric, number | null>;

interface Entry {
  /** The input field under which an error is shown. */
  field: string;
  reading: Reading;
  history: RegisterHistory;
}

async function readHistory(
  firestore: Firestore,
  transaction: Transaction,
  asset: Asset,
  metric: CounterMetric,
  ts: EpochMs,
): Promise<RegisterHistory> {
  const date = getUtcDate(ts);
  const counterDays = getReadingDayCollection(firestore, getAssetOwner(asset))
    .where('energyMetrics', 'array-contains', metric)
    .limit(NEIGHBOUR_DAY_COUNT);
  const snapshots = await Promise.all([
    transaction.get(counterDays.where('id', '<=', date).orderBy('id', 'desc')),
    transaction.get(counterDays.where('id', '>=', date).orderBy('id')),
  ]);
  const days = sortDays(snapshots.flatMap(({docs}) => docs.map(day => addUnsavedSamples(day.data(), asset))));
  return {
    samples: toSamples(unpackMetric(days, metric)),
    replacementTimes: days.flatMap(day => day.meterReplacementTimes),
  };
}

function getReadingTime({clock}: MemberCommandContext, ts: EpochMs): EpochMs {
  if (ts < EARLIEST_READING_TIME || ts > clock.now() + MAX_CLOCK_LEAD_MIN * MINUTE_MS) {
    throw new CommandError(
      'invalid-argument',
      'Choose a time that has passed, from the year 2000 on.',
      'time',
    );
  }
  return floorTime(ts, MINUTE_MS);
}

/** Returns an entry for each register in `values` that was read. */
function readEntries(
  {firestore}: MemberCommandContext,
  transaction: Transaction,
  asset: Asset,
  {fieldName, values, ts}: {fieldName: string; values: MeterValues; ts: EpochMs},
): Promise<Entry[]> {
  const entries = COUNTER_METRICS.flatMap(metric => {
    const value = values[metric];
    return value === null ? [] : {metric, value: Math.max(value, MIN_METER_VALUE_KWH)};
  }).map(async ({metric, value}) => ({
    field: `${fieldName}.${metric}`,
    reading: {sourceId: asset.sourceId, metric, ts, value},
    history: await readHistory(firestore, transaction, asset, metric, ts),
  }));
  return Promise.all(entries);
}

function assertAnyValue(entries: readonly Entry[]): void {
  if (entries.length === 0) {
    throw new CommandError('invalid-argument', 'Enter the number that the meter shows.');
  }
}

function assertPlausible(entries: readonly Entry[], asset: Asset, newReplacementTimes: EpochMs[] = []): void {
  for (const {field, reading, history} of entries) {
    const replacementTimes = [...history.replacementTimes, ...newReplacementTimes];
    const message = findMeterValueError(reading, {...history, replacementTimes}, asset.capacityKw);
    if (message !== null) {
      throw new CommandError('invalid-argument', message, field);
    }
  }
}

function assertReadManually({isReadManually}: Asset): void {
  if (!isReadManually) {
    throw new CommandError('failed-precondition', 'This asset gets its readings from a logger.');
  }
}

/** Checks a command once, and stores the readings that it yields. Storing them again changes nothing. */
async function storeReadings(
  context: MemberCommandContext,
  assetId: string,
  prepareReadings: (transaction: Transaction, asset: Asset) => Promise<Reading[]>,
): Promise<null> {
  const {siteId, readings} = await context.runOnce(async transaction => {
    const asset = await readAsset(context, transaction, assetId);
    return {siteId: asset.siteId, readings: await prepareReadings(transaction, asset)};
  });
  await ingestReadings(context, {orgId: context.orgId, siteId}, readings, {isImport: true});
  return null;
}

/** A reading that was entered in the minute of the replacement is the old meter's, and must not be overwritten. */
function listDisplacedReadings(entries: readonly Entry[]): Reading[] {
  return entries.flatMap(({reading, history}) => {
    const stored = history.samples.find(({ts}) => ts === reading.ts);
    return stored && !history.replacementTimes.includes(reading.ts)
      ? {...reading, ts: reading.ts - MINUTE_MS, value: stored.value}
      : [];
  });
}

export const meterCommandHandlers: CommandHandlers<typeof meterCommands> = {
  saveMeterReading: (context, {assetId, values, ...input}) =>
    storeReadings(context, assetId, async (transaction, asset) => {
      assertReadManually(asset);
      const ts = getReadingTime(context, input.ts);
      const entries = await readEntries(context, transaction, asset, {fieldName: 'values', values, ts});
      assertAnyValue(entries);
      assertPlausible(entries, asset);
      return entries.map(({reading}) => reading);
    }),

  replaceMeter: (context, {assetId, values, finalValues, ...input}) =>
    storeReadings(context, assetId, async (transaction, asset) => {
      if (asset.sourceId === '' || asset.counterKind !== 'lifetime') {
        throw new CommandError('failed-precondition', 'This asset has no meter that keeps a running total.');
      }
      const ts = getReadingTime(context, input.ts);
      const owner = getAssetOwner(asset);
      const dayRef = getReadingDayCollection(context.firestore, owner).doc(getUtcDate(ts));
      const [firstEntries, finalEntries, daySnapshot] = await Promise.all([
        readEntries(context, transaction, asset, {fieldName: 'values', values, ts}),
        readEntries(context, transaction, asset, {
          fieldName: 'finalValues',
          values: finalValues,
          ts: ts - MINUTE_MS,
        }),
        transaction.get(dayRef),
      ]);
      const entries = [...finalEntries, ...firstEntries];
      assertAnyValue(firstEntries);
      assertPlausible(entries, asset, [ts]);

      const stored = daySnapshot.data();
      const day = stored && !stored.isDerived ? stored : createReadingDay(owner, dayRef.id);
      const meterReplacementTimes = [...new Set([...day.meterReplacementTimes, ts])].sort((a, b) => a - b);
      transaction.set(dayRef, {...day, meterReplacementTimes});
      requestSiteRollup(context, transaction, asset, [dayRef.id]);
      return [...listDisplacedReadings(firstEntries), ...entries.map(({reading}) => reading)];
    }),

  async deleteMeterReading(context, {assetId, ts}) {
    const address = await context.runOnce(async transaction => {
      const asset = await readAsset(context, transaction, assetId);
      assertReadManually(asset);
      return {id: assetId, orgId: asset.orgId, siteId: asset.siteId};
    });
    await deleteReadingRange(context, address, {start: ts, end: ts + 1}, COUNTER_METRICS);
    return null;
  },
};
