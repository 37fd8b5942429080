import {getSubscriberCollection} from 'functions/src/publicPages/collections';
import {requestSubscription} from 'functions/src/publicPages/subscriptions/requestSubscription';
import {fetchText} from 'dev/benchmark/requests';

import type {FunctionInstance} from './functionInstance';
import type {StressHarness} from './harness';
import type {StressSite} from './site';

/** Publishes the site's page, and enqueues the confirmation e-mail of each of `emails`. */
export async function requestSubscriptions(
  {context}: StressHarness,
  site: StressSite,
  emails: readonly string[],
): Promise<void> {
  await site.runCommand('savePublicPage', {siteId: site.siteId, enabled: true, metrics: ['power', 'energy']});
  for (const email of emails) {
    await requestSubscription(context, site, email, '127.0.0.1');
  }
}

export async function confirmSubscriptions(
  {context}: StressHarness,
  {url}: FunctionInstance,
  site: StressSite,
): Promise<void> {
  for (const subscriber of (await getSubscriberCollection(context.firestore, site).get()).docs) {
    await fetchText(`${url}/pages/subscriptions/${subscriber.data().token}/confirm`, {method: 'POST'});
  }
}
