import type {Firestore} from 'firebase-admin/firestore';
import {FixedOffsetZone} from 'luxon';

import {unpackAssetFlows} from 'domain/energy/assetFlows';
import {listContextDates} from 'domain/energy/energyToday';
import {toIntervalSeries} from 'domain/energy/intervalSamples';
import {restrictSteps} from 'domain/energy/steps';
import {COUNTER_METRICS, isCounterMetric, METRICS, type Metric, type Series} from 'domain/readings/metrics';
import {unpackMetric} from 'domain/readings/readingDay';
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
import {getReadingDayCollection} from 'functions/src/readings/collections';
import {
  getAssetOwner,
  queryReadingDays,
  readCounterContext,
  readDays,
  sortDays,
} from 'functions/src/readings/readDays';

import {CsvWriter, type CsvCell} from './csvWriter';
import {findDirection, type ExportSource} from './exportSources';

const DAYS_PER_CHUNK = 62;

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

async function readColumns(
  firestore: Firestore,
  source: ExportSource,
  columns: readonly ExportColumn[],
  range: TimeRange,
): Promise<(Series | undefined)[]> {
  const {asset, utcOffsets} = source;
  const dates = listContextDates(range, Infinity);
  const days = await readDays(
    queryReadingDays(firestore, getAssetOwner(asset), dates[0], dates[dates.length - 1]),
  );
  const counterDays = await readCounterContext(firestore, asset, {days, dates, range});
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

/** Writes a row for each asset and time, an asset after the other. */
export async function writeReadings(
  firestore: Firestore,
  sources: readonly ExportSource[],
  range: TimeRange,
): Promise<CsvWriter> {
  const columns = listColumns(sources);
  const writer = new CsvWriter(['timestamp', 'asset', ...columns.map(getColumnName)]);
  for (const source of sources) {
    const {asset, utcOffsets} = source;
    const {docs} = await getReadingDayCollection(firestore, getAssetOwner(asset))
      .orderBy('id')
      .limit(1)
      .select()
      .get();
    let start = Math.max(range.start, docs.length > 0 ? getUtcDayStart(docs[0].id) : Infinity);
    // An interval lasts up to a month beyond the time of its reading.
    const lastEnd = Math.min(range.end, (asset.lastSeenAt ?? 0) + DAYS_PER_CHUNK * DAY_MS);
    while (start < lastEnd) {
      const end = Math.min(
        range.end,
        getLocalDayStart(utcOffsets, addDays(getLocalDate(utcOffsets, start), DAYS_PER_CHUNK)),
      );
      writer.addRows(toRows(source, await readColumns(firestore, source, columns, {start, end})));
      start = end;
    }
  }
  return writer;
}
