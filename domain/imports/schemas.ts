import {array, object, string, type StringSchema} from 'yup';

import {COUNTER_KINDS} from 'domain/assets/types';
import {isoDateSchema} from 'domain/fieldSchemas';
import {INPUT_UNITS} from 'domain/readings/inputUnits';
import {METRICS} from 'domain/readings/metrics';

import {DATE_ORDERS, DECIMAL_MARKS, TIME_BASES, TIME_MARKS} from './types';

const MAX_COLUMN_NAME_LENGTH = 400;

function createChoiceSchema<Value extends string>(values: readonly Value[]): StringSchema<Value | null> {
  return string().oneOf(values, 'Choose one of the options.').nullable().defined();
}

export const importSettingsSchema = object({
  timeColumn: string().max(MAX_COLUMN_NAME_LENGTH).nullable().defined(),
  dateOrder: createChoiceSchema(DATE_ORDERS),
  timeBasis: createChoiceSchema(TIME_BASES),
  timeMark: createChoiceSchema(TIME_MARKS),
  decimalMark: createChoiceSchema(DECIMAL_MARKS),
  columns: array(
    object({
      name: string().required().max(MAX_COLUMN_NAME_LENGTH),
      metric: createChoiceSchema(METRICS),
      unit: createChoiceSchema(INPUT_UNITS),
      kind: createChoiceSchema(COUNTER_KINDS),
    }),
  )
    .required()
    .max(METRICS.length),
}).required();

/** The site's local dates; both are included. */
export const dateRangeSchema = object({
  firstDate: isoDateSchema,
  lastDate: isoDateSchema.test(
    'dateOrder',
    'Choose a last day that isn’t before the first.',
    (lastDate, {parent}) => !(lastDate < parent.firstDate),
  ),
});
