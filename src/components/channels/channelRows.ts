import type {Asset} from 'domain/assets/types';
import {rankChannel} from 'domain/channels/mergeChannels';
import type {Channel} from 'domain/channels/types';
import {METRIC_LABELS} from 'domain/format/labels';
import {formatNumber, formatQuantity, formatSetting, type Quantity} from 'domain/format/numbers';
import type {EpochMs, UtcOffsets} from 'domain/time';
import {ASSET_APPEARANCE, type Appearance} from 'src/theme/appearance';
import {formatAge} from 'src/utils/freshness';

const UNMAPPED_APPEARANCE: Appearance = {icon: 'link-off', tone: 'neutral'};
const MIN_WHOLE_NUMBER_VALUE = 1000;
const MIN_EXPONENT_VALUE = 1e12;

export interface ChannelRowViewModel extends Appearance {
  id: string;
  name: string;
  isMapped: boolean;
  /** Where its values go. */
  target: string;
  value: string;
  age: string;
  accessibilityLabel: string;
}

function formatRawValue(value: number): string {
  if (Math.abs(value) >= MIN_EXPONENT_VALUE) {
    return value.toExponential(2);
  }
  return Math.abs(value) >= MIN_WHOLE_NUMBER_VALUE ? formatNumber(value) : formatSetting(value);
}

/** The latest value as it was sent, in the unit that a manager chose or the logger stated. */
export function toChannelQuantity({latestSample, mapping, unit}: Channel): Quantity {
  const unitText = mapping?.unit ?? unit ?? '';
  return {value: formatRawValue(latestSample.value), unit: unitText === 'none' ? '' : unitText};
}

/** Lets a name without spaces wrap after its separators. */
export function addBreakPoints(name: string): string {
  return name.replace(/[._](?=\S)/g, '$&\u200b');
}

/** Returns the channels in use first, and then the likeliest energy data. */
export function buildChannelRows(
  channels: readonly Channel[],
  assets: readonly Asset[],
  utcOffsets: UtcOffsets,
  now: EpochMs,
): ChannelRowViewModel[] {
  const assetsById = new Map(assets.map(asset => [asset.id, asset]));
  const getRank = (channel: Channel): number =>
    channel.mapping ? Number.MAX_SAFE_INTEGER : rankChannel(channel);
  return channels
    .map(channel => ({channel, rank: getRank(channel)}))
    .sort((a, b) => b.rank - a.rank || (a.channel.id < b.channel.id ? -1 : 1))
    .map(({channel}) => {
      const {id, name, mapping, receivedAt} = channel;
      const asset = mapping && assetsById.get(mapping.assetId);
      const target = mapping && asset ? `${asset.name} · ${METRIC_LABELS[mapping.metric].name}` : 'Not used';
      const value = formatQuantity(toChannelQuantity(channel));
      const age = formatAge(utcOffsets, receivedAt, now);
      return {
        ...(asset ? ASSET_APPEARANCE[asset.type] : UNMAPPED_APPEARANCE),
        id,
        name,
        isMapped: Boolean(asset),
        target,
        value,
        age,
        accessibilityLabel: [name, target, value, age].join(', '),
      };
    });
}

/** Matches every word of `searchText`, in the name or the target. */
export function filterChannelRows(
  rows: readonly ChannelRowViewModel[],
  searchText: string,
): ChannelRowViewModel[] {
  const words = searchText.toLowerCase().split(/\s+/);
  return rows.filter(({name, target}) =>
    words.every(word => `${name} ${target}`.toLowerCase().includes(word)),
  );
}
