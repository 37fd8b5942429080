import {runManagerCommand} from 'dev/demo/runCommand';
import {DEMO_MANAGER, DEMO_ORGANISATION, DEMO_VIEWER} from 'dev/demo/testLogins';
import {DEFAULT_ASSET_SETTINGS} from 'domain/assets/schemas';
import {MINUTE_MS} from 'domain/time';

import {openSite, pressButton, scrollToHeading, waitUntilLoaded} from '../navigation';
import type {Scenario} from '../scenario';
import {
  captureLoadStates,
  captureSaveStates,
  captureUnsavedStates,
  LOAD_CONSOLE_PATTERN,
  SAVE_CONSOLE_PATTERN,
  stallFirestore,
} from '../states';

const FORM_CONSOLE_PATTERN = new RegExp(`status of 400|${SAVE_CONSOLE_PATTERN.source}`);

export const scenarios: Scenario[] = [
  {
    name: 'channels',
    login: DEMO_MANAGER,
    expectedConsolePattern: FORM_CONSOLE_PATTERN,
    async run(context) {
      const {page, capture, setOnline} = context;
      await openSite(page, 'Ashcombe School');
      await pressButton(page, '.*Data sources');
      await waitUntilLoaded(page, 'Recently rejected');
      await capture('data-sources--rejections');
      await scrollToHeading(page, 'Channels');
      await capture('data-sources--channels');
      await page.getByRole('button', {name: 'Home Assistant', exact: true}).click();
      await scrollToHeading(page, 'Connect a logger');
      await capture('data-sources--home-assistant');

      await pressButton(page, 'See all');
      await page.getByLabel('Search channels').waitFor();
      await capture('channels--default');
      await page.getByLabel('Search channels').fill('boiler');
      await capture('channels--no-match');
      await page.getByLabel('Search channels').fill('');

      await pressButton(page, 'sensor.battery_level');
      await capture('channel--mapped');
      await pressButton(page, 'Stop using this channel');
      await capture('channel--stop');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Back');

      await pressButton(page, 'sensor.grid_power');
      await capture('channel--new');
      await pressButton(page, 'Asset');
      await page.getByRole('radio', {name: /^Grid meter/}).click();
      await capture('channel--filled');
      await page.getByRole('radio', {name: 'kW', exact: true}).click();
      await pressButton(page, 'Use this channel');
      await page.getByText('isn’t possible').waitFor();
      await capture('channel--wrong-unit');
      await page.getByRole('radio', {name: 'W', exact: true}).click();
      await captureUnsavedStates(context, 'channel');
      await captureSaveStates(context, 'channel', 'Use this channel');
      await pressButton(page, 'Back');
      await pressButton(page, 'Discard');
      await setOnline(false);
      await capture('channels--offline');
    },
  },
  {
    name: 'manual-meter',
    login: DEMO_MANAGER,
    expectedConsolePattern: FORM_CONSOLE_PATTERN,
    async run(context) {
      const {page, capture} = context;
      await openSite(page, 'Ashcombe School');
      await scrollToHeading(page, 'Assets');
      await capture('site--manual-meter');
      await pressButton(page, 'Bike shed panels,');
      await waitUntilLoaded(page, 'Meter readings');
      await capture('asset-live--manual');
      await scrollToHeading(page, 'Meter readings');
      await capture('asset-live--manual-readings');

      await pressButton(page, 'Delete the reading');
      await capture('asset-live--manual-delete');
      await pressButton(page, 'Cancel');

      await pressButton(page, '.*Meter replaced');
      await capture('meter-reading--replacement');
      await pressButton(page, 'Back');

      await pressButton(page, 'Add reading');
      await capture('meter-reading--new');
      await page.getByRole('textbox', {name: 'Reading', exact: true}).fill('438.9');
      await pressButton(page, 'Save reading');
      await page.getByText('below the reading before it').waitFor();
      await capture('meter-reading--error');
      await page.getByRole('textbox', {name: 'Reading', exact: true}).fill('4389');
      await captureUnsavedStates(context, 'meter-reading');
      await captureSaveStates(context, 'meter-reading', 'Save reading');
      await pressButton(page, 'Back');
      await pressButton(page, 'Discard');

      await pressButton(page, 'Edit asset');
      await capture('asset-edit--manual');
    },
  },
  {
    name: 'manual-grid-meter',
    login: DEMO_MANAGER,
    async run({page, capture, services, advanceClock}) {
      await runManagerCommand(services, DEMO_ORGANISATION.id, 'createAsset', {
        ...DEFAULT_ASSET_SETTINGS,
        assetId: 'annexe',
        siteId: 'ashcombe',
        type: 'meter',
        meterRole: 'grid',
        name: 'Annexe meter',
        capacityKw: 20,
        sourceId: 'annexe',
        isReadManually: true,
      });
      await openSite(page, 'Ashcombe School');
      await pressButton(page, 'Annexe meter,');
      await waitUntilLoaded(page, 'Add the number');
      await capture('asset-live--manual-empty');

      await pressButton(page, 'Add reading');
      await page.getByRole('textbox', {name: 'Imported', exact: true}).fill('1048211');
      await page.getByRole('textbox', {name: 'Exported', exact: true}).fill('9120.5');
      await pressButton(page, 'Save reading');
      await waitUntilLoaded(page, 'Meter readings');
      await advanceClock(2 * MINUTE_MS);
      await pressButton(page, '.*Meter replaced');
      await page.getByRole('textbox', {name: 'Imported on the new meter'}).fill('0');
      await page.getByRole('textbox', {name: 'Exported on the new meter'}).fill('0');
      await capture('meter-reading--replacement-two-registers');
      await pressButton(page, 'Record replacement');
      await waitUntilLoaded(page, 'New meter fitted');
      await scrollToHeading(page, 'Meter readings');
      await capture('asset-live--manual-replaced');
    },
  },
  {
    name: 'manual-meter-viewer',
    login: DEMO_VIEWER,
    async run({page, capture}) {
      await openSite(page, 'Ashcombe School');
      await pressButton(page, 'Bike shed panels,');
      await waitUntilLoaded(page, 'Meter readings');
      await capture('asset-live--manual-read-only');
    },
  },
  {
    name: 'manual-meter-load-states',
    login: DEMO_MANAGER,
    expectedConsolePattern: LOAD_CONSOLE_PATTERN,
    async run(context) {
      await openSite(context.page, 'Ashcombe School');
      await stallFirestore(context);
      await pressButton(context.page, 'Bike shed panels,');
      await captureLoadStates(context, 'asset-live-manual');
    },
  },
];
