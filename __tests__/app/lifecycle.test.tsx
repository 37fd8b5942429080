import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {createRoofSite} from '__tests__/support/alertFlow';
import {chooseOption, pressTab} from '__tests__/support/interactions';
import {renderApp} from '__tests__/support/renderApp';
import {MINUTE_MS} from 'domain/time';

function emitAppState(state) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

beforeEach(() => AppState.addEventListener.mockClear());

it('receives live changes after a long time in the background', async () => {
  const site = await createRoofSite();
  const {device} = await renderApp(site, {user: site.viewer});
  await pressTab(/^Alerts/);
  await screen.findByText('All clear');

  emitAppState('background');
  jest.spyOn(device.clock, 'now').mockReturnValueOnce(device.clock.now() + 5 * MINUTE_MS);
  emitAppState('active');
  await site.send({roof: {fault_code: 7}});

  expect(await screen.findByText('Reporting fault code 7')).toBeOnTheScreen();
});

it('applies the chosen appearance to the system’s views, also after a restart', async () => {
  const site = await createRoofSite();
  const app = await renderApp(site, {user: site.viewer});
  await pressTab(/^Settings/);
  await chooseOption('Light');

  await app.restart(() => app.device.appearance.setColorScheme(null));

  expect(app.device.appearance.colorScheme).toBe('light');
});
