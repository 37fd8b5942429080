import {ASSET_TYPES} from 'domain/assets/types';
import {getAllDates} from 'domain/energy/periods';
import {getAssetCollection, getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {readDayTotals} from 'functions/src/readings/readTotals';
import type {SiteAddress} from 'functions/src/sites/siteAddress';

import type {SiteData} from './view/types';

const LISTED_ASSET_TYPES = ASSET_TYPES.filter(type => type !== 'component');

/** Reads the site, its assets without components, and one rollup a year. Null means that it was deleted. */
export async function readSiteData(
  {firestore, clock}: ServerContext,
  {orgId, siteId}: SiteAddress,
): Promise<SiteData | null> {
  const site = (await getSiteCollection(firestore, orgId).doc(siteId).get()).data();
  if (site === undefined) {
    return null;
  }
  const readAt = clock.now();
  const [assets, days] = await Promise.all([
    getAssetCollection(firestore, orgId)
      .where('siteId', '==', siteId)
      .where('type', 'in', LISTED_ASSET_TYPES)
      .get(),
    readDayTotals(firestore, {orgId, siteId, assetId: null}, getAllDates(site.utcOffsets, readAt)),
  ]);
  return {site, assets: assets.docs.map(asset => asset.data()), days, readAt};
}
