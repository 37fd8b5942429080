import {MINUTE_MS, type EpochMs} from 'domain/time';
import type {LocationFix} from 'domain/visits/locationFix';
import type {Visit} from 'domain/visits/types';
import {createId} from 'src/utils/ids';

import type {CommandOperation, Operation} from '../operations';
import {hasFailed, type QueueItem} from '../queueItem';
import type {SyncQueue} from '../syncQueue';
import type {VisitChange} from './operations';
import type {LocalVisit} from './visitStorage';

/** Well below the tracking timeout, so that the server hears of a stationary user in time. */
const PROGRESS_INTERVAL_MS = 2 * MINUTE_MS;
const MAX_POINTS_PER_ITEM = 200;

export function getVisitScope(visitId: string): string {
  return `visit/${visitId}`;
}

function isVisitItem({scope}: QueueItem<Operation>, visitId: string): boolean {
  return `${scope}/`.startsWith(`${getVisitScope(visitId)}/`);
}

function isProgressItem(item: QueueItem<Operation>, visitId: string): boolean {
  return item.operation.kind === 'visitProgress' && isVisitItem(item, visitId);
}

/** Puts a visit's changes into the queue. All depend on the check-in, and only summaries on each other. */
export class VisitOutbox {
  constructor(private readonly queue: SyncQueue<Operation>) {}

  hasItems(visitId: string): boolean {
    return this.queue.items.some(item => isVisitItem(item, visitId));
  }

  addChange({id: visitId, orgId, siteName}: Visit, change: VisitChange): void {
    const id = createId();
    const subpath = {visitCheckIn: '', visitProgress: `/progress/${id}`, visitSummary: '/summary'}[
      change.kind
    ];
    this.queue.enqueue({
      id,
      orgId,
      scope: getVisitScope(visitId) + subpath,
      operation: {...change, visitId, siteName},
    });
  }

  addCommand({id: visitId, orgId}: Visit, operation: CommandOperation): void {
    const id = createId();
    this.queue.enqueue({id, orgId, scope: `${getVisitScope(visitId)}/command/${id}`, operation});
  }

  /**
   * Adds at least one item, and returns the visit's new `lastQueued`. It also retries the earlier progress
   * that failed transiently, because a weak signal can recover without a connectivity event.
   */
  addProgress(
    {visit, lastQueued}: LocalVisit,
    route: readonly LocationFix[],
    now: EpochMs,
  ): LocalVisit['lastQueued'] {
    this.queue.retryFailedItems(
      item => isProgressItem(item, visit.id) && item.lastFailure?.isTransient === true,
    );
    let index = lastQueued.pointCount;
    do {
      this.addChange(visit, {kind: 'visitProgress', points: route.slice(index, index + MAX_POINTS_PER_ITEM)});
      index += MAX_POINTS_PER_ITEM;
    } while (index < route.length);
    return {ts: now, lastFixAt: visit.lastFixAt, pointCount: route.length};
  }

  /** While an earlier item waits, the points collect in the route, so hours offline add one item. */
  isProgressDue({visit, lastQueued}: LocalVisit, now: EpochMs): boolean {
    return (
      visit.lastFixAt > lastQueued.lastFixAt &&
      now - lastQueued.ts >= PROGRESS_INTERVAL_MS &&
      !this.queue.items.some(item => isProgressItem(item, visit.id) && !hasFailed(item))
    );
  }
}
