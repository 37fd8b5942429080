/** The mean power of a generator that sends an energy counter and no `power_kw`. */
import {takesLoggerReadings} from 'domain/assets/status';
import {isGeneratorType, type Asset} from 'domain/assets/types';
import {getGapLimitMs} from 'domain/readings/gapLimit';
import type {Series} from 'domain/readings/metrics';
import {DAY_MS, HOUR_MS, type EpochMs, type UtcOffsets} from 'domain/time';

import {calculateAssetFlows} from './assetFlows';
import type {Step, StepFunction} from './steps';

/** A window is long enough once one increment of the counter is at most this share of capacity over it. */
const MAX_UNCERTAINTY_CAPACITY_FACTOR = 0.05;
const MAX_WINDOW_MS = 2 * HOUR_MS;
/** Assumed until the counter has risen. */
const DEFAULT_RESOLUTION_KWH = 1;
const WH_PER_KWH = 1000;

export interface CounterPrecision {
  /** The increment in which the counter rises. */
  resolutionKwh: number;
  /** The true mean power differs from the counter's by up to this much. */
  uncertaintyKw: number;
}

/** `value` is the mean power in kW. */
export interface CounterWindow extends Step, CounterPrecision {}

type CounterAsset = Pick<Asset, 'type' | 'capacityKw' | 'counterKind'>;

/** A logger that omits `power_kw` only at night is not counter-only. */
export function isCounterOnly(asset: Asset): boolean {
  const {energy_kwh: counter, power_kw: power} = asset.latestSamples;
  return (
    counter !== undefined &&
    counter.ts - (power?.ts ?? -Infinity) > DAY_MS &&
    isGeneratorType(asset.type) &&
    takesLoggerReadings(asset)
  );
}

function getWindowMs(capacityKw: number, resolutionKwh: number): number {
  return Math.min(MAX_WINDOW_MS, (resolutionKwh * HOUR_MS) / (capacityKw * MAX_UNCERTAINTY_CAPACITY_FACTOR));
}

/** Returns the time from which the window of a new reading at `ts` needs the stored samples. */
export function getWindowLookbackTime(
  {capacityKw, counterPower, latestSamples}: Asset,
  ts: EpochMs,
): EpochMs {
  const previousTs = Math.min(ts, Math.max(latestSamples.energy_kwh?.ts ?? ts, ts - MAX_WINDOW_MS));
  return previousTs - getWindowMs(capacityKw, counterPower?.resolutionKwh ?? Infinity);
}

function getEnergyKwh({start, end, value}: Step): number {
  return (value * (end - start)) / HOUR_MS;
}

/** Returns the power between consecutive readings, without gaps, resets and glitches. */
export function listCounterSteps(asset: CounterAsset, utcOffsets: UtcOffsets, counter: Series): Step[] {
  const maxStepMs = Math.min(MAX_WINDOW_MS, getGapLimitMs(counter.times));
  const {forward} = calculateAssetFlows({asset, flow: 'generation', utcOffsets}, {energy_kwh: counter});
  return forward.filter(({start, end}) => end - start <= maxStepMs);
}

function findGreatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : findGreatestCommonDivisor(b, a % b);
}

/**
 * Returns the greatest common divisor of the counter's rises and of `previousKwh`, the previous estimate.
 * A single rise between two standstills overrides it, because a counter may be updated less often than it is
 * read. Returns null until the counter has risen.
 */
export function estimateResolutionKwh(steps: StepFunction, previousKwh: number | null = null): number | null {
  const risesWh = steps.map(step => Math.round(getEnergyKwh(step) * WH_PER_KWH));
  const isolatedRiseWh = risesWh
    .filter((_, index) => risesWh[index - 1] === 0 && risesWh[index + 1] === 0)
    .reduce((a, b) => Math.max(a, b), 0);
  const divisorWh = risesWh.reduce(findGreatestCommonDivisor, Math.round((previousKwh ?? 0) * WH_PER_KWH));
  return (isolatedRiseWh || divisorWh) / WH_PER_KWH || null;
}

/** Returns a window for each of `steps` that ends a long enough run of them. */
export function listCounterWindows(
  {capacityKw, counterKind}: CounterAsset,
  steps: StepFunction,
  estimatedResolutionKwh: number | null,
): CounterWindow[] {
  const resolutionKwh = estimatedResolutionKwh ?? DEFAULT_RESOLUTION_KWH;
  const windowMs = getWindowMs(capacityKw, resolutionKwh);
  return steps.flatMap(({end}, lastIndex) => {
    let energyKwh = 0;
    for (let index = lastIndex; index >= 0; index--) {
      const {start} = steps[index];
      energyKwh += getEnergyKwh(steps[index]);
      if (end - start >= windowMs) {
        const hours = (end - start) / HOUR_MS;
        // Each interval's energy is rounded by itself, whereas a running counter carries the remainder.
        const roundingCount = counterKind === 'interval' ? lastIndex - index + 1 : 1;
        const uncertaintyKw = (resolutionKwh * roundingCount) / hours;
        return {start, end, value: energyKwh / hours, resolutionKwh, uncertaintyKw};
      }
      if (steps[index - 1]?.end !== start) {
        break;
      }
    }
    return [];
  });
}

/** Returns the windows of a stored `counter`, at the resolution that ingest has found. */
export function listStoredCounterWindows(
  asset: Asset,
  utcOffsets: UtcOffsets,
  counter: Series,
): CounterWindow[] {
  const steps = listCounterSteps(asset, utcOffsets, counter);
  return listCounterWindows(asset, steps, asset.counterPower?.resolutionKwh ?? estimateResolutionKwh(steps));
}
