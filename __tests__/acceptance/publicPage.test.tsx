import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {resetAppServer} from '__tests__/support/appServer';
import {runCommand} from '__tests__/support/commands';
import {pressButton, toggleSwitch} from '__tests__/support/interactions';
import {createTestOrganisation} from '__tests__/support/organisations';
import {renderApp} from '__tests__/support/renderApp';
import {createTestAsset, createTestSite} from '__tests__/support/sites';
import {ingestReadings} from 'functions/src/ingest/ingestReadings';
import {getPageRef} from 'functions/src/publicPages/collections';

/** Opens a site with one solar asset that reports 6.4 kW. */
async function openSite(role = 'manager') {
  const server = await resetAppServer();
  const {context} = server;
  const members = await createTestOrganisation(context);
  const site = await createTestSite(context, members.orgId, {name: 'Mill Lane', co2KgPerKwh: 0.2});
  const asset = await createTestAsset(context, site, {name: 'Main roof'});
  const address = {orgId: site.orgId, siteId: site.id};
  const reading = {sourceId: asset.sourceId, ts: server.clock.now(), metric: 'power_kw', value: 6.4} as const;
  await ingestReadings(context, address, [reading], {isImport: false});
  const app = await renderApp(server, {user: members[role]});
  await pressButton(/^Mill Lane/);
  const readPage = async () => (await getPageRef(context.firestore, address).get()).data();
  return {...members, server, app, asset, readPage};
}

async function waitForSavedSwitch(name, checked) {
  await screen.findByRole('switch', {name, checked});
  await screen.findByRole('switch', {name: 'Publish this site', disabled: false});
}

it('acceptance 10: the preview of a page with power only shows live power, and no notes or access details', async () => {
  const {server, engineer, asset} = await openSite();
  for (const [section, body] of [
    ['access', 'Gate code 4711'],
    ['quirk', 'Fan rattles'],
  ]) {
    const edit = {
      assetId: asset.id,
      section,
      noteId: section,
      body,
      baseBody: '',
      editedAt: server.clock.now(),
    };
    await runCommand(server.context, engineer, 'editNotebook', edit);
  }

  await pressButton(/^Public page/);
  for (const name of ['Energy generated', 'CO₂ avoided']) {
    await toggleSwitch(name);
    await waitForSavedSwitch(name, false);
  }
  await toggleSwitch('Publish this site');
  await pressButton('Preview');

  const pageHtml = await (await fetch((await screen.findByTestId('web-page')).props.uri)).text();
  expect(pageHtml).toMatch(/Generating now<\/h2>\s*<p class="headline">6\.4 <small>kW</);
  expect(pageHtml).not.toMatch(/Gate code|Fan rattles|kWh|CO₂/);
});

it('starts with the page off and consumption off', async () => {
  await openSite();

  await pressButton(/^Public page/);

  expect(await screen.findByRole('switch', {name: 'Publish this site'})).not.toBeChecked();
  expect(screen.getByRole('switch', {name: 'Consumption'})).not.toBeChecked();
});

it('publishes consumption only after a warning', async () => {
  const {readPage} = await openSite();
  await pressButton(/^Public page/);

  await toggleSwitch('Consumption');
  await screen.findByText(/could tell when the building is empty/);
  expect(await readPage()).toBeUndefined();

  await pressButton('Show consumption');
  await waitFor(async () => expect((await readPage())?.metrics).toContain('consumption'));
});

it('copies the link of a published page, and counts its subscribers', async () => {
  const {server, app, readPage} = await openSite();
  await pressButton(/^Public page/);
  await toggleSwitch('Publish this site');

  await pressButton('Copy link');

  const pageUrl = `${server.context.functionsUrl}/pages/${(await readPage()).slug}`;
  expect(app.device.sharing.state.getState().clipboardText).toBe(pageUrl);
  expect(screen.getByText('No subscribers yet')).toBeOnTheScreen();
});

it('offers a viewer no public page settings', async () => {
  await openSite('viewer');

  await screen.findByRole('button', {name: /^Main roof/});

  expect(screen.queryByText('Public page')).toBeNull();
});

it('covers the preview with a skeleton until the page has loaded', async () => {
  await openSite();
  await pressButton(/^Public page/);
  await toggleSwitch('Publish this site');
  await pressButton('Preview');
  await screen.findByLabelText('Loading');

  fireEvent(screen.getByTestId('web-page'), 'load');

  expect(screen.queryByLabelText('Loading')).toBeNull();
});
