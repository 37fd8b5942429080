import {MINUTE_MS, SECOND_MS} from 'domain/time';
import type {LocationFix} from 'domain/visits/locationFix';
import type {Visit} from 'domain/visits/types';
import type {Device} from 'src/device';
import type {Unsubscribe} from 'src/types/common';

const TICK_INTERVAL_MS = 5 * SECOND_MS;
const RESCHEDULE_INTERVAL_MS = MINUTE_MS;

interface VisitListener {
  onTick(): void;
  /** Called often enough to keep the tracking notification ahead of the fixes. */
  onRescheduleDue(): void;
  onFix(fix: LocationFix): void;
}

/** Reports the time and, for a tracked visit, the position until the returned function is called. */
export function watchVisit(
  {clock, location, permissions}: Pick<Device, 'clock' | 'location' | 'permissions'>,
  {isTracked, siteName}: Visit,
  listener: VisitListener,
): Unsubscribe {
  let isWatching = true;
  let stopFixes: Unsubscribe | null = null;

  // The permission can be withdrawn while the app is closed, and Android then refuses the foreground service.
  async function startFixesIfPermitted(): Promise<void> {
    if (!isTracked || stopFixes !== null) {
      return;
    }
    if ((await permissions.getStatus('location')) === 'granted' && isWatching) {
      const notice = {title: `Visit at ${siteName}`, body: 'Your location is recorded until you check out.'};
      stopFixes ??= location.trackInBackground(notice, listener.onFix);
    }
  }

  const stopTicks = clock.scheduleInterval(TICK_INTERVAL_MS, () => {
    listener.onTick();
    void startFixesIfPermitted();
  });
  const stopRescheduling = clock.scheduleInterval(RESCHEDULE_INTERVAL_MS, listener.onRescheduleDue);
  void startFixesIfPermitted();

  return () => {
    isWatching = false;
    stopTicks();
    stopRescheduling();
    stopFixes?.();
  };
}
