import type {PublicPage} from 'domain/publicPages/types';
import type {SeriesByMetric} from 'domain/readings/metrics';
import {getLocalDate, getLocalDayRange} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import {readSeries} from 'functions/src/readings/readDays';

import {ReadCache} from './readCache';
import {readSiteData} from './readSiteData';
import {buildPageView} from './view/buildPageView';
import {listShownMetrics} from './view/figures';
import {selectPeriod} from './view/periods';
import type {PageQuery, PageView, SiteData} from './view/types';

/** Resolves to null when the site, or what `query` asks for, does not exist. */
export type ViewReader = (
  context: ServerContext,
  page: PublicPage,
  query: PageQuery,
) => Promise<PageView | null>;

/** The caches hold a site's data, not views: the page's current metrics filter every reply. */
export function createViewReader(): ViewReader {
  const siteCache = new ReadCache<SiteData | null>();
  const seriesCache = new ReadCache<SeriesByMetric>();

  return async (context, {orgId, siteId, metrics: chosenMetrics}, query) => {
    const now = context.clock.now();
    const siteKey = `${orgId}/${siteId}`;
    const data = await siteCache.getOrRead(siteKey, now, () => readSiteData(context, {orgId, siteId}));
    if (data === null) {
      return null;
    }
    const {utcOffsets} = data.site;
    const metrics = listShownMetrics(data, chosenMetrics);
    const period = selectPeriod(query.period, metrics, getLocalDate(utcOffsets, now));
    if (period === null && query.period !== undefined) {
      return null;
    }
    const daySeries =
      period?.kind === 'day'
        ? await seriesCache.getOrRead(`${siteKey}/${period.id}`, now, () =>
            readSeries(
              context.firestore,
              {orgId, siteId, assetId: null},
              getLocalDayRange(utcOffsets, period.id),
            ),
          )
        : {};
    return buildPageView({data, metrics, now}, {period, daySeries, assetPageNumber: query.assetPageNumber});
  };
}
