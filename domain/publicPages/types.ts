import type {EpochMs} from 'domain/time';

/**
 * What a manager can publish. `consumption` includes the grid, the loads and a battery's power, because
 * each of them gives consumption away when it is combined with generation.
 */
export const PUBLIC_METRICS = ['power', 'energy', 'co2', 'battery', 'consumption'] as const;
export type PublicMetric = (typeof PUBLIC_METRICS)[number];

export interface PublicPageSettings {
  enabled: boolean;
  metrics: PublicMetric[];
}

export const DEFAULT_PUBLIC_PAGE_SETTINGS: PublicPageSettings = {
  enabled: false,
  metrics: ['power', 'energy', 'co2'],
};

/** `organisations/{orgId}/publicPages/{siteId}` */
export interface PublicPage extends PublicPageSettings {
  id: string;
  orgId: string;
  siteId: string;
  /** The last segment of the page's URL. It never changes. */
  slug: string;
  /** Rises with each save of the settings. Absent counts as 0. */
  settingsRevision?: number;
  /** Confirmed subscribers only. */
  subscriberCount: number;
  /** When the next weekly update is due; null while the page is disabled. */
  nextUpdateAt: EpochMs | null;
}
