import type {CommandInput} from 'domain/commands';
import {formatDateRange, getPresetDates, PERIOD_PRESETS, type PeriodPreset} from 'domain/reports/periods';
import type {Site} from 'domain/sites/types';
import type {IsoDate} from 'domain/time';
import type {Option} from 'src/components/common';
import {listSiteOptions} from 'src/components/reports/siteOptions';

export type PeriodChoice = PeriodPreset | 'custom';

const PRESET_LABELS: Record<PeriodPreset, string> = {
  last_month: 'Last month',
  last_30_days: 'Last 30 days',
  last_quarter: 'Last quarter',
  year_to_date: 'Year so far',
  last_year: 'Last year',
};

export function listPeriodOptions(today: IsoDate): Option<PeriodChoice>[] {
  return [
    ...PERIOD_PRESETS.map(preset => ({
      value: preset,
      label: PRESET_LABELS[preset],
      description: formatDateRange(getPresetDates(preset, today)),
    })),
    {value: 'custom', label: 'Custom', description: 'Any days, up to a year'},
  ];
}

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
