import type {CounterKind} from 'domain/assets/types';
import type {InputUnit} from 'domain/readings/inputUnits';
import type {Metric} from 'domain/readings/metrics';
import type {EpochMs, IsoDate, TimeRange, UtcOffsets} from 'domain/time';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The clock of times without an offset. `standard` is the site's zone without daylight saving. */
export const TIME_BASES = ['site', 'standard', 'utc'] as const;
export type TimeBasis = (typeof TIME_BASES)[number];

/** Which end of an energy interval its time marks. */
export const TIME_MARKS = ['start', 'end'] as const;
export type TimeMark = (typeof TIME_MARKS)[number];

export const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export interface ColumnSettings {
  name: string;
  metric: Metric | null;
  unit: InputUnit | null;
  /** Only for energy. */
  kind: CounterKind | null;
}

/** How to read a file. The server detects what is null, and the columns when there are none. */
export interface ImportSettings {
  timeColumn: string | null;
  dateOrder: DateOrder | null;
  timeBasis: TimeBasis | null;
  timeMark: TimeMark | null;
  decimalMark: DecimalMark | null;
  columns: ColumnSettings[];
}

export const DETECTED_SETTINGS: ImportSettings = {
  timeColumn: null,
  dateOrder: null,
  timeBasis: null,
  timeMark: null,
  decimalMark: null,
  columns: [],
};

/** A setting that the file leaves open or contradicts. Nothing is imported until it is answered. */
export interface ImportQuestion {
  field: 'dateOrder' | 'timeBasis' | 'decimalMark' | keyof ColumnSettings;
  /** Null for a setting of the whole file. */
  columnName: string | null;
  message: string;
}

export interface RejectedRow {
  /** From 1, as an editor shows it. */
  line: number;
  reason: string;
}

export interface ImportSummary {
  firstDate: IsoDate;
  lastDate: IsoDate;
  readingCount: number;
  /** The two directions of the asset's energy; null where the file has none. */
  forwardKwh: number | null;
  reverseKwh: number | null;
  rejectedRowCount: number;
  /** The first MAX_LISTED_ROW_COUNT. */
  rejectedRows: RejectedRow[];
}

export const MAX_LISTED_ROW_COUNT = 100;

export interface ImportChart {
  /** Null for energy per day. */
  metric: Metric | null;
  points: {ts: EpochMs; actual: number | null}[];
  range: TimeRange;
  utcOffsets: UtcOffsets;
}

export interface ColumnOption {
  name: string;
  /** A cell as it is written. */
  example: string;
}

/** What a file was found to hold. */
export interface FileDescription {
  /** The given settings, completed by detection. A setting that stays null does not apply, or has a question. */
  settings: ImportSettings;
  timeColumns: ColumnOption[];
  valueColumns: ColumnOption[];
  questions: ImportQuestion[];
}

export interface ImportReview extends FileDescription {
  /** Null while there are questions. */
  preview: {summary: ImportSummary; chart: ImportChart} | null;
}

/** `organisations/{orgId}/imports/{importId}` */
export interface FileImport {
  id: string;
  orgId: string;
  siteId: string;
  assetId: string;
  userId: string;
  fileName: string;
  /** SHA-256, by which a correction finds the earlier imports of the same file. */
  fileHash: string;
  settings: ImportSettings;
  state: 'running' | 'done' | 'failed';
  createdAt: EpochMs;
  /** The readings before this time are stored; null until the readings that the file replaces are removed. */
  storedUntil: EpochMs | null;
  /** From 0 to 1. */
  progress: number;
  /** Null until the job has read the file. */
  summary: ImportSummary | null;
  /** In the user's words. */
  failureReason: string | null;
}

export const EXPORT_CONTENTS = ['daily', 'readings'] as const;
export type ExportContent = (typeof EXPORT_CONTENTS)[number];
