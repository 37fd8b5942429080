import type {Site} from 'domain/sites/types';
import {MINUTE_MS} from 'domain/time';
import type {Clock} from 'src/device/clock';
import {fetchFieldData, FIELD_DATA_COLLECTIONS} from 'src/networking/notebooks';
import type {OrganisationBackend} from 'src/networking/paths';
import {observeSites} from 'src/networking/sites';
import type {DocumentCache} from 'src/store/documentCache';
import type {Unsubscribe} from 'src/types/common';

/** Small enough that storing one batch does not stall the screen. */
const SITES_PER_BATCH = 10;
const RETRY_INTERVAL_MS = MINUTE_MS;

type RevisionsBySiteId = Partial<Record<string, number>>;

/**
 * Keeps the assets and notes of every site in the cache, as the lists that the screens read. It shares
 * Portfolio's listener on the sites, and reads a site again only when its `fieldDataRevision` changes.
 */
export class FieldDataPrefetcher {
  private sites: Site[] = [];
  private revisions: RevisionsBySiteId;
  private state: 'idle' | 'fetching' | 'failed' | 'stopped' = 'idle';

  constructor(
    private readonly backend: OrganisationBackend,
    private readonly cache: DocumentCache,
    private readonly clock: Clock,
  ) {
    this.revisions = cache.readDocument<RevisionsBySiteId>('prefetch', 'revisions')?.data ?? {};
  }

  /** An instance starts once. */
  start(): Unsubscribe {
    const stopTicks = this.clock.scheduleInterval(RETRY_INTERVAL_MS, () => this.retryAfterFailure());
    let isConnected = false;
    const stopObserving = observeSites(this.backend, {
      onData: sites => {
        this.sites = sites;
        if (!isConnected) {
          this.retryAfterFailure();
        }
        isConnected = true;
        this.fetchNextBatch();
      },
      onDisconnect: () => {
        isConnected = false;
      },
      onError: error => console.warn('The prefetch stopped, because the listener on sites failed', error),
    });
    return () => {
      this.state = 'stopped';
      stopTicks();
      stopObserving();
    };
  }

  private retryAfterFailure(): void {
    if (this.state === 'failed') {
      this.state = 'idle';
      this.fetchNextBatch();
    }
  }

  private fetchNextBatch(): void {
    const sites = this.sites
      .filter(({id, fieldDataRevision}) => this.revisions[id] !== fieldDataRevision)
      .slice(0, SITES_PER_BATCH);
    if (this.state !== 'idle' || sites.length === 0) {
      return;
    }
    this.state = 'fetching';
    this.fetchSites(sites).then(
      () => this.finishBatch('idle'),
      () => this.finishBatch('failed'),
    );
  }

  private finishBatch(nextState: 'idle' | 'failed'): void {
    if (this.state === 'fetching') {
      this.state = nextState;
      this.fetchNextBatch();
    }
  }

  private async fetchSites(sites: Site[]): Promise<void> {
    const siteIds = sites.map(({id}) => id);
    const results = await Promise.all(
      FIELD_DATA_COLLECTIONS.map(collection => fetchFieldData(this.backend, collection, siteIds)),
    );
    // After a sign-out or a demotion the cache has been cleared, and must stay so.
    if (this.state === 'stopped') {
      return;
    }
    const updatedAt = this.clock.now();
    for (const site of sites) {
      FIELD_DATA_COLLECTIONS.forEach((collection, index) => {
        const data = results[index].filter(({siteId}) => siteId === site.id);
        this.cache.writeList(collection, site.id, {data, updatedAt});
      });
      this.revisions[site.id] = site.fieldDataRevision;
    }
    this.cache.writeDocument('prefetch', 'revisions', this.revisions, updatedAt);
  }
}
