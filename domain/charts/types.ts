import type {EpochMs} from 'domain/time';

/** A null value is a gap in its line. */
export type ChartPoint = {
  ts: EpochMs;
  actual: number | null;
  expected?: number | null;
  /** True where the output was limited on purpose, so that the difference from `expected` is no loss. */
  isCurtailed?: boolean;
};

export interface Position {
  x: number;
  y: number;
}

export interface Box extends Position {
  width: number;
  height: number;
}

export type ValueDomain = [min: number, max: number];
