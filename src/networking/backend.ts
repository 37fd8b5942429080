import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {initializeAuth, type Auth, type Persistence} from 'firebase/auth';
import {disableNetwork, enableNetwork, getFirestore, type Firestore} from 'firebase/firestore';
import {getFunctions, type Functions} from 'firebase/functions';
import {createContext, useContext} from 'react';

export interface BackendOptions {
  firebaseOptions: FirebaseOptions;
  /** The address under which each HTTP function is reached by its name, with no trailing slash. */
  functionsUrl: string;
  /** Where Firebase Auth keeps the session. */
  persistence: Persistence;
  /** Distinguishes several clients in one process. */
  appName?: string;
}

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  functionsUrl: string;
}

export function createBackend({
  firebaseOptions,
  functionsUrl,
  persistence,
  appName,
}: BackendOptions): Backend {
  const app = initializeApp(firebaseOptions, appName);
  return {
    auth: initializeAuth(app, {persistence}),
    firestore: getFirestore(app),
    functions: getFunctions(app),
    functionsUrl,
  };
}

/** Following the phone's connectivity makes Firestore reconnect at once, not after its backoff. */
export function setNetworkEnabled({firestore}: Backend, isEnabled: boolean): Promise<void> {
  return isEnabled ? enableNetwork(firestore) : disableNetwork(firestore);
}

/** Replaces Firestore's streams. Listeners resume, and pending writes are sent again. */
export async function reconnectFirestore({firestore}: Backend): Promise<void> {
  // Both are queued at once, so that no read runs between them and fails as offline.
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}

export const BackendContext = createContext<Backend | null>(null);

export function useBackend(): Backend {
  const backend = useContext(BackendContext);
  if (backend === null) {
    throw new Error('useBackend requires a BackendContext provider');
  }
  return backend;
}
