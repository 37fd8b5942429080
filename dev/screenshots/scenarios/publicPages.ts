import {FieldValue} from 'firebase-admin/firestore';
import type {Route} from 'playwright-core';

import {runManagerCommand} from 'dev/demo/runCommand';
import {DEMO_PAGE} from 'dev/demo/seedPublicPage';
import {DEMO_MANAGER, DEMO_ORGANISATION} from 'dev/demo/testLogins';
import type {DevServices} from 'dev/functions/devServices';
import {getPagesUrl, getPageUrl} from 'domain/publicPages/links';
import {PUBLIC_METRICS} from 'domain/publicPages/types';
import {HOUR_MS} from 'domain/time';
import {getPageRef, getSubscriberCollection} from 'functions/src/publicPages/collections';

import {createEmptySite, EMPTY_SITE} from '../emptySite';
import {openSite, pressButton, scrollToHeading, waitUntilLoaded} from '../navigation';
import type {Scenario, ScenarioContext} from '../scenario';
import {captureUncachedStates, LOAD_CONSOLE_PATTERN, stallFirestore} from '../states';

const DESKTOP_WIDTH = 1280;
const MIN_HEIGHT = 440;
const DEMO_ADDRESS = {orgId: DEMO_ORGANISATION.id, siteId: DEMO_PAGE.siteId};

async function publishSite(services: DevServices, siteId: string): Promise<string> {
  const {firestore, functionsUrl} = services.context;
  const orgId = DEMO_ORGANISATION.id;
  await runManagerCommand(services, orgId, 'savePublicPage', {
    siteId,
    enabled: true,
    metrics: [...PUBLIC_METRICS],
  });
  return getPageUrl(functionsUrl, (await getPageRef(firestore, {orgId, siteId}).get()).get('slug'));
}

async function captureWholePage(
  {page, capture}: ScenarioContext,
  state: string,
  url: string,
  width: number,
): Promise<void> {
  await page.setViewportSize({width, height: MIN_HEIGHT});
  await page.goto(url);
  const height = await page.evaluate(() =>
    document.fonts.ready.then(() => document.documentElement.scrollHeight),
  );
  await page.setViewportSize({width, height});
  await capture(`public-page--${state}`);
}

export const scenarios: Scenario[] = [
  {
    name: 'public-page-settings',
    login: DEMO_MANAGER,
    async run({page, capture, setOnline}) {
      await openSite(page, 'Otter Weir');
      await pressButton(page, 'Public page');
      await waitUntilLoaded(page, 'Publish this site');
      await capture('public-page-settings--off');

      await page.getByRole('switch', {name: 'Publish this site'}).click();
      await waitUntilLoaded(page, 'No subscribers yet');
      await capture('public-page-settings--on');

      await pressButton(page, 'Embed on a website');
      await scrollToHeading(page, 'Link');
      await capture('public-page-settings--embed');

      await pressButton(page, 'Preview');
      await page
        .frameLocator('[data-testid=web-page]')
        .getByText('Generating now')
        .evaluate(() => document.fonts.ready);
      await capture('public-page-preview--default');

      await pressButton(page, 'Back');
      await page.getByRole('switch', {name: 'Consumption'}).click();
      await capture('public-page-settings--consumption');

      await pressButton(page, 'Cancel');
      await setOnline(false);
      await page.getByText('Publish this site').scrollIntoViewIfNeeded();
      await capture('public-page-settings--offline');
    },
  },
  {
    name: 'public-page-website',
    login: null,
    expectedConsolePattern: /status of (404|503)/,
    async run(scenario) {
      const {page, services} = scenario;
      const phoneWidth = page.viewportSize()!.width;
      const demoUrl = getPageUrl(services.context.functionsUrl, DEMO_PAGE.slug);
      await captureWholePage(scenario, 'desktop', demoUrl, DESKTOP_WIDTH);
      await captureWholePage(scenario, 'phone', demoUrl, phoneWidth);
      await captureWholePage(scenario, 'year', `${demoUrl}?period=2026`, phoneWidth);
      await captureWholePage(scenario, 'embed', `${demoUrl}/embed`, phoneWidth);
      await captureWholePage(
        scenario,
        'wind-month',
        `${await publishSite(services, 'brent-moor')}?period=2026-06`,
        DESKTOP_WIDTH,
      );
      await captureWholePage(scenario, 'consumption', await publishSite(services, 'saguaro'), phoneWidth);
      await captureWholePage(
        scenario,
        'embed-wide',
        `${await publishSite(services, 'brent-moor')}/embed`,
        640,
      );
      await captureWholePage(scenario, 'not-found', `${demoUrl}-unknown`, phoneWidth);

      services.clock.advance(2 * HOUR_MS);
      await captureWholePage(scenario, 'out-of-date', demoUrl, phoneWidth);

      await createEmptySite(services);
      const emptyUrl = await publishSite(services, EMPTY_SITE.siteId);
      await captureWholePage(scenario, 'empty', emptyUrl, phoneWidth);

      // A page without its metrics cannot be rendered.
      await getPageRef(services.context.firestore, DEMO_ADDRESS).update({metrics: FieldValue.delete()});
      await captureWholePage(scenario, 'unavailable', demoUrl, phoneWidth);
    },
  },
  {
    name: 'public-page-subscription',
    login: null,
    expectedConsolePattern: /status of (400|404)/,
    async run({page, services, capture}) {
      const {firestore, functionsUrl} = services.context;
      const captureMessage = async (text: string, state: string): Promise<void> => {
        await page.getByText(text).waitFor();
        await capture(`public-page--${state}`);
      };
      await page.goto(getPageUrl(functionsUrl, DEMO_PAGE.slug));
      await page.getByLabel('E-mail address').fill('ada@example');
      await pressButton(page, 'Subscribe');
      await captureMessage('You aren’t subscribed yet', 'invalid-address');
      await page.getByLabel('E-mail address').fill('ada@example.org');
      await pressButton(page, 'Subscribe');
      await captureMessage('Check your inbox', 'check-inbox');

      const [subscriber] = (await getSubscriberCollection(firestore, DEMO_ADDRESS).get()).docs;
      const subscriptionUrl = `${getPagesUrl(functionsUrl)}/subscriptions/${subscriber.data().token}`;
      await page.goto(`${subscriptionUrl}/confirm`);
      await captureMessage('Get the weekly update?', 'confirm');
      await pressButton(page, 'Confirm subscription');
      await captureMessage('You’re subscribed', 'confirmed');
      await page.goto(`${subscriptionUrl}/unsubscribe`);
      await captureMessage('Stop the weekly update?', 'unsubscribe');
      await pressButton(page, 'Unsubscribe');
      await captureMessage('You’re unsubscribed', 'unsubscribed');
      await page.goto(`${subscriptionUrl}/confirm`);
      await captureMessage('This link has expired', 'expired');
    },
  },
  {
    name: 'public-page-failures',
    login: DEMO_MANAGER,
    expectedConsolePattern: /net::ERR_FAILED/,
    async run({page, capture}) {
      await openSite(page, 'Ashcombe');
      await pressButton(page, 'Public page');
      await waitUntilLoaded(page, 'Publish this site');
      const pendingRoutes: Route[] = [];
      await page.route(/\/pages\//, route => void pendingRoutes.push(route));
      await pressButton(page, 'Preview');
      await capture('public-page-preview--loading');
      await Promise.all(pendingRoutes.map(route => route.abort()));
      await page.getByText('This didn’t load').waitFor();
      await capture('public-page-preview--error');

      await pressButton(page, 'Back');
      await page.route(/runCommand/, route => route.abort());
      await page.getByRole('switch', {name: 'Publish this site'}).click();
      await page.getByText('Not saved').waitFor();
      await capture('public-page-settings--save-failed');
    },
  },
  {
    name: 'public-page-load-states',
    login: DEMO_MANAGER,
    expectedConsolePattern: LOAD_CONSOLE_PATTERN,
    async run(context) {
      await openSite(context.page, 'Otter Weir');
      await stallFirestore(context);
      await pressButton(context.page, 'Public page');
      await captureUncachedStates(context, 'public-page-settings');
    },
  },
];
