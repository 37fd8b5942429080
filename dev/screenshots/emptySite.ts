import {runManagerCommand} from 'dev/demo/runCommand';
import {DEMO_ORGANISATION} from 'dev/demo/testLogins';
import type {DevServices} from 'dev/functions/devServices';
import {DEFAULT_SITE_SETTINGS} from 'domain/sites/schemas';

export const EMPTY_SITE = {siteId: 'village-hall', name: 'Village Hall', lat: 50.7, lng: -3.6};

/** Adds a site without assets to the demo. */
export async function createEmptySite(services: DevServices): Promise<void> {
  await runManagerCommand(services, DEMO_ORGANISATION.id, 'createSite', {
    ...DEFAULT_SITE_SETTINGS,
    ...EMPTY_SITE,
    timezone: 'Europe/London',
  });
}
