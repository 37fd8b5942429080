/** Meant for `--width 320`: names near the length limit, and a site with gigawatts in a weak currency. */
import {runManagerCommand} from 'dev/demo/runCommand';
import {sendReadings} from 'dev/demo/sendReadings';
import type {DemoServices} from 'dev/demo/services';
import {EMPTY_MANAGER, EMPTY_ORGANISATION} from 'dev/demo/testLogins';
import {DEFAULT_ASSET_SETTINGS} from 'domain/assets/schemas';
import type {Metric} from 'domain/readings/metrics';
import {DEFAULT_SITE_SETTINGS} from 'domain/sites/schemas';
import {MINUTE_MS} from 'domain/time';
import {getMemberCollection} from 'functions/src/collections';

import {openAsset, openTab, pressButton, scrollToHeading, waitUntilLoaded} from '../navigation';
import type {Scenario} from '../scenario';

const ORG_ID = EMPTY_ORGANISATION.id;
const SITE = {
  siteId: 'long-site',
  name: 'Llanfairpwllgwyngyll Community Renewable Energy Park and Visitor Centre',
  lat: 53.22,
  lng: -4.2,
};
const ASSETS = [
  {
    settings: {type: 'solar', name: 'Photovoltaikfreiflächenanlage north-east extension, rows 101 to 248'},
    values: {power_kw: 1_234_567, expected_power_kw: 2_345_678},
  },
  {
    settings: {type: 'wind', name: 'Offshore array behind the Menai Strait interconnector substation'},
    values: {power_kw: 98_765, expected_power_kw: 99_000},
  },
  {
    settings: {
      type: 'battery',
      name: 'Containerised lithium iron phosphate storage',
      storageCapacityKwh: 900_000,
    },
    values: {power_kw: -88_888, soc_pct: 100},
  },
  {
    settings: {type: 'meter', name: 'Transmission connection settlement meter', meterRole: 'grid'},
    values: {power_kw: -1_144_445},
  },
] as const;
const SAMPLE_COUNT = 72;
const SAMPLE_INTERVAL_MS = 5 * MINUTE_MS;

async function seedLongContent(services: DemoServices): Promise<void> {
  const {firestore, clock} = services.context;
  await getMemberCollection(firestore, ORG_ID)
    .doc(EMPTY_MANAGER.userId)
    .update({displayName: 'Maximiliane Featherstonehaugh-Cholmondeley'});
  await runManagerCommand(services, ORG_ID, 'createSite', {
    ...DEFAULT_SITE_SETTINGS,
    ...SITE,
    timezone: 'Europe/London',
    currency: 'KES',
    tariffs: [{effectiveFrom: '2020-01-01', importPricePerKwh: 32, exportPricePerKwh: 18}],
    co2KgPerKwh: 0.7,
  });
  for (const {settings} of ASSETS) {
    await runManagerCommand(services, ORG_ID, 'createAsset', {
      ...DEFAULT_ASSET_SETTINGS,
      ...settings,
      siteId: SITE.siteId,
      assetId: settings.type,
      sourceId: settings.type,
      capacityKw: 2_500_000,
    });
  }
  const readings = Array.from({length: SAMPLE_COUNT}).flatMap((_, index) => {
    const ts = clock.now() - (SAMPLE_COUNT - 1 - index) * SAMPLE_INTERVAL_MS;
    return ASSETS.flatMap(({settings, values}) =>
      Object.entries(values).map(([metric, value]) => ({
        sourceId: settings.type,
        ts,
        metric: metric as Metric,
        value,
      })),
    );
  });
  await sendReadings(services, ORG_ID, SITE.siteId, readings);
  await services.runDueTasks();
}

export const scenarios: Scenario[] = [
  {
    name: 'long-content',
    login: EMPTY_MANAGER,
    async run({page, capture, services, runOnPhone}) {
      await seedLongContent(services);
      await waitUntilLoaded(page, SITE.name);
      await capture('portfolio--long-content');
      await openTab(page, 'Settings');
      await capture('settings--long-content');
      await openTab(page, 'Alerts', 'Producing');
      await capture('alerts--long-content');
      await pressButton(page, 'Producing');
      await waitUntilLoaded(page, 'Alert opened');
      await capture('alert--long-content');
      await pressButton(page, 'Back');

      await openTab(page, 'Portfolio');
      await pressButton(page, SITE.name);
      await waitUntilLoaded(page, 'Assets');
      await capture('site--long-content');
      await scrollToHeading(page, 'Energy');
      await capture('site--long-content-energy');
      await openAsset(page, ASSETS[0].settings.name);
      await capture('asset-live--long-content');
      await pressButton(page, 'Back');

      await runOnPhone(({device}, {lat, lng}) => device.location.moveTo({lat, lng}), SITE);
      await pressButton(page, 'Start visit');
      await page.getByRole('radio', {name: 'Proximity'}).click();
      await capture('visit-start--long-content');
      await pressButton(page, 'Check in');
      await waitUntilLoaded(page, 'No entries yet');
      await capture('visit-active--long-content');
      await pressButton(page, 'Back');
      await pressButton(page, 'Back');
      await openTab(page, 'Visits', 'On site now');
      await capture('visits--long-content');
    },
  },
];
