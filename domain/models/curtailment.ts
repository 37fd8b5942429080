import type {SitePower, SiteSettings} from 'domain/sites/types';

/** Charge controllers start to taper before the battery reports 100%. */
const FULL_BATTERY_SOC_PCT = 95;
/** An export limiter regulates to within this share of the limit, or this power if that is larger. */
const EXPORT_LIMIT_TOLERANCE = 0.05;
const MIN_EXPORT_LIMIT_TOLERANCE_KW = 0.1;

export type CurtailmentSettings = Pick<SiteSettings, 'isOffGrid' | 'exportLimitKw'>;
export type CurtailmentInputs = Pick<SitePower, 'batterySocPct' | 'gridKw' | 'generationKw'>;

/** Tells whether a full battery on an off-grid site, or the export limit, holds the generators back. */
export function isCurtailed(
  {isOffGrid, exportLimitKw}: CurtailmentSettings,
  {batterySocPct, gridKw, generationKw}: CurtailmentInputs,
): boolean {
  if (isOffGrid) {
    return batterySocPct !== null && batterySocPct >= FULL_BATTERY_SOC_PCT;
  }
  if (exportLimitKw === null) {
    return false;
  }
  const toleranceKw = Math.max(MIN_EXPORT_LIMIT_TOLERANCE_KW, exportLimitKw * EXPORT_LIMIT_TOLERANCE);
  if (gridKw !== null) {
    return -gridKw >= exportLimitKw - toleranceKw;
  }
  // Without a grid meter, only generation that sits at a non-zero limit is evidence.
  return exportLimitKw > 0 && generationKw !== null && Math.abs(generationKw - exportLimitKw) <= toleranceKw;
}
