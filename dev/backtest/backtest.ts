import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {number, object, string} from 'yup';

import {runScript} from 'dev/runner/runScript';
import {
  readSeriesRows,
  toModelAsset,
  toReadings,
  type SeriesDescription,
  type SeriesRow,
} from 'dev/seriesFile';
import {GENERATOR_TYPES} from 'domain/assets/types';
import {createSiteReadings} from 'domain/models/inputs';
import {groupBy} from 'domain/groupBy';
import {validateReadings} from 'domain/ingest/validateReadings';
import type {InputAsset} from 'domain/models/inputs';
import type {SeriesByMetric} from 'domain/readings/metrics';
import {toSeries} from 'domain/readings/series';
import {coordinatesSchema} from 'domain/sites/schemas';
import {MINUTE_MS} from 'domain/time';
import {getTimezoneOffsets} from 'functions/src/sites/timezones';

import {replaySeries} from './replaySeries';

const USAGE = 'Usage: npm run backtest -- --asset asset.json --input input.csv --output output.csv';
const ASSET_ID = 'backtest';
/** The models work on instants, so a mean over an interval is placed at its middle. */
const MIDPOINT_OFFSET_RATIOS = {instant: 0, interval_start: 0.5, interval_end: -0.5};

const descriptionSchema = coordinatesSchema.concat(
  object({
    type: string().required().oneOf(GENERATOR_TYPES),
    capacity_kw: number().required().positive(),
    timezone: string().required(),
    timestamp_convention: string().oneOf(Object.keys(MIDPOINT_OFFSET_RATIOS)),
  }),
);

function parseCommandLine(): string[] {
  const {asset, input, output} = parseArgs({
    options: {asset: {type: 'string'}, input: {type: 'string'}, output: {type: 'string'}},
  }).values;
  if (!asset || !input || !output) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the project's root, and names the caller's directory in INIT_CWD.
  return [asset, input, output].map(file => path.resolve(process.env.INIT_CWD ?? '.', file));
}

/** Returns the readings that ingest would accept from the ascending `rows`. */
function toAcceptedSeries(asset: InputAsset, rows: readonly SeriesRow[]): SeriesByMetric {
  const readings = rows.flatMap(row => toReadings(asset.sourceId, row));
  const {acceptedReadings} = validateReadings(readings, [asset], Infinity);
  return Object.fromEntries(
    [...groupBy(acceptedReadings, ({metric}) => metric)].map(([metric, samples]) => [
      metric,
      toSeries(samples),
    ]),
  );
}

runScript(async () => {
  const [assetPath, inputPath, outputPath] = parseCommandLine();
  const description = JSON.parse(readFileSync(assetPath, 'utf8')) as SeriesDescription;
  descriptionSchema.validateSync(description, {strict: true});
  const {
    lat,
    lng,
    timezone,
    interval_minutes: intervalMin = 0,
    timestamp_convention: convention = 'instant',
  } = description;
  const midpointOffsetMs = MIDPOINT_OFFSET_RATIOS[convention] * intervalMin * MINUTE_MS;
  const rows = readSeriesRows(inputPath).map(row => ({...row, ts: row.ts + midpointOffsetMs}));
  // As in storage, a repeated time replaces the earlier row.
  const orderedRows = [...new Map(rows.map(row => [row.ts, row])).values()].sort((a, b) => a.ts - b.ts);

  const asset = {
    ...toModelAsset(description),
    id: ASSET_ID,
    sourceId: ASSET_ID,
    parentId: null,
    meterRole: null,
    unresolvedAlerts: [],
  };
  const utcOffsets = getTimezoneOffsets(timezone, orderedRows.at(-1)?.ts ?? 0);
  const site = {lat, lng, utcOffsets, isOffGrid: false, exportLimitKw: null};
  const readings = createSiteReadings([asset], {[asset.id]: toAcceptedSeries(asset, orderedRows)});
  const results = replaySeries(
    asset,
    site,
    readings,
    orderedRows.map(({ts}) => ts),
  );

  const cellsByTime = new Map(
    results.map(({expectedPowerKw, isAlertActive}, index) => [
      orderedRows[index].ts,
      `${expectedPowerKw?.toFixed(4) ?? ''},${Number(isAlertActive)}`,
    ]),
  );
  const lines = rows.map(({timestamp, ts}) => `${timestamp},${cellsByTime.get(ts)}`);
  writeFileSync(outputPath, ['timestamp,expected_power_kw,alert_active', ...lines, ''].join('\n'));
});
