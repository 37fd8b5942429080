import {randomUUID} from 'node:crypto';

import {DEFAULT_ASSET_SETTINGS} from 'domain/assets/schemas';
import {addUnsavedSamples} from 'domain/readings/assetTail';
import {unpackMetric} from 'domain/readings/readingDay';
import {DEFAULT_SITE_SETTINGS} from 'domain/sites/schemas';
import {MINUTE_MS} from 'domain/time';
import {getAlertCollection} from 'functions/src/alerts/collections';
import {getAssetCollection, getSiteCollection} from 'functions/src/collections';
import {ingestReadings} from 'functions/src/ingest/ingestReadings';
import {getReadingDayCollection} from 'functions/src/readings/collections';

import {runCommand} from './commands';
import {createTestOrganisation} from './organisations';
import {createTestServer} from './testServer';

export const SITE_ID = 'site';
const SAMPLE_INTERVAL_MIN = 5;

/** Returns a command's input for a 5 kW solar asset with `settings` changed. */
export function buildAssetInput(assetId, settings) {
  return {
    ...DEFAULT_ASSET_SETTINGS,
    type: 'solar',
    name: assetId,
    capacityKw: 5,
    sourceId: assetId,
    ...settings,
    assetId,
  };
}

/**
 * A server with one site in Devon, made through the commands. `assets` holds the settings that differ from
 * a 5 kW solar asset, by asset id; the id is also the name and the data source ID. The clock starts near noon.
 */
export async function createMonitoredSite(assets, {site = {}, startTime = undefined} = {}) {
  return addMonitoredSite(await createTestServer({startTime}), assets, site);
}

/** The same on a given test server or app server. */
export async function addMonitoredSite(server, assets, site = {}) {
  const {context, clock} = server;
  const {firestore} = context;
  const members = await createTestOrganisation(context);
  const {orgId, manager} = members;
  const address = {orgId, siteId: SITE_ID};
  const run = (name, input) => runCommand(context, manager, name, input);
  const siteSettings = {name: 'Mill Lane', lat: 50.7, lng: -3.5, timezone: 'Europe/London', ...site};
  await run('createSite', {...DEFAULT_SITE_SETTINGS, siteId: SITE_ID, ...siteSettings});
  for (const [assetId, settings] of Object.entries(assets)) {
    await run('createAsset', {...buildAssetInput(assetId, settings), siteId: SITE_ID});
  }

  const ingest = (readings, {isImport = false} = {}) =>
    ingestReadings(context, address, readings, {isImport});
  /** Sends `{assetId: {metric: value}}` with the clock's time. */
  const send = values => ingest(toReadings(values, clock.now()));

  return {
    ...server,
    ...members,
    address,
    run,
    ingest,
    send,
    /** Sends `values` now and then every 5 min for `durationMin`, moving the clock along. */
    async sendFor(durationMin, values) {
      await send(values);
      for (let elapsedMin = 0; elapsedMin < durationMin; elapsedMin += SAMPLE_INTERVAL_MIN) {
        clock.advance(SAMPLE_INTERVAL_MIN * MINUTE_MS);
        await send(values);
      }
    },
    advanceMin: minuteCount => clock.advance(minuteCount * MINUTE_MS),
    /** Saves a rule, by default "above 70 °C for 15 min", and returns its id. */
    async saveRule(assetId, rule = {}) {
      const input = {
        ruleId: randomUUID(),
        metric: 'temp_c',
        operator: 'gt',
        threshold: 70,
        durationMin: 15,
        severity: 'warning',
        enabled: true,
        ...rule,
      };
      await run('saveAlertRule', {...input, assetId});
      return input.ruleId;
    },
    getAsset: async assetId => (await getAssetCollection(firestore, orgId).doc(assetId).get()).data(),
    getSummary: async () => (await getSiteCollection(firestore, orgId).doc(SITE_ID).get()).data().summary,
    listAlerts: async () =>
      (await getAlertCollection(firestore, orgId).orderBy('openedAt').get()).docs.map(alert => alert.data()),
    async getStoredSeries(assetId, metric = 'power_kw') {
      const asset = (await getAssetCollection(firestore, orgId).doc(assetId).get()).data() ?? {};
      const days = await getReadingDayCollection(firestore, {...address, assetId}).get();
      return unpackMetric(
        days.docs.map(day => addUnsavedSamples(day.data(), asset)),
        metric,
      );
    },
  };
}

/** Turns `{sourceId: {metric: value}}` into readings at `ts`. */
export function toReadings(values, ts) {
  return Object.entries(values).flatMap(([sourceId, metrics]) =>
    Object.entries(metrics).map(([metric, value]) => ({sourceId, ts, metric, value})),
  );
}
