import type {Asset} from 'domain/assets/types';
import {listMetricPoints, type MetricPoint} from 'domain/charts/metricPoints';
import type {Metric} from 'domain/readings/metrics';
import {unpackMetric} from 'domain/readings/readingDay';
import {sliceSeries} from 'domain/readings/series';
import {getUtcDate, type TimeRange} from 'domain/time';
import {createSeriesReader} from 'src/networking/readings';

import {useCachedQuery, type QueryData} from './useCachedQuery';
import {useOrganisation} from './useOrganisation';

/** Reads the asset, and a document for each UTC date of `range`, so keep that to a few days and round a moving end. */
export function useMetricChart(
  {id, siteId}: Asset,
  metric: Metric,
  range: TimeRange,
): QueryData<{range: TimeRange; points: MetricPoint[]}> {
  const {backend} = useOrganisation();
  return useCachedQuery({
    collection: 'metricCharts',
    id: `${id}/${metric}`,
    variant: `${range.start}-${range.end}`,
    async load() {
      const ids = {firstId: getUtcDate(range.start), lastId: getUtcDate(range.end)};
      const days = await createSeriesReader(backend, {siteId, assetId: id}).readDays(ids, {withTail: true});
      return {range, points: listMetricPoints(sliceSeries(unpackMetric(days, metric), range))};
    },
  });
}
