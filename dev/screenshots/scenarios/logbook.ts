import type {Page} from 'playwright-core';

import {DEMO_SITES} from 'dev/demo/sites';
import {DEMO_ENGINEER, DEMO_MANAGER} from 'dev/demo/testLogins';
import {getDiskMediaStore} from 'dev/functions/diskMediaStore';
import {waitUntil} from 'dev/waitUntil';
import {MINUTE_MS, SECOND_MS} from 'domain/time';

import {advanceClockOnly} from '../clock';
import {openSite, openTab, pressButton, scrollToHeading, waitUntilLoaded} from '../navigation';
import type {Scenario, ScenarioContext} from '../scenario';

const [SITE] = DEMO_SITES;

async function startVisit({page, runOnPhone}: ScenarioContext): Promise<void> {
  await runOnPhone(({device}, position) => device.location.moveTo(position), {lat: SITE.lat, lng: SITE.lng});
  await openSite(page, SITE.name);
  await pressButton(page, 'Start visit');
  await page.getByRole('radio', {name: 'Proximity'}).click();
  await pressButton(page, 'Check in');
  await waitUntilLoaded(page, 'No entries yet');
}

async function writeEntry(page: Page, text: string): Promise<void> {
  await pressButton(page, 'Add entry');
  await page.getByLabel('Entry', {exact: true}).fill(text);
  await pressButton(page, 'Asset');
  await page.getByRole('radio', {name: 'Inverter B'}).click();
}

async function saveEntry(page: Page, expectedBadge: string): Promise<void> {
  await pressButton(page, 'Save entry');
  await waitUntilLoaded(page, expectedBadge);
  await scrollToHeading(page, 'Logbook');
}

export const scenarios: Scenario[] = [
  {
    name: 'logbook-entries',
    login: DEMO_ENGINEER,
    async run(context) {
      const {page, capture, runOnPhone, setOnline, services} = context;
      const store = getDiskMediaStore(services.context);
      await startVisit(context);
      await capture('logbook--empty');
      await pressButton(page, 'Add entry');
      await pressButton(page, 'Save entry');
      await capture('log-entry--invalid');
      await pressButton(page, 'Back');
      await writeEntry(page, 'No DC voltage on strings 3 and 4.');
      await saveEntry(page, 'Synced');
      await advanceClockOnly(context, 4 * MINUTE_MS);

      await setOnline(false);
      await writeEntry(page, 'Replaced the blown fuse on string 3. Connector was heat damaged.');
      await pressButton(page, 'Choose from library');
      await pressButton(page, 'Record video');
      await page.getByRole('button', {name: 'Remove video'}).waitFor();
      await capture('log-entry--default');
      await runOnPhone(({device}) => device.camera.state.setState({nextOutcome: {durationSec: 75}}));
      await pressButton(page, 'Record video');
      await page.getByText('seconds long').waitFor();
      await capture('log-entry--refused');
      await pressButton(page, 'Back');
      await capture('log-entry--discard');
      await pressButton(page, 'Keep editing');
      await saveEntry(page, 'Waiting for signal');
      await capture('logbook--offline');
      await pressButton(page, 'Video, 3 of 3');
      await waitUntilLoaded(page, '3 of 3');
      await capture('media-viewer--video');
      await pressButton(page, 'Back');

      store.setFaults({delayMs: 4 * SECOND_MS});
      await setOnline(true);
      await page.getByText('Uploading').waitFor();
      await scrollToHeading(page, 'Logbook');
      await capture('logbook--uploading');
      store.setFaults({});
      await page.getByText('Synced').nth(1).waitFor();
      await pressButton(page, 'Photo, 1 of 3');
      await pressButton(page, 'Remove photo');
      await capture('media-viewer--remove');
    },
  },
  {
    name: 'logbook-unsent',
    login: DEMO_ENGINEER,
    async run(context) {
      const {page, capture, runOnPhone, setOnline} = context;
      await runOnPhone(({device}) => {
        device.permissions.setStatus('camera', 'denied');
        device.files.state.setState({uploadFailure: 'requestLost'});
      });
      await startVisit(context);
      await writeEntry(page, 'Connector is heat damaged.');
      await capture('log-entry--camera-denied');
      await pressButton(page, 'Choose from library');
      await page.getByRole('button', {name: 'Remove photo, 2 of 2'}).waitFor();
      await saveEntry(page, 'Sending');
      await waitUntil(async () => {
        await advanceClockOnly(context, 10 * SECOND_MS);
        return page.getByRole('button', {name: 'Retry'}).isVisible();
      });
      await capture('logbook--retry');

      await setOnline(false);
      await writeEntry(page, 'Ordered two MC4 pairs.');
      await saveEntry(page, 'Waiting for signal');
      await pressButton(page, 'Back');
      await pressButton(page, 'Back');
      await page.getByRole('tab', {name: 'Settings'}).click();
      await pressButton(page, 'Sign out');
      await capture('sign-out--unsent-work');
      await pressButton(page, 'Stay signed in');
      await pressButton(page, 'Unsent work');
      await waitUntilLoaded(page, 'Not sent');
      await capture('unsent-work--default');
      await pressButton(page, 'Discard');
      await capture('unsent-work--discard');
    },
  },
  {
    name: 'logbook-past-visit',
    login: DEMO_MANAGER,
    async run({page, capture}) {
      await openSite(page, SITE.name);
      await pressButton(page, 'Visit, Demo Engineer, 12 Jun');
      await waitUntilLoaded(page, 'Thermal scan');
      await page.locator('img').nth(1).waitFor({state: 'attached'});
      await scrollToHeading(page, 'Logbook');
      await capture('logbook--past-visit');
      await pressButton(page, 'Photo, 1 of 2');
      await page.getByRole('img', {name: 'Photo'}).first().waitFor();
      await capture('media-viewer--photo');
    },
  },
  {
    name: 'logbook-media-failures',
    login: DEMO_MANAGER,
    expectedConsolePattern: /status of 503/,
    async run({page, capture, services, setOnline}) {
      getDiskMediaStore(services.context).setFaults({delayMs: 4 * SECOND_MS, isFailing: true});
      await openSite(page, SITE.name);
      await pressButton(page, 'Visit, Demo Engineer, 12 Jun');
      await pressButton(page, 'Photo, 1 of 2');
      await capture('media-viewer--loading');
      await page.getByText('This photo didn’t load').waitFor();
      await capture('media-viewer--error');
      await setOnline(false);
      await capture('media-viewer--offline');
    },
  },
  {
    name: 'logbook-draft',
    login: DEMO_ENGINEER,
    async run(context) {
      const {page, capture, restartApp} = context;
      await startVisit(context);
      await writeEntry(page, 'No DC voltage on strings 3 and 4.');
      await restartApp();
      await pressButton(page, 'Visit in progress');
      await waitUntilLoaded(page, 'You started an entry');
      await capture('logbook--draft');
      await pressButton(page, 'Back');
      await openTab(page, 'Settings');
      await pressButton(page, 'Unsent work');
      await page.getByRole('heading', {name: 'Everything is sent'}).waitFor();
      await capture('unsent-work--empty');
    },
  },
];
