import type {AssetSettings, AssetType} from 'domain/assets/types';
import type {Metric} from 'domain/readings/metrics';
import type {SiteSettings} from 'domain/sites/types';

export type MetricValues = Partial<Record<Metric, number>>;

/** A loss of output, timed from the moment at which the demo was seeded. */
export interface Incident {
  startHoursAgo: number;
  /** Absent for an incident that goes on. */
  endHoursAgo?: number;
  outputRatio: number;
  faultCode?: number;
}

export interface DemoAsset extends Partial<AssetSettings> {
  type: AssetType;
  name: string;
  capacityKw: number;
  /** Also the data source ID, unless `sourceId` is empty. */
  id: string;
  /** Marks the asset whose data source also sends the site's weather. */
  hasWeatherSensor?: boolean;
  /** Marks a component that reports a temperature only, this far above ambient at full load. */
  temperatureRiseC?: number;
  incidents?: Incident[];
  components?: DemoAsset[];
}

export interface DemoSite extends Partial<SiteSettings> {
  name: string;
  lat: number;
  lng: number;
  timezone: string;
  id: string;
  meanTempC: number;
  /** From 0 for a sky that is always clear to 1 for one that is mostly overcast. */
  cloudiness: number;
  /** The daytime load that has no asset of its own. */
  baseLoadKw: number;
  assets: DemoAsset[];
}
