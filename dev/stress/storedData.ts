import type {CollectionReference, DocumentSnapshot, Firestore} from 'firebase-admin/firestore';

import type {Alert} from 'domain/alerts/alert';
import type {Metric} from 'domain/readings/metrics';
import {unpackMetrics} from 'domain/readings/readingDay';
import {MONTH_LAYOUT, unpackRows, YEAR_LAYOUT} from 'domain/rollups/rollupDocument';
import {getAlertCollection} from 'functions/src/alerts/collections';
import {CHUNK_BYTES} from 'functions/src/media/firestoreMediaStore';
import {
  getReadingDayCollection,
  getReadingMonthCollection,
  getReadingYearCollection,
} from 'functions/src/readings/collections';
import {readDayTotals} from 'functions/src/readings/readTotals';

import type {StressHarness} from './harness';
import type {StressSite} from './site';
import {getSampleKey} from './tally';

const ALL_DATES = {firstDate: '2000-01-01', lastDate: '2099-12-31'};

/** Keyed like `tallySamples`. */
export async function readSamples({context}: StressHarness, site: StressSite): Promise<Map<string, number>> {
  const valueByKey = new Map<string, number>();
  for (const assetId of site.assetIds) {
    const {docs} = await getReadingDayCollection(context.firestore, {...site, assetId}).get();
    for (const [metric, {times, values}] of Object.entries(unpackMetrics(docs.map(day => day.data())))) {
      times.forEach((ts, index) =>
        valueByKey.set(getSampleKey(assetId, metric as Metric, ts), values[index]),
      );
    }
  }
  return valueByKey;
}

/** Keyed like `tallyEnergy`, which has no entry for a day without energy. */
export async function readEnergy({context}: StressHarness, site: StressSite): Promise<Map<string, number>> {
  const energyKwhByKey = new Map<string, number>();
  for (const assetId of [...site.assetIds, null]) {
    for (const totals of await readDayTotals(context.firestore, {...site, assetId}, ALL_DATES)) {
      const energyKwh = assetId === null ? totals.generationKwh : totals.forwardKwh;
      if (energyKwh) {
        energyKwhByKey.set(`${assetId ?? 'site'} ${totals.date}`, energyKwh);
      }
    }
  }
  return energyKwhByKey;
}

/** Returns every hourly and daily figure of the site and its assets. */
export async function readRollups({context}: StressHarness, site: StressSite): Promise<Map<string, number>> {
  const valueByKey = new Map<string, number>();
  for (const assetId of [...site.assetIds, null]) {
    for (const [layout, getCollection] of [
      [MONTH_LAYOUT, getReadingMonthCollection],
      [YEAR_LAYOUT, getReadingYearCollection],
    ] as const) {
      const collection = getCollection(context.firestore, {...site, assetId});
      const documents = (await collection.get()).docs.map(snapshot => snapshot.data());
      for (const {ts, totals} of unpackRows(documents, layout)) {
        for (const [field, value] of Object.entries(totals)) {
          valueByKey.set(`${collection.path} ${new Date(ts).toISOString()} ${field}`, value);
        }
      }
    }
  }
  return valueByKey;
}

export async function readAlerts({context}: StressHarness, {orgId}: StressSite): Promise<Alert[]> {
  return (await getAlertCollection(context.firestore, orgId).get()).docs.map(alert => alert.data());
}

async function readCollections(collections: readonly CollectionReference[]): Promise<DocumentSnapshot[]> {
  const snapshots: DocumentSnapshot[] = [];
  for (const collection of collections) {
    for (const ref of await collection.listDocuments()) {
      const [snapshot, subcollections] = await Promise.all([ref.get(), ref.listCollections()]);
      snapshots.push(...(snapshot.exists ? [snapshot] : []), ...(await readCollections(subcollections)));
    }
  }
  return snapshots;
}

/** Returns every document of the database, also those under a parent that does not exist. */
export async function readAllDocuments(firestore: Firestore): Promise<DocumentSnapshot[]> {
  return readCollections(await firestore.listCollections());
}

/** Expects the media store to hold the files `keys`, and no chunk beyond theirs. */
export async function expectFiles(
  {context, comparisons}: StressHarness,
  keys: readonly string[],
): Promise<void> {
  const {docs: manifests} = await context.firestore.collection('mediaFiles').get();
  const chunks = await context.firestore.collectionGroup('mediaChunks').select().get();
  const chunkCount = manifests.reduce((sum, file) => sum + Math.ceil(file.get('sizeBytes') / CHUNK_BYTES), 0);
  comparisons.expectEqual('stored files', manifests.map(file => file.get('key')).sort(), [...keys].sort());
  comparisons.expectEqual('stored chunk count', chunks.size, chunkCount);
}
