import type {Page} from 'playwright-core';

import {DEMO_MANAGER, EMPTY_MANAGER} from 'dev/demo/testLogins';

import {fillField} from '../navigation';
import type {Scenario} from '../scenario';

async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', {name, exact: true}).last().click();
}

async function scrollToButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', {name, exact: true}).evaluate(button => button.scrollIntoView());
}

export const scenarios: Scenario[] = [
  {
    name: 'new-site-and-asset',
    login: EMPTY_MANAGER,
    async run({page, capture, runOnPhone, setOnline}) {
      await clickButton(page, 'Add site');
      await capture('site-edit--new');

      await clickButton(page, 'Save site');
      await capture('site-edit--errors');

      await fillField(page, 'Name', 'Mill Lane School');
      await runOnPhone(({device}) => device.permissions.setStatus('location', 'denied'));
      await clickButton(page, /use my location/);
      await capture('site-edit--location-denied');

      await clickButton(page, 'Use map');
      await capture('site-edit--map-without-position');
      await clickButton(page, 'Close');

      await runOnPhone(({device}) => device.permissions.setStatus('location', 'granted'));
      await clickButton(page, /use my location/);
      await page.getByText('Europe/').waitFor();
      await capture('site-edit--filled');

      await setOnline(false);
      await capture('site-edit--offline');
      await setOnline(true);

      await clickButton(page, 'Back');
      await capture('site-edit--discard');
      await clickButton(page, 'Keep editing');
      await clickButton(page, 'Save site');

      await clickButton(page, /Data sources/);
      await page.getByText('No keys yet').waitFor();
      await page.getByText('Site added').waitFor({state: 'detached'});
      await capture('data-sources--empty');

      await clickButton(page, 'Add asset');
      await page.getByRole('radio', {name: 'Solar'}).waitFor();
      await capture('asset-edit--new');

      await page.getByRole('radio', {name: 'Meter'}).click();
      await clickButton(page, 'Save asset');
      await capture('asset-edit--errors');
    },
  },
  {
    name: 'site-edit',
    login: DEMO_MANAGER,
    async run({page, capture}) {
      await clickButton(page, /^Ashcombe School/);
      await clickButton(page, 'Edit site');
      await capture('site-edit--stored');

      await clickButton(page, 'Use map');
      await capture('site-edit--map');
      await clickButton(page, 'Close');

      await clickButton(page, 'Time zone');
      await fillField(page, 'Search', 'austr');
      await capture('site-edit--time-zones');
      await clickButton(page, 'Close');

      await clickButton(page, 'Prices');
      await scrollToButton(page, 'Prices');
      await capture('site-edit--prices');

      await clickButton(page, 'Grid connection');
      await clickButton(page, 'Check-in area');
      await scrollToButton(page, 'Delete site');
      await capture('site-edit--grid');

      await clickButton(page, 'Delete site');
      await capture('site-edit--delete');
    },
  },
  {
    name: 'asset-edit',
    login: DEMO_MANAGER,
    async run({page, capture}) {
      await clickButton(page, /^Ashcombe School/);
      await clickButton(page, /^Main hall roof/);
      await clickButton(page, 'Edit asset');
      await capture('asset-edit--stored');

      await clickButton(page, 'Part of');
      await capture('asset-edit--parent');
      await clickButton(page, 'Close');

      await clickButton(page, 'Panels and inverter');
      await clickButton(page, 'Make and model');
      await scrollToButton(page, 'Panels and inverter');
      await capture('asset-edit--details');

      await clickButton(page, 'How it reports');
      await scrollToButton(page, 'Delete asset');
      await capture('asset-edit--reporting');

      await clickButton(page, 'Delete asset');
      await capture('asset-edit--delete');
    },
  },
  {
    name: 'data-sources',
    login: DEMO_MANAGER,
    async run({page, capture, setOnline}) {
      await clickButton(page, /^Ashcombe School/);
      await clickButton(page, /Data sources/);
      await page.getByText('Connect a logger').waitFor();
      await capture('data-sources--keys');

      await clickButton(page, 'Create a key');
      await capture('data-sources--create');

      await clickButton(page, 'Create key');
      await page.getByText('Copy it now').waitFor();
      await capture('data-sources--new-key');

      await clickButton(page, 'Back');
      await capture('data-sources--leave-new-key');
      await clickButton(page, 'Stay here');
      await clickButton(page, 'emonHub');
      await scrollToButton(page, 'emonHub');
      await capture('data-sources--emonhub');

      await clickButton(page, 'Done');
      await setOnline(false);
      await capture('data-sources--offline');
      await setOnline(true);

      await clickButton(page, /^Revoke/);
      await capture('data-sources--revoke');
    },
  },
];
