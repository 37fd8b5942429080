import type {Site} from 'domain/sites/types';
import {DAY_MS, type EpochMs} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import {isWriteConflict} from 'functions/src/writeConflict';

import {getTimezoneOffsets} from './timezones';

const PAST_WINDOW_MS = 731 * DAY_MS;
/** Far shorter than the window, so that a country's new daylight-saving rules also reach its sites. */
const RENEWAL_INTERVAL_MS = 30 * DAY_MS;
const RENEWAL_PAGE_SIZE = 100;

/** Returns the offsets that a site document holds: from 2 years before its creation to 10 after `now`. */
export function buildSiteOffsets(
  {timezone, createdAt}: Pick<Site, 'timezone' | 'createdAt'>,
  now: EpochMs,
): Pick<Site, 'utcOffsets' | 'utcOffsetsRenewAt'> {
  const offsets = getTimezoneOffsets(timezone, now);
  const firstIndex = offsets.findLastIndex(({from}) => from <= createdAt - PAST_WINDOW_MS);
  return {utcOffsets: offsets.slice(Math.max(0, firstIndex)), utcOffsetsRenewAt: now + RENEWAL_INTERVAL_MS};
}

/** A site that changes meanwhile stays due, and is renewed by the next run. */
export async function renewDueSiteOffsets({firestore, clock}: ServerContext): Promise<void> {
  const now = clock.now();
  const dueSites = await firestore
    .collectionGroup('sites')
    .where('utcOffsetsRenewAt', '<=', now)
    .limit(RENEWAL_PAGE_SIZE)
    .get();
  await Promise.all(
    dueSites.docs.map(async snapshot => {
      try {
        await snapshot.ref.update(buildSiteOffsets(snapshot.data() as Site, now), {
          lastUpdateTime: snapshot.updateTime,
        });
      } catch (error) {
        if (!isWriteConflict(error)) {
          throw error;
        }
      }
    }),
  );
}
