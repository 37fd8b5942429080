import {randomBytes} from 'node:crypto';

import type {Site, SiteSettings, SiteSummary} from 'domain/sites/types';

import {buildSiteOffsets} from './siteOffsets';

const EMPTY_SUMMARY: SiteSummary = {
  status: 'ok',
  worstAsset: null,
  assetTypes: [],
  assetCount: 0,
  offlineAssetCount: 0,
  openAlertCount: 0,
  power: {
    generationKw: null,
    generationKwByType: {},
    consumptionKw: null,
    gridKw: null,
    batteryKw: null,
    batterySocPct: null,
    performance: null,
  },
  energyToday: null,
  lastSeenAt: null,
};

/** Returns the text of a site's check-in code, with 128 random bits. */
export function generateQrCode(): string {
  return `fieldwatt:${randomBytes(16).toString('base64url')}`;
}

/** Returns the document of a site that has no assets yet. */
export function buildSite(
  identity: Pick<Site, 'id' | 'orgId' | 'qrCode' | 'createdAt'>,
  settings: SiteSettings,
): Site {
  const {createdAt} = identity;
  return {
    ...settings,
    ...identity,
    ...buildSiteOffsets({timezone: settings.timezone, createdAt}, createdAt),
    summary: EMPTY_SUMMARY,
  };
}
