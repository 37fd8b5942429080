import {randomUUID} from 'node:crypto';
import {isIPv6} from 'node:net';

import {FieldValue, Timestamp} from 'firebase-admin/firestore';

import {CommandError} from 'domain/commands/commandError';
import {HOUR_MS, MINUTE_MS, type EpochMs} from 'domain/time';

import type {ServerContext} from './context';
import {hashText} from './hashText';

export interface RateLimit {
  name: string;
  /** A request is refused when any of these sliding windows is full. */
  windows: {maxCount: number; durationMs: number}[];
  /** The start of the refusal, which goes on to say when to try again. */
  message: string;
}

interface CountedRequest {
  id: string;
  time: EpochMs;
}

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/** Identifies a caller by their IPv4 address or IPv6 /64 prefix, since one subscriber has a whole /64. */
export function getCallerKey(ipAddress: string): string {
  if (!isIPv6(ipAddress) || ipAddress.includes('.')) {
    return ipAddress;
  }
  const [head, tail = []] = ipAddress.split('::').map(part => part.split(':').filter(Boolean));
  const zeroGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...zeroGroups, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}

function formatWait(waitMs: number): string {
  return waitMs > HOUR_MS ? `${Math.ceil(waitMs / HOUR_MS)} hours` : `${Math.ceil(waitMs / MINUTE_MS)} min`;
}

/** Returns the time from which every window has room. `requests` is in ascending order. */
function getNextAllowedTime({windows}: RateLimit, requests: CountedRequest[]): EpochMs {
  return Math.max(
    ...windows.map(({maxCount, durationMs}) => (requests.at(-maxCount)?.time ?? -Infinity) + durationMs),
  );
}

/**
 * Counts one request by `key` in `rateLimits/{id}`, or throws a `resource-exhausted` refusal.
 * Calling `refund` takes the request off the count again.
 */
export async function consumeRateLimit(
  {firestore, clock}: ServerContext,
  limit: RateLimit,
  key: string,
): Promise<{refund(): Promise<unknown>}> {
  const ref = firestore.collection('rateLimits').doc(hashText(`${limit.name}:${key}`));
  const request: CountedRequest = {id: randomUUID(), time: clock.now()};
  const retentionMs = Math.max(...limit.windows.map(({durationMs}) => durationMs));

  await firestore.runTransaction(async transaction => {
    const requests: CountedRequest[] = (await transaction.get(ref)).get('requests') ?? [];
    const waitMs = getNextAllowedTime(limit, requests) - request.time;
    if (waitMs > 0) {
      throw new CommandError('resource-exhausted', `${limit.message} Try again in ${formatWait(waitMs)}.`);
    }
    transaction.set(ref, {
      requests: [...requests.filter(({time}) => time > request.time - retentionMs), request],
      expiresAt: Timestamp.fromMillis(request.time + retentionMs),
    });
  });
  return {refund: () => ref.update({requests: FieldValue.arrayRemove(request)})};
}
