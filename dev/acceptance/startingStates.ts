import {DateTime} from 'luxon';

import {sendReadings} from 'dev/demo/sendReadings';
import type {DemoServices} from 'dev/demo/services';
import {simulateSite} from 'dev/demo/simulateSite';
import type {MetricValues} from 'dev/demo/types';
import {BUILT_IN_RULES} from 'domain/alerts/builtInRules';
import {floorTime, HOUR_MS, MINUTE_MS} from 'domain/time';
import {getBuiltInRuleId} from 'functions/src/alerts/assetRules';
import {getPreferencesRef} from 'functions/src/notifications/collections';

import {createCheckOrganisation} from './checkOrganisation';
import {ASSET_ID, StateBuilder} from './stateBuilder';
import {OTHER_SITE_NAME, type CheckNumber, type StartingState} from './types';

const HISTORY_INTERVAL_MS = 15 * MINUTE_MS;

async function addDeviationRule(builder: StateBuilder, values: MetricValues): Promise<void> {
  const site = await builder.addSite();
  await builder.runCommand('saveAlertRule', {
    ...BUILT_IN_RULES.deviation,
    ruleId: getBuiltInRuleId(ASSET_ID, 'deviation'),
    assetId: ASSET_ID,
    threshold: 20,
    durationMin: 15,
  });
  await builder.startReadings(site, values);
}

async function addQuietHours(builder: StateBuilder, timezone: string): Promise<void> {
  const now = DateTime.fromMillis(builder.getTime(), {zone: timezone});
  await getPreferencesRef(builder.services.context.firestore, builder.state.logins.manager.userId).set({
    timezone,
    quietStart: now.minus({hours: 1}).toFormat('HH:00'),
    quietEnd: now.plus({hours: 7}).toFormat('HH:00'),
  });
}

async function addTwoSites(builder: StateBuilder): Promise<void> {
  const site = await builder.addReportingSite();
  await builder.addSite({id: `${site.id}-other`, name: OTHER_SITE_NAME, lat: site.lat + 0.1, assets: []});
}

async function addProximityVisit(builder: StateBuilder): Promise<void> {
  await builder.addVisit(await builder.addReportingSite(), 'proximity', builder.getTime() + 2 * HOUR_MS);
}

/** The clock cannot be set back, so the site is put in the zone where it is now between 09:00 and 10:00. */
async function addVisitUntilTen(builder: StateBuilder): Promise<void> {
  const now = builder.getTime();
  const hoursBehindUtc = ((new Date(now).getUTCHours() - 9 + 36) % 24) - 12;
  const timezone = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
  const site = await builder.addReportingSite({timezone});
  await builder.addVisit(site, 'none', floorTime(now, HOUR_MS) + HOUR_MS);
}

async function addPublicPage(builder: StateBuilder): Promise<void> {
  const site = await builder.addReportingSite();
  const edit = {assetId: ASSET_ID, baseBody: '', editedAt: builder.getTime()};
  await builder.runCommand('editNotebook', {
    ...edit,
    section: 'access',
    noteId: null,
    body: 'Gate code 4711',
  });
  await builder.runCommand('editNotebook', {
    ...edit,
    section: 'quirk',
    noteId: 'fan',
    body: 'The fan rattles',
  });
  await builder.runCommand('savePublicPage', {siteId: site.id, enabled: true, metrics: ['power']});
}

/** Sends readings from the start of the previous calendar month, which is a report's default period. */
async function addHistory(builder: StateBuilder): Promise<void> {
  const site = await builder.addSite();
  const now = builder.getTime();
  const start = DateTime.fromMillis(now, {zone: site.timezone})
    .minus({months: 1})
    .startOf('month')
    .toMillis();
  const times = Array.from(
    {length: Math.floor((now - start) / HISTORY_INTERVAL_MS) + 1},
    (_, index) => start + index * HISTORY_INTERVAL_MS,
  );
  await sendReadings(builder.services, builder.orgId, site.id, simulateSite(builder.defaultSite, now, times));
}

const SETUP_FUNCTIONS: Record<
  CheckNumber,
  (builder: StateBuilder, phoneTimezone: string) => Promise<unknown>
> = {
  1: () => Promise.resolve(),
  2: builder => addDeviationRule(builder, {power_kw: 5, expected_power_kw: 8}),
  3: builder => addDeviationRule(builder, {power_kw: 0, expected_power_kw: 0.2}),
  4: addQuietHours,
  5: addTwoSites,
  6: addProximityVisit,
  7: addVisitUntilTen,
  8: addProximityVisit,
  9: builder => builder.addReportingSite(),
  10: addPublicPage,
  11: builder => builder.addReportingSite(),
  12: addHistory,
};

/** Sets up the server's side of an acceptance check. */
export async function createStartingState(
  services: DemoServices,
  checkNumber: CheckNumber,
  phoneTimezone: string,
): Promise<StartingState> {
  const {orgId, logins} = await createCheckOrganisation(services, checkNumber);
  const builder = new StateBuilder(services, orgId, logins);
  await SETUP_FUNCTIONS[checkNumber](builder, phoneTimezone);
  return builder.state;
}
