import {CommandError} from 'domain/commands/commandError';
import type {ingestKeyCommands} from 'domain/commands/ingestKeys';
import {MAX_KEYS_PER_SITE} from 'domain/ingest/types';
import type {CommandHandlers} from 'functions/src/commands/handler';
import {readSite} from 'functions/src/sites/readSite';

import {generateKey, getIngestKeyCollection, getKeyHashCollection, hashKey} from './keys';

const KEY_SUFFIX_LENGTH = 4;
const KEY_EXISTS_MESSAGE = 'This key was made already and can’t be shown again. Revoke it and make another.';

export const ingestKeyCommandHandlers: CommandHandlers<typeof ingestKeyCommands> = {
  async createIngestKey(context, {id, siteId, name}) {
    const {firestore, clock, functionsUrl, orgId, runOnce} = context;
    const key = generateKey();
    const hash = hashKey(key);
    const readingsUrl = `${functionsUrl}/ingest/v1/readings`;
    const keys = getIngestKeyCollection(firestore, orgId);
    const storedHash = await runOnce(async transaction => {
      await readSite(context, transaction, siteId);
      if ((await transaction.get(keys.doc(id))).exists) {
        throw new CommandError('already-exists', KEY_EXISTS_MESSAGE);
      }
      const siteKeys = await transaction.get(keys.where('siteId', '==', siteId));
      if (siteKeys.size >= MAX_KEYS_PER_SITE) {
        throw new CommandError(
          'resource-exhausted',
          `A site can have ${MAX_KEYS_PER_SITE} keys. Revoke one that you no longer use.`,
        );
      }
      transaction.create(keys.doc(id), {
        id,
        orgId,
        siteId,
        name,
        keySuffix: key.slice(-KEY_SUFFIX_LENGTH),
        readingsUrl,
        createdAt: clock.now(),
        lastUsedAt: null,
      });
      transaction.create(getKeyHashCollection(firestore).doc(hash), {
        id: hash,
        orgId,
        siteId,
        keyId: id,
        lastUsedAt: null,
        lastBulk: null,
      });
      return hash;
    });
    // A repeat of the command stored nothing, and the first key cannot be recovered from its hash.
    if (storedHash !== hash) {
      throw new CommandError('already-exists', KEY_EXISTS_MESSAGE);
    }
    return {key, readingsUrl};
  },

  revokeIngestKey: ({firestore, orgId, runOnce}, {keyId}) =>
    runOnce(async transaction => {
      const hashes = await transaction.get(
        getKeyHashCollection(firestore).where('orgId', '==', orgId).where('keyId', '==', keyId),
      );
      hashes.forEach(hash => transaction.delete(hash.ref));
      transaction.delete(getIngestKeyCollection(firestore, orgId).doc(keyId));
      return null;
    }),
};
