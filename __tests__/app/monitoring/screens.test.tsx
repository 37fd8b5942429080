import {fireEvent, screen} from '@testing-library/react-native';

import {resetAppServer} from '__tests__/support/appServer';
import {runCommand} from '__tests__/support/commands';
import {pressButton} from '__tests__/support/interactions';
import {toReadings} from '__tests__/support/monitoredSite';
import {createTestOrganisation} from '__tests__/support/organisations';
import {renderApp} from '__tests__/support/renderApp';
import {createTestAsset, createTestSite} from '__tests__/support/sites';
import {MINUTE_MS} from 'domain/time';
import {ingestReadings} from 'functions/src/ingest/ingestReadings';

/** A site whose roof has no data source, above an inverter that has a string. */
async function createPortfolio() {
  const server = await resetAppServer();
  const {context} = server;
  const members = await createTestOrganisation(context);
  const site = await createTestSite(context, members.orgId, {name: 'Mill Lane'});
  await createTestAsset(context, site, {id: 'roof', name: 'Roof', sourceId: ''});
  await createTestAsset(context, site, {
    id: 'inverter',
    name: 'Inverter',
    type: 'component',
    parentId: 'roof',
  });
  await createTestAsset(context, site, {
    name: 'String',
    type: 'component',
    parentId: 'inverter',
    sourceId: '',
  });
  const sendPower = (powerKw, ts = server.clock.now()) =>
    ingestReadings(
      context,
      {orgId: members.orgId, siteId: site.id},
      toReadings({'inv-1': {power_kw: powerKw}}, ts),
      {isImport: false},
    );
  return {server, site, sendPower, ...members};
}

it('offers the first site only to a manager', async () => {
  const server = await resetAppServer();
  const {viewer} = await createTestOrganisation(server.context);
  await renderApp(server, {user: viewer});

  expect(await screen.findByText('No sites yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Add/})).toBeNull();
});

it('updates the summary and the site’s card when a reading arrives', async () => {
  const {server, viewer, sendPower} = await createPortfolio();
  await sendPower(4);
  const app = await renderApp(server, {user: viewer});
  await screen.findByLabelText(/^Generating now 4\.0 kW/);

  await app.advanceClock(MINUTE_MS);
  await sendPower(6.5);

  expect(await screen.findByLabelText(/^Generating now 6\.5 kW/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /^Mill Lane, OK, 6\.5 kW/})).toBeOnTheScreen();
});

it('shows cached values with their age after an offline cold start', async () => {
  const {server, viewer, sendPower} = await createPortfolio();
  await sendPower(4);
  const app = await renderApp(server, {user: viewer});
  await screen.findByLabelText(/^Generating now 4\.0 kW/);

  await app.restart(async () => {
    await app.setOnline(false);
    await app.advanceClock(48 * MINUTE_MS);
  });

  expect(
    await screen.findByText(/^You’re offline\. Last updated \d\d:00 \(48 min ago\)\.$/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Generation at \d\d:00 4\.0 kW/)).toBeOnTheScreen();
  expect(screen.queryByText('Live')).toBeNull();
});

it('finds a site by name', async () => {
  const {server, viewer, orgId} = await createPortfolio();
  await createTestSite(server.context, orgId, {name: 'Haldon Ridge'});
  await renderApp(server, {user: viewer});

  await pressButton('Search');
  fireEvent.changeText(await screen.findByLabelText('Search sites'), 'ridge');

  expect(await screen.findByRole('button', {name: /^Haldon Ridge/})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Mill Lane/})).toBeNull();
});

it('drills from the portfolio down the component tree', async () => {
  const {server, viewer, sendPower} = await createPortfolio();
  await sendPower(4);
  await renderApp(server, {user: viewer});

  await pressButton(/^Mill Lane/);
  await pressButton(/^Roof, Solar, OK, 4\.0 kW/);
  await pressButton(/^Inverter, Component, OK, 4\.0 kW/);

  expect(await screen.findByRole('button', {name: 'String, Component, Not monitored'})).toBeOnTheScreen();
});

it('charts an asset’s power and totals its energy', async () => {
  const {server, viewer, sendPower} = await createPortfolio();
  await sendPower(8, server.clock.now() - 15 * MINUTE_MS);
  await sendPower(8);
  await renderApp(server, {user: viewer});

  await pressButton(/^Mill Lane/);
  await pressButton(/^Roof/);
  await pressButton(/^Inverter/);

  expect(
    await screen.findByRole('img', {name: /^Power over the last 24 hours\. Highest 8\.0 kW/}),
  ).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Generated, 2\.0 kWh/)).toBeOnTheScreen();
});

it('gives a viewer no edit controls on a site', async () => {
  const {server, viewer} = await createPortfolio();
  await renderApp(server, {user: viewer});

  await pressButton(/^Mill Lane/);
  await screen.findByRole('button', {name: /^Roof/});

  expect(screen.queryByRole('button', {name: /Edit site|Add asset|Data sources|Connect/})).toBeNull();
});

it('leads a manager from an asset without readings to the data sources', async () => {
  const {server, manager} = await createPortfolio();
  await renderApp(server, {user: manager});

  await pressButton(/^Mill Lane/);
  await pressButton(/^Roof/);
  await pressButton('Connect a data source');

  expect(await screen.findByRole('heading', {name: 'Data sources'})).toBeOnTheScreen();
});

it('says so when the open asset is deleted', async () => {
  const {server, viewer, manager} = await createPortfolio();
  await renderApp(server, {user: viewer});
  await pressButton(/^Mill Lane/);
  await pressButton(/^Roof/);
  await screen.findByRole('button', {name: /^Inverter/});

  await runCommand(server.context, manager, 'deleteAsset', {assetId: 'roof'});

  expect(await screen.findByText('This asset has been deleted.')).toBeOnTheScreen();
});
