import type {ChartPoint} from 'domain/charts/types';
import {formatRecentTime} from 'domain/format/dates';
import type {TimeRange, UtcOffsets} from 'domain/time';

export interface ChartContent {
  /** Opens the spoken summary, such as "Power over the last 24 hours". */
  title: string;
  /** Ascending by time; at most about 500. */
  points: readonly ChartPoint[];
  range: TimeRange;
  utcOffsets: UtcOffsets;
  /** Writes a value with its unit. */
  formatValue: (value: number | null) => string;
  expectedLabel?: string;
}

/** Returns what a screen reader says in place of the chart. */
export function describeChart({
  title,
  points,
  range,
  utcOffsets,
  formatValue,
  expectedLabel = 'Expected',
}: ChartContent): string {
  const samples = points.flatMap(({ts, actual, expected = null}) =>
    actual === null ? [] : {ts, actual, expected},
  );
  if (samples.length === 0) {
    return `${title}. No readings.`;
  }
  const highest = samples.reduce((best, sample) => (sample.actual > best.actual ? sample : best));
  const latest = samples[samples.length - 1];
  const sentences = [
    title,
    `Highest ${formatValue(highest.actual)} at ${formatRecentTime(utcOffsets, highest.ts, range.end)}`,
    `Lowest ${formatValue(Math.min(...samples.map(({actual}) => actual)))}`,
    `Latest ${formatValue(latest.actual)}`,
    ...(latest.expected === null ? [] : [`${expectedLabel} ${formatValue(latest.expected)}`]),
  ];
  return `${sentences.join('. ')}.`;
}
