import {INPUT_UNITS} from 'domain/readings/inputUnits';
import {DAY_MS, type EpochMs} from 'domain/time';

import {MAX_UNMAPPED_CHANNELS, type Channel, type ChannelSample} from './types';

/** An unmapped channel that has been silent for this long gives way to any other. */
const STALE_AFTER_MS = 7 * DAY_MS;
const ENERGY_UNIT_PATTERN = /^(?:[kM]?Wh?|W\/m²)$/;
const ENERGY_NAME_PATTERN =
  /power|energy|solar|pv|inverter|grid|meter|import|export|yield|consum|charg|soc(?![a-z])|irradia|wind(?!ow)|turbine|heat.?pump/i;

/** Returns how likely the channel is to be energy data, from 0 to 3. */
export function rankChannel({name, unit}: Pick<Channel, 'name' | 'unit'>): number {
  if (unit !== null && ENERGY_UNIT_PATTERN.test(unit)) {
    return 3;
  }
  if (ENERGY_NAME_PATTERN.test(name)) {
    return 2;
  }
  return INPUT_UNITS.some(inputUnit => inputUnit === unit) ? 1 : 0;
}

/** Returns an unmapped channel for each one in `samples`, with its newest sample. */
export function listSeenChannels(samples: readonly ChannelSample[], keyId: string, now: EpochMs): Channel[] {
  const latestSamples = new Map<string, ChannelSample>();
  for (const sample of samples) {
    if (sample.ts >= (latestSamples.get(sample.channel.id)?.ts ?? -Infinity)) {
      latestSamples.set(sample.channel.id, sample);
    }
  }
  return [...latestSamples.values()].map(({channel, ts, value}) => ({
    ...channel,
    keyId,
    latestSample: {ts, value},
    receivedAt: now,
    mapping: null,
  }));
}

/**
 * Updates `known` with `seen`. Every mapped channel stays. Of the others the highest ranks stay, and within
 * a rank those already known, so that the list holds still while a manager picks from it.
 */
export function mergeChannels(known: readonly Channel[], seen: readonly Channel[], now: EpochMs): Channel[] {
  const channelsById = new Map(known.map(channel => [channel.id, channel]));
  for (const channel of seen) {
    const knownChannel = channelsById.get(channel.id);
    if (knownChannel === undefined || channel.receivedAt >= knownChannel.receivedAt) {
      channelsById.set(channel.id, {...channel, mapping: knownChannel?.mapping ?? null});
    }
  }
  const channels = [...channelsById.values()];
  const unmappedChannels = channels
    .filter(({mapping}) => mapping === null)
    .map(channel => ({channel, rank: now - channel.receivedAt > STALE_AFTER_MS ? -1 : rankChannel(channel)}))
    .sort((a, b) => b.rank - a.rank)
    .slice(0, MAX_UNMAPPED_CHANNELS)
    .map(({channel}) => channel);
  return [...channels.filter(({mapping}) => mapping !== null), ...unmappedChannels];
}
