import {DEMO_MANAGER} from 'dev/demo/testLogins';

import {openSite, pressButton, scrollToHeading, waitUntilLoaded} from '../navigation';
import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'channels',
    login: DEMO_MANAGER,
    async run({page, capture, setOnline}) {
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
      await setOnline(false);
      await capture('channel--offline');
    },
  },
  {
    name: 'manual-meter',
    login: DEMO_MANAGER,
    async run({page, capture}) {
      await openSite(page, 'Ashcombe School');
      await scrollToHeading(page, 'Assets');
      await capture('site--manual-meter');
      await pressButton(page, 'Bike shed panels,');
      await waitUntilLoaded(page, 'Meter readings');
      await capture('asset-live--manual');
      await scrollToHeading(page, 'Meter readings');
      await capture('asset-live--manual-readings');

      await pressButton(page, '.*Meter replaced');
      await capture('meter-reading--replacement');
      await pressButton(page, 'Back');

      await pressButton(page, 'Add reading');
      await capture('meter-reading--new');
      await page.getByRole('textbox', {name: 'Reading', exact: true}).fill('438.9');
      await pressButton(page, 'Save reading');
      await page.getByText('below the reading before it').waitFor();
      await capture('meter-reading--error');
      await pressButton(page, 'Back');
      await pressButton(page, 'Discard');

      await pressButton(page, 'Edit asset');
      await capture('asset-edit--manual');
    },
  },
];
