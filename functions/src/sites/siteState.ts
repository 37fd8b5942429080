import type {Timestamp} from 'firebase-admin/firestore';

import type {Site} from 'domain/sites/types';
import {createAssetUpdate, type AssetUpdate} from 'functions/src/assets/assetUpdate';
import {getAssetCollection, getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';

import type {SiteAddress} from './siteAddress';

export interface SiteVersion {
  site: Site;
  siteUpdateTime: Timestamp;
}

export interface SiteState extends SiteVersion {
  /** One for each asset of the site, with no change yet. */
  updates: AssetUpdate[];
}

/** Reads a site and its assets outside a transaction. Returns null for a site that has been deleted. */
export async function readSiteState(context: ServerContext, address: SiteAddress): Promise<SiteState | null> {
  const {orgId, siteId} = address;
  const assetQuery = getAssetCollection(context.firestore, orgId).where('siteId', '==', siteId);
  const [siteSnapshot, assets] = await Promise.all([
    getSiteCollection(context.firestore, orgId).doc(siteId).get(),
    assetQuery.get(),
  ]);
  const site = siteSnapshot.data();
  if (site === undefined || siteSnapshot.updateTime === undefined) {
    return null;
  }
  // A summary must never be replaced by one that is computed from older assets.
  const currentAssets = siteSnapshot.updateTime > assets.readTime ? await assetQuery.get() : assets;
  return {site, siteUpdateTime: siteSnapshot.updateTime, updates: currentAssets.docs.map(createAssetUpdate)};
}
