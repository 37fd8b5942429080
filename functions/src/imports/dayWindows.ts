import {CONTEXT_SAMPLE_COUNT} from 'domain/energy/sampleSteps';
import type {Series} from 'domain/readings/metrics';
import {countTimesBefore, sliceSeriesByIndex} from 'domain/readings/series';
import {addDays, DAY_MS, getLocalDate, getLocalDayStart, type TimeRange, type UtcOffsets} from 'domain/time';

/** The energy code takes some hundred bytes a sample, so a large file is computed a window at a time. */
const WINDOW_DAY_COUNT = 32;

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
  const start = skipContext(countTimesBefore(times, window.start - DAY_MS) - 1, -1) + 1;
  const end = skipContext(countTimesBefore(times, window.end + DAY_MS), 1);
  return sliceSeriesByIndex(series, start, end);
}
