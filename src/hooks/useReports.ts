import {useCallback} from 'react';

import type {Report, ReportSchedule} from 'domain/reports/types';
import {
  observeLatestReports,
  observeReport,
  observeReportSchedule,
  type ReportFilter,
} from 'src/networking/reports';

import {useLiveDocument, useLiveList, type LiveData} from './useLiveData';
import {usePaging} from './usePaging';

const PAGE_SIZE = 20;

/** The newest `maxCount` reports, newest first. */
export function useLatestReports({siteId, assetId}: ReportFilter, maxCount: number): LiveData<Report[]> {
  return useLiveList<Report>(
    'reports',
    `latest/${assetId ?? siteId ?? 'all'}`,
    useCallback(
      (backend, observer) => observeLatestReports(backend, {siteId, assetId}, maxCount, observer),
      [siteId, assetId, maxCount],
    ),
  );
}

export function usePagedReports(filter: ReportFilter): LiveData<Report[]> & {loadMore(): void} {
  const {maxCount, loadNextPage} = usePaging(JSON.stringify(filter), PAGE_SIZE);
  const source = useLatestReports(filter, maxCount);
  return {
    ...source,
    loadMore: () => loadNextPage(source.data?.length ?? 0),
  };
}

export function useReport(reportId: string): LiveData<Report | null> {
  return useLiveDocument<Report>(
    'reports',
    reportId,
    useCallback((backend, observer) => observeReport(backend, reportId, observer), [reportId]),
  );
}

/** Only managers may read it. */
export function useReportSchedule(siteId: string): LiveData<ReportSchedule | null> {
  return useLiveDocument<ReportSchedule>(
    'reportSchedules',
    siteId,
    useCallback((backend, observer) => observeReportSchedule(backend, siteId, observer), [siteId]),
  );
}
