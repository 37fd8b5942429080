import type {Page} from 'playwright-core';

import {runManagerCommand} from 'dev/demo/runCommand';
import {setAssetOverride} from 'dev/demo/sendReadings';
import {
  DEMO_ENGINEER,
  DEMO_MANAGER,
  DEMO_ORGANISATION,
  DEMO_VIEWER,
  EMPTY_MANAGER,
} from 'dev/demo/testLogins';
import {buildAlert} from 'domain/alerts/buildAlert';
import {MINUTE_MS} from 'domain/time';
import {getAlertCollection} from 'functions/src/alerts/collections';

import {fillField, openAsset, openSite, openTab, pressButton, waitUntilLoaded} from '../navigation';
import type {Scenario} from '../scenario';

async function openAlert(page: Page, rowName: string): Promise<void> {
  await pressButton(page, rowName);
  await waitUntilLoaded(page, 'Alert opened');
}

async function openRoofAlerts(page: Page): Promise<void> {
  await openAsset(page, 'Main hall roof');
  await openTab(page, 'Alerts');
  await waitUntilLoaded(page, 'Alert rules');
}

export const scenarios: Scenario[] = [
  {
    name: 'alerts-inbox',
    login: DEMO_ENGINEER,
    async run({page, capture, setOnline}) {
      await openTab(page, 'Alerts');
      await waitUntilLoaded(page, 'Reporting fault code');
      await capture('alerts--open');
      await setOnline(false);
      await capture('alerts--offline');
      await setOnline(true);
      await pressButton(page, 'Filter by site');
      await capture('alerts--site-filter');
      await pressButton(page, 'Close');

      await openAlert(page, 'Reporting fault code');
      await capture('alert--fault');
      await pressButton(page, 'Back');
      await openAlert(page, 'Producing.*Main hall roof');
      await pressButton(page, 'Acknowledge');
      await waitUntilLoaded(page, 'Acknowledged by you');
      await capture('alert--deviation');
      await setOnline(false);
      await capture('alert--phone-offline');
      await setOnline(true);
      await page.getByText('Alert opened').evaluate(element => element.scrollIntoView());
      await capture('alert--timeline');

      await pressButton(page, 'Resolve');
      await fillField(page, 'Note', 'Replaced the blown fuse on string 3 of Inverter B.');
      await capture('alert--resolve');
      await pressButton(page, 'Mark as resolved');
      await waitUntilLoaded(page, 'Resolved by you');
      await capture('alert--resolved');
      await pressButton(page, 'Back');
      await page.getByRole('radio', {name: 'Closed'}).click();
      await waitUntilLoaded(page, 'Resolved');
      await capture('alerts--closed');
    },
  },
  {
    name: 'alerts-threshold-and-silence',
    login: DEMO_MANAGER,
    async run({page, capture, services, advanceClock}) {
      const orgId = DEMO_ORGANISATION.id;
      await runManagerCommand(services, orgId, 'saveAlertRule', {
        ruleId: 'gearbox-temperature',
        assetId: 'turbine-1-gearbox',
        metric: 'temp_c',
        operator: 'gt',
        threshold: 80,
        durationMin: 5,
        severity: 'warning',
        enabled: true,
      });
      await setAssetOverride(
        services,
        {orgId, siteId: 'brent-moor', sourceId: 'turbine-1-gearbox'},
        {temp_c: 88},
      );
      // It is night at Riverina.
      await setAssetOverride(services, {orgId, siteId: 'riverina', sourceId: 'north-paddock'}, {});
      await setAssetOverride(services, {orgId, siteId: 'neem', sourceId: 'ward-roof'}, {});
      await setAssetOverride(services, {orgId, siteId: 'neem', sourceId: 'pharmacy-roof'}, {});
      await advanceClock(30 * MINUTE_MS);
      await openTab(page, 'Alerts');
      await openAlert(page, 'Temperature above');
      await capture('alert--threshold');
      await pressButton(page, 'Back');
      await openAlert(page, 'Stopped sending.*Ward roof');
      await capture('alert--silent-group');
      await pressButton(page, 'Back');
      await openAlert(page, 'Stopped sending.*North paddock');
      await capture('alert--night-standby');
    },
  },
  {
    name: 'alerts-overdue-visit',
    login: DEMO_MANAGER,
    async run({page, capture, services: {context}}) {
      const now = context.clock.now();
      const alert = buildAlert({
        id: 'overdue',
        orgId: DEMO_ORGANISATION.id,
        kind: 'overdue',
        severity: 'critical',
        siteId: 'otter-weir',
        siteName: 'Otter Weir',
        visitId: 'visit',
        visitUser: {userId: DEMO_ENGINEER.userId, displayName: DEMO_ENGINEER.displayName},
        startedAt: now - 42 * MINUTE_MS,
        openedAt: now - 12 * MINUTE_MS,
      });
      await getAlertCollection(context.firestore, alert.orgId).doc(alert.id).set(alert);
      await openTab(page, 'Alerts');
      await openAlert(page, DEMO_ENGINEER.displayName);
      await capture('alert--overdue');
    },
  },
  {
    name: 'alert-rules',
    login: DEMO_MANAGER,
    async run({page, capture}) {
      await openSite(page, 'Ashcombe School');
      await capture('site--open-alerts');
      await page.getByText('See all').first().click();
      await waitUntilLoaded(page, 'Closed');
      await capture('site-alerts--default');
      await pressButton(page, 'Back');
      await openRoofAlerts(page);
      await capture('asset-alerts--default');
      await page.getByText('Alert rules').click();
      await waitUntilLoaded(page, 'Built in');
      await capture('alert-rules--default');
      await pressButton(page, 'Deviation from expected');
      await waitUntilLoaded(page, 'It would have raised');
      await capture('alert-rule-edit--built-in');
      await pressButton(page, 'Back');
      await pressButton(page, 'Add rule');
      await pressButton(page, 'Save rule');
      await capture('alert-rule-edit--errors');
      await fillField(page, 'Limit', '30');
      await waitUntilLoaded(page, 'It would have raised');
      await capture('alert-rule-edit--noisy');
    },
  },
  {
    name: 'alert-rules-read-only',
    login: DEMO_VIEWER,
    async run({page, capture, setOnline}) {
      await openSite(page, 'Ashcombe School');
      await openAsset(page, 'Grid meter');
      await openTab(page, 'Alerts', 'No alerts');
      await capture('asset-alerts--empty');
      await pressButton(page, 'Alert rules');
      await waitUntilLoaded(page, 'Always on');
      await capture('alert-rules--empty');
      await pressButton(page, 'Back');
      await pressButton(page, 'Back');

      await openRoofAlerts(page);
      await openAlert(page, 'Producing');
      await capture('alert--read-only');
      await pressButton(page, 'Back');
      await page.getByText('Alert rules').click();
      await waitUntilLoaded(page, 'Built in');
      await capture('alert-rules--read-only');
      await setOnline(false);
      await capture('alert-rules--offline');
    },
  },
  {
    name: 'alerts-notifications',
    login: EMPTY_MANAGER,
    async run({page, capture, runOnPhone}) {
      const openPreferences = async (): Promise<void> => {
        await page.getByText('Severities, e-mail').click();
        await waitUntilLoaded(page, 'Quiet hours');
      };
      await runOnPhone(({device}) => device.permissions.setStatus('notifications', 'undetermined'));
      await openTab(page, 'Alerts');
      await waitUntilLoaded(page, 'All clear');
      await capture('alerts--empty');

      await openTab(page, 'Settings');
      await openPreferences();
      await capture('notifications--not-asked');
      await pressButton(page, 'Back');
      await runOnPhone(({device}) => device.permissions.setStatus('notifications', 'denied'));
      await openPreferences();
      await capture('notifications--denied');
      await pressButton(page, 'Back');
      await runOnPhone(({device}) => device.permissions.setStatus('notifications', 'granted'));
      await openPreferences();
      await page.getByRole('switch', {name: 'Quiet hours'}).click();
      await capture('notifications--quiet-hours');
    },
  },
];
