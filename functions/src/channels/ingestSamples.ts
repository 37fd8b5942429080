import {mapSamples} from 'domain/channels/mapSamples';
import {listSeenChannels} from 'domain/channels/mergeChannels';
import {exceedsReadingLimit} from 'domain/channels/parsing';
import type {Channel, ParsedSamples} from 'domain/channels/types';
import {HttpError} from 'functions/src/ingest/httpError';
import {getIngestLogRef} from 'functions/src/ingest/ingestLogs';
import {ingestReadings, requireSiteState} from 'functions/src/ingest/ingestReadings';
import {createReadingCountError} from 'functions/src/ingest/requestBody';
import type {Sender} from 'functions/src/ingest/serveSender';

const NO_SOURCE_ID_REASON = 'Its asset has no data source ID, and so takes no readings. Give it one.';

/**
 * Stores the samples of mapped channels as readings, and notes every channel. Loggers discard a request
 * that is refused as malformed, so it is refused only when it holds no sample at all.
 */
export async function ingestSamples(sender: Sender, parsed: ParsedSamples): Promise<void> {
  const {context, keyHash, rejectionCauses, recordChannels, recordUse} = sender;
  const {samples, errors} = parsed;
  if (exceedsReadingLimit(parsed)) {
    throw createReadingCountError();
  }
  errors.forEach(({location, reason}) => rejectionCauses.push({subject: location, reason}));
  if (samples.length === 0) {
    if (errors.length > 0) {
      throw new HttpError(400, `${errors[0].location}: ${errors[0].reason}`);
    }
    return;
  }

  const [state, channelLog] = await Promise.all([
    requireSiteState(context, keyHash),
    getIngestLogRef<Channel>(context.firestore, keyHash, 'channels').get(),
  ]);
  const {keyId} = keyHash;
  const now = context.clock.now();
  const assets = state.updates.map(({asset}) => asset);
  const readings = mapSamples({samples, channels: channelLog.data()?.items ?? [], assets, keyId, now});
  const [{rejectedReadings}] = await Promise.all([
    ingestReadings(context, keyHash, readings, {
      isImport: false,
      initialState: state,
      onCommitsSent: recordUse,
    }),
    recordChannels(context, keyHash, listSeenChannels(samples, keyId, now), channelLog),
  ]);
  for (const {index, reason} of rejectedReadings) {
    const {channel, sourceId} = readings[index];
    rejectionCauses.push({
      subject: channel.name,
      channelId: channel.id,
      reason: sourceId === '' ? NO_SOURCE_ID_REASON : reason,
    });
  }
}
