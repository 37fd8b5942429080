import {resetAppServer} from '__tests__/support/appServer';
import {openBrowserApp} from '__tests__/support/browserApp';
import {createTestOrganisation, TEST_PASSWORD} from '__tests__/support/organisations';
import {createTestAsset, createTestSite} from '__tests__/support/sites';
import {sendReadings} from 'dev/demo/sendReadings';
import {MINUTE_MS} from 'domain/time';

/** Signs in through the form, to an organisation with one solar asset that reports 6.4 kW. */
async function openPortfolio() {
  const server = await resetAppServer();
  const {orgId, manager} = await createTestOrganisation(server.context);
  const site = await createTestSite(server.context, orgId, {name: 'Mill Lane'});
  const {sourceId} = await createTestAsset(server.context, site, {name: 'Main roof'});
  const sendPower = (value: number) =>
    sendReadings(server, orgId, site.id, [{sourceId, ts: server.clock.now(), metric: 'power_kw', value}]);
  await sendPower(6.4);

  const app = await openBrowserApp(server);
  const {page} = app;
  await page.getByLabel('E-mail', {exact: true}).fill(manager.email);
  await page.getByLabel('Password', {exact: true}).fill(TEST_PASSWORD);
  await page.getByRole('button', {name: 'Sign in', exact: true}).click();
  const siteCard = page.getByRole('button', {name: /^Mill Lane/});
  await siteCard.waitFor();

  return {
    ...app,
    siteCard,
    sendPower,
    async advanceClock(durationMs: number) {
      server.clock.advance(durationMs);
      await server.runDueTasks();
      await app.runOnPhone(phone => phone.synchronizeClock());
    },
  };
}

it('follows a new reading from Portfolio down to the asset, with no console problem', async () => {
  const {page, siteCard, sendPower, advanceClock, consoleProblems} = await openPortfolio();
  await siteCard.click();
  await page.getByRole('button', {name: /^Main roof.*6\.4 kW/}).click();

  await advanceClock(MINUTE_MS);
  await sendPower(7.2);

  await page.getByText(/7\.2/).filter({visible: true}).first().waitFor();
  expect(consoleProblems).toEqual([]);
});

it('shows an asset as offline after 15 minutes without a reading', async () => {
  const {siteCard, advanceClock} = await openPortfolio();

  await advanceClock(16 * MINUTE_MS);

  expect(await siteCard.filter({hasText: 'Offline'}).innerText()).toContain('Main roof');
});

it('shows the cached values and their age after an offline cold start', async () => {
  const {page, siteCard, setOnline, restartApp} = await openPortfolio();

  await setOnline(false);
  await restartApp();

  await page.getByText(/last updated/i).waitFor();
  expect(await siteCard.innerText()).toContain('6.4');
});
