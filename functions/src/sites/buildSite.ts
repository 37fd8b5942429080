import {randomBytes} from 'node:crypto';

import {EMPTY_SITE_SUMMARY} from 'domain/sites/summary';
import type {Site, SiteSettings} from 'domain/sites/types';
import {QR_CODE_PREFIX} from 'domain/visits/checkIn';

import {buildSiteOffsets} from './siteOffsets';

/** Returns the text of a site's check-in code, with 128 random bits. */
export function generateQrCode(): string {
  return QR_CODE_PREFIX + randomBytes(16).toString('base64url');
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
    summary: EMPTY_SITE_SUMMARY,
    fieldDataRevision: 0,
  };
}
