import type {Severity} from 'domain/alerts/types';
import type {NotificationPreferences} from 'domain/notifications/preferences';
import type {EpochMs} from 'domain/time';

import {toUserTime} from './userTime';

/** Returns the end of the quiet hours that mute `severity` at `now`, or null when it may be sent. */
export function getMutedUntil(
  {quietStart, quietEnd, timezone}: Pick<NotificationPreferences, 'quietStart' | 'quietEnd' | 'timezone'>,
  severity: Severity,
  now: EpochMs,
): EpochMs | null {
  if (severity === 'critical' || quietStart === null || quietEnd === null) {
    return null;
  }
  const localNow = toUserTime(timezone, now);
  const timeOfDay = localNow.toFormat('HH:mm');
  const isAfterStart = timeOfDay >= quietStart;
  const isBeforeEnd = timeOfDay < quietEnd;
  const isQuiet = quietStart < quietEnd ? isAfterStart && isBeforeEnd : isAfterStart || isBeforeEnd;
  if (!isQuiet) {
    return null;
  }
  const [hour, minute] = quietEnd.split(':').map(Number);
  return localNow
    .plus({days: isBeforeEnd ? 0 : 1})
    .set({hour, minute, second: 0, millisecond: 0})
    .toMillis();
}
