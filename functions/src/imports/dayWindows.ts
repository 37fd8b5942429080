import {CONTEXT_SAMPLE_COUNT} from 'domain/energy/sampleSteps';
import type {Series} from 'domain/readings/metrics';
import {addDays, DAY_MS, getLocalDate, getLocalDayStart, type TimeRange, type UtcOffsets} from 'domain/time';

/** The energy code takes some hundred bytes a sample, so a large file is computed a window at a time. */
const WINDOW_DAY_COUNT = 32;

/** Returns the first index below `length` that `isReached`, which holds from there on, or else `length`. */
export function bisect(length: number, isReached: (index: number) => boolean): number {
  let [low, high] = [0, length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    [low, high] = isReached(middle) ? [low, middle] : [middle + 1, high];
  }
  return low;
}

/** Returns the number of samples before `ts`. */
export function countBefore({times}: Series, ts: number): number {
  return bisect(times.length, index => times[index] >= ts);
}

/** Returns consecutive ranges of whole local days that cover `range`. */
export function listDayWindows(range: TimeRange, utcOffsets: UtcOffsets): TimeRange[] {
  const windows: TimeRange[] = [];
  let date = getLocalDate(utcOffsets, range.start);
  while (getLocalDayStart(utcOffsets, date) < range.end) {
    const start = getLocalDayStart(utcOffsets, date);
    date = addDays(date, WINDOW_DAY_COUNT);
    windows.push({start, end: getLocalDayStart(utcOffsets, date)});
  }
  return windows;
}

/** Returns the samples that decide the energy within `window`. A counter's context lies beyond its dropouts. */
export function sliceWithContext(series: Series, window: TimeRange, isCounter: boolean): Series {
  const {times, values} = series;
  const skipContext = (firstIndex: number, direction: 1 | -1): number => {
    let index = firstIndex;
    for (
      let count = 0;
      count < CONTEXT_SAMPLE_COUNT && index >= 0 && index < times.length;
      index += direction
    ) {
      count += Number(!isCounter || values[index] > 0);
    }
    return index;
  };
  const start = skipContext(countBefore(series, window.start - DAY_MS) - 1, -1) + 1;
  const end = skipContext(countBefore(series, window.end + DAY_MS), 1);
  return {times: times.slice(start, end), values: values.slice(start, end)};
}
