import type {TimeBasis} from 'domain/imports/types';
import {
  DAY_MS,
  getLocalDayStart,
  getUtcDate,
  getUtcOffsetMin,
  MINUTE_MS,
  type EpochMs,
  type UtcOffsets,
} from 'domain/time';

import {TIME_FORMS, type RowTimes} from './rowTimes';

const HALF_YEAR_MS = 182 * DAY_MS;

/** Returns a function that lists the instants at which the clock shows a time: two, one, or none. */
function createInstantLister(utcOffsets: UtcOffsets, basis: TimeBasis): (wallTime: number) => EpochMs[] {
  const getOffsetMs = (time: EpochMs): number => getUtcOffsetMin(utcOffsets, time) * MINUTE_MS;
  const offsetsMsByDay = new Map<number, number[]>();
  const listOffsetsMs = (dayStart: number): number[] => {
    if (basis === 'site') {
      return [...new Set([getOffsetMs(dayStart - DAY_MS), getOffsetMs(dayStart + 2 * DAY_MS)])];
    }
    const seasons = [-1, -0.5, 0, 0.5].map(share => getOffsetMs(dayStart + share * HALF_YEAR_MS));
    return [basis === 'utc' ? 0 : Math.min(...seasons)];
  };
  return wallTime => {
    const dayNumber = Math.floor(wallTime / DAY_MS);
    const offsetsMs = offsetsMsByDay.get(dayNumber) ?? listOffsetsMs(dayNumber * DAY_MS);
    offsetsMsByDay.set(dayNumber, offsetsMs);
    return offsetsMs.length === 1
      ? [wallTime - offsetsMs[0]]
      : offsetsMs
          .filter(offsetMs => getOffsetMs(wallTime - offsetMs) === offsetMs)
          .map(offsetMs => wallTime - offsetMs);
  };
}

function isNewestFirst(times: Float64Array, rowIndexes: readonly number[]): boolean {
  let direction = 0;
  for (let index = 1; index < rowIndexes.length; index++) {
    direction += Math.sign(times[rowIndexes[index]] - times[rowIndexes[index - 1]]) || 0;
  }
  return direction < 0;
}

/**
 * Returns the instant of each of `rowIndexes`, or NaN for a time that the clocks skipped. Of a time that
 * they repeated, the first occurrence is the earlier one; a single occurrence follows the row before it.
 */
export function resolveInstants(
  {times, forms}: RowTimes,
  rowIndexes: readonly number[],
  utcOffsets: UtcOffsets,
  basis: TimeBasis,
): Float64Array {
  const listInstants = createInstantLister(utcOffsets, basis);
  const instants = new Float64Array(rowIndexes.length);
  const firstIndexesByWallTime = new Map<number, number>();
  const isReversed = isNewestFirst(times, rowIndexes);
  let previous = -Infinity;
  for (let position = 0; position < rowIndexes.length; position++) {
    const index = isReversed ? rowIndexes.length - 1 - position : position;
    const [time, form] = [times[rowIndexes[index]], forms[rowIndexes[index]]];
    const candidates = form === TIME_FORMS.wallClock ? listInstants(time) : [time];
    if (Number.isNaN(time)) {
      instants[index] = NaN;
    } else if (form === TIME_FORMS.date || (candidates.length === 0 && time % DAY_MS === 0)) {
      instants[index] = getLocalDayStart(utcOffsets, getUtcDate(time));
    } else if (candidates.length < 2) {
      instants[index] = candidates[0] ?? NaN;
    } else {
      const [earlier, later] = candidates;
      const firstIndex = firstIndexesByWallTime.get(time);
      if (firstIndex === undefined) {
        firstIndexesByWallTime.set(time, index);
        instants[index] = earlier > previous ? earlier : later;
      } else {
        [instants[firstIndex], instants[index]] = [earlier, later];
      }
    }
    previous = instants[index] || previous;
  }
  return instants;
}
