import type {AssetSettings} from 'domain/assets/types';

/** The settings that the nameplate estimate depends on. */
export const MODEL_FIELDS = [
  'type',
  'capacityKw',
  'tiltDeg',
  'azimuthDeg',
  'acLimitKw',
  'hubHeightM',
  'rotorDiameterM',
  'headM',
] as const satisfies readonly (keyof AssetSettings)[];

/** A calibration corrects one nameplate estimate, so it is void after such a change. */
export function hasModelChanged(before: AssetSettings, after: AssetSettings): boolean {
  return MODEL_FIELDS.some(field => before[field] !== after[field]);
}
