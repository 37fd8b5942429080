import {IANAZone} from 'luxon';

import type {TimezoneOption} from 'domain/sites/types';
import {DAY_MS, MINUTE_MS, type EpochMs, type UtcOffsetChange, type UtcOffsets} from 'domain/time';

const FIRST_OFFSET_TIME = Date.UTC(2000, 0, 1);
const FUTURE_YEAR_COUNT = 10;
/** Shorter than the time between two offset changes of any zone since 2000, which is about a week. */
const SCAN_STEP_MS = 5 * DAY_MS;

/** ICU lists these zones under names that IANA has since replaced. */
const CURRENT_ZONE_NAMES: Partial<Record<string, string>> = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
};

const offsetsByZoneAndYear = new Map<string, UtcOffsets>();

export function isKnownTimezone(timezone: string): boolean {
  return IANAZone.isValidZone(timezone);
}

/** Bisects for the first minute after `start`, up to `end`, that has the offset of `end`. */
function findChangeTime(zone: IANAZone, start: EpochMs, end: EpochMs): EpochMs {
  if (end - start <= MINUTE_MS) {
    return end;
  }
  const middle = start + Math.floor((end - start) / MINUTE_MS / 2) * MINUTE_MS;
  return zone.offset(middle) === zone.offset(end)
    ? findChangeTime(zone, start, middle)
    : findChangeTime(zone, middle, end);
}

function scanOffsets(timezone: string, end: EpochMs): UtcOffsets {
  const zone = IANAZone.create(timezone);
  if (!zone.isValid) {
    throw new RangeError(`timezone "${timezone}" is not an IANA zone`);
  }
  const changes: UtcOffsetChange[] = [{from: FIRST_OFFSET_TIME, offsetMin: zone.offset(FIRST_OFFSET_TIME)}];
  for (let time = FIRST_OFFSET_TIME; time < end; time += SCAN_STEP_MS) {
    const offsetMin = zone.offset(time + SCAN_STEP_MS);
    if (offsetMin !== changes[changes.length - 1].offsetMin) {
      changes.push({from: findChangeTime(zone, time, time + SCAN_STEP_MS), offsetMin});
    }
  }
  return changes;
}

/** Returns the zone's offsets from the year 2000 until at least 10 years after `now`. The result is cached. */
export function getTimezoneOffsets(timezone: string, now: EpochMs): UtcOffsets {
  const endYear = new Date(now).getUTCFullYear() + FUTURE_YEAR_COUNT + 1;
  const cacheKey = `${timezone} ${endYear}`;
  const offsets = offsetsByZoneAndYear.get(cacheKey) ?? scanOffsets(timezone, Date.UTC(endYear, 0, 1));
  offsetsByZoneAndYear.set(cacheKey, offsets);
  return offsets;
}

/** Returns every zone, by name, with its offset at `now`. */
export function listTimezones(now: EpochMs): TimezoneOption[] {
  return [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])]
    .map(name => CURRENT_ZONE_NAMES[name] ?? name)
    .sort()
    .map(timezone => ({timezone, offsetMin: IANAZone.create(timezone).offset(now)}));
}
