import uuid from 'react-native-uuid';

/** Returns an id for a document or a command. It is unique, but not a secret. */
export function createId(): string {
  return uuid.v4();
}
