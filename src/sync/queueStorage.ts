import type {KeyValueStorage} from 'src/device/storage';

import type {QueueItem} from './queueItem';

const FORMAT_VERSION = 1;

/** One user's queue items, each under its own key, so that a change rewrites one item. */
export class QueueStorage<Operation> {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = `queue/${userId}/items/v${FORMAT_VERSION}/`;
  }

  /** Returns the items in the order in which they were added. */
  readAll(): QueueItem<Operation>[] {
    return this.storage
      .getAllKeys()
      .filter(key => key.startsWith(this.prefix))
      .map(key => JSON.parse(this.storage.getString(key) as string) as QueueItem<Operation>)
      .sort((first, second) => first.sequence - second.sequence);
  }

  write(item: QueueItem<Operation>): void {
    this.storage.set(this.prefix + item.id, JSON.stringify(item));
  }

  remove(item: QueueItem<Operation>): void {
    this.storage.remove(this.prefix + item.id);
  }
}
