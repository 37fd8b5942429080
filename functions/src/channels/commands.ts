import type {Firestore, Transaction} from 'firebase-admin/firestore';

import {takesLoggerReadings} from 'domain/assets/status';
import {convertValue} from 'domain/channels/mapSamples';
import {MAX_MAPPED_CHANNELS, type Channel, type ChannelMapping} from 'domain/channels/types';
import type {channelCommands} from 'domain/commands/channels';
import {CommandError} from 'domain/commands/commandError';
import {toMetricQuantity} from 'domain/format/labels';
import {formatQuantity} from 'domain/format/numbers';
import {getValueRejection} from 'domain/ingest/validateReadings';
import {listInputUnits} from 'domain/readings/inputUnits';
import {readAsset} from 'functions/src/assets/readAsset';
import type {CommandHandlers} from 'functions/src/commands/handler';
import type {ServerContext} from 'functions/src/context';
import {getIngestLogRef} from 'functions/src/ingest/ingestLogs';
import {ingestReadings} from 'functions/src/ingest/ingestReadings';
import type {SiteAddress} from 'functions/src/sites/siteAddress';

async function readChannels(
  firestore: Firestore,
  transaction: Transaction,
  address: SiteAddress,
): Promise<Channel[]> {
  return (
    (await transaction.get(getIngestLogRef<Channel>(firestore, address, 'channels'))).data()?.items ?? []
  );
}

function writeChannels(
  firestore: Firestore,
  transaction: Transaction,
  address: SiteAddress,
  items: Channel[],
): void {
  transaction.update(getIngestLogRef<Channel>(firestore, address, 'channels'), {items});
}

async function unmapChannels(
  firestore: Firestore,
  transaction: Transaction,
  address: SiteAddress,
  isAffected: (channel: Channel) => boolean,
): Promise<null> {
  const channels = await readChannels(firestore, transaction, address);
  if (channels.some(isAffected)) {
    const items = channels.map(channel => (isAffected(channel) ? {...channel, mapping: null} : channel));
    writeChannels(firestore, transaction, address, items);
  }
  return null;
}

export function unmapAssetChannels(
  {firestore}: ServerContext,
  {assetId, ...address}: SiteAddress & {assetId: string},
): Promise<null> {
  return firestore.runTransaction(transaction =>
    unmapChannels(firestore, transaction, address, ({mapping}) => mapping?.assetId === assetId),
  );
}

function applyMapping(channels: readonly Channel[], channelId: string, mapping: ChannelMapping): Channel[] {
  const items = channels.map(channel => {
    if (channel.id === channelId) {
      return {...channel, mapping};
    }
    const isReplaced =
      channel.mapping?.assetId === mapping.assetId && channel.mapping.metric === mapping.metric;
    return isReplaced ? {...channel, mapping: null} : channel;
  });
  if (items.filter(channel => channel.mapping !== null).length > MAX_MAPPED_CHANNELS) {
    throw new CommandError(
      'resource-exhausted',
      `A site can use ${MAX_MAPPED_CHANNELS} channels. Stop using one that you don’t need.`,
    );
  }
  return items;
}

export const channelCommandHandlers: CommandHandlers<typeof channelCommands> = {
  async mapChannel(context, {siteId, channelId, ...mapping}) {
    const {firestore, orgId, runOnce} = context;
    const address = {orgId, siteId};
    const latestReading = await runOnce(async transaction => {
      const asset = await readAsset(context, transaction, mapping.assetId);
      if (asset.siteId !== siteId || !takesLoggerReadings(asset)) {
        throw new CommandError(
          'failed-precondition',
          'This asset takes no readings from this site’s loggers.',
          'assetId',
        );
      }
      const channels = await readChannels(firestore, transaction, address);
      const sample = channels.find(({id}) => id === channelId)?.latestSample;
      if (sample === undefined) {
        throw new CommandError(
          'not-found',
          'This channel is no longer listed. Wait until the logger sends it again.',
        );
      }
      const {metric} = mapping;
      const reading = {
        sourceId: asset.sourceId,
        metric,
        ts: sample.ts,
        value: convertValue(sample.value, mapping),
      };
      if (getValueRejection(reading, asset.capacityKw) !== null) {
        const quantity = formatQuantity(toMetricQuantity(metric, reading.value));
        throw new CommandError(
          'invalid-argument',
          `That makes the latest value ${quantity}, which isn’t possible for ${asset.name}. Check what it measures, and in which unit.`,
          listInputUnits(metric).length > 1 ? 'unit' : 'metric',
        );
      }
      writeChannels(firestore, transaction, address, applyMapping(channels, channelId, mapping));
      return reading;
    });
    // The asset shows a value at once, also if the channel is constant and will not be sent for hours.
    await ingestReadings(context, address, [latestReading], {isImport: false});
    return null;
  },

  unmapChannel: ({firestore, orgId, runOnce}, {siteId, channelId}) =>
    runOnce(transaction =>
      unmapChannels(firestore, transaction, {orgId, siteId}, ({id}) => id === channelId),
    ),
};
