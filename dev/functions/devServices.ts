import {randomUUID} from 'node:crypto';

import {deleteApp, initializeApp} from 'firebase-admin/app';

import {getAddress, getFunctionsUrl, PROJECT_ID} from 'dev/endpoints';
import {getEnvironmentVariables, type DevEnvironment} from 'dev/environment';
import type {ServerContext} from 'functions/src/context';

import {createDevContext} from './createDevContext';
import {SharedClock} from './sharedClock';

export interface DevServices {
  context: ServerContext;
  /** The clock of `context`, of the emulated functions and of the app. */
  clock: SharedClock;
  /** Runs the scheduled function once in the emulator, whose scheduler never fires. */
  runDueTasks(): Promise<void>;
  disconnect(): Promise<void>;
}

/** Connects this process to the running services of `environment`. */
export function connectDevServices(environment: DevEnvironment): DevServices {
  // The Admin SDK takes the emulators' addresses only from environment variables.
  Object.assign(process.env, getEnvironmentVariables(environment));
  const app = initializeApp({projectId: PROJECT_ID}, randomUUID());
  const clock = new SharedClock(environment.dataDirectory);
  const functionsUrl = getFunctionsUrl(environment);
  const context = createDevContext({
    app,
    clock,
    dataDirectory: environment.dataDirectory,
    functionsUrl,
    smtpAddress: getAddress(environment, 'smtp'),
  });
  return {
    context,
    clock,
    async runDueTasks() {
      const response = await fetch(`${functionsUrl}/dev/due-tasks`, {method: 'POST'});
      if (!response.ok) {
        throw new Error(`processDueTasks failed with status ${response.status}: ${await response.text()}`);
      }
    },
    async disconnect() {
      await context.firestore.terminate();
      await deleteApp(app);
    },
  };
}
