import {mergeChannels} from 'domain/channels/mergeChannels';
import type {Channel} from 'domain/channels/types';
import {createRejection, mergeRejections, type RejectionCause} from 'domain/ingest/rejections';
import type {ServerContext} from 'functions/src/context';
import {yieldToNetwork} from 'functions/src/yieldToNetwork';

import {SenderAuthenticator, type Authentication} from './authenticateSender';
import {HttpError} from './httpError';
import {createIngestLogWriter, type IngestLogWriter} from './ingestLogs';
import {recordKeyUse} from './keys';

/** An authenticated request. */
export interface Sender extends Authentication {
  context: ServerContext;
  /** What the request adds here is shown to the site's managers. */
  rejectionCauses: RejectionCause[];
  recordChannels: IngestLogWriter<Channel>;
  /** Starts to store the key's time of use, which is otherwise done after the request is handled. */
  recordUse(): void;
}

/**
 * Authenticates `key`, parses and handles the request, and records the key's use and what was rejected.
 * If the key's last request was accepted, `parseRequest` runs while the key is read, so it must store nothing.
 */
export type SenderServer = <Parsed, Result>(
  key: string,
  parseRequest: (context: ServerContext) => Promise<Parsed> | Parsed,
  handleRequest: (sender: Sender, parsed: Parsed) => Promise<Result>,
) => Promise<Result>;

export function createSenderServer(getContext: () => ServerContext): SenderServer {
  const authenticator = new SenderAuthenticator();
  const recordChannels = createIngestLogWriter('channels', mergeChannels);
  const recordRejections = createIngestLogWriter('rejections', mergeRejections);

  return async (key, parseRequest, handleRequest) => {
    const context = getContext();
    const wasAccepted = authenticator.wasAccepted(key);
    const authentication = authenticator.authenticate(context, key);
    const parsing = (wasAccepted ? yieldToNetwork() : authentication).then(() => parseRequest(context));
    // The refusal of a key comes before any error in its request.
    await Promise.allSettled([authentication, parsing]);
    const {keyHash, cacheCheck} = await authentication;
    const rejectionCauses: RejectionCause[] = [];
    let keyUseWrite: Promise<void> | undefined;
    const recordUse = (): Promise<void> => (keyUseWrite ??= recordKeyUse(context, keyHash));
    const sender = {context, keyHash, cacheCheck, rejectionCauses, recordChannels, recordUse};
    try {
      return await handleRequest(sender, await parsing);
    } catch (error) {
      // With 401 the site is gone, and its log must not be created again.
      if (error instanceof HttpError && error.status !== 401 && rejectionCauses.length === 0) {
        rejectionCauses.push({subject: 'A whole request', reason: error.message});
      }
      throw error;
    } finally {
      const now = context.clock.now();
      const rejections = rejectionCauses.map(cause => createRejection(cause, keyHash.keyId, now));
      await Promise.all([recordUse(), recordRejections(context, keyHash, rejections)]);
    }
  };
}
