import {runManagerCommand} from 'dev/demo/runCommand';
import {DEMO_PAGE} from 'dev/demo/seedPublicPage';
import {DEMO_MANAGER, DEMO_ORGANISATION} from 'dev/demo/testLogins';
import type {DevServices} from 'dev/functions/devServices';
import {getPageUrl} from 'domain/publicPages/links';
import {PUBLIC_METRICS} from 'domain/publicPages/types';
import {HOUR_MS} from 'domain/time';
import {getPageRef} from 'functions/src/publicPages/collections';

import {openSite, pressButton, scrollToHeading, waitUntilLoaded} from '../navigation';
import type {Scenario, ScenarioContext} from '../scenario';

const DESKTOP_WIDTH = 1280;
const PHONE_WIDTH = 360;
const MIN_HEIGHT = 440;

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
      await waitUntilLoaded(page, '0 subscribers');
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
    async run(scenario) {
      const {page, services, capture} = scenario;
      const demoUrl = getPageUrl(services.context.functionsUrl, DEMO_PAGE.slug);
      await captureWholePage(scenario, 'desktop', demoUrl, DESKTOP_WIDTH);
      await captureWholePage(scenario, 'phone', demoUrl, PHONE_WIDTH);
      await captureWholePage(scenario, 'year', `${demoUrl}?period=2026`, PHONE_WIDTH);
      await captureWholePage(scenario, 'embed', `${demoUrl}/embed`, PHONE_WIDTH);
      await captureWholePage(
        scenario,
        'wind-month',
        `${await publishSite(services, 'brent-moor')}?period=2026-06`,
        DESKTOP_WIDTH,
      );
      await captureWholePage(scenario, 'consumption', await publishSite(services, 'saguaro'), PHONE_WIDTH);
      await captureWholePage(
        scenario,
        'embed-wide',
        `${await publishSite(services, 'brent-moor')}/embed`,
        640,
      );
      await captureWholePage(scenario, 'not-found', `${demoUrl}-unknown`, PHONE_WIDTH);

      services.clock.advance(2 * HOUR_MS);
      await captureWholePage(scenario, 'out-of-date', demoUrl, PHONE_WIDTH);

      await page.getByLabel('E-mail address').fill('ada@example');
      await page.getByRole('button', {name: 'Subscribe'}).click();
      await page.setViewportSize({width: PHONE_WIDTH, height: 640});
      await page.getByText('You aren’t subscribed yet').waitFor();
      await capture('public-page--invalid-address');

      await page.getByLabel('E-mail address').fill('ada@example.org');
      await page.getByRole('button', {name: 'Subscribe'}).click();
      await page.getByText('Check your inbox').waitFor();
      await capture('public-page--check-inbox');
    },
  },
];
