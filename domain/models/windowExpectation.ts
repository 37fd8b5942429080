/** The models work on instants, and a counter gives means over windows of time. */
import {isComparable} from 'domain/energy/losses';
import type {Step} from 'domain/energy/steps';
import {groupBy} from 'domain/groupBy';
import type {Series} from 'domain/readings/metrics';
import type {ExpectedSample} from 'domain/readings/packing';
import {countTimesBefore} from 'domain/readings/series';
import {MINUTE_MS, type EpochMs, type TimeRange} from 'domain/time';

import {toExpectedSample} from './expectedPower';
import {calculateExpectedSeries, type ExpectationContext} from './expectedSeries';
import {listModelSources} from './inputs';

/** Closer samples add cost but barely move a mean. */
const MIN_SPACING_MS = 5 * MINUTE_MS;

/** Returns the bounds of the ascending `windows`, and the times between them at which a model input changes. */
function listExpectationTimes(
  {asset, readings}: ExpectationContext,
  windows: readonly TimeRange[],
): EpochMs[] {
  const inputTimes = [...new Set(listModelSources(asset, readings))]
    .flatMap(({id}) => Object.values(readings.seriesByAssetId[id] ?? {}))
    .flatMap(({times}) => times)
    .filter(ts => ts > windows[0].start && ts < windows[windows.length - 1].end);
  const slots = groupBy(inputTimes, ts => Math.floor(ts / MIN_SPACING_MS));
  const times = [
    ...[...slots.values()].map(([ts]) => ts),
    ...windows.flatMap(({start, end}) => [start, end]),
  ];
  return [...new Set(times)].sort((a, b) => a - b);
}

/** Returns the expected samples that span the ascending `windows`. */
export function listWindowExpectations(
  context: ExpectationContext,
  windows: readonly TimeRange[],
): ExpectedSample[] {
  return calculateExpectedSeries(
    context,
    windows.length > 0 ? listExpectationTimes(context, windows) : [],
  ).flatMap(({expected, isCurtailed}) => (expected ? toExpectedSample(expected, isCurtailed) : []));
}

/** Returns, for each of `windows`, those of the ascending `samples` that lie in it or on its bounds. */
export function groupByWindow(
  samples: readonly ExpectedSample[],
  windows: readonly TimeRange[],
): ExpectedSample[][] {
  const times = samples.map(({ts}) => ts);
  return windows.map(({start, end}) =>
    samples.slice(countTimesBefore(times, start), countTimesBefore(times, end + 1)),
  );
}

/** By the trapezoidal rule, with the origin of the weakest sample. Null unless `samples` span `window`. */
export function calculateMeanExpectation(
  samples: readonly ExpectedSample[],
  {start, end}: TimeRange,
): ExpectedSample | null {
  if (samples[0]?.ts !== start || samples[samples.length - 1].ts !== end) {
    return null;
  }
  const integral = samples
    .slice(1)
    .reduce(
      (sum, {ts, expectedPowerKw}, index) =>
        sum + ((expectedPowerKw + samples[index].expectedPowerKw) / 2) * (ts - samples[index].ts),
      0,
    );
  const origin = samples.find(sample => !isComparable(sample)) ?? samples[samples.length - 1];
  return {...origin, ts: end, expectedPowerKw: integral / (end - start)};
}

/**
 * Returns the power at the middle of the ascending `windows`, for calibration. Each mean is shaped as the
 * nameplate's estimate varies within its window, so that a passing cloud is not learnt as a gain in dull light.
 */
export function estimateMidpointPower(
  context: Omit<ExpectationContext, 'calibration'>,
  allWindows: readonly Step[],
): Series {
  const nameplate = {...context, calibration: null};
  const slots = groupBy(allWindows, ({end}) => Math.floor(end / MIN_SPACING_MS));
  const windows = [...slots.values()].map(([window]) => window);
  const times = windows.map(({start, end}) => (start + end) / 2);
  const midpoints = calculateExpectedSeries(nameplate, times);
  const values = groupByWindow(listWindowExpectations(nameplate, windows), windows).map((samples, index) => {
    const meanKw = calculateMeanExpectation(samples, windows[index])?.expectedPowerKw;
    const midpointKw = midpoints[index].expected?.expectedPowerKw;
    return windows[index].value * (meanKw && midpointKw !== undefined ? midpointKw / meanKw : 1);
  });
  return {times, values};
}
