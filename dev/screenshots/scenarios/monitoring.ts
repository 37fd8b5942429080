import {DEFAULT_ASSET_SETTINGS} from 'domain/assets/schemas';
import {DEFAULT_SITE_SETTINGS} from 'domain/sites/schemas';
import {HOUR_MS, MINUTE_MS} from 'domain/time';
import {runManagerCommand} from 'dev/demo/runCommand';
import {setAssetOverride} from 'dev/demo/sendReadings';
import {
  DEMO_MANAGER,
  DEMO_ORGANISATION,
  DEMO_VIEWER,
  EMPTY_MANAGER,
  EMPTY_ORGANISATION,
} from 'dev/demo/testLogins';

import {openAsset, openSite, pressButton, scrollToHeading, waitUntilLoaded} from '../navigation';
import type {Scenario} from '../scenario';
import {LOAD_CONSOLE_PATTERN, stallFirestore} from '../states';

function createAssetScenario(
  siteName: string,
  siteState: string,
  assetStates: Record<string, string>,
): Scenario {
  return {
    name: `site-${siteState}`,
    login: DEMO_VIEWER,
    async run({page, capture}) {
      await openSite(page, siteName);
      await capture(`site--${siteState}`);
      for (const [assetName, state] of Object.entries(assetStates)) {
        await openAsset(page, assetName);
        await capture(`asset-live--${state}`);
        await pressButton(page, 'Back');
      }
    },
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'portfolio',
    login: DEMO_MANAGER,
    async run({page, capture, setOnline, restartApp, advanceClock}) {
      await waitUntilLoaded(page, 'Generating now');
      await capture('portfolio--default');
      await pressButton(page, 'Search');
      await page.getByLabel('Search sites').fill('solar');
      await capture('portfolio--search');
      await page.getByLabel('Search sites').fill('tidal');
      await capture('portfolio--no-match');

      await setOnline(false);
      await advanceClock(48 * MINUTE_MS);
      await restartApp();
      await waitUntilLoaded(page, 'Last updated');
      await capture('portfolio--offline');
      await pressButton(page, 'Ashcombe');
      await waitUntilLoaded(page, 'Assets');
      await capture('site--offline');
    },
  },
  {
    name: 'portfolio-empty',
    login: EMPTY_MANAGER,
    async run({page, capture, services}) {
      await waitUntilLoaded(page, 'Add your first site');
      await capture('portfolio--empty');

      const siteId = 'hall';
      const name = 'St Bartholomew’s Community Hall and Sports Pavilion';
      await runManagerCommand(services, EMPTY_ORGANISATION.id, 'createSite', {
        ...DEFAULT_SITE_SETTINGS,
        siteId,
        name,
        lat: 50.7,
        lng: -3.5,
        timezone: 'Europe/London',
      });
      await pressButton(page, name);
      await waitUntilLoaded(page, 'Add the panels');
      await capture('site--empty');

      await runManagerCommand(services, EMPTY_ORGANISATION.id, 'createAsset', {
        ...DEFAULT_ASSET_SETTINGS,
        siteId,
        assetId: 'roof',
        type: 'solar',
        name: 'South roof',
        capacityKw: 10,
        sourceId: 'inv-1',
      });
      await waitUntilLoaded(page, 'South roof');
      await capture('site--no-readings');
      await pressButton(page, 'South roof');
      await capture('asset-live--no-readings');
      await pressButton(page, 'Back');
      await pressButton(page, 'Back');
      await capture('portfolio--no-readings');
    },
  },
  {
    name: 'site-unreachable',
    login: DEMO_VIEWER,
    expectedConsolePattern: LOAD_CONSOLE_PATTERN,
    async run(context) {
      const {page, capture, advanceClock} = context;
      await waitUntilLoaded(page, 'Generating now');
      await stallFirestore(context);
      await pressButton(page, 'Ashcombe');
      await capture('site--loading');
      await advanceClock(MINUTE_MS);
      await page.getByText('Try again').first().waitFor();
      await capture('site--error');
    },
  },
  {
    name: 'site-and-asset',
    login: DEMO_MANAGER,
    async run({page, capture, setOnline}) {
      await openSite(page, 'Ashcombe');
      await capture('site--default');
      await scrollToHeading(page, 'Energy');
      await capture('site--energy');
      for (const [state, name] of Object.entries({year: 'Year', month: '30 days', week: '7 days'})) {
        await page.getByRole('radio', {name}).click();
        await waitUntilLoaded(page, 'Generated');
        await scrollToHeading(page, 'Energy');
        await capture(`site--energy-${state}`);
      }
      await page.getByRole('img', {name: /^Most generated/}).click({position: {x: 150, y: 130}});
      await capture('site--energy-touch');

      await openAsset(page, 'Main hall roof');
      await capture('asset-live--shortfall');
      await page.mouse.move(120, 430);
      await page.mouse.down();
      await page.mouse.move(130, 430);
      await capture('asset-live--touch');
      await page.mouse.up();
      for (const period of ['7d', '30d']) {
        await page.getByRole('radio', {name: period}).click();
        await page.waitForTimeout(1500);
        await capture(`asset-live--${period}`);
      }
      await scrollToHeading(page, 'Components');
      await capture('asset-live--components');
      await openAsset(page, 'Inverter B');
      await setOnline(false);
      await capture('asset-live--offline');
    },
  },
  createAssetScenario('Ashcombe', 'read-only', {
    Battery: 'battery',
    'Heat pump': 'heat-pump',
    'Grid meter': 'meter',
  }),
  createAssetScenario('Brent Moor', 'fault', {'Turbine 2': 'fault'}),
  createAssetScenario('Saguaro', 'night', {'Charger 1': 'charger'}),
  createAssetScenario('Kilima', 'off-grid', {'Village array': 'curtailed'}),
  {
    name: 'asset-silent',
    login: DEMO_MANAGER,
    async run({page, capture, services, advanceClock}) {
      const address = {orgId: DEMO_ORGANISATION.id, siteId: 'otter-weir'};
      await setAssetOverride(services, {...address, sourceId: 'weir-north'}, {});
      await advanceClock(HOUR_MS);
      await openSite(page, 'Otter Weir');
      await capture('site--asset-offline');
      await openAsset(page, 'North turbine');
      await capture('asset-live--silent');

      await runManagerCommand(services, address.orgId, 'deleteAsset', {assetId: 'weir-north'});
      await waitUntilLoaded(page, 'This asset has been deleted');
      await capture('asset-live--deleted');

      await pressButton(page, 'Back');
      await runManagerCommand(services, address.orgId, 'deleteSite', {siteId: address.siteId});
      await waitUntilLoaded(page, 'No longer here');
      await capture('site--deleted');
    },
  },
];
