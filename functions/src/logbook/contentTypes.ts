import type {MediaKind} from 'domain/logbook/types';

/** Each pattern matches the first bytes of a file, in hexadecimal. The first match counts. */
const SIGNATURES: {kind: MediaKind; contentType: string; pattern: RegExp}[] = [
  {kind: 'photo', contentType: 'image/jpeg', pattern: /^ffd8ff/},
  {kind: 'photo', contentType: 'image/png', pattern: /^89504e470d0a1a0a/},
  {kind: 'photo', contentType: 'image/gif', pattern: /^47494638/},
  // "RIFF", a size, "WEBP"
  {kind: 'photo', contentType: 'image/webp', pattern: /^52494646.{8}57454250/},
  // A size, "ftyp", and the brand: "heic", "heix" or "mif1"; "qt  "; any other
  {kind: 'photo', contentType: 'image/heic', pattern: /^.{8}66747970(68656963|68656978|6d696631)/},
  {kind: 'video', contentType: 'video/quicktime', pattern: /^.{8}6674797071742020/},
  {kind: 'video', contentType: 'video/mp4', pattern: /^.{8}66747970/},
  {kind: 'video', contentType: 'video/webm', pattern: /^1a45dfa3/},
];

const SIGNATURE_BYTES = 12;

/** Returns the type that the content shows, or null when it is not a file of `kind`. */
export function detectContentType(bytes: Buffer, kind: MediaKind): string | null {
  const prefix = bytes.toString('hex', 0, SIGNATURE_BYTES);
  const signature = SIGNATURES.find(({pattern}) => pattern.test(prefix));
  return signature?.kind === kind ? signature.contentType : null;
}
