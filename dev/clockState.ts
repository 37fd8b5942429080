import type {EpochMs} from 'domain/time';

/** The time that app and server share: it stands still, or runs `offsetMs` ahead of the system clock. */
export type ClockState = {fixedTime: EpochMs} | {offsetMs: number};

/** Where the fixed clock of tests and screenshots starts: a Tuesday, near solar noon in Europe. */
export const FIXED_START_TIME: EpochMs = Date.parse('2026-06-16T11:00:00Z');

export function getClockTime(state: ClockState): EpochMs {
  return 'fixedTime' in state ? state.fixedTime : Date.now() + state.offsetMs;
}

export function advanceClockState(state: ClockState, durationMs: number): ClockState {
  return 'fixedTime' in state
    ? {fixedTime: state.fixedTime + durationMs}
    : {offsetMs: state.offsetMs + durationMs};
}
