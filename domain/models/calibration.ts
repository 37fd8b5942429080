import {groupBy} from 'domain/groupBy';
import {getGapLimitMs} from 'domain/readings/gapLimit';
import {isInRange} from 'domain/readings/series';
import {calculateMedian} from 'domain/statistics';
import {DAY_MS, MINUTE_MS, type EpochMs, type TimeRange} from 'domain/time';

import type {CalibrationSample} from './calibrationSamples';
import {applyCorrection, fitCorrection, type Observation} from './correction';
import {getPowerLimitKw} from './expectedPower';
import {hasOutput} from './peers';
import {fitProfile} from './profile';
import type {Calibration, Correction, PowerModel} from './types';

/** How far back a fit looks. */
export const CALIBRATION_WINDOW_MS = 56 * DAY_MS;
/** With fewer healthy days than this, the previous fit stays. */
export const MIN_HEALTHY_DAY_COUNT = 3;
/** A day that differs from the usual by more than this factor shows snow, a fault or a sensor shift. */
const MAX_DAY_RATIO = 1.33;
/** A nameplate that has been under an alert for this long without a first fit is itself the error. */
const MAX_NAMEPLATE_ALERT_MS = 14 * DAY_MS;

export interface CalibrationData {
  /** Ascending, and within `CALIBRATION_WINDOW_MS` before `now`. */
  samples: readonly CalibrationSample[];
  /** From the start of each alert's condition to its resolution. */
  alertPeriods: readonly TimeRange[];
  now: EpochMs;
}

/** Returns the days whose energy agrees with the previous correction, or without one, with the median day. */
function selectHealthyDays(
  {asset, site}: PowerModel,
  observations: Observation[],
  previous: Correction | null,
): Observation[][] {
  const days = [...groupBy(observations, ({ts}) => Math.floor(ts / DAY_MS + site.lng / 360)).values()];
  const limitKw = getPowerLimitKw(asset);
  const dayRatios = days.map(day => {
    const actualSum = day.reduce((sum, {actualKw}) => sum + actualKw, 0);
    const expectedSum = day.reduce(
      (sum, observation) => sum + Math.min(limitKw, applyCorrection(observation, previous ?? {})),
      0,
    );
    return actualSum / expectedSum;
  });
  const usualRatio = previous === null ? calculateMedian(dayRatios) : 1;
  return days.filter(
    (_, index) => Math.max(dayRatios[index] / usualRatio, usualRatio / dayRatios[index]) <= MAX_DAY_RATIO,
  );
}

function refitCorrection(
  model: PowerModel,
  source: 'weather' | 'peers',
  samples: readonly CalibrationSample[],
  now: EpochMs,
): Correction | null {
  const previous = model.calibration?.[source] ?? null;
  const observations = samples.map(sample => sample[source]).filter(observation => observation !== null);
  const days = selectHealthyDays(model, observations, previous);
  return (days.length >= MIN_HEALTHY_DAY_COUNT ? fitCorrection(days.flat(), now) : null) ?? previous;
}

/** Returns the longest run of samples without output that ended in a start. */
function findLongestIdleMin(samples: readonly CalibrationSample[], capacityKw: number): number {
  const gapLimitMs = getGapLimitMs(samples.map(({ts}) => ts));
  let [longestMs, idleSince] = [0, samples[0].ts];
  samples.forEach(({ts, actualKw}, index) => {
    if (index > 0 && ts - samples[index - 1].ts > gapLimitMs) {
      idleSince = ts;
    }
    if (hasOutput({powerKw: actualKw, capacityKw})) {
      [longestMs, idleSince] = [Math.max(longestMs, ts - idleSince), ts];
    }
  });
  return Math.round(longestMs / MINUTE_MS);
}

function getSpanMs(samples: readonly CalibrationSample[]): number {
  return samples.length > 0 ? samples[samples.length - 1].ts - samples[0].ts : 0;
}

/** Returns the calibration that follows `model.calibration`. A part that lacks healthy data stays as it was. */
export function fitCalibration(
  model: PowerModel,
  {samples, alertPeriods, now}: CalibrationData,
): Calibration | null {
  const {asset, site, calibration: previous} = model;
  const healthySamples = samples.filter(({ts}) => !alertPeriods.some(period => isInRange(period, ts)));
  const fitSource = (source: 'weather' | 'peers'): Correction | null =>
    refitCorrection(model, source, healthySamples, now) ??
    (getSpanMs(samples) >= MAX_NAMEPLATE_ALERT_MS ? refitCorrection(model, source, samples, now) : null);
  const hasWeek = asset.type !== 'solar' && getSpanMs(healthySamples) >= 7 * DAY_MS;
  const parts = {
    weather: fitSource('weather'),
    peers: fitSource('peers'),
    profileKw: hasWeek ? fitProfile(site.utcOffsets, healthySamples) : (previous?.profileKw ?? null),
    longestIdleMin: hasWeek
      ? findLongestIdleMin(healthySamples, asset.capacityKw)
      : (previous?.longestIdleMin ?? null),
  };
  const isRefitted =
    hasWeek || parts.weather !== (previous?.weather ?? null) || parts.peers !== (previous?.peers ?? null);
  return isRefitted ? {...parts, fittedAt: now} : previous;
}
