import {act, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {blockRequests} from 'dev/blockRequests';
import {App} from 'src/App';

import type {AppServer} from './appServer';
import {registerCleanup} from './cleanup';
import {createTestClient, type TestClientOptions} from './testClient';

/** No native view reports these under Jest, and the app's own provider inherits them. */
const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

/** Renders the whole app against the emulators. Query it through Testing Library's `screen`. */
export async function renderApp(server: AppServer, options: TestClientOptions = {}) {
  const client = await createTestClient(server, options);
  const {device} = client;
  let isAuthReachable = true;
  registerCleanup(
    blockRequests(server.environment, {
      isOnline: device.connectivity.isOnline,
      isAuthReachable: () => isAuthReachable,
    }),
  );

  // Snapshots from the emulators arrive at any time, and React warns of each one that is outside `act`.
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
  const mountApp = () =>
    render(
      <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
        <App device={device} backend={client.backend} />
      </SafeAreaProvider>,
    );
  mountApp();

  return {
    device,
    get backend() {
      return client.backend;
    },
    /** A cold start with the same storage. `whileClosed` runs between the exit and the start. */
    async restart(whileClosed?: () => unknown) {
      screen.unmount();
      await whileClosed?.();
      await client.restartBackend();
      mountApp();
    },
    async setOnline(isOnline: boolean) {
      await act(async () => device.connectivity.setOnline(isOnline));
    },
    setAuthReachable(isReachable: boolean) {
      isAuthReachable = isReachable;
    },
    /** Advances the clocks of server and phone, and runs the due tasks after each `stepMs`. */
    async advanceClock(durationMs: number, stepMs = durationMs) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
        server.clock.advance(Math.min(stepMs, durationMs - elapsedMs));
        await act(async () => device.clock.advanceTo(server.clock.now()));
        await server.runDueTasks();
      }
    },
  };
}
