import {randomUUID} from 'node:crypto';

import {runManagerCommand} from 'dev/demo/runCommand';
import {seedOrganisation} from 'dev/demo/seed';
import type {DemoServices} from 'dev/demo/services';
import {createLogin} from 'dev/demo/testLogins';
import {getSiteCollection} from 'functions/src/collections';

import type {CheckNumber, StartingState} from './types';

const LATEST_ORGANISATION_PATH = 'devState/acceptanceCheck';

/** Otherwise the previous check's assets would go on raising alerts and sending e-mails. */
async function deletePreviousSites(services: DemoServices): Promise<void> {
  const {firestore} = services.context;
  const orgId: string | undefined = (await firestore.doc(LATEST_ORGANISATION_PATH).get()).get('orgId');
  if (orgId === undefined) {
    return;
  }
  for (const {id: siteId} of (await getSiteCollection(firestore, orgId).select().get()).docs) {
    await runManagerCommand(services, orgId, 'deleteSite', {siteId});
  }
}

/** Creates an organisation with a new user for each role, so that no earlier attempt affects the check. */
export async function createCheckOrganisation(
  services: DemoServices,
  checkNumber: CheckNumber,
): Promise<Pick<StartingState, 'logins'> & {orgId: string}> {
  await deletePreviousSites(services);
  const orgId = `check-${checkNumber}-${randomUUID().slice(0, 6)}`;
  const logins = {
    manager: createLogin(`manager-${orgId}`, 'Maya Manager', orgId, 'manager'),
    engineer: createLogin(`engineer-${orgId}`, 'Eli Engineer', orgId, 'engineer'),
    viewer: createLogin(`viewer-${orgId}`, 'Vera Viewer', orgId, 'viewer'),
  };
  await seedOrganisation(
    services,
    {id: orgId, name: `Acceptance check ${checkNumber}`},
    Object.values(logins),
  );
  await services.context.firestore.doc(LATEST_ORGANISATION_PATH).set({orgId});
  return {orgId, logins};
}
