/** The `demo-` prefix makes the Firebase CLI refuse any call to a real project. */
export const PROJECT_ID = 'demo-fieldwatt';
export const LOOPBACK_HOST = '127.0.0.1';

export const DEFAULT_PORTS = {
  smtp: 2525,
  hub: 4400,
  logging: 4500,
  control: 4600,
  functions: 5001,
  preview: 5173,
  firestore: 8080,
  metro: 8081,
  auth: 9099,
  firestoreWebSocket: 9150,
  eventarc: 9299,
  tasks: 9499,
};

export type ServiceName = keyof typeof DEFAULT_PORTS;

/** Locates one set of local services. Each listens on its default port plus `portOffset`. */
export interface Endpoints {
  host: string;
  portOffset: number;
}

export function getPort({portOffset}: Pick<Endpoints, 'portOffset'>, service: ServiceName): number {
  return DEFAULT_PORTS[service] + portOffset;
}

/** Returns `host:port`. */
export function getAddress(endpoints: Endpoints, service: ServiceName): string {
  return `${endpoints.host}:${getPort(endpoints, service)}`;
}

export function getOrigin(endpoints: Endpoints, service: ServiceName): string {
  return `http://${getAddress(endpoints, service)}`;
}

export function getFunctionsUrl(endpoints: Endpoints): string {
  return `${getOrigin(endpoints, 'functions')}/${PROJECT_ID}/us-central1`;
}
