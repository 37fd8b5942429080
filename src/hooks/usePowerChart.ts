import {useEffect, useMemo, useRef, useState} from 'react';

import type {Asset} from 'domain/assets/types';
import {
  buildPowerChart,
  CHART_PERIOD_MS,
  getLivePoint,
  MAX_APPEND_INTERVAL_MS,
  type ChartPeriod,
  type PowerChart,
  type PowerHistory,
} from 'domain/charts/powerChart';
import {loadPowerHistory} from 'domain/charts/powerHistory';
import type {PowerPoint} from 'domain/charts/powerPoints';
import {getFlowKind, indexAssets} from 'domain/energy/flowTree';
import type {Site} from 'domain/sites/types';
import {DAY_MS, MINUTE_MS, type EpochMs, type TimeRange} from 'domain/time';
import {useDevice} from 'src/device';
import {createSeriesReader} from 'src/networking/readings';

import {useCachedQuery, type QueryData} from './useCachedQuery';
import {useNow} from './useNow';
import {useOrganisation} from './useOrganisation';

type ChartSite = Pick<Site, 'utcOffsets'>;

function usePowerHistory(
  asset: Asset,
  {utcOffsets}: ChartSite,
  cacheKey: {name: string; variant?: string},
  getRange: (now: EpochMs) => TimeRange,
): QueryData<PowerHistory> {
  const {backend} = useOrganisation();
  const {clock} = useDevice();
  return useCachedQuery({
    collection: 'powerHistories',
    id: `${asset.id}/${cacheKey.name}`,
    variant: cacheKey.variant,
    load() {
      const now = clock.now();
      const reader = createSeriesReader(backend, {siteId: asset.siteId, assetId: asset.id});
      // The ancestors' flow matters only to a component that sends no power_kw, which is drawn as a load.
      const flow = getFlowKind(asset, indexAssets([])) ?? 'load';
      return loadPowerHistory(reader, {asset, flow, utcOffsets}, getRange(now), now);
    },
  });
}

/** Collects the asset's live values of the last day, and calls `reload` when some were missed. */
function useLivePoints(asset: Asset, reload: () => void): PowerPoint[] {
  const [collected, setCollected] = useState({assetId: asset.id, points: [] as PowerPoint[]});
  const points = useMemo(
    () => (collected.assetId === asset.id ? collected.points : []),
    [collected, asset.id],
  );
  const livePoint = getLivePoint(asset);
  if (livePoint && livePoint.ts > (points.at(-1)?.ts ?? -Infinity)) {
    setCollected({
      assetId: asset.id,
      points: [...points.filter(({ts}) => livePoint.ts - ts < DAY_MS), livePoint],
    });
  }

  // A slow logger, a counter without power, or a phone that was suspended leaves more than one point to add.
  const {id, lastSeenAt} = asset;
  const livePointTime = livePoint?.ts ?? -Infinity;
  const renderedRangeRef = useRef({id, until: lastSeenAt ?? -Infinity});
  useEffect(() => {
    const seenAt = lastSeenAt ?? -Infinity;
    if (renderedRangeRef.current.id !== id) {
      renderedRangeRef.current = {id, until: seenAt};
    } else if (seenAt - renderedRangeRef.current.until > MAX_APPEND_INTERVAL_MS) {
      renderedRangeRef.current.until = seenAt;
      reload();
    } else {
      renderedRangeRef.current.until = Math.max(renderedRangeRef.current.until, livePointTime);
    }
  }, [id, lastSeenAt, livePointTime, reload]);

  return points;
}

/** The period up to now. History is read once, and then extended from `asset` as its listener updates it. */
export function usePowerChart(asset: Asset, site: ChartSite, period: ChartPeriod): QueryData<PowerChart> {
  const history = usePowerHistory(asset, site, {name: period}, now => ({
    start: now - CHART_PERIOD_MS[period],
    end: now,
  }));
  const livePoints = useLivePoints(asset, history.refresh);
  const minuteEnd = Math.ceil(useNow(MINUTE_MS) / MINUTE_MS) * MINUTE_MS;

  return useMemo(() => {
    if (history.data === undefined) {
      return {...history, data: undefined};
    }
    // A placeholder keeps its own length, and a logger's clock may be slightly ahead of the phone's.
    const {range} = history.data;
    const end = Math.max(minuteEnd, livePoints.at(-1)?.ts ?? 0);
    const chart = buildPowerChart(history.data, livePoints, {start: end - (range.end - range.start), end});
    return {...history, data: chart};
  }, [history, livePoints, minuteEnd]);
}

/** Any range, such as the time around an alert. Each new `range` is a new read, so round a moving end. */
export function usePowerChartForRange(
  asset: Asset,
  site: ChartSite,
  range: TimeRange,
): QueryData<PowerChart> {
  const cacheKey = {name: 'range', variant: `${range.start}-${range.end}`};
  const history = usePowerHistory(asset, site, cacheKey, () => range);
  const livePoints = useLivePoints(asset, history.refresh);
  return useMemo(
    () => ({...history, data: history.data && buildPowerChart(history.data, livePoints, history.data.range)}),
    [history, livePoints],
  );
}
