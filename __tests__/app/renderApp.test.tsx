import {screen} from '@testing-library/react-native';

import {resetAppServer} from '__tests__/support/appServer';
import {createTestOrganisation} from '__tests__/support/organisations';
import {renderApp} from '__tests__/support/renderApp';
import {HOUR_MS} from 'domain/time';

it('keeps the session across an offline restart', async () => {
  const server = await resetAppServer();
  const {manager} = await createTestOrganisation(server.context);
  const app = await renderApp(server, {user: manager});
  await screen.findByRole('tab', {name: /Settings/});

  await app.restart(() => app.setOnline(false));

  expect(await screen.findByRole('tab', {name: /Settings/})).toBeOnTheScreen();
});

it('advances the clocks of phone and server together', async () => {
  const server = await resetAppServer();
  const app = await renderApp(server);
  const expectedTime = server.clock.now() + HOUR_MS;

  await app.advanceClock(HOUR_MS);

  expect([app.device.clock.now(), server.context.clock.now()]).toEqual([expectedTime, expectedTime]);
});
