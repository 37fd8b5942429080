import type {Severity} from 'domain/alerts/types';
import type {Option} from 'src/components/common';

export const DEFAULT_QUIET_HOURS = {quietStart: '22:00', quietEnd: '07:00'};

export const SEVERITY_DESCRIPTIONS: Record<Severity, string> = {
  critical: 'Faults, outages and overdue visits',
  warning: 'Low output and silent assets',
  info: 'Rules that are only for information',
};

export const EMAIL_OPTIONS: Option<Severity | null>[] = [
  {value: 'info', label: 'All alerts'},
  {value: 'warning', label: 'Warnings and critical alerts'},
  {value: 'critical', label: 'Critical alerts only'},
  {value: null, label: 'No e-mail'},
];
