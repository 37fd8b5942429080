import type {Alert} from 'domain/alerts/alert';
import type {EpochMs} from 'domain/time';
import type {Visit} from 'domain/visits/types';

import type {Snapshot} from './types';

export type HistoryItem = {id: string; ts: EpochMs} & (
  {kind: 'snapshot'; snapshot: Snapshot} | {kind: 'visit'; visit: Visit} | {kind: 'alert'; alert: Alert}
);

export type HistoryFilter = HistoryItem['kind'] | 'all';

/**
 * Returns the newest `maxCount` items, newest first. Each list must hold the newest `maxCount` of its
 * kind: the result then has no gap, however unevenly the kinds are spread over time.
 */
export function mergeHistory(
  {snapshots, visits, alerts}: {snapshots: Snapshot[]; visits: Visit[]; alerts: Alert[]},
  filter: HistoryFilter,
  maxCount: number,
): HistoryItem[] {
  return [
    ...snapshots.map((snapshot): HistoryItem => ({
      kind: 'snapshot',
      id: snapshot.id,
      ts: snapshot.takenAt,
      snapshot,
    })),
    ...visits.map((visit): HistoryItem => ({kind: 'visit', id: visit.id, ts: visit.checkInAt, visit})),
    ...alerts.map((alert): HistoryItem => ({kind: 'alert', id: alert.id, ts: alert.openedAt, alert})),
  ]
    .filter(({kind}) => filter === 'all' || kind === filter)
    .sort((first, second) => second.ts - first.ts)
    .slice(0, maxCount);
}
