import {getNetPower, isConsumer, unpackAssetFlows, type FlowSource} from 'domain/energy/assetFlows';
import {calculateCurtailedPower, holdExpectedSamples} from 'domain/energy/losses';
import {calculateMeans, splitRange, summariseSteps} from 'domain/energy/steps';
import type {ExpectedSample} from 'domain/readings/packing';
import {unpackExpectedSamples, unpackMetric, type ReadingDay} from 'domain/readings/readingDay';
import {toSamples} from 'domain/readings/series';
import type {RollupRow} from 'domain/rollups/rollupDocument';
import type {Totals} from 'domain/rollups/totals';
import {DAY_MS, getUtcDayStart, HOUR_MS, type EpochMs} from 'domain/time';

/** A null is a gap in that line. */
export interface PowerPoint {
  ts: EpochMs;
  actualKw: number | null;
  expectedKw: number | null;
  /** The highest power behind an `actualKw` that is a mean. */
  maxKw?: number;
  /** For a mean: curtailment explains most of its shortfall. */
  isCurtailed?: boolean;
}

export function createGapPoint(previousTs: EpochMs): PowerPoint {
  return {ts: previousTs + 1, actualKw: null, expectedKw: null};
}

export function createSamplePoint(ts: EpochMs, actualKw: number, expected?: ExpectedSample): PowerPoint {
  return {ts, actualKw, expectedKw: expected?.expectedPowerKw ?? null, isCurtailed: expected?.isCurtailed};
}

/** Returns a point for each stored sample, or for each step of the counter where no power was sent. */
export function listSamplePoints(source: FlowSource, days: readonly ReadingDay[]): PowerPoint[] {
  const actual = getNetPower(unpackAssetFlows(source, days));
  const powerByTime = new Map<EpochMs, number>();
  // A step's own value also serves at its end, unless another step or a sample starts there.
  actual.forEach(({end, value}) => powerByTime.set(end, value));
  actual.forEach(({start, value}) => powerByTime.set(start, value));
  const ownConsumption = isConsumer(source.flow) ? toSamples(unpackMetric(days, 'consumption_kw')) : [];
  for (const {ts, value} of [...ownConsumption, ...toSamples(unpackMetric(days, 'power_kw'))]) {
    powerByTime.set(ts, value);
  }
  const expectedByTime = new Map(unpackExpectedSamples(days).map(sample => [sample.ts, sample]));
  const stepStarts = new Set(actual.map(({start}) => start));

  return [...powerByTime]
    .sort(([a], [b]) => a - b)
    .flatMap(([ts, actualKw], index, entries) => {
      const point = createSamplePoint(ts, actualKw, expectedByTime.get(ts));
      return stepStarts.has(ts) || index === entries.length - 1 ? [point] : [point, createGapPoint(ts)];
    });
}

/** Returns the hourly rows of `day` that its month will hold once it is rolled up. */
export function calculateHourRows(source: FlowSource, day: ReadingDay): RollupRow[] {
  const start = getUtcDayStart(day.id);
  const hours = splitRange({start, end: start + DAY_MS}, HOUR_MS);
  const actual = getNetPower(unpackAssetFlows(source, [day]));
  const expectedSamples = unpackExpectedSamples([day]);
  const expected = holdExpectedSamples(expectedSamples, () => true);
  const curtailment = summariseSteps(calculateCurtailedPower(expectedSamples, actual), hours);
  const expectedMeans = calculateMeans(expected, hours);
  return summariseSteps(actual, hours).flatMap((summary, index) => {
    const totals = {
      meanPowerKw: summary?.mean,
      maxPowerKw: summary?.max,
      meanExpectedKw: expectedMeans[index],
      curtailedKwh: curtailment[index]?.integral,
    };
    return summary ? [{ts: hours[index].start, totals}] : [];
  });
}

function isMostlyCurtailed(
  {curtailedKwh, meanExpectedKw = 0, meanPowerKw = 0}: Totals,
  rowMs: number,
): boolean {
  const shortfallKwh = ((meanExpectedKw - meanPowerKw) * rowMs) / HOUR_MS;
  return curtailedKwh !== undefined && curtailedKwh > 0 && curtailedKwh >= shortfallKwh / 2;
}

/** Of two rows with the same time, the later in `rows` is used. */
export function listRowPoints(rows: readonly RollupRow[], rowMs: number): PowerPoint[] {
  return [...new Map(rows.map(row => [row.ts, row])).values()]
    .sort((a, b) => a.ts - b.ts)
    .flatMap(({ts, totals}, index, sortedRows) => {
      const point = {
        ts,
        actualKw: totals.meanPowerKw ?? null,
        expectedKw: totals.meanExpectedKw ?? null,
        maxKw: totals.maxPowerKw,
        isCurtailed: isMostlyCurtailed(totals, rowMs),
      };
      const isBeforeGap = (sortedRows[index + 1]?.ts ?? ts) - ts > rowMs;
      return isBeforeGap ? [point, createGapPoint(ts)] : [point];
    });
}
