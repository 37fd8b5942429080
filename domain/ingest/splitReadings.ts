import {concatArrays} from 'domain/concatArrays';
import {groupBy} from 'domain/groupBy';
import type {Reading} from 'domain/readings/metrics';
import {DAY_MS} from 'domain/time';

/** These bound the day documents that are in memory at once, and those that one commit holds of one asset. */
const MAX_ASSET_DAYS_PER_SLICE = 200;
const MAX_DAYS_PER_SLICE = 32;

/**
 * Splits `readings` into slices of whole UTC days, oldest first, that are stored one after the other.
 * A live request is one slice. The readings of a day keep their order.
 */
export function splitReadings(readings: readonly Reading[]): Reading[][] {
  const readingsByDayNumber = groupBy(readings, ({ts}) => Math.floor(ts / DAY_MS));
  const slices: {days: Reading[][]; assetDayCount: number}[] = [];
  for (const [, day] of [...readingsByDayNumber].sort(([a], [b]) => a - b)) {
    const assetCount = groupBy(day, ({sourceId}) => sourceId).size;
    const slice = slices.at(-1);
    if (
      slice !== undefined &&
      slice.days.length < MAX_DAYS_PER_SLICE &&
      slice.assetDayCount + assetCount <= MAX_ASSET_DAYS_PER_SLICE
    ) {
      slice.days.push(day);
      slice.assetDayCount += assetCount;
    } else {
      slices.push({days: [day], assetDayCount: assetCount});
    }
  }
  return slices.map(({days}) => concatArrays(days));
}
