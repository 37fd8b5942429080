import {MAX_READINGS_PER_REQUEST} from 'domain/ingest/types';
import {MAX_UPLOAD_BYTES} from 'domain/media/keys';
import {MAX_SAMPLES_PER_DAY} from 'domain/readings/mergeSamples';
import {COUNTER_METRICS, INTERVAL_METRICS, METRICS, type Metric, type Reading} from 'domain/readings/metrics';
import {DAY_MS, floorTime, MINUTE_MS, SECOND_MS} from 'domain/time';
import {ingestReadings} from 'functions/src/ingest/ingestReadings';

import {
  countIndexEntries,
  getDocumentBytes,
  MAX_COMMIT_BYTES,
  MAX_DOCUMENT_BYTES,
  MAX_INDEX_ENTRY_COUNT,
} from '../firestoreLimits';
import {MEMORY_LIMIT_MB, type FunctionInstance} from '../functionInstance';
import {deliverJobEvents, type StressHarness} from '../harness';
import {buildImportRequests, formatEnergyFile, listImportOutcomes} from '../importFile';
import {buildCommandRequest, buildUploadRequest, sendAcceptedRequest, sendReadings} from '../requests';
import {createSite} from '../site';
import {readAllDocuments, readEnergy, readSamples} from '../storedData';
import {generateEnergy, generateReadings, tallyEnergy, tallySamples} from '../tally';
import {createPhoto, createVisit} from '../visit';

const UNTHINNED_METRICS: Metric[] = [...COUNTER_METRICS, 'fault_code'];
/** Together their fullest days exceed a commit. */
const FULL_DAY_ASSET_COUNT = 6;
/** `2026-06-16T11:00:00.000Z,0.123` and a line break. */
const FILE_ROW_BYTES = 31;

type LargestInput = (harness: StressHarness, instance: FunctionInstance) => Promise<void>;

/** Every metric of a day is at its limit, and then one request changes all those days. */
const sendFullestDays: LargestInput = async (harness, instance) => {
  const {context, clock, random, comparisons} = harness;
  const site = await createSite(harness, FULL_DAY_ASSET_COUNT);
  const start = floorTime(clock.now(), DAY_MS) - 2 * DAY_MS;
  const day = {start, end: start + DAY_MS};
  const stepMs = floorTime(DAY_MS / MAX_SAMPLES_PER_DAY, SECOND_MS);
  const getValue = (ts: number): number => (((ts - start) / stepMs) % 2 ? 0.001 : 0.002);
  const listReadings = (assetId: string, metrics: readonly Metric[]): Reading[] =>
    metrics.flatMap(metric =>
      UNTHINNED_METRICS.includes(metric)
        ? generateReadings(
            [assetId],
            metric,
            {start, end: start + MAX_SAMPLES_PER_DAY * stepMs},
            stepMs,
            getValue,
          )
        : generateReadings([assetId], metric, day, MINUTE_MS, () => random.getInteger(1, 100) / 1000),
    );
  let readingCount = 0;
  for (const assetId of site.assetIds) {
    const [readings, importedReadings] = [
      listReadings(assetId, METRICS),
      listReadings(assetId, INTERVAL_METRICS),
    ];
    await ingestReadings(context, site, importedReadings, {isImport: true});
    await sendReadings(instance, site, readings.slice(0, MAX_READINGS_PER_REQUEST));
    await sendReadings(instance, site, readings.slice(MAX_READINGS_PER_REQUEST));
    readingCount += readings.length + importedReadings.length;
  }
  await sendReadings(
    instance,
    site,
    generateReadings(site.assetIds, 'temp_c', day, DAY_MS, () => 21),
  );
  await instance.runDueTasks();
  comparisons.expectEqual('sample count', (await readSamples(harness, site)).size, readingCount);
};

/** The readings of one request are spread over many day documents. */
const sendSparseRequest: LargestInput = async (harness, instance) => {
  const site = await createSite(harness, 1);
  const [end, stepMs] = [harness.clock.now(), 10 * MINUTE_MS];
  const range = {start: end - MAX_READINGS_PER_REQUEST * stepMs, end};
  const intervals = generateEnergy(harness.random, site.assetIds, range, stepMs);
  await sendReadings(instance, site, intervals);
  await instance.runDueTasks();
  harness.comparisons.expectNumbers('samples', await readSamples(harness, site), tallySamples(intervals));
  harness.comparisons.expectNumbers('energy', await readEnergy(harness, site), tallyEnergy(intervals));
};

const importLargestFile: LargestInput = async (harness, instance) => {
  const site = await createSite(harness, 1);
  const end = harness.clock.now();
  const range = {start: end - Math.floor(MAX_UPLOAD_BYTES / FILE_ROW_BYTES - 1) * MINUTE_MS, end};
  const intervals = generateEnergy(harness.random, site.assetIds, range, MINUTE_MS);
  const {upload, start} = buildImportRequests(site, formatEnergyFile(intervals));
  await sendAcceptedRequest(instance, upload);
  await sendAcceptedRequest(instance, start);
  await deliverJobEvents(harness, instance);
  await instance.runDueTasks();
  harness.comparisons.expectEqual('imports', await listImportOutcomes(harness, site), ['done']);
  harness.comparisons.expectNumbers('energy', await readEnergy(harness, site), tallyEnergy(intervals));
};

const sendLargestFieldWork: LargestInput = async (harness, instance) => {
  const {context, clock, comparisons} = harness;
  const site = await createSite(harness, 1);
  const photo = await createPhoto(harness, await createVisit(harness, site), MAX_UPLOAD_BYTES);
  await sendAcceptedRequest(instance, buildUploadRequest(site, photo.key, photo.bytes));
  comparisons.expectEqual(
    'photo is stored',
    (await context.mediaStore.read(photo.key))?.equals(photo.bytes),
    true,
  );
  // Each character takes three bytes. A snapshot holds the text before and after an edit.
  const bodies = ['', '電'.repeat(20_000), '池'.repeat(20_000)];
  for (const section of ['wiring', 'access', 'general']) {
    for (const [index, body] of bodies.slice(1).entries()) {
      const edit = {assetId: site.assetIds[0], section, noteId: section, body, baseBody: bodies[index]};
      await sendAcceptedRequest(
        instance,
        buildCommandRequest(site, 'editNotebook', {...edit, editedAt: clock.now()}),
      );
    }
  }
};

const INPUTS = {sendFullestDays, sendSparseRequest, importLargestFile, sendLargestFieldWork};

export async function runCheck(harness: StressHarness): Promise<string> {
  const {context, comparisons} = harness;
  const limits = {
    documentBytes: MAX_DOCUMENT_BYTES,
    commitBytes: MAX_COMMIT_BYTES,
    indexEntryCount: MAX_INDEX_ENTRY_COUNT,
    memoryMb: MEMORY_LIMIT_MB,
  };
  const maxima = {documentBytes: 0, commitBytes: 0, indexEntryCount: 0, memoryMb: 0};
  for (const [name, sendInput] of Object.entries(INPUTS)) {
    comparisons.scope = `${name}: `;
    const [instance] = await Promise.all([harness.startInstance(), harness.resetServices()]);
    await sendInput(harness, instance);
    const {maxCommitBytes, peakMemoryMb} = await instance.getStatistics();
    await instance.stop();
    const documents = await readAllDocuments(context.firestore);
    const figures: typeof limits = {
      documentBytes: Math.max(...documents.map(getDocumentBytes)),
      commitBytes: maxCommitBytes,
      indexEntryCount: Math.max(...documents.map(countIndexEntries)),
      memoryMb: peakMemoryMb,
    };
    for (const key of Object.keys(limits) as (keyof typeof limits)[]) {
      comparisons.expectBetween(key, figures[key], 1, limits[key]);
      maxima[key] = Math.max(maxima[key], figures[key]);
    }
  }
  return `largest ${Object.entries(maxima)
    .map(entry => entry.join(' '))
    .join(', ')}`;
}
