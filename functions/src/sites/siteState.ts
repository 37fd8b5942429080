import type {DocumentSnapshot} from 'firebase-admin/firestore';

import type {Site} from 'domain/sites/types';
import {createAssetUpdate, type AssetUpdate} from 'functions/src/assets/assetUpdate';
import {getAssetCollection, getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';

import type {SiteAddress} from './siteAddress';

export interface SiteState {
  site: Site;
  siteSnapshot: DocumentSnapshot<Site>;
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
  return {site, siteSnapshot, updates: currentAssets.docs.map(createAssetUpdate)};
}
