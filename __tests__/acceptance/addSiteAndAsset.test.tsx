import {screen} from '@testing-library/react-native';

import {resetAppServer} from '__tests__/support/appServer';
import {runCommand} from '__tests__/support/commands';
import {chooseOption, fillField, pressButton} from '__tests__/support/interactions';
import {createTestOrganisation} from '__tests__/support/organisations';
import {renderApp} from '__tests__/support/renderApp';
import {getSiteCollection} from 'functions/src/collections';

/** Sends a reading over HTTP, as the logger of the organisation's only site would. */
async function postPowerReading({context, clock}, manager, sourceId, value) {
  const [site] = (await getSiteCollection(context.firestore, manager.orgId).get()).docs;
  const keyInput = {id: 'key', siteId: site.id, name: 'Logger'};
  const {key, readingsUrl} = await runCommand(context, manager, 'createIngestKey', keyInput);
  const ts = new Date(clock.now()).toISOString();
  await fetch(readingsUrl, {
    method: 'POST',
    headers: {Authorization: `Bearer ${key}`, 'Content-Type': 'application/json'},
    body: JSON.stringify({readings: [{sourceId, ts, metric: 'power_kw', value}]}),
  });
}

it('acceptance 1: a new site is listed, and its 10 kW solar asset is offline until readings arrive', async () => {
  const server = await resetAppServer();
  const {manager} = await createTestOrganisation(server.context);
  await renderApp(server, {user: manager, device: {position: {lat: 50.6, lng: -3.6}}});

  await pressButton('Add your first site');
  await fillField('Name', 'Mill Lane School');
  await pressButton(/use my location/);
  await screen.findByText('Europe/London');
  await pressButton('Save site');

  await pressButton('Add asset');
  await chooseOption('Solar');
  await fillField('Name', 'Main roof');
  await fillField('Capacity', '10');
  await pressButton('Save asset');
  await screen.findByText('Asset added');

  await pressButton('Back');
  await pressButton(/^Mill Lane School, Offline/);
  expect(await screen.findByRole('button', {name: /^Main roof, Solar, Offline/})).toBeOnTheScreen();

  await postPowerReading(server, manager, 'solar-1', 6.4);
  expect(await screen.findByRole('button', {name: 'Main roof, Solar, OK, 6.4 kW'})).toBeOnTheScreen();
});
