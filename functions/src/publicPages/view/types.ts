import type {Asset, AssetType} from 'domain/assets/types';
import type {DateRange} from 'domain/energy/periods';
import type {PublicMetric} from 'domain/publicPages/types';
import type {DayTotals} from 'domain/rollups/totals';
import type {Site} from 'domain/sites/types';
import type {EpochMs, UtcOffsets} from 'domain/time';

/** Private. Only the modules of this directory take values from it. */
export interface SiteData {
  site: Site;
  /** Without components. */
  assets: Asset[];
  days: DayTotals[];
  readAt: EpochMs;
}

export interface ViewInput {
  data: SiteData;
  metrics: readonly PublicMetric[];
  now: EpochMs;
}

export interface PageQuery {
  /** `YYYY-MM-DD`, `YYYY-MM` or `YYYY`, as the visitor sent it. */
  period?: string;
  assetPageNumber: number;
}

export type PeriodKind = 'day' | 'month' | 'year';

export interface Period extends DateRange {
  kind: PeriodKind;
  id: string;
}

export type Unit = 'kW' | 'kWh' | 'kg' | '%';

export interface Figure {
  id: string;
  label: string;
  /** Null is unknown. */
  value: number | null;
  unit: Unit;
}

/** `standby` is a generator that switches off at night; `manual` is read by hand; `waiting` precedes the first reading. */
export type Freshness = 'live' | 'standby' | 'stale' | 'manual' | 'waiting';

export interface AssetView {
  name: string;
  type: AssetType;
  freshness: Freshness;
  activity: string;
  /** The first is the main one. */
  figures: Figure[];
}

export interface HistorySeries {
  id: string;
  label: string;
  unit: Unit;
  /** One for each bucket; null is a gap. */
  values: (number | null)[];
}

export interface HistoryView {
  kind: PeriodKind;
  period: string;
  previousPeriod: string | null;
  nextPeriod: string | null;
  /** The day, month and year to switch to, as far as the metrics have a chart for them. */
  tabs: {kind: PeriodKind; period: string}[];
  /** The 5 min intervals of a day, the days of a month or the months of a year. `period` is its own chart. */
  buckets: {start: EpochMs; period: string | null}[];
  series: HistorySeries[];
  figures: Figure[];
  coverageRatio: number | null;
}

/** Everything that a visitor can learn. It is the JSON reply, and the only input of the HTML. */
export interface PageView {
  siteName: string;
  utcOffsets: UtcOffsets;
  generatedAt: EpochMs;
  freshness: Freshness;
  lastReadingAt: EpochMs | null;
  assetTypes: AssetType[];
  capacityKw: number | null;
  live: Figure[];
  totals: Figure[];
  assets: {items: AssetView[]; pageNumber: number; pageCount: number; staleCount: number};
  history: HistoryView | null;
}
