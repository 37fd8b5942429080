import {waitUntil} from 'dev/waitUntil';
import {DEFAULT_ASSET_SETTINGS} from 'domain/assets/schemas';
import {createMember} from 'domain/members/createMember';
import {DEFAULT_SITE_SETTINGS} from 'domain/sites/schemas';
import {DAY_MS, MINUTE_MS} from 'domain/time';
import {calibrateAssetsJob} from 'functions/src/calibration/calibrateAssets';
import {scheduleCalibration} from 'functions/src/calibration/schedule';
import {getMemberCollection} from 'functions/src/collections';
import {getJobCollection} from 'functions/src/jobs/job';
import {createOrganisation} from 'functions/src/members/createOrganisation';

import {runManagerCommand} from './runCommand';
import {seedLogbooks} from './seedLogbooks';
import {seedNotebooks} from './seedNotebooks';
import {seedPublicPage} from './seedPublicPage';
import {seedReports} from './seedReports';
import {seedVisits} from './seedVisits';
import {seedLoggers} from './seedLoggers';
import type {DemoServices} from './services';
import {sendSimulatedReadings} from './simulator';
import {DEMO_SITES} from './sites';
import {DEMO_ORGANISATION, EMPTY_ORGANISATION, TEST_LOGINS} from './testLogins';
import type {DemoAsset, DemoSite} from './types';

const HISTORY_MS = 31 * DAY_MS;
const CALIBRATION_TIMEOUT_MS = 3 * MINUTE_MS;

/** Makes members of those `logins` that belong to the organisation. */
export async function seedOrganisation(
  {context}: DemoServices,
  identity: {id: string; name: string},
  logins = TEST_LOGINS,
): Promise<void> {
  const organisation = await createOrganisation(context, identity);
  for (const login of logins.filter(({orgId}) => orgId === organisation.id)) {
    const {userId, email, password, displayName} = login;
    await context.auth.createUser({uid: userId, email, password, displayName, emailVerified: true});
    await getMemberCollection(context.firestore, organisation.id)
      .doc(userId)
      .set(createMember(organisation, {...login, tourDone: true, joinedAt: context.clock.now()}));
  }
}

async function seedAssets(
  services: DemoServices,
  orgId: string,
  siteId: string,
  parentId: string | null,
  assets: DemoAsset[],
): Promise<void> {
  for (const asset of assets) {
    const input = {
      ...DEFAULT_ASSET_SETTINGS,
      sourceId: asset.id,
      ...asset,
      assetId: asset.id,
      siteId,
      parentId,
    };
    await runManagerCommand(services, orgId, 'createAsset', input);
    await seedAssets(services, orgId, siteId, asset.id, asset.components ?? []);
  }
}

export async function seedSite(services: DemoServices, orgId: string, site: DemoSite): Promise<void> {
  await runManagerCommand(services, orgId, 'createSite', {
    ...DEFAULT_SITE_SETTINGS,
    ...site,
    siteId: site.id,
  });
  await seedAssets(services, orgId, site.id, null, site.assets);
}

/** A backfill schedules a calibration for some minutes later, which a fixed clock never reaches. */
async function calibrateSites(services: DemoServices): Promise<void> {
  const {context} = services;
  const batch = context.firestore.batch();
  for (const {id: siteId} of DEMO_SITES) {
    scheduleCalibration(context, batch, {orgId: DEMO_ORGANISATION.id, siteId}, context.clock.now());
  }
  await batch.commit();
  await services.runDueTasks();
  // The trigger may have taken a job first.
  const jobs = getJobCollection(context.firestore).where('type', '==', calibrateAssetsJob.type);
  await waitUntil(async () => (await jobs.get()).empty, {
    timeoutMs: CALIBRATION_TIMEOUT_MS,
    description: 'the calibration jobs to finish',
  });
  // A first fit has the history rolled up again.
  await services.runDueTasks();
}

/** Fills empty emulators with the demo organisation, a month of its readings, and an empty organisation. */
export async function seedDemo(services: DemoServices): Promise<void> {
  await seedOrganisation(services, DEMO_ORGANISATION);
  await seedOrganisation(services, EMPTY_ORGANISATION);
  // One at a time: the emulator locks a whole collection for a transaction's query.
  for (const site of DEMO_SITES) {
    await seedSite(services, DEMO_ORGANISATION.id, site);
  }
  await seedVisits(services);
  await seedLogbooks(services);
  await seedNotebooks(services);
  const now = services.context.clock.now();
  await sendSimulatedReadings(services, {start: now - HISTORY_MS, end: now});
  await seedLoggers(services);
  await seedPublicPage(services);
  await services.runDueTasks();
  await calibrateSites(services);
  await seedReports(services);
}
