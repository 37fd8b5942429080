import {calculateEnergyValue} from 'domain/energy/money';
import {getFlowKind, indexAssets} from 'domain/energy/flowTree';
import {summarisePeriod, type DateRange, type PeriodEnergy} from 'domain/energy/periods';
import type {PublicMetric} from 'domain/publicPages/types';
import type {Site} from 'domain/sites/types';

import type {Figure, SiteData, Unit, ViewInput} from './types';

/** A figure is published only when all of its `requiredMetrics` are shown. */
export interface FigureCandidate {
  requiredMetrics: readonly PublicMetric[];
  id: string;
  label: string;
  value: number | null | undefined;
  unit: Unit;
}

export function roundValue(value: number | null | undefined, unit: Unit): number | null {
  return typeof value === 'number' ? Number(value.toFixed(unit === '%' ? 0 : 2)) : null;
}

export function selectFigures(
  metrics: readonly PublicMetric[],
  candidates: readonly FigureCandidate[],
): Figure[] {
  return candidates
    .filter(({requiredMetrics}) => requiredMetrics.every(metric => metrics.includes(metric)))
    .map(({id, label, value, unit}) => ({id, label, value: roundValue(value, unit), unit}));
}

export function isKnown({value}: Figure): boolean {
  return value !== null;
}

/** Returns the chosen metrics that the site has the equipment and the settings for. */
export function listShownMetrics(
  {site, assets}: SiteData,
  chosenMetrics: readonly PublicMetric[],
): PublicMetric[] {
  const assetsById = indexAssets(assets);
  const flows = new Set(assets.map(asset => getFlowKind(asset, assetsById)));
  const isAvailable: Record<PublicMetric, boolean> = {
    power: flows.has('generation'),
    energy: flows.has('generation'),
    co2: flows.has('generation') && site.co2KgPerKwh !== null,
    battery: flows.has('storage'),
    consumption: assets.length > 0,
  };
  return chosenMetrics.filter(metric => isAvailable[metric]);
}

export function summariseDates({site, days, readAt}: SiteData, dates: DateRange): PeriodEnergy {
  return summarisePeriod({days, readAt}, site.summary.energyToday, dates, site.utcOffsets);
}

export function calculateCo2AvoidedKg(site: Site, {days}: Pick<PeriodEnergy, 'days'>): number | null {
  return calculateEnergyValue(site, days).co2AvoidedKg;
}

/** The figures under a history chart and in the weekly update. */
export function listPeriodFigures({data, metrics}: ViewInput, energy: PeriodEnergy): Figure[] {
  const {generationKwh, maxPowerKw, consumptionKwh, importKwh, exportKwh} = energy.totals;
  const co2AvoidedKg = calculateCo2AvoidedKg(data.site, energy);
  return selectFigures(metrics, [
    {requiredMetrics: ['energy'], id: 'generation', label: 'Generated', value: generationKwh, unit: 'kWh'},
    {requiredMetrics: ['power'], id: 'peakPower', label: 'Peak power', value: maxPowerKw, unit: 'kW'},
    {requiredMetrics: ['co2'], id: 'co2', label: 'CO₂ avoided', value: co2AvoidedKg, unit: 'kg'},
    {requiredMetrics: ['consumption'], id: 'consumption', label: 'Used', value: consumptionKwh, unit: 'kWh'},
    {requiredMetrics: ['consumption'], id: 'import', label: 'From the grid', value: importKwh, unit: 'kWh'},
    {requiredMetrics: ['consumption'], id: 'export', label: 'To the grid', value: exportKwh, unit: 'kWh'},
  ]).filter(isKnown);
}
