import type {CommandInput} from 'domain/commands';
import {getPresetDates, PERIOD_PRESETS, type PeriodPreset} from 'domain/reports/periods';
import type {Site} from 'domain/sites/types';
import type {IsoDate} from 'domain/time';
import type {Option} from 'src/components/common';
import {listSiteOptions} from 'src/components/monitoring/siteOptions';

const PRESET_LABELS: Record<PeriodPreset, string> = {
  last_month: 'Last month',
  last_30_days: 'Last 30 days',
  last_quarter: 'Last quarter',
  year_to_date: 'Year so far',
  last_year: 'Last year',
};

export const PRESET_OPTIONS = PERIOD_PRESETS.map(value => ({value, label: PRESET_LABELS[value]}));

export const REPORT_CONTENTS = {
  site: 'Energy against expected, revenue, CO₂ and availability on page one. Then each day and asset, losses, alerts and visits.',
  portfolio:
    'All sites together on page one. Then each site, revenue by currency, losses, alerts and visits.',
};

export function listSubjectOptions(sites: readonly Site[]): Option<string | null>[] {
  return [
    {value: null, label: 'All sites', description: 'One portfolio report', icon: 'space-dashboard'},
    ...listSiteOptions(sites),
  ];
}

export function getPresetPeriod(
  preset: PeriodPreset,
  today: IsoDate,
): Omit<CommandInput<'createReport'>, 'siteId'> {
  const {firstDate, lastDate} = getPresetDates(preset, today);
  return {periodStart: firstDate, periodEnd: lastDate};
}
