import {SECOND_MS, type EpochMs} from 'domain/time';

/** The delay before each retry. After the last retry fails, the item waits for the user. */
const RETRY_DELAYS_MS = [2 * SECOND_MS, 10 * SECOND_MS, 30 * SECOND_MS];

export interface QueueEntry<Operation> {
  /** Unique, and the same on every attempt, so that the server can recognise a repeat. */
  id: string;
  orgId: string;
  operation: Operation;
  /**
   * A path such as `visit/7/entry/2`. An item depends on each earlier item whose scope is the same as
   * its own or an ancestor of it.
   */
  scope: string;
}

export interface QueueItem<Operation> extends QueueEntry<Operation> {
  sequence: number;
  createdAt: EpochMs;
  failureCount: number;
  /** The latest failure, worded for the user. `isTransient` is false for a refusal by the server. */
  lastFailure: {message: string; isTransient: boolean; failedAt: EpochMs} | null;
}

export function hasFailed({failureCount}: QueueItem<unknown>): boolean {
  return failureCount > RETRY_DELAYS_MS.length;
}

export function dependsOn(item: QueueItem<unknown>, earlierItem: QueueItem<unknown>): boolean {
  return item.sequence > earlierItem.sequence && `${item.scope}/`.startsWith(`${earlierItem.scope}/`);
}

/** Returns the failed item that keeps `item` on the phone, which may be `item` itself. */
export function findBlockingItem<Operation>(
  items: readonly QueueItem<Operation>[],
  item: QueueItem<Operation>,
): QueueItem<Operation> | undefined {
  return items.find(
    candidate => hasFailed(candidate) && (candidate.id === item.id || dependsOn(item, candidate)),
  );
}

/** Returns the item to send at `now`. One that waits for its retry holds back all later ones, to keep the order. */
export function findNextItem<Operation>(
  items: readonly QueueItem<Operation>[],
  now: EpochMs,
): QueueItem<Operation> | undefined {
  const failedItems = items.filter(hasFailed);
  const item = items.find(candidate => findBlockingItem(failedItems, candidate) === undefined);
  if (!item?.lastFailure) {
    return item;
  }
  // The absolute value keeps the queue going when the phone's clock is set back.
  return Math.abs(now - item.lastFailure.failedAt) >= RETRY_DELAYS_MS[item.failureCount - 1]
    ? item
    : undefined;
}
