import type {Asset} from 'domain/assets/types';

/** Returns kWh per kW of capacity, which is also the number of full-load hours. */
export function calculateSpecificYield(
  {capacityKw}: Pick<Asset, 'capacityKw'>,
  generatedKwh: number | null,
): number | null {
  return generatedKwh === null ? null : generatedKwh / capacityKw;
}

/** Returns the number of equivalent full cycles of a battery. */
export function calculateCycleCount(
  {storageCapacityKwh}: Pick<Asset, 'storageCapacityKwh'>,
  dischargedKwh: number | null,
): number | null {
  return dischargedKwh !== null && storageCapacityKwh ? dischargedKwh / storageCapacityKwh : null;
}
