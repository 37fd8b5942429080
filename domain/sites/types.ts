import type {AssetStatus, AssetType, GeneratorType} from 'domain/assets/types';
import type {EpochMs, IsoDate, UtcOffsets} from 'domain/time';

export const DEFAULT_GEOFENCE_RADIUS_M = 150;

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Prices in the site's currency, valid from the local date `effectiveFrom` until the next tariff. */
export interface Tariff {
  effectiveFrom: IsoDate;
  importPricePerKwh: number;
  exportPricePerKwh: number;
}

export interface TimezoneOption {
  timezone: string;
  /** The zone's current offset from UTC. */
  offsetMin: number;
}

/** What a manager enters in Site Edit. */
export interface SiteSettings extends Coordinates {
  name: string;
  geofenceRadiusM: number;
  /** An IANA zone name. */
  timezone: string;
  isOffGrid: boolean;
  exportLimitKw: number | null;
  /** An ISO 4217 code. */
  currency: string;
  /** Ascending by `effectiveFrom`. */
  tariffs: Tariff[];
  co2KgPerKwh: number | null;
}

export type SiteStatus = 'ok' | 'warning' | 'fault';

/** A site's power flows, each counted once. Null means that nothing online measures the flow. */
export interface SitePower {
  generationKw: number | null;
  generationKwByType: Partial<Record<GeneratorType, number>>;
  consumptionKw: number | null;
  /** Positive when importing. */
  gridKw: number | null;
  /** Positive when discharging. */
  batteryKw: number | null;
  batterySocPct: number | null;
  /** Actual and expected power of the generators whose expectation may enter a performance figure. */
  performance: {actualKw: number; expectedKw: number} | null;
}

/** A site's energy so far on the local `date`; null is unknown. */
export interface SiteEnergyToday {
  date: IsoDate;
  generationKwh: number | null;
  consumptionKwh: number | null;
  importKwh: number | null;
  exportKwh: number | null;
}

/** What the server derives from a site's assets, so that Portfolio reads no asset. */
export interface SiteSummary {
  status: SiteStatus;
  /** The asset behind a status other than `ok`. */
  worstAsset: {id: string; name: string; status: AssetStatus} | null;
  /** The types on the site without `component`, descending by total capacity. */
  assetTypes: AssetType[];
  /** Without components. */
  assetCount: number;
  offlineAssetCount: number;
  /** The unresolved alerts, acknowledged or not, of the site's assets and visits. */
  openAlertCount: number;
  openVisitAlertCount: number;
  power: SitePower;
  energyToday: SiteEnergyToday | null;
  /** The time of the site's newest reading; null before the first. */
  lastSeenAt: EpochMs | null;
  /** After this time the summary changes even with no new reading, as when an asset goes offline. */
  refreshAt: EpochMs | null;
  /** When an ingest request last wrote the summary. */
  ingestUpdatedAt: EpochMs | null;
  /** Makes each write a change, so that it always fails a concurrent writer's update-time precondition. */
  revision: number;
}

/** `organisations/{orgId}/sites/{siteId}` */
export interface Site extends SiteSettings {
  id: string;
  orgId: string;
  qrCode: string;
  utcOffsets: UtcOffsets;
  /** When the server next derives `utcOffsets` from the zone. */
  utcOffsetsRenewAt: EpochMs;
  summary: SiteSummary;
  /** Rises with each change to the settings or notebooks of the site's assets. Phones prefetch by it. */
  fieldDataRevision: number;
  createdAt: EpochMs;
}
