import {boolean, object, string, type ObjectSchema, type Schema} from 'yup';

import {documentIdSchema} from 'domain/commands/definition';
import {
  createLineSchema,
  createPositiveSchema,
  createRangeSchema,
  MAX_NAME_LENGTH,
  nameSchema,
} from 'domain/fieldSchemas';

import {
  ASSET_TYPES,
  COUNTER_KINDS,
  DEFAULT_OFFLINE_TIMEOUT_MIN,
  METER_ROLES,
  type AssetSettings,
  type AssetType,
} from './types';

const MAX_POWER_KW = 10_000_000;
export const MAX_OFFLINE_TIMEOUT_MIN = 7 * 24 * 60;
const MAX_SOURCE_ID_LENGTH = 128;

/** The settings that a new asset may leave as they are, except that a meter needs a `meterRole`. */
export const DEFAULT_ASSET_SETTINGS: Omit<AssetSettings, 'type' | 'name' | 'capacityKw'> = {
  parentId: null,
  make: '',
  model: '',
  serial: '',
  firmware: '',
  sourceId: '',
  isReadManually: false,
  counterKind: 'lifetime',
  offlineTimeoutMin: DEFAULT_OFFLINE_TIMEOUT_MIN,
  isNightStandbyEnabled: false,
  meterRole: null,
  tiltDeg: null,
  azimuthDeg: null,
  acLimitKw: null,
  hubHeightM: null,
  rotorDiameterM: null,
  headM: null,
  storageCapacityKwh: null,
};

/** A component of a solar asset, such as an inverter, switches off at night too. */
export function canHaveNightStandby(type: AssetType): boolean {
  return type === 'solar' || type === 'component';
}

/** Casts the field to null unless the asset has `type`, so that a change of type leaves no stale value. */
function restrictToType<FieldSchema extends Schema>(type: AssetType, schema: FieldSchema): FieldSchema {
  return schema.when('type', ([assetType], field) =>
    assetType === type ? field : field.transform(() => null),
  );
}

const lineSchema = createLineSchema(MAX_NAME_LENGTH);

export const assetSettingsSchema: ObjectSchema<AssetSettings> = object({
  parentId: documentIdSchema.nullable(),
  type: string().required('Choose a type.').oneOf(ASSET_TYPES, 'Choose a type.'),
  name: nameSchema,
  make: lineSchema,
  model: lineSchema,
  serial: lineSchema,
  firmware: lineSchema,
  capacityKw: createPositiveSchema(MAX_POWER_KW, 'Enter a capacity greater than 0.').max(
    MAX_POWER_KW,
    'This is too large. Enter the capacity in kW.',
  ),
  sourceId: createLineSchema(MAX_SOURCE_ID_LENGTH).when('isReadManually', {
    is: true,
    then: field => field.required('Enter a short name to keep its readings under, such as meter-1.'),
  }),
  isReadManually: boolean().required(),
  counterKind: string()
    .required()
    .oneOf(COUNTER_KINDS, 'Choose how the energy reading counts.')
    .when('isReadManually', {is: true, then: field => field.transform(() => 'lifetime')}),
  offlineTimeoutMin: createRangeSchema(
    DEFAULT_OFFLINE_TIMEOUT_MIN,
    MAX_OFFLINE_TIMEOUT_MIN,
    'Choose between 15 minutes and 7 days.',
  ).integer('Enter a whole number of minutes.'),
  isNightStandbyEnabled: boolean()
    .required()
    .when(['type', 'isReadManually'], ([type, isReadManually], field) =>
      canHaveNightStandby(type) && !isReadManually ? field : field.transform(() => false),
    ),
  meterRole: restrictToType(
    'meter',
    string().oneOf(METER_ROLES, 'Choose what the meter measures.').defined().nullable(),
  ).when('type', {is: 'meter', then: field => field.required('Choose what the meter measures.')}),
  tiltDeg: restrictToType('solar', createRangeSchema(0, 90, 'Enter a tilt from 0 to 90°.').nullable()),
  azimuthDeg: restrictToType(
    'solar',
    createRangeSchema(0, 360, 'Enter a direction from 0 to 360°.').nullable(),
  ),
  acLimitKw: restrictToType(
    'solar',
    createPositiveSchema(MAX_POWER_KW, 'Enter a limit greater than 0.').nullable(),
  ),
  hubHeightM: restrictToType('wind', createPositiveSchema(400, 'Enter a height up to 400 m.').nullable()),
  rotorDiameterM: restrictToType(
    'wind',
    createPositiveSchema(400, 'Enter a diameter up to 400 m.').nullable(),
  ),
  headM: restrictToType('hydro', createPositiveSchema(2000, 'Enter a head up to 2,000 m.').nullable()),
  storageCapacityKwh: restrictToType(
    'battery',
    createPositiveSchema(100_000_000, 'Enter a size greater than 0.').nullable(),
  ),
});
