import type {IncomingMessage} from 'node:http';

/** Google's front end appends the peer's address to X-Forwarded-For; earlier entries are the caller's claim. */
export function getIpAddress({headers, socket}: IncomingMessage): string {
  const forwardedAddress = headers['x-forwarded-for']?.toString().split(',').at(-1)?.trim();
  return forwardedAddress ?? socket.remoteAddress ?? 'unknown';
}
