import {randomUUID} from 'node:crypto';

import {buildAsset} from 'domain/assets/buildAsset';
import {DEFAULT_ASSET_SETTINGS} from 'domain/assets/schemas';
import type {Asset} from 'domain/assets/types';
import {DEFAULT_SITE_SETTINGS} from 'domain/sites/schemas';
import type {Site} from 'domain/sites/types';
import {FIXED_START_TIME} from 'dev/clockState';
import {getAssetCollection, getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {buildSite, generateQrCode} from 'functions/src/sites/buildSite';

/** Returns a site in Berlin, without storing it. */
export function buildTestSite(overrides: Partial<Site> = {}): Site {
  const identity = {id: randomUUID(), orgId: 'org-1', qrCode: generateQrCode(), createdAt: FIXED_START_TIME};
  const settings = {
    ...DEFAULT_SITE_SETTINGS,
    name: 'Test Site',
    lat: 52.52,
    lng: 13.4,
    timezone: 'Europe/Berlin',
  };
  return {...buildSite({...identity, ...overrides}, {...settings, ...overrides}), ...overrides};
}

/** Returns a 10 kW solar asset with the data source ID `inv-1`, without storing it. */
export function buildTestAsset(overrides: Partial<Asset> = {}): Asset {
  const asset = buildAsset(
    {id: randomUUID(), orgId: 'org-1', siteId: 'site-1', createdAt: FIXED_START_TIME},
    {...DEFAULT_ASSET_SETTINGS, type: 'solar', name: 'Inverter 1', capacityKw: 10, sourceId: 'inv-1'},
  );
  return {...asset, ...overrides};
}

export async function createTestSite(context: ServerContext, orgId: string, overrides: Partial<Site> = {}) {
  const site = buildTestSite({orgId, createdAt: context.clock.now(), ...overrides});
  await getSiteCollection(context.firestore, orgId).doc(site.id).set(site);
  return site;
}

/** Writes only the asset's document. The command `createAsset` also has its effects on the site. */
export async function createTestAsset(context: ServerContext, site: Site, overrides: Partial<Asset> = {}) {
  const asset = buildTestAsset({
    orgId: site.orgId,
    siteId: site.id,
    createdAt: context.clock.now(),
    ...overrides,
  });
  await getAssetCollection(context.firestore, site.orgId).doc(asset.id).set(asset);
  return asset;
}
