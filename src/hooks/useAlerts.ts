import {useCallback} from 'react';

import type {Alert} from 'domain/alerts/alert';
import type {AlertRule} from 'domain/alerts/rule';
import {
  observeAlert,
  observeAlertRules,
  observeAlerts,
  observeAssetAlerts,
  type AlertFilter,
} from 'src/networking/alerts';

import {useLiveDocument, useLiveList, type LiveData} from './useLiveData';

/** The tab's badge shows "99+" from here. */
const MAX_COUNTED_ALERT_COUNT = 100;

export function useAlert(alertId: string): LiveData<Alert | null> {
  return useLiveDocument<Alert>(
    'alerts',
    alertId,
    useCallback((backend, observer) => observeAlert(backend, alertId, observer), [alertId]),
  );
}

/** The last opened or resolved first. Lists of one filter but different lengths need their own `listName`. */
export function useAlerts(
  listName: string,
  {isResolved, severity, siteId}: AlertFilter,
  maxCount: number,
): LiveData<Alert[]> {
  return useLiveList<Alert>(
    'alerts',
    [listName, isResolved, severity, siteId].join('/'),
    useCallback(
      (backend, observer) => observeAlerts(backend, {isResolved, severity, siteId}, maxCount, observer),
      [isResolved, severity, siteId, maxCount],
    ),
  );
}

/** The organisation's unresolved alerts. Observing them also keeps them on the phone for offline use. */
export function useOpenAlerts(): LiveData<Alert[]> {
  const filter = {isResolved: false, severity: null, siteId: null};
  return useAlerts('count', filter, MAX_COUNTED_ALERT_COUNT);
}

export function useOpenAlertCount(): number {
  return useOpenAlerts().data?.length ?? 0;
}

/** Open and closed, newest first. */
export function useAssetAlerts(assetId: string, maxCount: number): LiveData<Alert[]> {
  return useLiveList<Alert>(
    'alerts',
    `asset/${assetId}`,
    useCallback(
      (backend, observer) => observeAssetAlerts(backend, assetId, maxCount, observer),
      [assetId, maxCount],
    ),
  );
}

export function useAlertRules(assetId: string): LiveData<AlertRule[]> {
  return useLiveList<AlertRule>(
    'alertRules',
    assetId,
    useCallback((backend, observer) => observeAlertRules(backend, assetId, observer), [assetId]),
  );
}
