import {formatIsoDate} from 'domain/format/dates';
import {formatPercent} from 'domain/format/numbers';

import {formatPeriod, getReportDates} from './periods';
import type {EnergyProfile, ReportKind, ReportSubject} from './types';

export const REPORT_KIND_LABELS: Record<ReportKind, string> = {
  site: 'Performance report',
  portfolio: 'Portfolio report',
  service_record: 'Service record',
};

export const ENERGY_VERBS: Record<EnergyProfile, string> = {
  generation: 'generated',
  consumption: 'consumed',
  storage: 'discharged',
};

/** Rounds down just below 100%, so that "100%" always means all. */
export function formatRatio(ratio: number | null, fractionDigits = 1): string {
  if (ratio === null) {
    return formatPercent(null);
  }
  const isShortOfAll = ratio < 1 - 1e-6;
  const valuePct = isShortOfAll ? Math.min(ratio * 100, 100 - 10 ** -fractionDigits) : ratio * 100;
  return formatPercent(valuePct, fractionDigits).replace(/^100\.0+%$/, '100%');
}

/** "+3.2%", "0.0%" or "−3.2%" */
export function formatChange(changeRatio: number | null): string {
  const sign = changeRatio !== null && changeRatio >= 0.0005 ? '+' : '';
  return sign + formatPercent(changeRatio && changeRatio * 100, 1);
}

export function formatReportPeriod(report: ReportSubject): string {
  return report.kind === 'service_record'
    ? `up to ${formatIsoDate(report.periodEnd)}`
    : formatPeriod(getReportDates(report));
}

/** Keeps only letters and digits of the name, which every file system and mail client accepts. */
export function getReportFileName(report: ReportSubject): string {
  // Of the 255 bytes in a file name, a letter takes up to four.
  const name = [...report.subjectName].slice(0, 40).join('');
  const title = `${name} ${REPORT_KIND_LABELS[report.kind]} ${formatReportPeriod(report)}`;
  return `${title.match(/[\p{L}\p{M}\p{N}]+/gu)?.join('-')}.pdf`;
}
