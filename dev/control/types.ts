import type {Site} from 'domain/sites/types';
import type {EpochMs} from 'domain/time';

export interface ReceivedMail {
  id: string;
  receivedAt: EpochMs;
  /** The envelope's recipients. */
  to: string[];
  subject: string;
  text: string;
  html: string;
  /** By lower-case name. */
  headers: Record<string, string>;
  attachments: {filename: string; sizeBytes: number}[];
}

export type SiteLocation = Pick<Site, 'id' | 'name' | 'lat' | 'lng' | 'geofenceRadiusM' | 'qrCode'>;

/** An asset that has a data source ID. */
export interface DataSource {
  orgId: string;
  siteId: string;
  assetId: string;
  sourceId: string;
  label: string;
}
