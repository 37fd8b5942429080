import type {AssetSettings, AssetType} from 'domain/assets/types';
import {formatSetting} from 'domain/format/numbers';

type NumericName = {
  [Name in keyof AssetSettings]: AssetSettings[Name] extends number | null ? Name : never;
}[keyof AssetSettings];

interface TypeField {
  name: NumericName;
  label: string;
  unit: string;
  hint?: string;
}

export interface TypeSection {
  title: string;
  /** Why the fields are worth filling in. */
  benefit: string;
  fields: TypeField[];
}

const EXPECTATION_BENEFIT = 'Improves the expected power';

/** The optional fields that only one type has. */
export const TYPE_SECTIONS: Partial<Record<AssetType, TypeSection>> = {
  solar: {
    title: 'Panels and inverter',
    benefit: EXPECTATION_BENEFIT,
    fields: [
      {name: 'tiltDeg', label: 'Tilt', unit: '°', hint: '0° is flat, and 90° is upright.'},
      {
        name: 'azimuthDeg',
        label: 'Direction',
        unit: '°',
        hint: 'North is 0°, east 90°, south 180° and west 270°.',
      },
      {name: 'acLimitKw', label: 'Inverter limit', unit: 'kW', hint: 'The most the inverters can deliver.'},
    ],
  },
  wind: {
    title: 'Turbine',
    benefit: EXPECTATION_BENEFIT,
    fields: [
      {name: 'hubHeightM', label: 'Hub height', unit: 'm'},
      {name: 'rotorDiameterM', label: 'Rotor diameter', unit: 'm'},
    ],
  },
  hydro: {
    title: 'Turbine',
    benefit: EXPECTATION_BENEFIT,
    fields: [{name: 'headM', label: 'Head', unit: 'm', hint: 'The height that the water falls.'}],
  },
  battery: {
    title: 'Storage',
    benefit: 'How much energy it holds',
    fields: [{name: 'storageCapacityKwh', label: 'Usable size', unit: 'kWh'}],
  },
};

/** "Tilt 30° · Inverter limit 8 kW", or the benefit while nothing is entered. `values` follows `fields`. */
export function summariseTypeSection(
  {fields, benefit}: TypeSection,
  values: readonly (number | null)[],
): string {
  const parts = fields.flatMap(({label, unit}, index) => {
    const value = values[index];
    return value === null || Number.isNaN(value)
      ? []
      : `${label} ${formatSetting(value)}${unit === '°' ? '' : ' '}${unit}`;
  });
  return parts.join(' · ') || benefit;
}
