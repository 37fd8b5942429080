import type {DateRange} from 'domain/energy/periods';
import {
  addDays,
  getLocalDate,
  getLocalDayStart,
  getUtcDayStart,
  HOUR_MS,
  type EpochMs,
  type IsoDate,
  type UtcOffsets,
} from 'domain/time';

const DAYS_PER_WEEK = 7;
/** After local midnight on Monday. Late readings of Sunday are rolled up by then. */
const UPDATE_DELAY_MS = 8 * HOUR_MS;

function getLatestMonday(utcOffsets: UtcOffsets, time: EpochMs): IsoDate {
  const date = getLocalDate(utcOffsets, time);
  const daysSinceMonday = (new Date(getUtcDayStart(date)).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceMonday);
}

/** Returns the first Monday at 08:00 in the site's time that is after `now`. */
export function getNextUpdateTime(utcOffsets: UtcOffsets, now: EpochMs): EpochMs {
  const nextMonday = addDays(getLatestMonday(utcOffsets, now - UPDATE_DELAY_MS), DAYS_PER_WEEK);
  return getLocalDayStart(utcOffsets, nextMonday) + UPDATE_DELAY_MS;
}

/** Returns Monday to Sunday, `weekCount` weeks before the week that contains `time`. */
export function getPastWeek(utcOffsets: UtcOffsets, time: EpochMs, weekCount: number): DateRange {
  const firstDate = addDays(getLatestMonday(utcOffsets, time), -weekCount * DAYS_PER_WEEK);
  return {firstDate, lastDate: addDays(firstDate, DAYS_PER_WEEK - 1)};
}
