import type {EpochMs} from 'domain/time';
import type {Clock} from 'src/device/clock';

/** Limits the work of a long advance: beyond this count, the ticks of an interval are merged. */
const MAX_STEP_COUNT = 500;

export interface FakeClock extends Clock {
  /** Moves the time forward and fires the intervening ticks in order, as in a running app. */
  advance(durationMs: number): void;
  /** Like `advance`. An earlier `time` is ignored. */
  advanceTo(time: EpochMs): void;
  /** Sets the time and then fires each interval once, as in an app that resumes from suspension. */
  setTime(time: EpochMs): void;
}

interface Interval {
  intervalMs: number;
  dueTime: EpochMs;
  onTick: () => void;
}

export function createFakeClock(startTime: EpochMs, zone = {timezone: 'UTC', utcOffsetMin: 0}): FakeClock {
  let currentTime = startTime;
  const intervals = new Set<Interval>();

  function fireIntervals(dueIntervals: Interval[]): void {
    for (const interval of dueIntervals) {
      // An earlier tick may have unsubscribed this interval.
      if (intervals.has(interval)) {
        interval.dueTime = currentTime + interval.intervalMs;
        interval.onTick();
      }
    }
  }

  function advanceTo(time: EpochMs): void {
    const minStepMs = Math.ceil((time - currentTime) / MAX_STEP_COUNT);
    while (currentTime < time) {
      const nextDueTime = Math.min(...[...intervals].map(interval => interval.dueTime));
      currentTime = Math.min(time, Math.max(nextDueTime, currentTime + minStepMs));
      fireIntervals([...intervals].filter(interval => interval.dueTime <= currentTime));
    }
  }

  return {
    now: () => currentTime,
    getUtcOffsetMin: () => zone.utcOffsetMin,
    getTimezone: () => zone.timezone,
    scheduleInterval(intervalMs, onTick) {
      const interval = {intervalMs, dueTime: currentTime + intervalMs, onTick};
      intervals.add(interval);
      return () => void intervals.delete(interval);
    },
    advance: durationMs => advanceTo(currentTime + durationMs),
    advanceTo,
    setTime(time) {
      currentTime = time;
      fireIntervals([...intervals]);
    },
  };
}
