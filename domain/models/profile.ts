import {HOUR_MS, toWallClockMs, type EpochMs, type UtcOffsets} from 'domain/time';

const HOURS_PER_WEEK = 168;
/** 1970-01-01 was a Thursday. */
const EPOCH_HOUR_OF_WEEK = 72;

/** Returns 0 for the local hour that starts on Monday at 00:00. */
export function getHourOfWeek(utcOffsets: UtcOffsets, ts: EpochMs): number {
  return (Math.floor(toWallClockMs(utcOffsets, ts) / HOUR_MS) + EPOCH_HOUR_OF_WEEK) % HOURS_PER_WEEK;
}

/** Returns the mean power in kW for each hour of the week; null for an hour without a sample. */
export function fitProfile(
  utcOffsets: UtcOffsets,
  samples: readonly {ts: EpochMs; actualKw: number}[],
): (number | null)[] {
  const hours = Array.from({length: HOURS_PER_WEEK}, () => ({sumKw: 0, sampleCount: 0}));
  for (const {ts, actualKw} of samples) {
    const hour = hours[getHourOfWeek(utcOffsets, ts)];
    hour.sumKw += actualKw;
    hour.sampleCount++;
  }
  return hours.map(({sumKw, sampleCount}) => (sampleCount > 0 ? sumKw / sampleCount : null));
}
