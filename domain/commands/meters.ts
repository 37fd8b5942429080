import {number, object} from 'yup';

import {createRangeSchema} from 'domain/fieldSchemas';
import {FIELD_ROLES} from 'domain/members/types';

import {defineCommand, documentIdSchema} from './definition';

const MAX_METER_VALUE_KWH = 1e12;
const registerSchema = createRangeSchema(
  0,
  MAX_METER_VALUE_KWH,
  'Enter the number that the meter shows.',
).nullable();

/** Null for a register that the meter lacks, or that was not read. */
export const meterValuesSchema = object({
  energy_kwh: registerSchema,
  import_energy_kwh: registerSchema,
  export_energy_kwh: registerSchema,
});

const readingSchema = object({assetId: documentIdSchema, ts: number().required().integer().min(0).max(8e15)});

export const meterCommands = {
  /** A reading in the same minute as a stored one corrects it. */
  saveMeterReading: defineCommand()(FIELD_ROLES, readingSchema.shape({values: meterValuesSchema})),
  /** `values` are the new meter's first readings, and `finalValues` the old meter's last. */
  replaceMeter: defineCommand()(
    FIELD_ROLES,
    readingSchema.shape({values: meterValuesSchema, finalValues: meterValuesSchema}),
  ),
  deleteMeterReading: defineCommand()(FIELD_ROLES, readingSchema),
};
