import type {Firestore} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import {MAX_APPENDED_SAMPLE_COUNT} from 'domain/energy/tailEnergy';
import {INPUT_METRICS} from 'domain/models/types';
import {MIN_GAP_LIMIT_MS} from 'domain/readings/gapLimit';
import type {Metric, Reading} from 'domain/readings/metrics';
import {countPackedSamplesBefore} from 'domain/readings/packing';
import {
  DAY_MS,
  floorTime,
  getUtcDate,
  getUtcDayStart,
  SECOND_MS,
  type EpochMs,
  type IsoDate,
} from 'domain/time';

import {readTails, readWholeDays, type AssetDays, type LoadedDay, type TailsByAssetId} from './assetDays';
import {LOOKBACK_SAMPLE_COUNT, type EvaluationWindow} from './recentSeries';

/** What the evaluation reads of an asset, whether or not the request has readings of it. */
const EVALUATION_METRICS: readonly Metric[] = [...INPUT_METRICS, 'power_kw', 'soc_pct'];

export interface DayNeed {
  asset: Asset;
  /** Empty for an asset that is only an input to the models of others. */
  readings: readonly Reading[];
  /** What is read unless today's tail is enough. */
  dates: readonly IsoDate[];
}

/** Tells whether the asset reports often, and the request only extends its series within the UTC day of `now`. */
function isExtension({asset, readings}: DayNeed, {firstTs, lastTs}: EvaluationWindow, now: EpochMs): boolean {
  const {lastSeenAt, latestSamples} = asset;
  const isToday = (ts: EpochMs): boolean => floorTime(ts, DAY_MS) === floorTime(now, DAY_MS);
  return (
    lastSeenAt !== null &&
    [lastSeenAt, firstTs, lastTs].every(isToday) &&
    firstTs - lastSeenAt <= MIN_GAP_LIMIT_MS &&
    readings.length <= MAX_APPENDED_SAMPLE_COUNT &&
    readings.every(
      ({metric, ts}) => floorTime(ts, SECOND_MS) > (latestSamples[metric]?.ts ?? Infinity) && isToday(ts),
    )
  );
}

/** Tells whether the tail holds every sample that the evaluation would take from the whole `dates`. */
function hasLookback(
  {asset, readings, dates}: DayNeed,
  {day, storedTail}: LoadedDay,
  firstTs: EpochMs,
): boolean {
  const isOnDates = (metric: Metric): boolean => {
    const sample = asset.latestSamples[metric];
    return sample !== undefined && dates.includes(getUtcDate(sample.ts));
  };
  const hasSamples = (metric: Metric): boolean => {
    const bytes = day.series[metric];
    return (
      bytes !== undefined &&
      countPackedSamplesBefore(bytes, getUtcDayStart(day.id), firstTs) >= LOOKBACK_SAMPLE_COUNT
    );
  };
  const metrics = new Set([...readings.map(({metric}) => metric), ...EVALUATION_METRICS.filter(isOnDates)]);
  return firstTs > (storedTail?.start ?? Infinity) && [...metrics].every(hasSamples);
}

interface LoadOptions {
  window: EvaluationWindow | null;
  now: EpochMs;
  /** Only of assets whose series the request extends, so that its commit fails if one is out of date. */
  cachedTails?: TailsByAssetId;
}

/** Takes today's tail where that is enough, as it is for a steady logger, and reads whole days elsewhere. */
export async function loadDays(
  firestore: Firestore,
  needs: readonly DayNeed[],
  {window, now, cachedTails}: LoadOptions,
): Promise<Map<string, AssetDays>> {
  const requests = needs.map(need => ({...need, days: new Map<IsoDate, LoadedDay>()}));
  if (window !== null) {
    const date = getUtcDate(now);
    const extensions = requests.filter(request => isExtension(request, window, now));
    const uncachedAssets = extensions
      .map(({asset}) => asset)
      .filter(({id}) => cachedTails?.get(id)?.day.id !== date);
    const storedTails = await readTails(firestore, uncachedAssets, date);
    for (const request of extensions) {
      const tail = storedTails.get(request.asset.id) ?? cachedTails?.get(request.asset.id);
      if (tail?.day.id === date && hasLookback(request, tail, window.firstTs)) {
        request.days.set(date, tail);
      }
    }
  }
  await readWholeDays(
    firestore,
    requests.filter(({days}) => days.size === 0),
  );
  return new Map(requests.map(({asset, days}) => [asset.id, days]));
}
