import type {Clock} from 'src/device/clock';

export const systemClock: Clock = {
  now: () => Date.now(),
  getUtcOffsetMin: () => -new Date().getTimezoneOffset(),
  getTimezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  scheduleInterval(intervalMs, onTick) {
    const timerId = setInterval(onTick, intervalMs);
    return () => clearInterval(timerId);
  },
};
