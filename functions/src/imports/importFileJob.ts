import type {DocumentReference} from 'firebase-admin/firestore';

import {CommandError} from 'domain/commands/commandError';
import {concatArrays} from 'domain/concatArrays';
import {buildImportKey} from 'domain/imports/keys';
import type {FileImport} from 'domain/imports/types';
import {MAX_READINGS_PER_REQUEST} from 'domain/ingest/types';
import type {Reading} from 'domain/readings/metrics';
import {countTimesBefore, sliceSeries} from 'domain/readings/series';
import {DAY_MS, MINUTE_MS, type EpochMs} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import {ingestReadings} from 'functions/src/ingest/ingestReadings';
import {enqueueJob, type JobDefinition} from 'functions/src/jobs/job';

import {getImportCollection} from './collections';
import {readImportFile, type ImportedColumn} from './readImportFile';
import {readUpload} from './readUpload';
import {removeReplacedSamples} from './replacedSamples';
import {summariseImport} from './summariseImport';

/** Bounds the day documents of a chunk, so that a sparse file reports progress too. */
const MAX_CHUNK_MS = 192 * DAY_MS;
/** No further chunk starts after this much of a run, which is well within the function's timeout. */
const TIME_LIMIT_MS = 5 * MINUTE_MS;
const INTERRUPTED_REASON = 'The server couldn’t store the whole file. Import it again to add the rest.';

interface ImportAddress {
  orgId: string;
  importId: string;
}

function getImportRef(
  {firestore}: ServerContext,
  {orgId, importId}: ImportAddress,
): DocumentReference<FileImport> {
  return getImportCollection(firestore, orgId).doc(importId);
}

/** Returns the next readings from `start` on, the time up to which they go, and the progress after them. */
function selectChunk(
  columns: readonly ImportedColumn[],
  sourceId: string,
  start: EpochMs,
): {readings: Reading[]; end: EpochMs; progress: number} {
  const countAllBefore = (ts: EpochMs): number =>
    columns.reduce((sum, column) => sum + countTimesBefore(column.series.times, ts), 0);
  const findTimeAfter = (sampleCount: number): EpochMs =>
    Math.min(
      ...columns.map(
        ({series}) => series.times[countTimesBefore(series.times, start) + sampleCount] ?? Infinity,
      ),
    );
  const end = Math.min(
    findTimeAfter(0) + MAX_CHUNK_MS,
    findTimeAfter(Math.floor(MAX_READINGS_PER_REQUEST / columns.length)),
  );
  const readings = concatArrays(
    columns.map(({metric, series}) => {
      const {times, values} = sliceSeries(series, {start, end});
      return times.map((ts, index) => ({sourceId, metric, ts, value: values[index]}));
    }),
  );
  return {readings, end, progress: countAllBefore(end) / countAllBefore(Infinity)};
}

/** Returns false when the time is up before the file is stored. A CommandError means that no retry can help. */
async function storeFile(
  context: ServerContext,
  importRef: DocumentReference<FileImport>,
  fileImport: FileImport,
): Promise<boolean> {
  const deadline = performance.now() + TIME_LIMIT_MS;
  const upload = await readUpload(context, fileImport, fileImport.createdAt);
  const file = readImportFile(upload.bytes, fileImport.settings, upload.target);
  const {columns, questions, settings} = file;
  if (questions.length > 0) {
    throw new CommandError('failed-precondition', questions[0].message);
  }
  if (fileImport.storedUntil === null) {
    await Promise.all([
      importRef.update({settings, summary: summariseImport(file, upload.target).summary}),
      removeReplacedSamples(context, {...fileImport, settings}, upload, columns),
    ]);
  }
  const {orgId, siteId, sourceId} = upload.target.asset;
  let start = fileImport.storedUntil ?? 0;
  do {
    const {readings, end, progress} = selectChunk(columns, sourceId, start);
    const {rejectedReadings} = await ingestReadings(context, {orgId, siteId}, readings, {isImport: true});
    // The parser applies the same limits, so this is an asset that was edited meanwhile.
    if (rejectedReadings.length > 0) {
      throw new CommandError('failed-precondition', rejectedReadings[0].reason);
    }
    if (progress === 1) {
      return true;
    }
    await importRef.update({storedUntil: end, progress});
    start = end;
  } while (performance.now() < deadline);
  return false;
}

/** The outcome is stored before the file is removed, so that a repeat never misses the file. */
async function endImport(
  context: ServerContext,
  address: ImportAddress,
  failureReason: string | null,
): Promise<void> {
  const importRef = getImportRef(context, address);
  const fileImport = (await importRef.get()).data();
  if (fileImport?.state === 'running') {
    await importRef.update(
      failureReason === null ? {state: 'done', progress: 1} : {state: 'failed', failureReason},
    );
  }
  if (fileImport !== undefined) {
    await context.mediaStore.remove(buildImportKey(fileImport));
  }
}

/** Each attempt parses the file again, and continues from the import's `storedUntil`. */
export const importFileJob: JobDefinition<ImportAddress> = {
  type: 'importFile',
  maxAttemptCount: 5,
  async run(context, address) {
    const importRef = getImportRef(context, address);
    const fileImport = (await importRef.get()).data();
    try {
      if (fileImport?.state === 'running' && !(await storeFile(context, importRef, fileImport))) {
        const batch = context.firestore.batch();
        enqueueJob(context, batch, importFileJob, address);
        await batch.commit();
      } else {
        await endImport(context, address, null);
      }
    } catch (error) {
      if (!(error instanceof CommandError)) {
        throw error;
      }
      await endImport(context, address, error.message);
    }
  },
  handleFailure: (context, address) => endImport(context, address, INTERRUPTED_REASON),
};
