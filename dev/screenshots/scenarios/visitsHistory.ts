import {DEMO_SITES} from 'dev/demo/sites';
import {DEMO_MANAGER, DEMO_VIEWER, EMPTY_MANAGER} from 'dev/demo/testLogins';
import {waitUntil} from 'dev/waitUntil';

import {openSite, openTab, pressButton, waitUntilLoaded} from '../navigation';
import type {Scenario} from '../scenario';
import {captureUncachedStates, LOAD_CONSOLE_PATTERN, stallFirestore} from '../states';

const [SITE] = DEMO_SITES;

export const scenarios: Scenario[] = [
  {
    name: 'visit-history',
    login: DEMO_MANAGER,
    async run({page, capture, runOnPhone, setOnline}) {
      await openTab(page, 'Visits');
      await waitUntilLoaded(page, 'Yearly inverter service');
      await capture('visits--default');
      await setOnline(false);
      await capture('visits--offline');
      await setOnline(true);
      await pressButton(page, 'Start a visit');
      await capture('visits--choose-site');
      await pressButton(page, 'Close');
      await page.getByText('Yearly inverter service').click();
      await page.getByTestId('site-map').waitFor();
      await capture('visit-detail--default');
      await pressButton(page, 'Back');

      await openTab(page, 'Portfolio');
      await openSite(page, SITE.name);
      await pressButton(page, 'See all');
      await capture('site-visits--default');
      await pressButton(page, 'Back');
      await page.getByRole('button', {name: /Check-in code/}).click();
      await pressButton(page, 'Share for printing');
      await waitUntil(() => runOnPhone(({device}) => device.sharing.state.getState().sharedFiles.length > 0));
      await capture('site-qr-code--default');
      await pressButton(page, 'Replace code');
      await capture('site-qr-code--replace');
      await setOnline(false);
      await capture('site-qr-code--offline');
    },
  },
  {
    name: 'visits-empty',
    login: EMPTY_MANAGER,
    async run({page, capture}) {
      await openTab(page, 'Visits');
      await page.getByText('No visits yet').waitFor();
      await capture('visits--empty');
      await pressButton(page, 'Choose a site');
      await waitUntilLoaded(page, 'No sites yet');
      await capture('visits--no-sites');
    },
  },
  {
    name: 'visit-viewer',
    login: DEMO_VIEWER,
    async run({page, capture}) {
      await openSite(page, SITE.name);
      await pressButton(page, 'Visit, Demo Engineer, 4 Jun');
      await waitUntilLoaded(page, 'Timeline');
      await capture('visit-detail--read-only');
    },
  },
  {
    name: 'visit-load-states',
    login: DEMO_MANAGER,
    expectedConsolePattern: LOAD_CONSOLE_PATTERN,
    async run(context) {
      await openSite(context.page, SITE.name);
      await stallFirestore(context);
      await pressButton(context.page, 'Visit, Demo Engineer, 4 Jun');
      await captureUncachedStates(context, 'visit-detail');
    },
  },
];
