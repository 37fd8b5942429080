import {DEMO_MANAGER} from 'dev/demo/testLogins';
import {MINUTE_MS} from 'domain/time';

import {openSite, openTab, pressButton, waitUntilLoaded} from '../navigation';
import type {Scenario, ScenarioContext} from '../scenario';

/** Leaves every Firestore request unanswered, so that each new listener and query keeps loading. */
async function stallFirestore({page}: ScenarioContext): Promise<void> {
  await page.route(/Firestore/, () => {});
}

/** Captures the skeleton of the current screen, and its error state after the connection timeout. */
async function captureLoadStates(
  {page, capture, services, runOnPhone}: ScenarioContext,
  screenName: string,
): Promise<void> {
  await capture(`${screenName}--loading`);
  services.clock.advance(MINUTE_MS);
  await runOnPhone(phone => phone.synchronizeClock());
  await page
    .getByText(/Try again|Can’t reach Fieldwatt/)
    .filter({visible: true})
    .first()
    .waitFor();
  await capture(`${screenName}--error`);
}

export const scenarios: Scenario[] = [
  {
    name: 'load-states-tabs',
    login: DEMO_MANAGER,
    expectedConsolePattern: /Could not reach Cloud Firestore/,
    async run(context) {
      const {page, runOnPhone, restartApp} = context;
      await waitUntilLoaded(page, 'Generating now');
      await stallFirestore(context);
      await runOnPhone(({device: {storage}}) =>
        storage
          .getAllKeys()
          .filter(key => key.includes('lists/'))
          .forEach(key => storage.remove(key)),
      );
      await restartApp();
      await page.getByRole('tab', {name: 'Portfolio'}).waitFor();
      await captureLoadStates(context, 'portfolio');
      for (const tabName of ['Alerts', 'Visits', 'Reports']) {
        await openTab(page, tabName);
        await captureLoadStates(context, tabName.toLowerCase());
      }
    },
  },
  {
    name: 'load-states-asset',
    login: DEMO_MANAGER,
    expectedConsolePattern: /Could not reach Cloud Firestore/,
    async run(context) {
      const {page} = context;
      await openSite(page, 'Ashcombe');
      await stallFirestore(context);
      await pressButton(page, 'Main hall roof,');
      await context.capture('asset-live--loading');
      await openTab(page, 'History');
      await captureLoadStates(context, 'history');
      await openTab(page, 'Condition');
      await context.capture('asset-condition--loading');
    },
  },
];
