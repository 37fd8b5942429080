import type {Sample} from 'domain/readings/metrics';
import {getLocalDate, getLocalDayRange, HOUR_MS, type EpochMs, type UtcOffsets} from 'domain/time';

import {findCounterRuns, isPlausibleRise, removeDropouts} from './counter';

/** Over a longer silence around midnight, a higher value is no proof that the counter was not reset. */
const MAX_CONTINUOUS_INTERVAL_MS = HOUR_MS / 2;
/** A fall to less than this share of the previous value is a reset. */
const RESET_RATIO = 0.5;

interface LocalDay {
  start: EpochMs;
  samples: Sample[];
}

function groupByLocalDay(samples: readonly Sample[], utcOffsets: UtcOffsets): LocalDay[] {
  const days: LocalDay[] = [];
  let dayEnd = -Infinity;
  for (const sample of samples) {
    if (sample.ts >= dayEnd) {
      const {start, end} = getLocalDayRange(utcOffsets, getLocalDate(utcOffsets, sample.ts));
      days.push({start, samples: []});
      dayEnd = end;
    }
    days[days.length - 1].samples.push(sample);
  }
  return days;
}

/** Returns the index of the first sample after the counter's first reset, or the sample count without one. */
function findResetIndex(samples: readonly Sample[]): number {
  let lastPositiveIndex = 0;
  for (let index = 1; index < samples.length; index++) {
    const {value} = samples[index];
    if (value > 0 && value < samples[lastPositiveIndex].value * RESET_RATIO) {
      return lastPositiveIndex + 1;
    }
    lastPositiveIndex = value > 0 ? index : lastPositiveIndex;
  }
  return lastPositiveIndex + 1;
}

/**
 * Returns how many of a day's first samples still belong to the previous day's count: an inverter shows
 * yesterday's total until it wakes, and a device in another time zone resets at its own midnight.
 */
function countCarriedSamples({start, samples}: LocalDay, previousDay: Sample[], capacityKw: number): number {
  const [first] = samples;
  const previous = previousDay.at(-1);
  if (first.value === 0) {
    return 0;
  }
  const resetIndex = findResetIndex(samples);
  const isContinuous =
    previous !== undefined &&
    previous.value > 0 &&
    (first.ts - previous.ts <= MAX_CONTINUOUS_INTERVAL_MS
      ? first.value >= previous.value
      : first.value === previous.value && previousDay.length > 1);
  const isStale =
    samples[resetIndex - 1].value === first.value && samples.slice(resetIndex).some(({value}) => value > 0);
  const isTooEarly = !isPlausibleRise({ts: start, value: 0}, first, capacityKw);
  return isContinuous || isStale || isTooEarly ? resetIndex : 0;
}

/** Zeros before the first rise are readings; later ones are judged like a lifetime counter's. */
function findCycleRuns(cycle: readonly Sample[], capacityKw: number): Sample[][] {
  const firstRiseIndex = cycle.findIndex(({value}) => value > 0);
  const zeroCount = firstRiseIndex < 0 ? cycle.length : firstRiseIndex;
  return findCounterRuns(
    [...cycle.slice(0, zeroCount), ...removeDropouts(cycle.slice(zeroCount))],
    capacityKw,
  );
}

/** Returns the runs of a counter that starts again from zero each day. */
export function findDailyRuns(
  samples: readonly Sample[],
  capacityKw: number,
  utcOffsets: UtcOffsets,
): Sample[][] {
  const cycles: Sample[][] = [[]];
  groupByLocalDay(samples, utcOffsets).forEach((day, dayIndex, days) => {
    const carriedCount = countCarriedSamples(day, days[dayIndex - 1]?.samples ?? [], capacityKw);
    cycles[cycles.length - 1].push(...day.samples.slice(0, carriedCount));
    const ownSamples = day.samples.slice(carriedCount);
    if (ownSamples.length > 0) {
      const resetTime = day.samples[carriedCount - 1]?.ts ?? day.start;
      cycles.push([{ts: resetTime, value: 0}, ...ownSamples.filter(({ts}) => ts > resetTime)]);
    }
  });
  return cycles.flatMap(cycle => findCycleRuns(cycle, capacityKw));
}
