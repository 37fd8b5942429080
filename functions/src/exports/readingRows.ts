import type {Firestore} from 'firebase-admin/firestore';
import {FixedOffsetZone} from 'luxon';

import type {Asset} from 'domain/assets/types';
import {unpackAssetFlows} from 'domain/energy/assetFlows';
import {ENERGY_CONTEXT_MS, listContextDates} from 'domain/energy/energyToday';
import {toIntervalSeries} from 'domain/energy/intervalSamples';
import {restrictSteps} from 'domain/energy/steps';
import {addUnsavedSamples} from 'domain/readings/assetTail';
import {COUNTER_METRICS, isCounterMetric, METRICS, type Metric, type Series} from 'domain/readings/metrics';
import {unpackMetric, type ReadingDay} from 'domain/readings/readingDay';
import {sliceSeries} from 'domain/readings/series';
import {
  addDays,
  DAY_MS,
  getLocalDate,
  getLocalDayStart,
  getUtcDayStart,
  getUtcOffsetMin,
  toWallClockMs,
  type EpochMs,
  type TimeRange,
  type UtcOffsets,
} from 'domain/time';
import {readByIds} from 'functions/src/collections';
import {getReadingDayCollection} from 'functions/src/readings/collections';
import {getAssetOwner, readCounterContext, sortDays} from 'functions/src/readings/readDays';
import {mapInBatches, splitBatches} from 'functions/src/reports/mapInBatches';

import {CsvWriter, type CsvCell} from './csvWriter';
import {findDirection, type ExportSource} from './exportSources';

const DAYS_PER_CHUNK = 62;
/** About this many packed days are read together. The rows of only one chunk are in memory. */
const CONCURRENT_DAY_COUNT = 4 * DAYS_PER_CHUNK;

interface Chunk {
  source: ExportSource;
  range: TimeRange;
}

/** `isComputed` is for energy per interval, as the daily totals are summed from it. */
interface ExportColumn {
  metric: Metric;
  isComputed: boolean;
}

/** An import selects the columns that are named after a metric, so a counter's own readings have another name. */
function getColumnName({metric, isComputed}: ExportColumn): string {
  return isComputed
    ? `${metric} (per interval)`
    : isCounterMetric(metric)
      ? `${metric} (as reported)`
      : metric;
}

function listColumns(sources: readonly ExportSource[]): ExportColumn[] {
  return [
    ...COUNTER_METRICS.filter(metric => sources.some(source => findDirection(source, metric))).map(
      metric => ({metric, isComputed: true}),
    ),
    ...METRICS.filter(metric => sources.some(({asset}) => metric in asset.latestSamples)).map(metric => ({
      metric,
      isComputed: false,
    })),
  ];
}

/** "2025-03-30T14:00:00+02:00" */
function formatIsoTime(utcOffsets: UtcOffsets, ts: EpochMs): string {
  const offset = FixedOffsetZone.instance(getUtcOffsetMin(utcOffsets, ts)).formatOffset(ts, 'short');
  return new Date(toWallClockMs(utcOffsets, ts)).toISOString().replace(/\.\d+Z$/, offset);
}

/** `counterDays` are those beyond `days` that a counter with a long gap needs. */
interface StoredChunk extends Chunk {
  days: ReadingDay[];
  counterDays: ReadingDay[];
}

async function readChunk(firestore: Firestore, chunk: Chunk): Promise<StoredChunk> {
  const {source, range} = chunk;
  const dates = listContextDates(range, Infinity);
  const storedDays = await readByIds(getReadingDayCollection(firestore, getAssetOwner(source.asset)), dates);
  const days = storedDays.map(day => addUnsavedSamples(day, source.asset));
  return {
    ...chunk,
    days,
    counterDays: await readCounterContext(firestore, source.asset, {days, dates, range}),
  };
}

function calculateColumns(
  {source, range, days, counterDays}: StoredChunk,
  columns: readonly ExportColumn[],
): (Series | undefined)[] {
  const {utcOffsets} = source;
  const flows = unpackAssetFlows(source, sortDays([...counterDays, ...days]));
  return columns.map(({metric, isComputed}) => {
    if (!isComputed) {
      return sliceSeries(unpackMetric(days, metric), range);
    }
    const direction = isCounterMetric(metric) ? findDirection(source, metric) : undefined;
    return direction && toIntervalSeries(restrictSteps(flows[direction], [{...range, value: 0}]), utcOffsets);
  });
}

function toRows({label, utcOffsets}: ExportSource, columns: readonly (Series | undefined)[]): CsvCell[][] {
  const rowsByTime = new Map<EpochMs, CsvCell[]>();
  columns.forEach((series, columnIndex) =>
    series?.times.forEach((ts, index) => {
      const cells = rowsByTime.get(ts) ?? columns.map(() => undefined);
      cells[columnIndex] = series.values[index];
      rowsByTime.set(ts, cells);
    }),
  );
  return [...rowsByTime]
    .sort(([a], [b]) => a - b)
    .map(([ts, cells]) => [formatIsoTime(utcOffsets, ts), label, ...cells]);
}

/** Returns Infinity for an asset without readings. */
async function readFirstDayStart(firestore: Firestore, asset: Asset): Promise<EpochMs> {
  const {docs} = await getReadingDayCollection(firestore, getAssetOwner(asset))
    .orderBy('id')
    .limit(1)
    .select()
    .get();
  return docs.length > 0 ? getUtcDayStart(docs[0].id) : Infinity;
}

/** Returns the parts of `range` in which the asset can have rows, ascending. */
async function listChunks(firestore: Firestore, source: ExportSource, range: TimeRange): Promise<Chunk[]> {
  const {asset, utcOffsets} = source;
  const getChunkEnd = (start: EpochMs): EpochMs =>
    Math.min(
      range.end,
      getLocalDayStart(utcOffsets, addDays(getLocalDate(utcOffsets, start), DAYS_PER_CHUNK)),
    );
  const isOneChunk = getChunkEnd(range.start) === range.end;
  let start = isOneChunk ? range.start : Math.max(range.start, await readFirstDayStart(firestore, asset));
  // An interval lasts up to a month beyond the time of its reading.
  const lastEnd = Math.min(range.end, (asset.lastSeenAt ?? 0) + DAYS_PER_CHUNK * DAY_MS);
  const chunks: Chunk[] = [];
  for (; start < lastEnd; start = getChunkEnd(start)) {
    chunks.push({source, range: {start, end: getChunkEnd(start)}});
  }
  return chunks;
}

/** Writes a row for each asset and time, an asset after the other. */
export async function writeReadings(
  firestore: Firestore,
  sources: readonly ExportSource[],
  range: TimeRange,
): Promise<CsvWriter> {
  const columns = listColumns(sources);
  const writer = new CsvWriter(['timestamp', 'asset', ...columns.map(getColumnName)]);
  const chunks = await mapInBatches(sources, source => listChunks(firestore, source, range));
  const chunkDayCount = Math.min(DAYS_PER_CHUNK, (range.end - range.start + 2 * ENERGY_CONTEXT_MS) / DAY_MS);
  for (const batch of splitBatches(chunks.flat(), Math.floor(CONCURRENT_DAY_COUNT / chunkDayCount))) {
    for (const chunk of await Promise.all(batch.map(unread => readChunk(firestore, unread)))) {
      writer.addRows(toRows(chunk.source, calculateColumns(chunk, columns)));
    }
  }
  return writer;
}
