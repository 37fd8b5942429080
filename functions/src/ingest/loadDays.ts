import type {Firestore} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import {MAX_APPENDED_SAMPLE_COUNT} from 'domain/energy/tailEnergy';
import {INPUT_METRICS} from 'domain/models/types';
import {unpackTail} from 'domain/readings/assetTail';
import {MIN_GAP_LIMIT_MS} from 'domain/readings/gapLimit';
import type {Metric, Reading} from 'domain/readings/metrics';
import {countPackedSamplesBefore} from 'domain/readings/packing';
import type {ReadingDay} from 'domain/readings/readingDay';
import {
  DAY_MS,
  floorTime,
  getUtcDate,
  getUtcDayStart,
  SECOND_MS,
  type EpochMs,
  type IsoDate,
} from 'domain/time';
import {getAssetOwner} from 'functions/src/readings/readDays';

import {readWholeDays, type AssetDays, type DayRequest} from './assetDays';
import {LOOKBACK_SAMPLE_COUNT, type EvaluationWindow} from './recentSeries';

/** What the evaluation reads of an asset, whether or not the request has readings of it. */
const EVALUATION_METRICS: readonly Metric[] = [...INPUT_METRICS, 'power_kw', 'soc_pct'];

export interface DayNeed {
  asset: Asset;
  /** Empty for an asset that is only an input to the models of others. */
  readings: readonly Reading[];
  /** What is read unless the tail is enough. */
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
function hasLookback({asset, readings, dates}: DayNeed, day: ReadingDay, firstTs: EpochMs): boolean {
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
  return [...metrics].every(hasSamples);
}

/** Returns the asset's tail if that is all that the request needs of it, as for a steady logger. */
function findTailDay(need: DayNeed, window: EvaluationWindow, now: EpochMs): ReadingDay | undefined {
  const {tail} = need.asset;
  if (tail?.date !== getUtcDate(now) || window.firstTs <= tail.start || !isExtension(need, window, now)) {
    return undefined;
  }
  const day = unpackTail(tail, getAssetOwner(need.asset));
  return hasLookback(need, day, window.firstTs) ? day : undefined;
}

/** Takes an asset's tail where that is enough for `tailWindow`, and reads whole days elsewhere. */
export async function loadDays(
  firestore: Firestore,
  needs: readonly DayNeed[],
  tailWindow: EvaluationWindow | null,
  now: EpochMs,
): Promise<Map<string, AssetDays>> {
  const daysByAssetId = new Map<string, AssetDays>();
  const requests: DayRequest[] = [];
  for (const need of needs) {
    const days: AssetDays = new Map();
    const day = tailWindow && findTailDay(need, tailWindow, now);
    if (day) {
      days.set(day.id, {day, updateTime: null, isChanged: false, isTailOnly: true});
    } else {
      requests.push({asset: need.asset, dates: need.dates, days});
    }
    daysByAssetId.set(need.asset.id, days);
  }
  await readWholeDays(firestore, requests);
  return daysByAssetId;
}
