import {doc, limit, orderBy, query, where} from 'firebase/firestore';

import type {Alert} from 'domain/alerts/alert';
import type {AlertRule} from 'domain/alerts/rule';
import type {Severity} from 'domain/alerts/types';
import {observeDocument, observeQuery, type Observer} from 'src/networking/observe';
import {getOrganisationCollection, type OrganisationBackend} from 'src/networking/paths';
import type {Unsubscribe} from 'src/types/common';

/** Null matches every value. */
export interface AlertFilter {
  isResolved: boolean;
  severity: Severity | null;
  siteId: string | null;
}

export function observeAlert(
  backend: OrganisationBackend,
  alertId: string,
  observer: Observer<Alert | null>,
): Unsubscribe {
  return observeDocument(doc(getOrganisationCollection(backend, 'alerts'), alertId), observer);
}

export function observeAlerts(
  backend: OrganisationBackend,
  {isResolved, severity, siteId}: AlertFilter,
  maxCount: number,
  observer: Observer<Alert[]>,
): Unsubscribe {
  return observeQuery(
    query(
      getOrganisationCollection(backend, 'alerts'),
      where('isResolved', '==', isResolved),
      ...(severity === null ? [] : [where('severity', '==', severity)]),
      ...(siteId === null ? [] : [where('siteId', '==', siteId)]),
      isResolved ? orderBy('resolvedAt', 'desc') : orderBy('openedAt', 'desc'),
      limit(maxCount),
    ),
    observer,
  );
}

export function observeAssetAlerts(
  backend: OrganisationBackend,
  assetId: string,
  maxCount: number,
  observer: Observer<Alert[]>,
): Unsubscribe {
  return observeQuery(
    query(
      getOrganisationCollection(backend, 'alerts'),
      where('assetId', '==', assetId),
      orderBy('openedAt', 'desc'),
      limit(maxCount),
    ),
    observer,
  );
}

export function observeAlertRules(
  backend: OrganisationBackend,
  assetId: string,
  observer: Observer<AlertRule[]>,
): Unsubscribe {
  return observeQuery(
    query(getOrganisationCollection(backend, 'alertRules'), where('assetId', '==', assetId)),
    observer,
  );
}
