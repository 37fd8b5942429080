import {array, boolean, object, string, type NumberSchema, type ObjectSchema} from 'yup';

import {createRangeSchema, isoDateSchema, nameSchema} from 'domain/fieldSchemas';

import {DEFAULT_GEOFENCE_RADIUS_M, type Coordinates, type SiteSettings, type Tariff} from './types';

const MIN_GEOFENCE_RADIUS_M = 25;
const MAX_GEOFENCE_RADIUS_M = 20_000;
export const MAX_TARIFF_COUNT = 100;

/** The settings that a new site may leave as they are. */
export const DEFAULT_SITE_SETTINGS: Omit<SiteSettings, keyof Coordinates | 'name' | 'timezone'> = {
  geofenceRadiusM: DEFAULT_GEOFENCE_RADIUS_M,
  isOffGrid: false,
  exportLimitKw: null,
  currency: 'EUR',
  tariffs: [],
  co2KgPerKwh: null,
};

function createDegreesSchema(label: string, limitDeg: number): NumberSchema<number> {
  return createRangeSchema(-limitDeg, limitDeg, `Enter a ${label} between −${limitDeg} and ${limitDeg}.`);
}

export const coordinatesSchema = object({
  lat: createDegreesSchema('latitude', 90),
  lng: createDegreesSchema('longitude', 180),
});

export const UNKNOWN_TIMEZONE_MESSAGE = 'Choose a time zone from the list.';

/** Checks the form of the name; only the server knows whether the zone exists. */
const timezoneSchema = string()
  .required('Choose a time zone.')
  .matches(/^[A-Z][\w+/-]{1,63}$/, {message: UNKNOWN_TIMEZONE_MESSAGE, excludeEmptyString: true});

const priceSchema = createRangeSchema(0, 1_000_000, 'Enter a price of 0 or more.');

const tariffSchema: ObjectSchema<Tariff> = object({
  effectiveFrom: isoDateSchema,
  importPricePerKwh: priceSchema,
  exportPricePerKwh: priceSchema,
});

const tariffsSchema = array(tariffSchema.required())
  .required()
  .max(MAX_TARIFF_COUNT, `A site can have at most ${MAX_TARIFF_COUNT} prices.`)
  .test('distinctDates', (tariffs, {path, createError}) => {
    const dates = (tariffs ?? []).map(tariff => tariff?.effectiveFrom);
    const repeatIndex = dates.findIndex((date, index) => dates.indexOf(date) < index);
    return (
      repeatIndex === -1 ||
      createError({
        path: `${path}[${repeatIndex}].effectiveFrom`,
        message: 'Other prices start on this date.',
      })
    );
  });

export const siteSettingsSchema: ObjectSchema<SiteSettings> = coordinatesSchema.shape({
  name: nameSchema,
  geofenceRadiusM: createRangeSchema(
    MIN_GEOFENCE_RADIUS_M,
    MAX_GEOFENCE_RADIUS_M,
    'Enter a radius between 25 and 20,000 m.',
  ).integer('Enter a whole number of metres.'),
  timezone: timezoneSchema,
  isOffGrid: boolean().required(),
  exportLimitKw: createRangeSchema(0, 10_000_000, 'Enter a limit of 0 kW or more, or leave it empty.')
    .nullable()
    .when('isOffGrid', {is: true, then: schema => schema.transform(() => null)}),
  currency: string()
    .trim()
    .uppercase()
    .required('Enter a currency code, such as EUR.')
    .matches(/^[A-Z]{3}$/, 'Enter a currency code, such as EUR.'),
  tariffs: tariffsSchema,
  co2KgPerKwh: createRangeSchema(0, 2, 'Enter between 0 and 2 kg. For 230 g, enter 0.23.').nullable(),
});
