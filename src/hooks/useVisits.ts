import {useCallback, useMemo} from 'react';

import type {LocationFix} from 'domain/visits/locationFix';
import type {RoutePoint, Visit} from 'domain/visits/types';
import {
  observeActiveVisits,
  observeLatestVisits,
  observeRoute,
  observeVisit,
  type VisitFilter,
} from 'src/networking/visits';
import {overlayVisits} from 'src/sync/visits/overlayVisits';

import {useLiveDocument, useLiveList, type LiveData} from './useLiveData';
import {useOrganisation} from './useOrganisation';
import {usePaging} from './usePaging';
import {useQueueState} from './useQueue';
import {useTrackerState} from './useVisitTracker';

/** Adds the phone's own work to the server's visits, and keeps those that `isMatch` accepts. */
function useOverlay(
  serverVisits: Visit[] | undefined,
  isMatch: (visit: Visit) => boolean,
): Visit[] | undefined {
  const {orgId} = useOrganisation().member;
  const localVisits = useTrackerState(state => state.localVisits);
  const queueItems = useQueueState(state => state.items);
  return useMemo(() => {
    const ownVisits = localVisits.map(({visit}) => visit).filter(visit => visit.orgId === orgId);
    const visits = overlayVisits(serverVisits ?? [], ownVisits, queueItems).filter(isMatch);
    return serverVisits === undefined && visits.length === 0 ? undefined : visits;
  }, [serverVisits, localVisits, queueItems, orgId, isMatch]);
}

export function useVisit(visitId: string): LiveData<Visit | null> {
  const source = useLiveDocument<Visit>(
    'visits',
    visitId,
    useCallback((backend, observer) => observeVisit(backend, visitId, observer), [visitId]),
  );
  const visits = useOverlay(
    useMemo(() => (source.data ? [source.data] : undefined), [source.data]),
    useCallback(({id}) => id === visitId, [visitId]),
  );
  return {...source, data: visits?.[0] ?? source.data};
}

/** The newest `maxCount` visits, newest first. */
export function useLatestVisits({siteId, userId, assetId}: VisitFilter, maxCount: number): LiveData<Visit[]> {
  const source = useLiveList<Visit>(
    'visits',
    // One list for every `maxCount`, so that the rows stay on screen while a longer list loads.
    `latest/${siteId ?? userId ?? assetId ?? 'all'}`,
    useCallback(
      (backend, observer) => observeLatestVisits(backend, {siteId, userId, assetId}, maxCount, observer),
      [siteId, userId, assetId, maxCount],
    ),
  );
  const isMatch = useCallback(
    (visit: Visit) =>
      (siteId ?? visit.siteId) === visit.siteId &&
      (userId ?? visit.userId) === visit.userId &&
      (assetId === undefined || visit.assetIds.includes(assetId)),
    [siteId, userId, assetId],
  );
  const visits = useOverlay(source.data, isMatch);
  return {...source, data: useMemo(() => visits?.slice(0, maxCount), [visits, maxCount])};
}

/** The visits whose summary names the asset. */
export function useAssetVisits(assetId: string, maxCount: number): LiveData<Visit[]> {
  return useLatestVisits({assetId}, maxCount);
}

export function usePagedVisits(filter: VisitFilter): LiveData<Visit[]> & {loadMore(): void} {
  const {maxCount, loadNextPage} = usePaging(JSON.stringify(filter));
  const source = useLatestVisits(filter, maxCount);
  return {...source, loadMore: () => loadNextPage(source.data?.length ?? 0)};
}

function isActive({state}: Visit): boolean {
  return state === 'active';
}

export function useOrganisationActiveVisits(): Visit[] {
  return useOverlay(useLiveList('visits', 'active', observeActiveVisits).data, isActive) ?? [];
}

/** Only the visit's user and managers may read it. */
export function useRoute(visitId: string): LiveData<LocationFix[]> {
  return useLiveList<RoutePoint>(
    `visits/${visitId}/routePoints`,
    'all',
    useCallback((backend, observer) => observeRoute(backend, visitId, observer), [visitId]),
  );
}

export function useIsCheckInUnsent(visitId: string): boolean {
  return useQueueState(({items}) =>
    items.some(({operation}) => operation.kind === 'visitCheckIn' && operation.visitId === visitId),
  );
}
