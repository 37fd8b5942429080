import type {UnresolvedAlert} from 'domain/alerts/alert';
import type {SiteStatus} from 'domain/sites/types';

import type {Asset, AssetStatus} from './types';

const STATUS_RANKS: Record<AssetStatus, number> = {ok: 0, warning: 1, offline: 2, fault: 3};

/** Returns the status of an asset that is not offline. */
export function getAlertStatus(alerts: readonly Pick<UnresolvedAlert, 'kind' | 'severity'>[]): SiteStatus {
  if (alerts.some(({kind, severity}) => kind === 'fault' || severity === 'critical')) {
    return 'fault';
  }
  return alerts.some(({severity}) => severity === 'warning') ? 'warning' : 'ok';
}

/** Returns the first of the items with the worst status, or undefined when there are none. */
export function findWorst<Item extends Pick<Asset, 'status'>>(items: readonly Item[]): Item | undefined {
  return items.reduce<Item | undefined>(
    (worst, item) => (worst && STATUS_RANKS[worst.status] >= STATUS_RANKS[item.status] ? worst : item),
    undefined,
  );
}

/** Returns the status of a site or parent from its worst part: one part that is offline is a warning. */
export function getGroupStatus(parts: readonly Pick<Asset, 'status'>[]): SiteStatus {
  const status = findWorst(parts)?.status ?? 'ok';
  return status === 'offline' ? 'warning' : status;
}

/** False for a component that exists only for its notebook and visits, which must not count as offline. */
export function isMonitored({type, sourceId, lastSeenAt}: Asset): boolean {
  return type !== 'component' || sourceId !== '' || lastSeenAt !== null;
}

export function takesLoggerReadings({sourceId, isReadManually}: Asset): boolean {
  return sourceId !== '' && !isReadManually;
}
