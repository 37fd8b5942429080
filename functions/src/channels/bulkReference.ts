import {parseSeconds, type ParsedBulk} from 'domain/channels/emoncms';
import type {ChannelSample} from 'domain/channels/types';
import {DAY_MS, MINUTE_MS, SECOND_MS, type EpochMs} from 'domain/time';
import {hashText} from 'functions/src/hashText';
import {HttpError} from 'functions/src/ingest/httpError';
import {getKeyHashCollection, type BulkReceipt} from 'functions/src/ingest/keys';
import type {Sender} from 'functions/src/ingest/serveSender';

/** A logger whose clock is this close to the server's is taken to have the right time. */
const MAX_CLOCK_ERROR_MS = 2 * MINUTE_MS;
/** Below the interval of any usual logger. */
const MIN_RESEND_WINDOW_MS = 5 * SECOND_MS;

function hashSamples(samples: readonly ChannelSample[]): string {
  return hashText(samples.map(({channel, ts, value}) => `${ts} ${value} ${channel.id}`).join('\n'));
}

/**
 * Returns by how much the reference of a batch with the same content may differ for it to be a resend.
 * With frames numbered from 0 and constant values, the next batch looks the same, but starts after this one.
 */
function getResendWindowMs(samples: readonly ChannelSample[]): number {
  const lastValues = new Map(samples.map(({channel, value}) => [channel.id, value]));
  const hasChange = samples.some(({channel, value}) => value !== lastValues.get(channel.id));
  const [firstTime, lastTime] = [samples[0].ts, samples[samples.length - 1].ts];
  return hasChange || firstTime > DAY_MS ? DAY_MS : Math.max(MIN_RESEND_WINDOW_MS, lastTime - firstTime);
}

/** A logger that got no reply sends the same frames again, perhaps followed by newer ones. */
function isResend(receipt: BulkReceipt, samples: readonly ChannelSample[], reference: EpochMs): boolean {
  return (
    Math.abs(reference - receipt.reference) <= receipt.resendWindowMs &&
    hashSamples(samples.slice(0, receipt.sampleCount)) === receipt.samplesHash
  );
}

function getSecondsParameter(parameters: URLSearchParams, name: string): number | null {
  const text = parameters.get(name);
  const durationMs = parseSeconds(text);
  if (text !== null && durationMs === null) {
    throw new HttpError(400, `${name} must be a number of seconds.`);
  }
  return durationMs;
}

/**
 * Resolves with the time that the frames' times count from. emoncms derives it from the time of arrival, which
 * would shift a resent batch and count its interval energy twice, so a resend gets its first reference again.
 */
export async function resolveBulkReference(
  {context, keyHash}: Sender,
  parameters: URLSearchParams,
  {samples, lastFrameTime}: ParsedBulk,
): Promise<EpochMs> {
  const sentAt = getSecondsParameter(parameters, 'sentat') ?? getSecondsParameter(parameters, 'offset');
  const statedReference = sentAt === null ? getSecondsParameter(parameters, 'time') : null;
  if (statedReference !== null) {
    return statedReference;
  }
  const reference = context.clock.now() - (sentAt ?? lastFrameTime);
  if (samples.length === 0 || Math.abs(reference) <= MAX_CLOCK_ERROR_MS) {
    return 0;
  }
  const {lastBulk} = keyHash;
  const receipt: BulkReceipt = {
    reference: lastBulk && isResend(lastBulk, samples, reference) ? lastBulk.reference : reference,
    sampleCount: samples.length,
    samplesHash: hashSamples(samples),
    resendWindowMs: getResendWindowMs(samples),
  };
  // Before the readings, because a request that fails halfway is sent again too.
  await getKeyHashCollection(context.firestore).doc(keyHash.id).update({lastBulk: receipt});
  return receipt.reference;
}
