import type {Asset} from 'domain/assets/types';
import {groupBy} from 'domain/groupBy';
import {MAX_CLOCK_LEAD_MIN} from 'domain/ingest/validateReadings';
import {convertToStoredUnit} from 'domain/readings/inputUnits';
import {COUNTER_METRICS, type Metric, type Reading, type Sample} from 'domain/readings/metrics';
import {DAY_MS, floorTime, MINUTE_MS, type EpochMs} from 'domain/time';

import type {Channel, ChannelMapping, ChannelSample} from './types';

/** A counter's zero may be a dropout, and "no fault" says nothing of whether the asset is alive. */
const UNHELD_METRICS: readonly Metric[] = [...COUNTER_METRICS, 'fault_code'];
/** A held zero trails the logger's clock, so that a change which is still on its way has the later time. */
const HOLD_DELAY_MS = MINUTE_MS;
const MAX_HOLD_AGE_MS = DAY_MS;

export interface ChannelReading extends Reading {
  channel: Channel;
}

export interface MappingInput {
  samples: readonly ChannelSample[];
  channels: readonly Channel[];
  assets: readonly Pick<Asset, 'id' | 'sourceId' | 'latestSamples'>[];
  /** The key that sent `samples`. */
  keyId: string;
  now: EpochMs;
}

export function convertValue(
  value: number,
  {unit, isInverted}: Pick<ChannelMapping, 'unit' | 'isInverted'>,
): number {
  const storedValue = convertToStoredUnit(value, unit);
  // Subtraction, unlike negation, never gives -0.
  return isInverted ? 0 - storedValue : storedValue;
}

export function canHoldZero(metric: Metric): boolean {
  return !UNHELD_METRICS.includes(metric);
}

/** Returns, ascending, the minutes at which `samples` show that the logger was running. */
function listHoldTimes(samples: readonly Sample[], now: EpochMs): EpochMs[] {
  const minutes = new Set(samples.map(({ts}) => floorTime(ts - HOLD_DELAY_MS, MINUTE_MS)));
  return [...minutes]
    .filter(ts => ts >= now - MAX_HOLD_AGE_MS && ts <= now + MAX_CLOCK_LEAD_MIN * MINUTE_MS - HOLD_DELAY_MS)
    .sort((a, b) => a - b);
}

/** Returns a zero for each of `holdTimes` after `previous` at which the latest value is zero. */
function listHeldZeros(
  previous: Sample,
  newSamples: readonly Sample[],
  holdTimes: readonly EpochMs[],
): Sample[] {
  const samples = [previous, ...newSamples.filter(({ts}) => ts >= previous.ts).sort((a, b) => a.ts - b.ts)];
  let index = 0;
  return holdTimes.flatMap(ts => {
    while (samples[index + 1]?.ts <= ts) {
      index++;
    }
    return samples[index].ts < ts && samples[index].value === 0 ? {ts, value: 0} : [];
  });
}

/**
 * Returns the readings of the mapped channels. One that is sent only on change repeats a zero for as long
 * as its logger sends anything. No other value is repeated: its sensor may have died.
 */
export function mapSamples({samples, channels, assets, keyId, now}: MappingInput): ChannelReading[] {
  const samplesByChannelId = groupBy(samples, ({channel}) => channel.id);
  const assetsById = new Map(assets.map(asset => [asset.id, asset]));
  const holdTimes = channels.some(({mapping}) => mapping?.isSentOnChange) ? listHoldTimes(samples, now) : [];

  return channels.flatMap(channel => {
    const {mapping, latestSample} = channel;
    const asset = mapping && assetsById.get(mapping.assetId);
    if (!mapping || !asset) {
      return [];
    }
    const {metric} = mapping;
    const toReading = ({ts, value}: Sample): ChannelReading => ({
      channel,
      sourceId: asset.sourceId,
      metric,
      ts,
      value,
    });
    const convertSample = ({ts, value}: Sample): ChannelReading =>
      toReading({ts, value: convertValue(value, mapping)});
    const readings = (samplesByChannelId.get(channel.id) ?? []).map(convertSample);
    if (!mapping.isSentOnChange || !canHoldZero(metric) || channel.keyId !== keyId) {
      return readings;
    }
    // The channel's copy can be a minute behind, and the asset lacks a value that was rejected.
    const stored = asset.latestSamples[metric];
    const previous = stored && stored.ts >= latestSample.ts ? stored : convertSample(latestSample);
    return readings.concat(listHeldZeros(previous, readings, holdTimes).map(toReading));
  });
}
