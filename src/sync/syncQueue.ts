import {createStore, type StoreApi} from 'zustand/vanilla';

import {SECOND_MS, type EpochMs} from 'domain/time';
import type {Device} from 'src/device';
import type {Unsubscribe} from 'src/types/common';
import {AppError} from 'src/utils/appError';

import {dependsOn, findNextItem, hasFailed, type QueueEntry, type QueueItem} from './queueItem';
import {QueueStorage} from './queueStorage';

/** An attempt fails after this long without a reply or progress. */
const ATTEMPT_TIMEOUT_MS = 60 * SECOND_MS;
const MAX_SENT_ITEM_COUNT = 500;

/**
 * Resolves once the server has confirmed the item, and rejects with an `AppError`; the kind `offline`
 * uses no retry. It may be called again for an item that the server already has.
 */
export type SendItem<Operation> = (
  item: QueueItem<Operation>,
  onProgress: (sentRatio: number) => void,
) => Promise<void>;

export interface QueueState<Operation> {
  /** Everything that the server has not confirmed, oldest first. */
  items: QueueItem<Operation>[];
  /** The latest confirmed items, in memory only. They bridge the time until a screen's data includes them. */
  sentItems: QueueItem<Operation>[];
  progress: {itemId: string; sentRatio: number} | null;
}

interface Attempt {
  lastActivityAt: EpochMs;
  itemId: string;
}

/** One user's field work on its way to the server. An item is on disk before `enqueue` returns. */
export class SyncQueue<Operation> {
  readonly store: StoreApi<QueueState<Operation>>;
  private readonly storage: QueueStorage<Operation>;
  /** The attempt in flight. The outcome of any other attempt is ignored, and its item is sent again. */
  private attempt: Attempt | null = null;
  private isRunning = false;

  constructor(
    private readonly device: Pick<Device, 'clock' | 'connectivity' | 'storage'>,
    userId: string,
    private readonly sendItem: SendItem<Operation>,
  ) {
    this.storage = new QueueStorage(device.storage, userId);
    this.store = createStore<QueueState<Operation>>(() => ({
      items: this.storage.readAll(),
      sentItems: [],
      progress: null,
    }));
  }

  get items(): QueueItem<Operation>[] {
    return this.store.getState().items;
  }

  /** Sends items until the returned function is called. */
  start(): Unsubscribe {
    this.isRunning = true;
    const stopTicks = this.device.clock.scheduleInterval(SECOND_MS, () => this.handleTick());
    const stopListening = this.device.connectivity.subscribe(isOnline => this.handleConnectivity(isOnline));
    this.sendNextItem();
    return () => {
      this.isRunning = false;
      this.endAttempt();
      stopTicks();
      stopListening();
    };
  }

  enqueue(entry: QueueEntry<Operation>): void {
    const sequence = (this.items[this.items.length - 1]?.sequence ?? 0) + 1;
    const item = {...entry, sequence, createdAt: this.device.clock.now(), failureCount: 0, lastFailure: null};
    this.storage.write(item);
    this.store.setState({items: [...this.items, item]});
    this.sendNextItem();
  }

  /** Gives the failed items that `isSelected` accepts a full set of attempts again. */
  retryFailedItems(isSelected: (item: QueueItem<Operation>) => boolean = () => true): void {
    for (const item of this.items.filter(hasFailed).filter(isSelected)) {
      this.replaceItem({...item, failureCount: 0, lastFailure: null});
    }
    this.sendNextItem();
  }

  /** Removes a failed item and the items that depend on it, and returns them. */
  discardFailedItem(itemId: string): QueueItem<Operation>[] {
    const failedItem = this.items.find(item => item.id === itemId && hasFailed(item));
    const discardedItems = failedItem
      ? [failedItem, ...this.items.filter(item => dependsOn(item, failedItem))]
      : [];
    discardedItems.forEach(item => this.removeItem(item));
    return discardedItems;
  }

  private handleConnectivity(isOnline: boolean): void {
    if (isOnline) {
      // A weak signal can use up the retries; a new connection deserves new ones.
      this.retryFailedItems(item => item.lastFailure?.isTransient === true);
    } else {
      this.endAttempt();
    }
  }

  private handleTick(): void {
    if (this.attempt && this.device.clock.now() - this.attempt.lastActivityAt >= ATTEMPT_TIMEOUT_MS) {
      this.recordFailure(this.attempt, new AppError('unavailable'));
    }
    this.sendNextItem();
  }

  private sendNextItem(): void {
    if (!this.isRunning || this.attempt !== null || !this.device.connectivity.isOnline()) {
      return;
    }
    const item = findNextItem(this.items, this.device.clock.now());
    if (item === undefined) {
      return;
    }
    const attempt = {itemId: item.id, lastActivityAt: this.device.clock.now()};
    this.attempt = attempt;
    this.sendItem(item, sentRatio => this.recordProgress(attempt, sentRatio)).then(
      () => this.recordSuccess(attempt, item),
      (error: AppError) => this.recordFailure(attempt, error),
    );
  }

  private recordProgress(attempt: Attempt, sentRatio: number): void {
    if (attempt === this.attempt) {
      attempt.lastActivityAt = this.device.clock.now();
      this.store.setState({progress: {itemId: attempt.itemId, sentRatio}});
    }
  }

  private recordSuccess(attempt: Attempt, item: QueueItem<Operation>): void {
    if (attempt === this.attempt) {
      this.endAttempt();
      this.store.setState(({sentItems}) => ({sentItems: [...sentItems, item].slice(-MAX_SENT_ITEM_COUNT)}));
      this.removeItem(item);
      this.sendNextItem();
    }
  }

  private recordFailure(attempt: Attempt, {kind, message}: AppError): void {
    if (attempt !== this.attempt) {
      return;
    }
    this.endAttempt();
    const item = this.items.find(({id}) => id === attempt.itemId);
    if (item && kind !== 'offline' && this.device.connectivity.isOnline()) {
      const lastFailure = {message, isTransient: kind === 'unavailable', failedAt: this.device.clock.now()};
      this.replaceItem({...item, failureCount: item.failureCount + 1, lastFailure});
    }
  }

  private endAttempt(): void {
    this.attempt = null;
    this.store.setState({progress: null});
  }

  private replaceItem(changedItem: QueueItem<Operation>): void {
    this.storage.write(changedItem);
    this.store.setState({items: this.items.map(item => (item.id === changedItem.id ? changedItem : item))});
  }

  private removeItem(removedItem: QueueItem<Operation>): void {
    this.storage.remove(removedItem);
    this.store.setState({items: this.items.filter(({id}) => id !== removedItem.id)});
  }
}
