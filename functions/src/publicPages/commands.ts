import {randomBytes} from 'node:crypto';

import type {publicPageCommands} from 'domain/commands/publicPages';
import {PUBLIC_METRICS} from 'domain/publicPages/types';
import type {CommandHandlers} from 'functions/src/commands/handler';
import {readSite} from 'functions/src/sites/readSite';

import {getPageRef} from './collections';
import {getNextUpdateTime} from './subscriptions/updateSchedule';

const MAX_SLUG_NAME_LENGTH = 40;
const SLUG_SUFFIX_BYTE_COUNT = 5;

/** The random suffix keeps equal names apart, and a deleted page's links from reaching another's page. */
function generateSlug(siteName: string): string {
  const asciiName = siteName.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  const words = asciiName.slice(0, MAX_SLUG_NAME_LENGTH).match(/[a-z0-9]+/g) ?? ['site'];
  return [...words, randomBytes(SLUG_SUFFIX_BYTE_COUNT).toString('hex')].join('-');
}

export const publicPageCommandHandlers: CommandHandlers<typeof publicPageCommands> = {
  savePublicPage: (context, {siteId, enabled, metrics}) =>
    context.runOnce(async transaction => {
      const {firestore, clock, orgId} = context;
      const site = await readSite(context, transaction, siteId);
      const ref = getPageRef(firestore, {orgId, siteId});
      const stored = (await transaction.get(ref)).data();
      const settingsRevision = (stored?.settingsRevision ?? 0) + 1;
      transaction.set(ref, {
        id: siteId,
        orgId,
        siteId,
        slug: stored?.slug ?? generateSlug(site.name),
        enabled,
        metrics: PUBLIC_METRICS.filter(metric => metrics.includes(metric)),
        settingsRevision,
        subscriberCount: stored?.subscriberCount ?? 0,
        nextUpdateAt: enabled
          ? (stored?.nextUpdateAt ?? getNextUpdateTime(site.utcOffsets, clock.now()))
          : null,
      });
      return {settingsRevision};
    }),
};
