import type {Metric, Reading} from 'domain/readings/metrics';
import {DAY_MS, HOUR_MS, MINUTE_MS, type EpochMs, type TimeRange} from 'domain/time';
import {getOrganisationRef, getSiteCollection} from 'functions/src/collections';

import {getOverrideCollection, sendReadings, type AssetOverride} from './sendReadings';
import type {DemoServices} from './services';
import {simulateSite} from './simulateSite';
import {DEMO_SITES} from './sites';
import {DEMO_ORGANISATION} from './testLogins';

/** Older readings are sparser, so that a month of history is sent in seconds. */
function getSampleIntervalMs(ageMs: number): number {
  if (ageMs > DAY_MS) {
    return 15 * MINUTE_MS;
  }
  return ageMs > HOUR_MS ? 5 * MINUTE_MS : MINUTE_MS;
}

/** Returns times after `start`, the last of which is `end`. */
function listSampleTimes({start, end}: TimeRange): EpochMs[] {
  const times: EpochMs[] = [];
  for (let time = start; time < end;) {
    const intervalMs = getSampleIntervalMs(end - time);
    time = Math.min(end, (Math.floor(time / intervalMs) + 1) * intervalMs);
    times.push(time);
  }
  return times;
}

function listOverrideReadings({sourceId, values}: AssetOverride, times: EpochMs[]): Reading[] {
  return times.flatMap(ts =>
    Object.entries(values).map(([metric, value]) => ({sourceId, ts, metric: metric as Metric, value})),
  );
}

/** Sends what the demo's sites and every overridden data source produce during `range`. */
export async function sendSimulatedReadings(services: DemoServices, range: TimeRange): Promise<void> {
  const {firestore} = services.context;
  const times = listSampleTimes(range);
  const demoOrganisation = (await getOrganisationRef(firestore, DEMO_ORGANISATION.id).get()).data();
  const overrides = (await getOverrideCollection(services).get()).docs.map(snapshot => snapshot.data());
  const sendToSite = async (orgId: string, siteId: string, readings: Reading[]): Promise<void> => {
    if (readings.length > 0 && (await getSiteCollection(firestore, orgId).doc(siteId).get()).exists) {
      await sendReadings(services, orgId, siteId, readings);
    }
  };

  for (const override of overrides) {
    await sendToSite(override.orgId, override.siteId, listOverrideReadings(override, times));
  }
  if (demoOrganisation === undefined) {
    return;
  }
  for (const site of DEMO_SITES) {
    const overriddenSourceIds = overrides
      .filter(({siteId}) => siteId === site.id)
      .map(({sourceId}) => sourceId);
    const readings = simulateSite(site, demoOrganisation.createdAt, times);
    await sendToSite(
      demoOrganisation.id,
      site.id,
      readings.filter(({sourceId}) => !overriddenSourceIds.includes(sourceId)),
    );
  }
}
