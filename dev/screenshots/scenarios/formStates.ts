import {DEMO_MANAGER} from 'dev/demo/testLogins';

import {fillField, openAsset, openSite, openTab, pressButton, waitUntilLoaded} from '../navigation';
import type {Scenario} from '../scenario';
import {captureSaveStates, captureUnsavedStates, SAVE_CONSOLE_PATTERN} from '../states';

export const scenarios: Scenario[] = [
  {
    name: 'form-states-site',
    login: DEMO_MANAGER,
    expectedConsolePattern: SAVE_CONSOLE_PATTERN,
    async run(context) {
      const {page, capture} = context;
      await openSite(page, 'Ashcombe');
      await pressButton(page, 'Edit site');
      await fillField(page, 'Name', 'Ashcombe Academy');
      await captureSaveStates(context, 'site-edit', 'Save site');
      await pressButton(page, 'Save site');
      await page.getByText('Site saved').waitFor();
      await capture('site--toast');

      await openAsset(page, 'Main hall roof');
      await pressButton(page, 'Edit asset');
      await fillField(page, 'Name', 'Assembly hall roof');
      await captureUnsavedStates(context, 'asset-edit');
      await captureSaveStates(context, 'asset-edit', 'Save asset');
      await pressButton(page, 'Save asset');
      await page.getByText('Asset saved').waitFor();
      await capture('asset-live--toast');

      await openTab(page, 'Alerts');
      await pressButton(page, 'Alert rules');
      await pressButton(page, 'Add rule');
      await fillField(page, 'Limit', '60');
      await waitUntilLoaded(page, 'It would have raised');
      await captureSaveStates(context, 'alert-rule-edit', 'Save rule');
      await pressButton(page, 'Save rule');
      await page.getByText('Rule saved').waitFor();
      await page.getByText('Rule saved').waitFor({state: 'detached'});
      await pressButton(page, '.*above 60');
      await fillField(page, 'Limit', '65');
      await captureUnsavedStates(context, 'alert-rule-edit');
      await pressButton(page, 'Delete rule');
      await capture('alert-rule-edit--delete');
    },
  },
  {
    name: 'form-states-settings',
    login: DEMO_MANAGER,
    expectedConsolePattern: SAVE_CONSOLE_PATTERN,
    async run(context) {
      const {page, capture, setOnline} = context;
      await openTab(page, 'Settings');
      await setOnline(false);
      await capture('settings--offline');
      await setOnline(true);

      await page.getByText('Severities, e-mail').click();
      await page.getByRole('switch', {name: 'Quiet hours'}).click();
      await captureUnsavedStates(context, 'notifications');
      await pressButton(page, 'Save preferences');
      await page.getByText('Preferences saved').waitFor();
      await page.getByText('Preferences saved').waitFor({state: 'detached'});

      await pressButton(page, 'Change password');
      await pressButton(page, 'Save password');
      await capture('password--errors');
      await pressButton(page, 'Back');

      await pressButton(page, 'Members');
      await pressButton(page, 'Invite someone');
      await fillField(page, 'E-mail', 'amara.okafor@example.test');
      await captureUnsavedStates(context, 'invite-member');
      await captureSaveStates(context, 'invite-member', 'Send invitation');
      await pressButton(page, 'Send invitation');
      await page.getByText('Invitation sent to').waitFor();
      await capture('members--toast');
      await page.getByText('Invitation sent to').waitFor({state: 'detached'});
      await pressButton(page, 'Back');

      await openTab(page, 'Reports');
      await pressButton(page, 'Monthly reports');
      await pressButton(page, 'Ashcombe');
      await page.getByLabel('E-mail address').fill('funder@example.test');
      await captureUnsavedStates(context, 'monthly-report');
      await captureSaveStates(context, 'monthly-report', 'Save recipients');
    },
  },
];
