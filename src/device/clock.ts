import type {EpochMs} from 'domain/time';
import type {Unsubscribe} from 'src/types/common';

/** The app's only source of time. Code with a time limit compares `now()` with it on each tick. */
export interface Clock {
  now(): EpochMs;
  /** The phone's own offset from UTC. */
  getUtcOffsetMin(): number;
  /** The phone's IANA zone name, for the server to interpret. */
  getTimezone(): string;
  scheduleInterval(intervalMs: number, onTick: () => void): Unsubscribe;
}
