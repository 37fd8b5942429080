import type {AssetSettings} from 'domain/assets/types';
import {ENERGY_METRICS} from 'domain/readings/mergeSamples';
import {
  INTERVAL_METRIC_BY_COUNTER,
  type CounterMetric,
  type Metric,
  type Sample,
  type Series,
  type SeriesByMetric,
} from 'domain/readings/metrics';
import {unpackMetrics, type ReadingDay} from 'domain/readings/readingDay';
import {toSamples} from 'domain/readings/series';
import type {EpochMs, UtcOffsets} from 'domain/time';

import {findLifetimeRuns, spreadCounterRuns} from './counter';
import {findDailyRuns} from './dailyCounter';
import type {FlowKind} from './flowTree';
import {holdSamples, spreadIntervalEnergy} from './sampleSteps';
import {combineSteps, mapSteps, overlaySteps, type StepFunction} from './steps';

/** The metrics that `calculateAssetFlows` reads. */
export const FLOW_METRICS: readonly Metric[] = ['power_kw', 'consumption_kw', ...ENERGY_METRICS];

/** The counters of each direction, best first. Import and export are seen from the asset. */
const COUNTERS_BY_FLOW: Record<FlowKind, {forward: CounterMetric[]; reverse: CounterMetric[]}> = {
  generation: {forward: ['energy_kwh', 'export_energy_kwh'], reverse: []},
  load: {forward: ['energy_kwh', 'import_energy_kwh'], reverse: []},
  consumption: {forward: ['energy_kwh', 'import_energy_kwh'], reverse: []},
  grid: {forward: ['import_energy_kwh', 'energy_kwh'], reverse: ['export_energy_kwh']},
  storage: {forward: ['export_energy_kwh', 'energy_kwh'], reverse: ['import_energy_kwh']},
};

export interface FlowSource {
  asset: Pick<AssetSettings, 'type' | 'capacityKw' | 'counterKind'>;
  flow: FlowKind | null;
  utcOffsets: UtcOffsets;
}

/** An asset's power in kW over time, from which every energy figure is integrated. */
export interface AssetFlows {
  /** Generated, consumed, discharged or imported. */
  forward: StepFunction;
  /** Charged, exported, or drawn on standby. */
  reverse: StepFunction;
  /** The site's consumption, where a meter or inverter reports it. */
  consumption: StepFunction;
  /** The signed power as it was measured, without what counters add. */
  power: StepFunction;
  /** The runs of accepted readings of each direction's lifetime counter. */
  meterReadings: {forward: Sample[][]; reverse: Sample[][]};
}

/** Tells whether `consumption_kw` is the asset's own power, and not that of the site around it. */
export function isConsumer(flow: FlowKind | null): boolean {
  return flow === 'load' || flow === 'consumption';
}

export function listCounterMetrics(
  {asset, flow}: FlowSource,
  direction: 'forward' | 'reverse',
): CounterMetric[] {
  const metrics = COUNTERS_BY_FLOW[flow ?? 'load'][direction];
  // The import and export counters of an inverter are the grid's, not its own output.
  return flow === 'generation' && asset.type !== 'meter' ? metrics.slice(0, 1) : metrics;
}

function evaluateCounter(
  {asset, utcOffsets}: FlowSource,
  series: Series,
  replacementTimes: readonly EpochMs[],
): {steps: StepFunction; meterReadings: Sample[][]} {
  if (asset.counterKind === 'interval') {
    return {steps: spreadIntervalEnergy(series, utcOffsets), meterReadings: []};
  }
  if (asset.counterKind === 'daily') {
    const runs = findDailyRuns(toSamples(series), asset.capacityKw, utcOffsets);
    return {steps: spreadCounterRuns(runs), meterReadings: []};
  }
  const runs = findLifetimeRuns(toSamples(series), asset.capacityKw, replacementTimes);
  return {steps: spreadCounterRuns(runs), meterReadings: runs};
}

/** Each direction comes from imported energy, else from its counter, and else from the measured power. */
export function calculateAssetFlows(
  source: FlowSource,
  series: SeriesByMetric,
  meterReplacementTimes: readonly EpochMs[] = [],
): AssetFlows {
  const reportedConsumption = holdSamples(series.consumption_kw);
  const power = overlaySteps(
    holdSamples(series.power_kw),
    isConsumer(source.flow) ? reportedConsumption : [],
  );
  const [forward, reverse] = (['forward', 'reverse'] as const).map(direction => {
    const metrics = listCounterMetrics(source, direction);
    const importedSteps = metrics
      .map(metric => series[INTERVAL_METRIC_BY_COUNTER[metric]])
      .filter(intervalSeries => intervalSeries !== undefined)
      .map(intervalSeries => spreadIntervalEnergy(intervalSeries, source.utcOffsets));
    const counters = metrics
      .map(metric => series[metric])
      .filter(counterSeries => counterSeries !== undefined)
      .map(counterSeries => evaluateCounter(source, counterSeries, meterReplacementTimes));
    const directedPower = mapSteps(power, kw => Math.max(0, direction === 'forward' ? kw : -kw));
    return {
      steps: overlaySteps(...importedSteps, ...counters.map(({steps}) => steps), directedPower),
      meterReadings: counters[0]?.meterReadings ?? [],
    };
  });
  return {
    forward: forward.steps,
    reverse: reverse.steps,
    consumption: isConsumer(source.flow) ? [] : mapSteps(reportedConsumption, kw => Math.max(0, kw)),
    power,
    meterReadings: {forward: forward.meterReadings, reverse: reverse.meterReadings},
  };
}

/** `days` are ascending. */
export function unpackAssetFlows(source: FlowSource, days: readonly ReadingDay[]): AssetFlows {
  const replacementTimes = days.flatMap(day => day.meterReplacementTimes);
  return calculateAssetFlows(source, unpackMetrics(days, FLOW_METRICS), replacementTimes);
}

/** Returns the signed power: as measured, and else as the counters imply it. */
export function getNetPower({power, forward, reverse}: AssetFlows): StepFunction {
  const netCounterPower = combineSteps(forward, reverse, (forwardKw, reverseKw) => forwardKw - reverseKw);
  return overlaySteps(power, netCounterPower, forward);
}
