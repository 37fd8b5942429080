import type {AssetSettings} from 'domain/assets/types';
import {MODEL_FIELDS} from 'domain/models/settings';
import type {SiteSettings} from 'domain/sites/types';

/** Prices and the CO₂ factor are applied when a figure is shown, so they are not among these. */
const SITE_FIELDS = ['timezone', 'lat', 'lng', 'isOffGrid', 'exportLimitKw'] as const;

const ASSET_FIELDS = [
  'parentId',
  'meterRole',
  'counterKind',
  'isReadManually',
  'isNightStandbyEnabled',
  ...MODEL_FIELDS,
] as const;

export function doesSiteChangeAffectRollups(before: SiteSettings, after: SiteSettings): boolean {
  return SITE_FIELDS.some(field => before[field] !== after[field]);
}

export function doesAssetChangeAffectRollups(before: AssetSettings, after: AssetSettings): boolean {
  return (
    (before.sourceId === '') !== (after.sourceId === '') ||
    ASSET_FIELDS.some(field => before[field] !== after[field])
  );
}
