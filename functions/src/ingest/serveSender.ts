import {mergeChannels} from 'domain/channels/mergeChannels';
import type {Channel} from 'domain/channels/types';
import {createRejection, mergeRejections, type RejectionCause} from 'domain/ingest/rejections';
import type {ServerContext} from 'functions/src/context';

import {createSenderAuthenticator} from './authenticateSender';
import {HttpError} from './httpError';
import {createIngestLogWriter, type IngestLogWriter} from './ingestLogs';
import {recordKeyUse, type KeyHash} from './keys';

/** An authenticated request. */
export interface Sender {
  context: ServerContext;
  keyHash: KeyHash;
  /** What the request adds here is shown to the site's managers. */
  rejectionCauses: RejectionCause[];
  recordChannels: IngestLogWriter<Channel>;
}

/** Authenticates `key`, runs `handleRequest`, and records the key's use and what was rejected. */
export type SenderServer = <Result>(
  key: string,
  handleRequest: (sender: Sender) => Promise<Result>,
) => Promise<Result>;

export function createSenderServer(getContext: () => ServerContext): SenderServer {
  const authenticateSender = createSenderAuthenticator();
  const recordChannels = createIngestLogWriter('channels', mergeChannels);
  const recordRejections = createIngestLogWriter('rejections', mergeRejections);

  return async (key, handleRequest) => {
    const context = getContext();
    const keyHash = await authenticateSender(context, key);
    const rejectionCauses: RejectionCause[] = [];
    try {
      const [result] = await Promise.all([
        handleRequest({context, keyHash, rejectionCauses, recordChannels}),
        recordKeyUse(context, keyHash),
      ]);
      return result;
    } catch (error) {
      // With 401 the site is gone, and its log must not be created again.
      if (error instanceof HttpError && error.status !== 401 && rejectionCauses.length === 0) {
        rejectionCauses.push({subject: 'A whole request', reason: error.message});
      }
      throw error;
    } finally {
      const now = context.clock.now();
      const rejections = rejectionCauses.map(cause => createRejection(cause, keyHash.keyId, now));
      await recordRejections(context, keyHash, rejections);
    }
  };
}
