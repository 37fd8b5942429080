import type {Alert, AlertKind} from './alert';
import {SEVERITIES} from './types';

type AlertRank = Pick<Alert, 'kind' | 'severity'>;

/** The kinds that one stopped machine raises, most specific first. */
const STOP_KINDS: readonly AlertKind[] = ['fault', 'outage', 'deviation'];

/** A lower rank is more specific. Kinds that no stop raises come last. */
export function getSpecificityRank(kind: AlertKind): number {
  return STOP_KINDS.includes(kind) ? STOP_KINDS.indexOf(kind) : STOP_KINDS.length;
}

/** Tells whether `alert` reports the cause behind a built-in rule's alert, at no lower severity. */
export function canSupersede(alert: AlertRank, builtInAlert: AlertRank): boolean {
  return (
    STOP_KINDS.includes(builtInAlert.kind) &&
    getSpecificityRank(alert.kind) < getSpecificityRank(builtInAlert.kind) &&
    SEVERITIES.indexOf(alert.severity) >= SEVERITIES.indexOf(builtInAlert.severity)
  );
}
