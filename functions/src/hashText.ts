import {createHash} from 'node:crypto';

/** Returns the SHA-256 digest in hexadecimal, which is a valid document id whatever `text` holds. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
