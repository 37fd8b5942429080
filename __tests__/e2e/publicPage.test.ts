import {resetAppServer} from '__tests__/support/appServer';
import {registerCleanup} from '__tests__/support/cleanup';
import {runCommand} from '__tests__/support/commands';
import {createTestOrganisation} from '__tests__/support/organisations';
import {createTestAsset, createTestSite} from '__tests__/support/sites';
import {launchBrowser} from 'dev/preview/browser';
import {waitUntil} from 'dev/waitUntil';
import {getPageUrl} from 'domain/publicPages/links';
import {MINUTE_MS} from 'domain/time';
import {ingestReadings} from 'functions/src/ingest/ingestReadings';
import {getPageRef} from 'functions/src/publicPages/collections';

const EMAIL = 'ada@example.org';
const TIMEOUT_MS = 60_000;

/** Opens the public page of a site whose solar asset reports 6.4 kW. The browser's timers are under test control. */
async function openPublicPage({javaScriptEnabled = true} = {}) {
  const server = await resetAppServer();
  const {context, clock} = server;
  const {orgId, manager} = await createTestOrganisation(context);
  const site = await createTestSite(context, orgId, {name: 'Mill Lane'});
  const {sourceId} = await createTestAsset(context, site, {name: 'Main roof'});
  const address = {orgId, siteId: site.id};
  const sendPower = value =>
    ingestReadings(context, address, [{sourceId, ts: clock.now(), metric: 'power_kw', value}], {
      isImport: false,
    });
  const savePage = enabled =>
    runCommand(context, manager, 'savePublicPage', {siteId: site.id, enabled, metrics: ['power', 'energy']});
  const readPage = async () => (await getPageRef(context.firestore, address).get()).data();
  await sendPower(6.4);
  await savePage(true);

  const browser = await launchBrowser();
  registerCleanup(() => browser.close());
  const page = await browser.newPage({
    javaScriptEnabled,
    viewport: {width: 320, height: 640},
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(TIMEOUT_MS);
  const consoleMessages = [];
  const requestUrls = [];
  page.on('console', message => consoleMessages.push(message.text()));
  page.on('request', request => requestUrls.push(request.url()));
  if (javaScriptEnabled) {
    await page.clock.install();
  }
  const pageUrl = getPageUrl(context.functionsUrl, (await readPage()).slug);
  await page.goto(pageUrl);

  async function openMailLink(subjectStart, action) {
    const findMail = async () =>
      (await server.listMails()).find(
        ({to, subject}) => to.includes(EMAIL) && subject.startsWith(subjectStart),
      );
    await waitUntil(async () => (await findMail()) !== undefined, {
      timeoutMs: TIMEOUT_MS,
      description: `the e-mail "${subjectStart}"`,
    });
    await page.goto((await findMail()).text.match(new RegExp(`http\\S+/${action}`))[0]);
  }

  return {server, page, pageUrl, consoleMessages, requestUrls, sendPower, savePage, readPage, openMailLink};
}

it('fits a small phone, and loads only its own fonts, with no policy violation', async () => {
  const {server, page, consoleMessages, requestUrls} = await openPublicPage();

  const fontStates = await page.evaluate(
    'document.fonts.ready.then(fonts => [...fonts].map(font => font.status))',
  );

  expect(fontStates).toEqual(['loaded', 'loaded']);
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
  expect(requestUrls.filter(url => !url.startsWith(`${server.context.functionsUrl}/pages/`))).toEqual([]);
  expect(consoleMessages).toEqual([]);
});

it('refreshes the power after a minute, and keeps a half-typed address', async () => {
  const {server, page, sendPower, consoleMessages} = await openPublicPage();
  await page.getByLabel('E-mail address').fill('ada@');
  server.clock.advance(MINUTE_MS);
  await sendPower(7.2);

  await page.clock.fastForward(MINUTE_MS);

  await page.getByText('7.2 kW').first().waitFor();
  expect(await page.getByLabel('E-mail address').inputValue()).toBe('ada@');
  expect(consoleMessages).toEqual([]);
});

it('stops saying “Live” when it cannot refresh', async () => {
  const {page} = await openPublicPage();
  await page.context().setOffline(true);

  await page.clock.fastForward(MINUTE_MS);

  await page.getByText('Can’t refresh').waitFor();
  expect(await page.getByText('Live', {exact: true}).isVisible()).toBe(false);
});

it('leaves an open page at the next refresh after it is disabled', async () => {
  const {page, savePage} = await openPublicPage();
  await savePage(false);

  await page.clock.fastForward(MINUTE_MS);

  await page.getByText('There’s no page here').waitFor();
  expect(await page.content()).not.toContain('Mill Lane');
});

it('shows live power and leads through the history without JavaScript', async () => {
  const {page} = await openPublicPage({javaScriptEnabled: false});

  await page.getByRole('link', {name: 'Month', exact: true}).click();

  await page.getByRole('heading', {name: 'June 2026'}).waitFor();
  expect(await page.locator('.headline').innerText()).toBe('6.4 kW');
});

it('subscribes, confirms, gets the weekly update and unsubscribes, without JavaScript', async () => {
  const {server, page, readPage, openMailLink} = await openPublicPage({javaScriptEnabled: false});

  await page.getByLabel('E-mail address').fill(EMAIL);
  await page.getByRole('button', {name: 'Subscribe'}).click();
  await page.getByText('Check your inbox').waitFor();
  await openMailLink('Confirm', 'confirm');
  await page.getByRole('button', {name: 'Confirm subscription'}).click();
  await page.getByText('You’re subscribed').waitFor();
  const {subscriberCount, nextUpdateAt} = await readPage();
  expect(subscriberCount).toBe(1);

  server.clock.advance(nextUpdateAt - server.clock.now());
  await server.runDueTasks();
  await openMailLink('Last week', 'unsubscribe');
  await page.getByRole('button', {name: 'Unsubscribe'}).click();
  await page.getByText('You’re unsubscribed').waitFor();
  expect((await readPage()).subscriberCount).toBe(0);
});
