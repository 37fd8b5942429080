import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';

import {createBackend, type Backend} from 'src/networking/backend';

import {getFunctionsUrl, getOrigin, getPort, PROJECT_ID, type Endpoints} from './endpoints';

/** Returns the app's backend, connected to the emulators at `endpoints`. */
export function createDevBackend(
  endpoints: Endpoints,
  persistence: Persistence,
  appName?: string,
  projectId = PROJECT_ID,
): Backend {
  const backend = createBackend({
    firebaseOptions: {apiKey: 'emulator', projectId},
    functionsUrl: getFunctionsUrl(endpoints),
    persistence,
    appName,
  });
  connectAuthEmulator(backend.auth, getOrigin(endpoints, 'auth'), {disableWarnings: true});
  connectFirestoreEmulator(backend.firestore, endpoints.host, getPort(endpoints, 'firestore'));
  return backend;
}
