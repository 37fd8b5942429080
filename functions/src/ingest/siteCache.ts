import type {Timestamp} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import type {SiteAddress} from 'functions/src/sites/siteAddress';
import type {SiteVersion} from 'functions/src/sites/siteState';

/** An asset with its tail takes up to about 15 kB. */
const MAX_ASSET_COUNT = 10_000;

export interface CachedAsset {
  asset: Asset;
  updateTime: Timestamp;
}

/** Every command that adds or deletes an asset also writes the site, and so changes its version. */
export interface CachedSite extends SiteVersion {
  assetIds: string[];
  /** The assets as the last request committed them. */
  writtenAssets: CachedAsset[];
}

/** What this instance last wrote of the sites that it served most recently. Any entry may be out of date. */
export class SiteCache {
  private readonly sitesByKey = new Map<string, CachedSite>();
  private assetCount = 0;

  has(address: SiteAddress): boolean {
    return this.sitesByKey.has(getKey(address));
  }

  /** Removes and returns the entry, so that a request that fails leaves none behind. */
  take(address: SiteAddress): CachedSite | undefined {
    return this.remove(getKey(address));
  }

  put(address: SiteAddress, site: CachedSite): void {
    this.remove(getKey(address));
    this.sitesByKey.set(getKey(address), site);
    this.assetCount += site.assetIds.length;
    for (const oldestKey of this.sitesByKey.keys()) {
      if (this.assetCount <= MAX_ASSET_COUNT) {
        break;
      }
      this.remove(oldestKey);
    }
  }

  private remove(key: string): CachedSite | undefined {
    const site = this.sitesByKey.get(key);
    this.sitesByKey.delete(key);
    this.assetCount -= site?.assetIds.length ?? 0;
    return site;
  }
}

function getKey({orgId, siteId}: SiteAddress): string {
  return `${orgId}/${siteId}`;
}
