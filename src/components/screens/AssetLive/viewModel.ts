import {isGeneratorType, type Asset, type AssetType, type ExpectationSource} from 'domain/assets/types';
import {MIN_FLOW_KW} from 'domain/energy/flowTree';
import {formatRecentTime} from 'domain/format/dates';
import {METRIC_LABELS, STATUS_LABELS, toMetricQuantity} from 'domain/format/labels';
import {
  formatNumber,
  formatPercent,
  formatQuantity,
  formatSetting,
  type Quantity,
} from 'domain/format/numbers';
import {formatPower, toPowerQuantity} from 'domain/format/units';
import {isPerformanceSource} from 'domain/models/expectedPower';
import {METRICS, type Metric} from 'domain/readings/metrics';
import type {Site} from 'domain/sites/types';
import type {Tone} from 'domain/theme/colors';
import {describeDirection, getDisplayedPowerKw, type AssetState} from 'src/components/monitoring/assetState';
import {formatAge, isCurrent, type DataTime} from 'src/utils/freshness';

export interface PowerViewModel {
  heading: string;
  power: Quantity;
  badge: {label: string; tone: Tone} | null;
  /** What was expected and why, or since when the asset is silent. */
  explanation: string | null;
  socPct: number | null;
  expectedLabel: string;
  /** False when the expectation is too imprecise to tint the area under it. */
  hasShortfall: boolean;
  /** Says what the sign of the chart's line means. */
  signNote: string | null;
}

export interface Detail {
  label: string;
  value: string;
}

const WEATHER_INPUTS: Partial<Record<AssetType, string>> = {
  solar: 'the measured sunlight',
  wind: 'the measured wind',
  hydro: 'the measured water flow',
};

const SENSOR_NAMES: Partial<Record<AssetType, string>> = {
  solar: 'a light sensor',
  wind: 'a wind speed sensor',
  hydro: 'a flow sensor',
};

const EXPECTED_LABELS: Partial<Record<ExpectationSource, string>> = {
  clear_sky: 'Clear-sky maximum',
  profile: 'Usual',
};

const SIGN_NOTES: Partial<Record<NonNullable<AssetState['flow']>, string>> = {
  storage: 'Above zero is discharging, below is charging.',
  grid: 'Above zero is importing, below is exporting.',
};

/** The metrics that the power card already shows. */
const MAIN_METRICS: readonly Metric[] = ['power_kw', 'expected_power_kw', 'soc_pct', 'heat_output_kw'];

function describeExpectation({expected, machineType, asset}: AssetState): string | null {
  if (expected === null) {
    return null;
  }
  const power = formatPower(expected.expectedPowerKw);
  switch (expected.source) {
    case 'reported':
      return `Expected ${power} · from its data source`;
    case 'weather':
      return `Expected ${power} · from ${WEATHER_INPUTS[machineType] ?? 'the measured weather'}`;
    case 'peers':
      return `Expected ${power} · from ${asset.type === 'component' ? 'the components beside it' : 'similar assets here'}`;
    case 'clear_sky':
      return `At most ${power} under a clear sky`;
    case 'profile':
      return `Usually ${power} at this time of the week`;
  }
}

function describePower(state: AssetState, powerKw: number, {isOffGrid}: Site): string | null {
  if (state.isHeldBack) {
    const availablePower = formatPower(state.expected?.expectedPowerKw ?? null);
    return `Held back by ${isOffGrid ? 'a full battery' : 'the export limit'} · ${availablePower} available`;
  }
  const heatKw = state.getValue('heat_output_kw');
  if (heatKw !== null && powerKw >= MIN_FLOW_KW) {
    return `Giving ${formatPower(heatKw)} of heat · ${formatNumber(heatKw / powerKw, 1)}× the power used`;
  }
  return describeExpectation(state);
}

function selectBadge(
  {asset, shortfallPct, isHeldBack, isOnStandby}: AssetState,
  isLive: boolean,
): PowerViewModel['badge'] {
  if (asset.status === 'offline' || asset.status === 'fault') {
    return {label: STATUS_LABELS[asset.status], tone: asset.status === 'fault' ? 'fault' : 'neutral'};
  }
  if (shortfallPct !== null) {
    return {label: `${formatPercent(shortfallPct)} below`, tone: 'warning'};
  }
  if (asset.status === 'warning') {
    return {label: STATUS_LABELS.warning, tone: 'warning'};
  }
  if (isOnStandby || isHeldBack) {
    return {label: isHeldBack ? 'Held back' : 'Night standby', tone: 'neutral'};
  }
  return isLive ? {label: 'Live', tone: 'ok'} : null;
}

export function buildPower(state: AssetState, site: Site, {now, isConnected}: DataTime): PowerViewModel {
  const {asset, flow, powerKw} = state;
  const {lastSeenAt} = asset;
  const {utcOffsets} = site;
  const isLive = isConnected && isCurrent(lastSeenAt, now);
  const isCurrentPower = isLive || powerKw === null || lastSeenAt === null || state.isOnStandby;
  const when = isCurrentPower ? 'now' : `at ${formatRecentTime(utcOffsets, lastSeenAt, now)}`;
  const lastReading = lastSeenAt === null ? null : `Last reading ${formatAge(utcOffsets, lastSeenAt, now)}`;
  const source = asset.expected?.source;
  return {
    heading: `${describeDirection(flow, powerKw) ?? (flow === 'load' || flow === 'consumption' ? 'Using' : 'Power')} ${when}`,
    power: toPowerQuantity(getDisplayedPowerKw(state)),
    badge: selectBadge(state, isLive),
    explanation: powerKw === null || state.isOnStandby ? lastReading : describePower(state, powerKw, site),
    socPct: state.getValue('soc_pct'),
    expectedLabel: (source && EXPECTED_LABELS[source]) ?? 'Expected',
    hasShortfall: flow === 'generation' && source !== undefined && isPerformanceSource(source),
    signNote: (flow && SIGN_NOTES[flow]) ?? null,
  };
}

/** Says what would give a generator a better expectation, or returns null when it has the best. */
export function suggestBetterExpectation({type, expected, latestSamples, headM}: Asset): string | null {
  if (!isGeneratorType(type) || expected?.source === 'reported' || expected?.source === 'weather') {
    return null;
  }
  if (type === 'hydro' && latestSamples.flow_m3_s && headM === null) {
    return 'Enter the head of this turbine to get an expectation from the water flow.';
  }
  return expected?.source === 'peers'
    ? `Connect ${SENSOR_NAMES[type]} in Data sources to also catch losses that affect the whole site.`
    : `To be told when this asset underperforms, connect ${SENSOR_NAMES[type]} or a similar asset on this site in Data sources.`;
}

/** Lists the asset's other current values, such as temperature and wind speed. */
export function listReadings({getValue}: AssetState): Detail[] {
  return METRICS.filter(
    metric => !MAIN_METRICS.includes(metric) && METRIC_LABELS[metric].unit !== 'kWh',
  ).flatMap(metric => {
    const value = getValue(metric);
    const isShown = value !== null && (metric !== 'fault_code' || value !== 0);
    return isShown
      ? {label: METRIC_LABELS[metric].name, value: formatQuantity(toMetricQuantity(metric, value))}
      : [];
  });
}

export function listDetails({make, model, serial, sourceId, storageCapacityKwh}: Asset): Detail[] {
  return [
    {label: 'Make and model', value: `${make} ${model}`.trim()},
    {label: 'Serial number', value: serial},
    {label: 'Storage', value: storageCapacityKwh === null ? '' : `${formatSetting(storageCapacityKwh)} kWh`},
    {label: 'Data source ID', value: sourceId},
  ].filter(({value}) => value !== '');
}
