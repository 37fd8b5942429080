import {getKeyHashCollection, hashKey} from 'functions/src/ingest/keys';

/** Returns null for a key that is unknown or revoked. */
export async function findKeyHash({firestore}, key) {
  return (await getKeyHashCollection(firestore).doc(hashKey(key)).get()).data() ?? null;
}
