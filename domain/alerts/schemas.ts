import {boolean, number, object, string, type ObjectSchema} from 'yup';

import {createRangeSchema} from 'domain/fieldSchemas';
import {METRICS} from 'domain/readings/metrics';

import {RULE_OPERATORS, SEVERITIES, type AlertRuleSettings} from './types';

const MAX_RULE_DURATION_MIN = 24 * 60;

const THRESHOLD_MESSAGE = 'Enter a number.';
const DURATION_MESSAGE = `Enter whole minutes from 0 to ${MAX_RULE_DURATION_MIN}.`;

export const alertRuleSettingsSchema: ObjectSchema<AlertRuleSettings> = object({
  metric: string()
    .required('Choose what to watch.')
    .oneOf(METRICS, 'Choose what to watch.')
    .test(
      'power-only',
      'Only power can be compared with what is expected.',
      (metric, {parent}) => metric === 'power_kw' || parent.operator === 'gt' || parent.operator === 'lt',
    ),
  operator: string().required('Choose a condition.').oneOf(RULE_OPERATORS, 'Choose a condition.'),
  threshold: number()
    .typeError(THRESHOLD_MESSAGE)
    .required(THRESHOLD_MESSAGE)
    .test('finite', THRESHOLD_MESSAGE, Number.isFinite)
    .test(
      'percentage',
      'Enter a percentage from 1 to 99.',
      (threshold, {parent}) => parent.operator !== 'deviation_pct' || (threshold >= 1 && threshold <= 99),
    ),
  durationMin: createRangeSchema(0, MAX_RULE_DURATION_MIN, DURATION_MESSAGE).integer(DURATION_MESSAGE),
  severity: string().required('Choose a severity.').oneOf(SEVERITIES, 'Choose a severity.'),
  enabled: boolean().required(),
});
