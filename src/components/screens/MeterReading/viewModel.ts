import {object, string, type ObjectSchema} from 'yup';

import type {Asset} from 'domain/assets/types';
import {meterValuesSchema} from 'domain/commands/meters';
import {isoDateSchema} from 'domain/fieldSchemas';
import {formatDate, formatTime} from 'domain/format/dates';
import {formatSetting} from 'domain/format/numbers';
import type {CounterMetric} from 'domain/readings/metrics';
import {fromWallClockMs, getLocalDate, type EpochMs, type IsoDate, type UtcOffsets} from 'domain/time';

type RegisterValues = Record<CounterMetric, number | null>;

export interface ReadingValues {
  date: IsoDate;
  /** `HH:mm` at the site. */
  time: string;
  values: RegisterValues;
  /** Those of the old meter, in a replacement. */
  finalValues: RegisterValues;
}

const NO_VALUES: RegisterValues = {energy_kwh: null, import_energy_kwh: null, export_energy_kwh: null};

export const readingFormSchema: ObjectSchema<ReadingValues> = object({
  date: isoDateSchema,
  time: string().required('Choose a time.'),
  values: meterValuesSchema,
  finalValues: meterValuesSchema,
});

export function createReadingValues(utcOffsets: UtcOffsets, now: EpochMs): ReadingValues {
  return {
    date: getLocalDate(utcOffsets, now),
    time: formatTime(utcOffsets, now),
    values: NO_VALUES,
    finalValues: NO_VALUES,
  };
}

export function getReadingTime({date, time}: ReadingValues, utcOffsets: UtcOffsets): EpochMs {
  return fromWallClockMs(utcOffsets, Date.parse(`${date}T${time}:00Z`));
}

export function describeLatestValue(
  {latestSamples}: Asset,
  metric: CounterMetric,
  utcOffsets: UtcOffsets,
): string | undefined {
  const sample = latestSamples[metric];
  return sample && `Latest: ${formatSetting(sample.value)} kWh on ${formatDate(utcOffsets, sample.ts)}`;
}
