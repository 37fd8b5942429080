import {screen} from '@testing-library/react-native';

import {resetAppServer} from '__tests__/support/appServer';
import {pressButton, pressTab} from '__tests__/support/interactions';
import {createTestOrganisation} from '__tests__/support/organisations';
import {renderApp} from '__tests__/support/renderApp';

async function openTabWithoutSites(tabName: string) {
  const server = await resetAppServer();
  const {manager} = await createTestOrganisation(server.context);
  await renderApp(server, {user: manager});
  await pressTab(tabName);
}

it('leads a manager without sites from Visits to the site form', async () => {
  await openTabWithoutSites('Visits');
  await pressButton('Choose a site');

  await pressButton('Add a site');

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

it('leads a manager without sites from Reports to the site form', async () => {
  await openTabWithoutSites('Reports');

  await pressButton('Add a site first');

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});
