import {MINUTE_MS, type EpochMs} from 'domain/time';

const MAX_AGE_MS = MINUTE_MS;
const MAX_ENTRY_COUNT = 100;

/** Keeps the result of a read for a minute. Concurrent callers share one read, and a failure is not kept. */
export class ReadCache<Value> {
  private readonly entries = new Map<string, {readAt: EpochMs; value: Promise<Value>}>();

  getOrRead(key: string, now: EpochMs, read: () => Promise<Value>): Promise<Value> {
    const entry = this.entries.get(key);
    if (entry && now >= entry.readAt && now - entry.readAt < MAX_AGE_MS) {
      return entry.value;
    }
    const value = read();
    value.catch(() => this.entries.delete(key));
    // A Map iterates in insertion order, so deleting first keeps the oldest entry in front.
    this.entries.delete(key);
    this.entries.set(key, {readAt: now, value});
    if (this.entries.size > MAX_ENTRY_COUNT) {
      const [oldestKey] = this.entries.keys();
      this.entries.delete(oldestKey);
    }
    return value;
  }
}
