import {randomUUID} from 'node:crypto';

import {deleteApp} from 'firebase/app';
import {getReactNativePersistence, signInWithEmailAndPassword} from 'firebase/auth';

import {createDevBackend} from 'dev/createDevBackend';
import {createFakeClock} from 'dev/fakes/clock';
import {createFakeDevice, type FakeDeviceOptions} from 'dev/fakes/index';

import type {AppServer} from './appServer';
import {registerCleanup} from './cleanup';
import {TEST_PASSWORD} from './organisations';

export interface TestClientOptions {
  /** Signs in with `TEST_PASSWORD`. */
  user?: {email: string};
  device?: FakeDeviceOptions;
}

/** A phone without the screens: a fake device, and a backend whose session is in its secure storage. */
export async function createTestClient(server: AppServer, options: TestClientOptions = {}) {
  const device = createFakeDevice({clock: createFakeClock(server.clock.now()), ...options.device});
  // Auth's storage key includes the app's name, so it must outlast a restart.
  const appName = randomUUID();
  const connectBackend = () =>
    createDevBackend(server.environment, getReactNativePersistence(device.secureStorage), appName);

  const client = {
    device,
    backend: connectBackend(),
    /** Discards all that the Firebase SDK holds in memory, as the end of the app's process does. */
    async restartBackend() {
      await deleteApp(client.backend.auth.app);
      client.backend = connectBackend();
    },
  };
  registerCleanup(() => deleteApp(client.backend.auth.app));
  if (options.user) {
    await signInWithEmailAndPassword(client.backend.auth, options.user.email, TEST_PASSWORD);
  }
  return client;
}
