import {
  CHECK_ASSET_NAME,
  CHECK_SITE_NAME,
  OTHER_SITE_NAME,
  type CheckNumber,
  type StartingState,
} from 'dev/acceptance/types';
import type {Role} from 'domain/members/types';
import {MINUTE_MS} from 'domain/time';
import {offsetPosition} from 'src/device/mapViewport';

import type {SectionProps} from '../section';

export type StepContext = SectionProps & StartingState;

/** An instruction for the app, or a button that changes what lies outside the app. */
export type Step = string | {label: string; run(context: StepContext): void | Promise<void>};

export interface Check {
  number: CheckNumber;
  title: string;
  /** Who is signed in at the start. */
  role: Role;
  isOffline?: boolean;
  startingState: string;
  steps: Step[];
  expected: string;
}

const OPEN_ASSET = `Open ${CHECK_SITE_NAME}, then ${CHECK_ASSET_NAME}.`;
const OPEN_VISIT = 'Tap “Visit in progress”, above the tabs.';

async function advanceClock({phone, control}: StepContext, durationMs: number): Promise<void> {
  await control.advanceClock(durationMs);
  await phone.synchronizeClock();
}

async function sendFirstReading({control, logins}: StepContext): Promise<void> {
  const source = (await control.listDataSources(logins.manager.userId)).at(0);
  if (source === undefined) {
    throw new Error('Add the asset first.');
  }
  await control.sendReading(source, 'power_kw', 6.4);
}

const FEED_READINGS: Step = {
  label: 'Feed 15 min of readings',
  run: context => advanceClock(context, 15 * MINUTE_MS),
};

export const CHECKS: Check[] = [
  {
    number: 1,
    title: 'A first site and asset',
    role: 'manager',
    startingState: 'A new organisation, with its manager signed in.',
    steps: [
      'Tap “Add your first site”. Name it, use your location and save.',
      'Tap “Add asset”. Save a solar asset of 10 kW, and go back to Portfolio.',
      {label: 'Send a reading', run: sendFirstReading},
    ],
    expected: 'Portfolio lists the site. The asset is offline until the reading, and then shows 6.4 kW.',
  },
  {
    number: 2,
    title: 'A deviation alert',
    role: 'manager',
    startingState: 'An asset gives 5 kW of an expected 8 kW. Its rule is 20% for 15 min.',
    steps: [FEED_READINGS, 'Open the Alerts tab.'],
    expected: '“Producing 38% less than expected” is open, and its push is listed under Notifications here.',
  },
  {
    number: 3,
    title: 'No alert in low light',
    role: 'manager',
    startingState: 'A 10 kW asset gives nothing of an expected 0.2 kW. Its rule is 20% for 15 min.',
    steps: [FEED_READINGS, 'Open the Alerts tab.'],
    expected: '“All clear”: no alert has opened.',
  },
  {
    number: 4,
    title: 'A test alert in quiet hours',
    role: 'manager',
    startingState: 'The manager’s quiet hours are active.',
    steps: ['Open Settings, then the notification preferences.', 'Tap “Send test alert”.'],
    expected: 'Within 30 s, “Test alert” is listed under Notifications here.',
  },
  {
    number: 5,
    title: 'Another site’s QR code',
    role: 'engineer',
    startingState: `An engineer stands at ${CHECK_SITE_NAME}, with location granted.`,
    steps: [
      `Open ${CHECK_SITE_NAME}. Tap “Start visit”, then “Scan QR code”.`,
      {
        label: `Show the code of ${OTHER_SITE_NAME}`,
        run: ({phone, sites}) => phone.device.camera.showQrCode(sites[1].qrCode),
      },
    ],
    expected: '“This code belongs to another site”, and the Visits tab stays empty.',
  },
  {
    number: 6,
    title: 'Leaving the site',
    role: 'engineer',
    startingState: 'An engineer has checked in by proximity.',
    steps: [
      OPEN_VISIT,
      {
        label: 'Move 500 m away for 6 min',
        run(context) {
          context.phone.device.location.moveTo(offsetPosition(context.sites[0], {eastM: 500, northM: 0}));
          return advanceClock(context, 6 * MINUTE_MS);
        },
      },
    ],
    expected: 'The visit ends with “Checked out when you left the site”.',
  },
  {
    number: 7,
    title: 'An overdue visit',
    role: 'engineer',
    startingState: 'An engineer’s visit is planned to end at 10:00, site time.',
    steps: [
      OPEN_VISIT,
      {
        label: 'Wait until 10:31',
        async run(context) {
          const {checkIn, phone} = context;
          const durationMs = checkIn!.visit.plannedEndAt + 31 * MINUTE_MS - phone.device.clock.now();
          await advanceClock(context, Math.max(1, durationMs));
        },
      },
      {label: 'Sign in as the manager', run: ({phone, logins}) => phone.signIn(logins.manager)},
      'Open the Alerts tab.',
    ],
    expected: 'The engineer sees “Checked out as overdue”. The manager has a critical alert and its push.',
  },
  {
    number: 8,
    title: 'A logbook entry with no signal',
    role: 'engineer',
    isOffline: true,
    startingState: 'An engineer is on a visit, and airplane mode is on.',
    steps: [
      OPEN_VISIT,
      'Tap “Add entry”. Write a line, take two photos and save.',
      {label: 'Reconnect', run: ({phone}) => phone.device.connectivity.setOnline(true)},
    ],
    expected: 'The entry says “Waiting for signal”, and then “Synced” once both photos are uploaded.',
  },
  {
    number: 9,
    title: 'A notebook snapshot',
    role: 'engineer',
    startingState: 'An asset’s notebook has firmware 1.2.',
    steps: [OPEN_ASSET, 'In the Notebook tab, change the firmware to 1.3.', 'Open the History tab.'],
    expected: '“Firmware changed” shows 1.2 as the earlier value.',
  },
  {
    number: 10,
    title: 'A public page with power only',
    role: 'manager',
    startingState: 'A public page shows power only. The asset has a gate code and a note about its fan.',
    steps: [`Open ${CHECK_SITE_NAME}, and scroll down to “Public page”.`, 'Tap “Preview”.'],
    expected: 'The page shows 6.4 kW, and neither the gate code nor the note.',
  },
  {
    number: 11,
    title: 'A viewer’s alert rules',
    role: 'viewer',
    startingState: 'A viewer is signed in.',
    steps: [OPEN_ASSET, 'In its Alerts tab, tap “Alert rules”.'],
    expected: 'The rules are listed, with no control that adds, changes or switches one.',
  },
  {
    number: 12,
    title: 'A report',
    role: 'manager',
    startingState: 'A site has readings for all of last month.',
    steps: ['In the Reports tab, tap “New report”.', 'Keep “Last month”, and tap “Generate report”.'],
    expected: 'A progress bar runs while the report is queued, and then its PDF opens.',
  },
];
