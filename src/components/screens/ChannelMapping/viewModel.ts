import {takesLoggerReadings} from 'domain/assets/status';
import type {Asset} from 'domain/assets/types';
import {convertValue} from 'domain/channels/mapSamples';
import type {Channel, ChannelMapping} from 'domain/channels/types';
import {getFlowKind, indexAssets} from 'domain/energy/flowTree';
import {ASSET_TYPE_LABELS, METRIC_LABELS, toMetricQuantity} from 'domain/format/labels';
import {formatQuantity} from 'domain/format/numbers';
import {getValueRejection} from 'domain/ingest/validateReadings';
import {INPUT_UNITS, listInputUnits, type InputUnit} from 'domain/readings/inputUnits';
import {isCounterMetric, METRICS, type Metric} from 'domain/readings/metrics';
import type {Option} from 'src/components/common/option';
import {describeDirection} from 'src/components/monitoring/assetState';
import {COUNTER_KIND_OPTIONS} from 'src/components/screens/AssetEdit/viewModel';
import {ASSET_APPEARANCE} from 'src/theme/appearance';

/** A mapping while it is being entered. */
export interface MappingValues extends Pick<ChannelMapping, 'isInverted' | 'isSentOnChange'> {
  assetId: string | null;
  metric: Metric | null;
  unit: InputUnit | null;
}

const METRIC_DESCRIPTIONS: Partial<Record<Metric, string>> = {
  power_kw: 'What it generates, uses, imports or discharges now',
  energy_kwh: 'Its energy counter',
  consumption_kw: 'What the whole site uses, as this asset measures it',
  import_energy_kwh: 'A counter of energy bought, or charged',
  export_energy_kwh: 'A counter of energy sold, or discharged',
  expected_power_kw: 'The logger’s own forecast',
  fault_code: '0 for no fault; anything else opens an alert',
};

export const METRIC_OPTIONS: Option<Metric>[] = METRICS.map(metric => ({
  value: metric,
  label: METRIC_LABELS[metric].name,
  description: METRIC_DESCRIPTIONS[metric],
}));

/** Where several metrics take a channel's unit, its name decides. The first match counts. */
const METRIC_NAME_PATTERNS: [Metric, RegExp][] = [
  ['import_energy_kwh', /import/i],
  ['export_energy_kwh', /export|feed.?in/i],
  ['energy_kwh', /./],
  ['power_kw', /./],
  ['soc_pct', /soc|batter/i],
  ['ambient_temp_c', /outdoor|outside|ambient/i],
  ['temp_c', /./],
  ['wind_speed_m_s', /./],
  ['flow_m3_s', /./],
];

function getStatedUnit({unit}: Channel): InputUnit | null {
  return INPUT_UNITS.find(inputUnit => inputUnit === unit) ?? null;
}

/** Returns the unit that the channel states or the only one possible. Any other is never guessed. */
export function suggestUnit(channel: Channel, metric: Metric): InputUnit | null {
  const units = listInputUnits(metric);
  return units.length === 1 ? units[0] : (units.find(unit => unit === channel.unit) ?? null);
}

export function listAssetOptions(assets: readonly Asset[]): Option<string>[] {
  return assets
    .filter(takesLoggerReadings)
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(({id, name, type}) => ({
      ...ASSET_APPEARANCE[type],
      value: id,
      label: name,
      description: ASSET_TYPE_LABELS[type],
    }));
}

export function listUnitOptions(metric: Metric | null): Option<InputUnit>[] {
  return (metric === null ? [] : listInputUnits(metric)).map(unit => ({value: unit, label: unit}));
}

export function createMappingValues(channel: Channel, assets: readonly Asset[]): MappingValues {
  if (channel.mapping) {
    return channel.mapping;
  }
  const unit = getStatedUnit(channel);
  const [metric = null] =
    METRIC_NAME_PATTERNS.find(
      ([candidate, pattern]) =>
        unit !== null && listInputUnits(candidate).includes(unit) && pattern.test(channel.name),
    ) ?? [];
  const assetOptions = listAssetOptions(assets);
  return {
    assetId: assetOptions.length === 1 ? assetOptions[0].value : null,
    metric,
    unit,
    isInverted: false,
    isSentOnChange: channel.isSentOnChange,
  };
}

/** Loggers disagree about the sign of power, and of nothing else. */
export function canInvert(metric: Metric | null): boolean {
  return metric !== null && METRIC_LABELS[metric].unit === 'kW';
}

/** Says what the channel's latest value would be on the asset, or returns null while a choice is missing. */
export function describeResult(
  {latestSample}: Channel,
  {assetId, metric, unit, isInverted}: MappingValues,
  assets: readonly Asset[],
): {message: string; isPossible: boolean} | null {
  const asset = assets.find(({id}) => id === assetId);
  if (asset === undefined || metric === null || unit === null) {
    return null;
  }
  const value = convertValue(latestSample.value, {unit, isInverted});
  const direction =
    metric === 'power_kw' ? describeDirection(getFlowKind(asset, indexAssets(assets)), value) : null;
  const quantity = formatQuantity(toMetricQuantity(metric, direction === null ? value : Math.abs(value)));
  return {
    message: `${asset.name} would show: ${direction ?? METRIC_LABELS[metric].name} ${quantity}`,
    isPossible: getValueRejection({metric, value}, asset.capacityKw) === null,
  };
}

/** The kind of counter is a setting of the asset, and the wrong one gives wrong totals. */
export function describeCounterKind(
  {assetId, metric}: MappingValues,
  assets: readonly Asset[],
): string | undefined {
  const counterKind = assets.find(({id}) => id === assetId)?.counterKind;
  const option = COUNTER_KIND_OPTIONS.find(({value}) => value === counterKind);
  return option && metric !== null && isCounterMetric(metric)
    ? `Read as “${option.label}”. If it counts differently, edit the asset under “How it reports”.`
    : undefined;
}

/** Warns that saving takes the asset's metric away from another channel. */
export function describeReplacement(
  {id}: Channel,
  {assetId, metric}: MappingValues,
  channels: readonly Channel[],
): string | null {
  const replacedChannel = channels.find(
    channel => channel.id !== id && channel.mapping?.assetId === assetId && channel.mapping.metric === metric,
  );
  return replacedChannel
    ? `This takes the place of ${replacedChannel.name}, which will no longer be used.`
    : null;
}
