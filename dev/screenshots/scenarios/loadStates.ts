import {DEMO_MANAGER} from 'dev/demo/testLogins';

import {openSite, openTab, pressButton, waitUntilLoaded} from '../navigation';
import type {Scenario, ScenarioContext} from '../scenario';
import {captureLoadStates, captureUncachedStates, LOAD_CONSOLE_PATTERN, stallFirestore} from '../states';

function clearCache({runOnPhone}: ScenarioContext): Promise<unknown> {
  return runOnPhone(({device: {storage}}) =>
    storage
      .getAllKeys()
      .filter(key => key.startsWith('cache/'))
      .forEach(key => storage.remove(key)),
  );
}

export const scenarios: Scenario[] = [
  {
    name: 'load-states-tabs',
    login: DEMO_MANAGER,
    expectedConsolePattern: LOAD_CONSOLE_PATTERN,
    async run(context) {
      const {page, restartApp} = context;
      await waitUntilLoaded(page, 'Generating now');
      await stallFirestore(context);
      await clearCache(context);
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
    name: 'load-states-alert',
    login: DEMO_MANAGER,
    expectedConsolePattern: LOAD_CONSOLE_PATTERN,
    async run(context) {
      const {page} = context;
      await openTab(page, 'Alerts');
      await waitUntilLoaded(page, 'Reporting fault code');
      await stallFirestore(context);
      await clearCache(context);
      await pressButton(page, 'Reporting fault code');
      await captureLoadStates(context, 'alert');
    },
  },
  {
    name: 'load-states-asset',
    login: DEMO_MANAGER,
    expectedConsolePattern: LOAD_CONSOLE_PATTERN,
    async run(context) {
      const {page} = context;
      await openSite(page, 'Ashcombe');
      await stallFirestore(context);
      await pressButton(page, 'Main hall roof,');
      await captureLoadStates(context, 'asset-live');
      await openTab(page, 'History');
      await captureLoadStates(context, 'history');
      await openTab(page, 'Condition');
      await captureUncachedStates(context, 'asset-condition');
      await openTab(page, 'Alerts');
      await captureLoadStates(context, 'asset-alerts');
      await pressButton(page, 'Alert rules');
      await captureLoadStates(context, 'alert-rules');
      await pressButton(page, 'Add rule');
      await captureUncachedStates(context, 'alert-rule-edit');
      for (const buttonName of ['Back', 'Back', 'Back', 'Data sources']) {
        await pressButton(page, buttonName);
      }
      await captureLoadStates(context, 'data-sources');
    },
  },
  {
    name: 'load-states-settings',
    login: DEMO_MANAGER,
    expectedConsolePattern: LOAD_CONSOLE_PATTERN,
    async run(context) {
      const {page} = context;
      await waitUntilLoaded(page, 'Generating now');
      await stallFirestore(context);
      await openTab(page, 'Settings');
      await pressButton(page, 'Members');
      await captureUncachedStates(context, 'members');
      await pressButton(page, 'Back');
      await page.getByText('Severities, e-mail').click();
      await captureUncachedStates(context, 'notifications');
    },
  },
  {
    name: 'load-states-monthly-report',
    login: DEMO_MANAGER,
    expectedConsolePattern: LOAD_CONSOLE_PATTERN,
    async run(context) {
      const {page} = context;
      await openTab(page, 'Reports');
      await pressButton(page, 'Monthly reports');
      await stallFirestore(context);
      await pressButton(page, 'Ashcombe');
      await captureUncachedStates(context, 'monthly-report');
    },
  },
];
