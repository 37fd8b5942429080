import {DateTime} from 'luxon';

import type {EpochMs} from 'domain/time';
import {isKnownTimezone} from 'functions/src/sites/timezones';

/** The phone writes the name of its zone, and may know one that this runtime does not. */
export function toUserTime(timezone: string, time: EpochMs): DateTime {
  return DateTime.fromMillis(time, {zone: isKnownTimezone(timezone) ? timezone : 'UTC'});
}
