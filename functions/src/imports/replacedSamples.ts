import {isDeepStrictEqual} from 'node:util';

import {MAX_ENERGY_INTERVAL_MS, spreadIntervalEnergy} from 'domain/energy/sampleSteps';

import type {FileImport} from 'domain/imports/types';
import {isIntervalMetric, type Metric, type Series} from 'domain/readings/metrics';
import {countTimesBefore} from 'domain/readings/series';
import type {EpochMs, UtcOffsets} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import {removeSamples} from 'functions/src/readings/removeSamples';

import {getImportCollection} from './collections';
import {sliceWithContext} from './dayWindows';
import {readImportFile, type ImportedColumn} from './readImportFile';
import type {Upload} from './readUpload';
import {getSampleRange} from './summariseImport';

function findValue(columns: readonly ImportedColumn[], metric: Metric, ts: EpochMs): number | undefined {
  const series = columns.find(column => column.metric === metric)?.series ?? {times: [], values: []};
  const index = countTimesBefore(series.times, ts);
  return series.times[index] === ts ? series.values[index] : undefined;
}

/** Returns the starts of the stored intervals that overlap an `incoming` one. */
function listOverlappedTimes(stored: Series, incoming: Series, utcOffsets: UtcOffsets): EpochMs[] {
  const range = {start: stored.times[0], end: stored.times[stored.times.length - 1] + MAX_ENERGY_INTERVAL_MS};
  const steps = spreadIntervalEnergy(sliceWithContext(incoming, range, false), utcOffsets);
  const ends = steps.map(({end}) => end);
  return spreadIntervalEnergy(stored, utcOffsets)
    .filter(({start, end}) => steps[countTimesBefore(ends, start + 1)]?.start < end)
    .map(({start}) => start);
}

/** Hourly rows replace the daily row of an earlier file, and the reverse, so that no energy counts twice. */
async function removeOverlappedIntervals(
  context: ServerContext,
  {asset, utcOffsets}: Upload['target'],
  column: ImportedColumn,
): Promise<void> {
  const {start, end} = getSampleRange([column]);

  await removeSamples(context, asset, {
    range: {start: start - MAX_ENERGY_INTERVAL_MS, end: end + MAX_ENERGY_INTERVAL_MS},
    selectTimes: (metric, stored) =>
      metric === column.metric
        ? listOverlappedTimes(stored, column.series, utcOffsets).filter(
            ts => findValue([column], metric, ts) === undefined,
          )
        : [],
    removesMeterReplacements: false,
  });
}

/** Returns the earlier imports of the same file into the same asset, one for each set of other settings. */
async function listCorrectedImports(
  {firestore}: ServerContext,
  fileImport: FileImport,
): Promise<FileImport[]> {
  const {docs} = await getImportCollection(firestore, fileImport.orgId)
    .where('assetId', '==', fileImport.assetId)
    .where('fileHash', '==', fileImport.fileHash)
    .get();
  // An import without a summary could not read the file, and stored nothing.
  const imports = [
    fileImport,
    ...docs.map(snapshot => snapshot.data()).filter(({summary}) => summary !== null),
  ];
  return imports.filter(
    ({settings}, index) =>
      index > 0 && imports.findIndex(other => isDeepStrictEqual(other.settings, settings)) === index,
  );
}

/**
 * Removes what `columns` supersede without overwriting it. That includes what the same columns of the same
 * file stored with other settings: a wrong date format, unit or metric leaves samples at other places.
 */
export async function removeReplacedSamples(
  context: ServerContext,
  fileImport: FileImport,
  {bytes, target}: Upload,
  columns: readonly ImportedColumn[],
): Promise<void> {
  for (const {settings, createdAt} of await listCorrectedImports(context, fileImport)) {
    const earlierColumns = readImportFile(bytes, settings, {...target, now: createdAt}).columns.filter(
      earlier => columns.some(({name}) => name === earlier.name),
    );
    if (earlierColumns.length > 0) {
      await removeSamples(context, target.asset, {
        range: getSampleRange(earlierColumns),
        // A sample with another value has since come from elsewhere, and stays.
        selectTimes: (metric, {times, values}) =>
          times.filter(
            (ts, index) =>
              findValue(earlierColumns, metric, ts) === values[index] &&
              findValue(columns, metric, ts) === undefined,
          ),
        removesMeterReplacements: false,
      });
    }
  }
  for (const column of columns.filter(({metric}) => isIntervalMetric(metric))) {
    await removeOverlappedIntervals(context, target, column);
  }
}
