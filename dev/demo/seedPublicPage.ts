import {getPageRef} from 'functions/src/publicPages/collections';

import {runManagerCommand} from './runCommand';
import type {DemoServices} from './services';
import {DEMO_ORGANISATION} from './testLogins';

export const DEMO_PAGE = {siteId: 'ashcombe', slug: 'ashcombe-school'};

export async function seedPublicPage(services: DemoServices): Promise<void> {
  const {siteId, slug} = DEMO_PAGE;
  const orgId = DEMO_ORGANISATION.id;
  await runManagerCommand(services, orgId, 'savePublicPage', {
    siteId,
    enabled: true,
    metrics: ['power', 'energy', 'co2', 'battery'],
  });
  // The generated slug has a random suffix, and the demo's URL must be the same in every checkout.
  await getPageRef(services.context.firestore, {orgId, siteId}).update({slug});
}
