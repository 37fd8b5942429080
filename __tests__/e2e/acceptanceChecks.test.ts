/** Does each acceptance check as a newcomer would: with the preview's panel and the app, and nothing else. */
import {resetAppServer} from '__tests__/support/appServer';
import {registerCleanup} from '__tests__/support/cleanup';
import {createPage, launchBrowser} from 'dev/preview/browser';
import {getPreviewUrl} from 'dev/preview/server';

const ACTION_TIMEOUT_MS = 120_000;

jest.setTimeout(3 * ACTION_TIMEOUT_MS);

async function startCheck(checkNumber: number) {
  const {environment} = await resetAppServer();
  const browser = await launchBrowser();
  registerCleanup(() => browser.close());
  const {page} = await createPage(browser, {width: 1280, height: 900});
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.goto(getPreviewUrl(environment));
  await page.getByRole('tab', {name: 'Acceptance checks'}).click();
  await page.getByRole('button', {name: new RegExp(`^${checkNumber}\\. `)}).click();
  const card = page.getByRole('article', {name: `Check ${checkNumber}`});
  await card.waitFor();
  const app = page.frameLocator('iframe[title=Fieldwatt]');

  /** Resolves to the accessible name or the text of the element, once it is visible. */
  const readLabel = async locator => {
    const element = locator.filter({visible: true}).last();
    return (await element.getAttribute('aria-label')) ?? element.innerText();
  };
  return {
    app,
    pressButton: name => app.getByRole('button', {name}).last().click(),
    pressTab: name => app.getByRole('tab', {name}).last().click(),
    fillField: (name, text) => app.getByRole('textbox', {name, exact: true}).fill(text),
    readText: text => readLabel(app.getByText(text)),
    readButton: name => readLabel(app.getByRole('button', {name})),
    readNotification: name =>
      readLabel(page.getByRole('region', {name: 'Notifications'}).getByRole('button', {name})),
    async runStep(label: string) {
      const step = card.getByRole('listitem').filter({hasText: label});
      await step.getByRole('button').click();
      await step.getByText('Done.').waitFor();
    },
  };
}

async function openAssetTab({pressButton, pressTab, app}, name) {
  await pressButton(/^Mill Lane/);
  await pressButton(/^Main roof, Solar/);
  await app.getByRole('tab', {name: 'Live'}).waitFor();
  await pressTab(name);
}

it('1: a new asset is offline until a reading arrives', async () => {
  const {app, pressButton, fillField, readText, readButton, runStep} = await startCheck(1);
  await pressButton('Add your first site');
  await fillField('Name', 'Mill Lane');
  await pressButton(/use my location/);
  await readText('Europe/London');
  await pressButton('Save site');
  await pressButton('Add asset');
  await app.getByRole('radio', {name: 'Solar'}).click();
  await fillField('Name', 'Main roof');
  await fillField('Capacity', '10');
  await pressButton('Save asset');
  expect(await readButton(/^Main roof, Solar/)).toContain('Offline');
  await pressButton('Back');
  expect(await readButton(/^Mill Lane/)).toContain('Offline');

  await runStep('Send a reading');

  expect(await readButton(/^Mill Lane, OK/)).toContain('6.4 kW');
});

it('2: a deviation opens an alert, and its push arrives', async () => {
  const {pressTab, readButton, readNotification, runStep} = await startCheck(2);

  await runStep('Feed 15 min of readings');
  await pressTab('Alerts');

  expect(await readButton(/Producing 38% less than expected/)).toContain('Main roof');
  expect(await readNotification(/Producing/)).toBe('1. Producing 38% less than expected');
});

it('3: no alert opens below 5% of capacity', async () => {
  const {pressTab, readText, runStep} = await startCheck(3);

  await runStep('Feed 15 min of readings');
  await pressTab('Alerts');

  expect(await readText('All clear')).toBe('All clear');
});

it('4: the test alert arrives during quiet hours', async () => {
  const {app, pressButton, pressTab, readNotification} = await startCheck(4);
  await pressTab('Settings');
  await pressButton(/Severities, e-mail/);
  await app.getByRole('switch', {name: 'Quiet hours', checked: true}).waitFor();

  await pressButton('Send test alert');

  expect(await readNotification(/Test alert/)).toBe('1. Test alert');
});

it('5: another site’s QR code is refused, and no visit is created', async () => {
  const {app, pressButton, pressTab, readText, runStep} = await startCheck(5);
  await pressButton(/^Mill Lane/);
  await pressButton('Start visit');
  await pressButton('Scan QR code');
  await app.getByTestId('qr-scanner').waitFor();

  await runStep('Show the code of Quarry Farm');

  expect(await readText(/another site/)).toBe('This code belongs to another site');
  await pressButton('Close');
  await pressButton('Back');
  await pressButton('Back');
  await pressTab('Visits');
  expect(await readText(/a visit yet/)).toBe('You haven’t made a visit yet');
});

it('6: leaving the site for 6 min checks the engineer out', async () => {
  const {pressButton, readText, runStep} = await startCheck(6);
  await pressButton(/^Visit in progress/);

  await runStep('Move 500 m away for 6 min');

  expect(await readText(/^Checked out/)).toBe('Checked out when you left the site');
});

it('7: a visit is overdue at 10:31, and the manager is alerted', async () => {
  const {pressButton, pressTab, readButton, readNotification, readText, runStep} = await startCheck(7);
  await pressButton(/^Visit in progress/);
  await readText(/^Planned end 10:00/);

  await runStep('Wait until 10:31');

  expect(await readText(/^Checked out/)).toBe('Checked out as overdue');
  await runStep('Sign in as the manager');
  await pressTab('Alerts');
  expect(await readButton(/^Eli Engineer didn’t check out on time/)).toContain('Critical');
  expect(await readNotification(/Eli Engineer/)).toBe('1. Eli Engineer didn’t check out on time');
});

it('8: an entry with 2 photos made in airplane mode syncs on reconnection', async () => {
  const {pressButton, fillField, readButton, readText, runStep} = await startCheck(8);
  await pressButton(/^Visit in progress/);
  await pressButton('Add entry');
  await fillField('Entry', 'Replaced the fuse');
  for (const photoCount of [1, 2]) {
    await pressButton('Take photo');
    await readButton(`Remove photo, ${photoCount} of ${photoCount}`);
  }
  await pressButton('Save entry');
  await readText('Waiting for signal');

  await runStep('Reconnect');

  expect(await readText('Synced')).toBe('Synced');
  expect(await readButton(/^Photo, 2 of 2/)).toBe('Photo, 2 of 2');
});

it('9: a firmware change leaves a snapshot with 1.2 in History', async () => {
  const check = await startCheck(9);
  const {pressButton, pressTab, fillField, readText} = check;
  await openAssetTab(check, 'Notebook');

  await pressButton('Edit firmware');
  await fillField('Firmware', '1.3');
  await pressButton('Save');
  await pressTab('History');

  await readText('Firmware changed');
  expect(await readText(/^1\.2$/)).toBe('1.2');
});

it('10: the preview of a page with power only shows power and no notes', async () => {
  const {app, pressButton} = await startCheck(10);
  await pressButton(/^Mill Lane/);
  await pressButton(/^Public page/);

  await pressButton('Preview');

  const pageBody = app.frameLocator('[data-testid=web-page]').locator('body', {hasText: 'Generating now'});
  const pageText = await pageBody.innerText();
  expect(pageText).toContain('6.4 kW');
  expect(pageText).not.toMatch(/Gate code|fan|kWh/);
});

it('11: a viewer sees Alert Rules with no edit controls', async () => {
  const check = await startCheck(11);
  const {app, pressButton, readText} = check;
  await openAssetTab(check, 'Alerts');

  await pressButton(/Alert rules/);

  await readText('Only managers can change rules.');
  await app.getByLabel(/^Deviation from expected, On/).waitFor();
  expect(await app.getByRole('button').or(app.getByRole('switch')).count()).toBe(1);
});

it('12: a report goes from queued to ready, and its PDF opens', async () => {
  const {app, pressButton, pressTab, readButton} = await startCheck(12);
  await pressTab('Reports');
  await pressButton('New report');

  await pressButton('Generate report');

  await app.getByTestId('pdf-viewer').locator('img').first().waitFor();
  await pressButton('Back');
  expect(await readButton(/^Report, Mill Lane/)).toMatch(/May 2026, [\d,.]+ kWh/);
});
