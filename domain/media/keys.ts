/** The limit for any file that a phone uploads. */
export const MAX_UPLOAD_BYTES = 20_000_000;

/** A file's key is `{area}/{orgId}/{segments}`. The area decides who may write and read the file. */
export interface MediaAddress {
  area: string;
  orgId: string;
  segments: string[];
}

/** No segment starts with a dot, so a key is safe as a file path and as the path of a URL. */
const KEY_PATTERN = /^[a-z]+(\/[A-Za-z0-9][\w.-]{0,159}){2,6}$/;

export function buildMediaKey({area, orgId, segments}: MediaAddress): string {
  return [area, orgId, ...segments].join('/');
}

/** Returns null when `key` is malformed. */
export function parseMediaKey(key: string): MediaAddress | null {
  const [area, orgId, ...segments] = key.split('/');
  return KEY_PATTERN.test(key) ? {area, orgId, segments} : null;
}
