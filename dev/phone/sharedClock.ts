import {getClockTime, type ClockState} from 'dev/clockState';
import type {ControlClient} from 'dev/control/client';
import type {Clock} from 'src/device/clock';
import {systemClock} from 'src/device/native/clock';

const POLL_INTERVAL_MS = 2000;

/** The phone's clock, shifted as the preview's panel advances the clock of the dev server. */
export function createSharedClock(control: ControlClient): Clock {
  let state: ClockState = {offsetMs: 0};

  async function refreshState(): Promise<void> {
    // While the dev server is unreachable, the last offset stays.
    state = await control.getClockState().catch(() => state);
    setTimeout(refreshState, POLL_INTERVAL_MS);
  }
  refreshState();

  return {...systemClock, now: () => getClockTime(state)};
}
