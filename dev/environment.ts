import path from 'node:path';

import {getAddress, LOOPBACK_HOST, type Endpoints} from './endpoints';

/** One running set of local services. Its processes find each other through environment variables. */
export interface DevEnvironment extends Endpoints {
  /** Holds the shared clock, received e-mails, media files and the emulators' export. */
  dataDirectory: string;
}

const MAX_PORT_OFFSET = 50_000;

/** With no variable set, this is the environment of `npm run dev`. */
export function readDevEnvironment(): DevEnvironment {
  const {FIELDWATT_HOST, FIELDWATT_PORT_OFFSET = '0', FIELDWATT_DATA_DIRECTORY = '.dev-data'} = process.env;
  const portOffset = Number(FIELDWATT_PORT_OFFSET);
  if (!Number.isInteger(portOffset) || portOffset < 0 || portOffset > MAX_PORT_OFFSET) {
    throw new Error(
      `FIELDWATT_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, not "${FIELDWATT_PORT_OFFSET}"`,
    );
  }
  return {
    host: FIELDWATT_HOST ?? LOOPBACK_HOST,
    portOffset,
    dataDirectory: path.resolve(FIELDWATT_DATA_DIRECTORY),
  };
}

/** Returns the variables that point `readDevEnvironment` and the Admin SDK at `environment`. */
export function getEnvironmentVariables(environment: DevEnvironment): Record<string, string> {
  return {
    FIELDWATT_HOST: environment.host,
    FIELDWATT_PORT_OFFSET: String(environment.portOffset),
    FIELDWATT_DATA_DIRECTORY: environment.dataDirectory,
    FIREBASE_AUTH_EMULATOR_HOST: getAddress(environment, 'auth'),
    FIRESTORE_EMULATOR_HOST: getAddress(environment, 'firestore'),
    METADATA_SERVER_DETECTION: 'none',
  };
}
