import {formatEnergy} from 'domain/format/units';
import {ENERGY_VERBS, formatRatio, formatReportPeriod, REPORT_KIND_LABELS} from 'domain/reports/labels';
import {MIN_COMPARABLE_COVERAGE_RATIO} from 'domain/reports/periodFigures';
import type {Report, ReportHeadline, ReportKind, ReportStage} from 'domain/reports/types';
import type {IconName, Tone} from 'src/theme';

export const REPORT_APPEARANCE: Record<ReportKind, {icon: IconName; tone: Tone}> = {
  site: {icon: 'insert-chart-outlined', tone: 'accent'},
  portfolio: {icon: 'space-dashboard', tone: 'info'},
  service_record: {icon: 'handyman', tone: 'hydro'},
};

export const STAGE_LABELS: Record<ReportStage, string> = {
  waiting: 'Queued',
  reading: 'Working out the figures',
  drawing: 'Drawing the pages',
  saving: 'Saving the PDF',
};

export interface ReportBadge {
  label: string;
  tone: Tone;
  icon: IconName;
}

export function getReportTitle({kind, subjectName}: Report): string {
  return kind === 'portfolio' ? 'All sites' : subjectName;
}

/** "May 2026", "May 2026 · Monthly" or "Service record up to 16 Jun 2026" */
export function getReportSubtitle(report: Report): string {
  const period = formatReportPeriod(report);
  if (report.kind === 'service_record') {
    return `${REPORT_KIND_LABELS.service_record} ${period}`;
  }
  return report.isAutomatic ? `${period} · Monthly` : period;
}

export function describeHeadline({profile, energyKwh, performanceRatio}: ReportHeadline): string {
  if (energyKwh === null) {
    return 'No readings in this period';
  }
  const energy = `${formatEnergy(energyKwh)} ${ENERGY_VERBS[profile]}`;
  return performanceRatio === null
    ? energy
    : `${formatEnergy(energyKwh)} · ${formatRatio(performanceRatio)} of expected`;
}

export function listReportBadges({state, isOutdated, headline}: Report): ReportBadge[] {
  if (state !== 'ready') {
    return state === 'failed' ? [{label: 'Failed', tone: 'fault', icon: 'error-outline'}] : [];
  }
  const badges: ReportBadge[] = isOutdated ? [{label: 'Out of date', tone: 'warning', icon: 'update'}] : [];
  if (headline && headline.energyKwh !== null && headline.coverageRatio < MIN_COMPARABLE_COVERAGE_RATIO) {
    badges.push({
      label: `${formatRatio(headline.coverageRatio, 0)} data coverage`,
      tone: 'neutral',
      icon: 'donut-large',
    });
  }
  return badges;
}
