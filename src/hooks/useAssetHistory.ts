import {useCallback, useMemo} from 'react';

import {mergeHistory, type HistoryFilter, type HistoryItem} from 'domain/notebooks/history';
import type {Snapshot} from 'domain/notebooks/types';
import {observeLatestSnapshots} from 'src/networking/notebooks';

import {useAssetAlerts} from './useAlerts';
import type {LiveData} from './useLiveData';
import {useFieldRoleList} from './useNotebook';
import {usePaging} from './usePaging';
import {useAssetVisits} from './useVisits';

export const HISTORY_PAGE_SIZE = 20;

/** The asset's snapshots, visits and alerts, newest first. Viewers get no snapshots. */
export function useAssetHistory(
  assetId: string,
  filter: HistoryFilter,
): LiveData<HistoryItem[]> & {loadMore(): void} {
  const {maxCount, loadNextPage} = usePaging(assetId, HISTORY_PAGE_SIZE);
  const visits = useAssetVisits(assetId, maxCount);
  const alerts = useAssetAlerts(assetId, maxCount);
  const snapshots = useFieldRoleList<Snapshot>(
    'snapshots',
    assetId,
    useCallback(
      (backend, observer) => observeLatestSnapshots(backend, assetId, maxCount, observer),
      [assetId, maxCount],
    ),
  );

  const data = useMemo(
    () =>
      snapshots.data &&
      visits.data &&
      alerts.data &&
      mergeHistory({snapshots: snapshots.data, visits: visits.data, alerts: alerts.data}, filter, maxCount),
    [snapshots.data, visits.data, alerts.data, filter, maxCount],
  );
  return {
    ...alerts,
    data,
    error: alerts.error ?? visits.error ?? snapshots.error,
    refresh: () => [alerts, visits, snapshots].forEach(({refresh}) => refresh()),
    loadMore: () => loadNextPage(data?.length ?? 0),
  };
}
