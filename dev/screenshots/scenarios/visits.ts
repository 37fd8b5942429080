import {DEMO_WALK} from 'dev/demo/seedVisits';
import {DEMO_SITES} from 'dev/demo/sites';
import {DEMO_ENGINEER, DEMO_ORGANISATION} from 'dev/demo/testLogins';
import {waitUntil} from 'dev/waitUntil';
import {DEFAULT_GEOFENCE_RADIUS_M} from 'domain/sites/types';
import {MINUTE_MS, SECOND_MS} from 'domain/time';
import {getSiteCollection} from 'functions/src/collections';
import {offsetPosition} from 'src/device/mapViewport';
import type {PermissionName, PermissionStatus} from 'src/device/permissions';

import {advanceClockOnly} from '../clock';
import {openSite, pressButton, scrollToHeading, waitUntilLoaded} from '../navigation';
import type {Scenario, ScenarioContext} from '../scenario';

const [SITE, OTHER_SITE] = DEMO_SITES;
const CLOCK_STEP_MS = 50 * SECOND_MS;

/** `east` and `north` are in geofence radii from the site's centre. */
function moveTo({runOnPhone}: ScenarioContext, [east, north]: number[], accuracyM = 8): Promise<void> {
  const position = offsetPosition(SITE, {
    eastM: east * DEFAULT_GEOFENCE_RADIUS_M,
    northM: north * DEFAULT_GEOFENCE_RADIUS_M,
  });
  return runOnPhone(({device}, fix) => device.location.moveTo(fix.position, fix.accuracyM), {
    position,
    accuracyM,
  });
}

function setReporting({runOnPhone}: ScenarioContext, isReporting: boolean): Promise<void> {
  return runOnPhone(({device}, value) => device.location.setReporting(value), isReporting);
}

function setPermission(
  {runOnPhone}: ScenarioContext,
  name: PermissionName,
  status: PermissionStatus,
): Promise<void> {
  return runOnPhone(({device}, change) => device.permissions.setStatus(change.name, change.status), {
    name,
    status,
  });
}

async function showQrCode({page, runOnPhone, services}: ScenarioContext, siteId: string): Promise<void> {
  const site = await getSiteCollection(services.context.firestore, DEMO_ORGANISATION.id).doc(siteId).get();
  await page.getByTestId('qr-scanner').waitFor();
  await runOnPhone(({device}, text) => device.camera.showQrCode(text), site.get('qrCode') as string);
}

async function waitUntilSent({runOnPhone}: ScenarioContext): Promise<void> {
  await waitUntil(() =>
    runOnPhone(({device}) => !device.storage.getAllKeys().some(key => key.includes('/items/'))),
  );
}

/** Advances in steps below the queue's attempt timeout, so that no request in flight counts as failed. */
async function advanceVisit(context: ScenarioContext, durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
    await waitUntilSent(context);
    await advanceClockOnly(context, Math.min(CLOCK_STEP_MS, durationMs - elapsedMs));
  }
}

async function checkInByProximity({page}: ScenarioContext, duration = '2 h'): Promise<void> {
  await pressButton(page, 'Start visit');
  await page.getByRole('radio', {name: 'Proximity'}).click();
  await page.getByRole('radio', {name: duration}).click();
  await pressButton(page, 'Check in');
  await page.getByRole('timer').waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'visit-start',
    login: DEMO_ENGINEER,
    async run(context) {
      const {page, capture} = context;
      await setPermission(context, 'location', 'undetermined');
      await setPermission(context, 'camera', 'denied');
      await setReporting(context, false);
      await openSite(page, SITE.name);
      await pressButton(page, 'Start visit');
      await page.getByText('Location, only during a visit').waitFor();
      await capture('visit-start--explanation');
      await pressButton(page, 'Allow location');
      await page.getByText('Finding your position').waitFor();
      await capture('visit-start--camera-denied');

      await page.getByRole('radio', {name: 'Proximity'}).click();
      await setReporting(context, true);
      await moveTo(context, [2.2, 0.6]);
      await capture('visit-start--too-far');
      await moveTo(context, DEMO_WALK[0]);
      await page.getByRole('radio', {name: 'None'}).click();
      await capture('visit-start--none');

      await pressButton(page, 'Back');
      await setPermission(context, 'location', 'denied');
      await pressButton(page, 'Start visit');
      await page.getByText('Location is off').waitFor();
      await capture('visit-start--location-denied');
      await pressButton(page, 'Start unverified visit');
      await page.getByRole('timer').waitFor();
      await capture('visit-active--untracked');
    },
  },
  {
    name: 'visit-flow',
    login: DEMO_ENGINEER,
    async run(context) {
      const {page, capture} = context;
      await moveTo(context, DEMO_WALK[0]);
      await openSite(page, SITE.name);
      await pressButton(page, 'Start visit');
      await page.getByText('You’re on site').waitFor();
      await capture('visit-start--default');
      await pressButton(page, 'Scan QR code');
      await showQrCode(context, OTHER_SITE.id);
      await capture('visit-start--wrong-code');
      await showQrCode(context, SITE.id);
      await page.getByRole('timer').waitFor();
      for (const position of DEMO_WALK.slice(1)) {
        await advanceVisit(context, 7.05 * MINUTE_MS);
        await moveTo(context, position);
      }
      await advanceVisit(context, 0.3 * MINUTE_MS);
      await capture('visit-active--default');

      await pressButton(page, 'Back');
      await pressButton(page, 'Back');
      await page.getByRole('tab', {name: 'Visits'}).click();
      await waitUntilLoaded(page, 'Earlier');
      await capture('visits--active');
      await pressButton(page, 'Start a visit');
      await pressButton(page, OTHER_SITE.name);
      await capture('visit-start--already-active');
      await pressButton(page, 'Back');
      await page.getByRole('button', {name: /^Visit in progress/}).click();
      await pressButton(page, 'Check out');
      await capture('visit-active--check-out');
      await pressButton(page, 'Check out now');
      await page
        .getByLabel('Work done')
        .fill('Replaced the blown fuse on string 3. The connector was heat damaged.');
      await pressButton(page, 'Assets worked on');
      await page.getByRole('checkbox', {name: /Inverter B/}).click();
      await capture('visit-summary--assets');
      await pressButton(page, 'Done');
      await capture('visit-summary--default');
      await pressButton(page, 'Back');
      await capture('visit-summary--discard');
      await pressButton(page, 'Keep editing');
      await pressButton(page, 'Save summary');
      await scrollToHeading(page, 'Visit history');
      await capture('site--visit-history');
    },
  },
  {
    name: 'visit-limits',
    login: DEMO_ENGINEER,
    async run(context) {
      const {page, capture, setOnline} = context;
      await openSite(page, SITE.name);
      await checkInByProximity(context, '30 min');
      await advanceVisit(context, 3 * MINUTE_MS);
      await setReporting(context, false);
      await advanceVisit(context, 11 * MINUTE_MS);
      await capture('visit-active--tracking-lost');
      await setReporting(context, true);
      await setOnline(false);
      await advanceClockOnly(context, 20 * MINUTE_MS);
      await capture('visit-active--late-offline');
      await setOnline(true);
      await advanceVisit(context, 27 * MINUTE_MS);
      await page.getByText('Checked out as overdue').waitFor();
      await capture('visit-summary--overdue');

      await pressButton(page, 'Back');
      await pressButton(page, 'Back');
      await page.getByRole('tab', {name: 'Visits'}).click();
      await waitUntilLoaded(page, 'Overdue');
      await capture('visits--summary-due');
      await page.getByRole('button', {name: /^Visit, .*Overdue/}).click();
      await page.getByText('Overdue, managers alerted').scrollIntoViewIfNeeded();
      await capture('visit-detail--overdue');
    },
  },
  {
    name: 'visit-offline',
    login: DEMO_ENGINEER,
    async run(context) {
      const {page, capture, setOnline} = context;
      await openSite(page, SITE.name);
      await setOnline(false);
      await checkInByProximity(context);
      await advanceClockOnly(context, 25 * MINUTE_MS);
      await moveTo(context, [1.8, 0.5]);
      await advanceClockOnly(context, 2 * MINUTE_MS);
      await capture('visit-active--unsent-outside');
      await advanceClockOnly(context, 4 * MINUTE_MS);
      await page.getByText('Checked out when you left the site').waitFor();
      await pressButton(page, 'Save summary');
      await capture('visit-summary--left-site-invalid');
    },
  },
  {
    name: 'visit-from-alert',
    login: DEMO_ENGINEER,
    async run(context) {
      const {page, capture} = context;
      await page.getByRole('tab', {name: /^Alerts/}).click();
      await page
        .getByRole('button', {name: new RegExp(`${SITE.name}.*Warning`)})
        .first()
        .click();
      await pressButton(page, 'Acknowledge');
      await pressButton(page, 'Start visit');
      await page.getByText('You’re on site').waitFor();
      await capture('visit-start--from-alert');
      await pressButton(page, 'Back');
      await checkInByProximity(context);
      await advanceVisit(context, 8 * MINUTE_MS);
      await pressButton(page, 'Check out');
      await pressButton(page, 'Check out now');
      await page.getByLabel('Work done').fill('Replaced the blown fuse on string 3.');
      await page.getByRole('switch', {name: 'Resolve the alert'}).click();
      await capture('visit-summary--linked-alert');
      await pressButton(page, 'Save summary');
      await pressButton(page, 'Visit, Demo Engineer, Today');
      await waitUntilLoaded(page, 'Response time');
      await capture('visit-detail--linked-alert');
    },
  },
];
