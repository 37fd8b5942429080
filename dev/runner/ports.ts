import {randomInt} from 'node:crypto';
import {createServer} from 'node:net';

import {DEFAULT_PORTS, getPort, LOOPBACK_HOST, type Endpoints, type ServiceName} from 'dev/endpoints';

/** These offsets give ports above the dev ones and below the range of outgoing connections. */
const MIN_RANDOM_OFFSET = 10_000;
const MAX_RANDOM_OFFSET = 23_000;

function isPortFree(host: string, port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

export async function listUnavailablePorts(endpoints: Endpoints): Promise<number[]> {
  const ports = (Object.keys(DEFAULT_PORTS) as ServiceName[]).map(service => getPort(endpoints, service));
  const isFreeByIndex = await Promise.all(ports.map(port => isPortFree(endpoints.host, port)));
  return ports.filter((_, index) => !isFreeByIndex[index]);
}

export async function findFreePortOffset(): Promise<number> {
  const portOffset = randomInt(MIN_RANDOM_OFFSET, MAX_RANDOM_OFFSET);
  const unavailablePorts = await listUnavailablePorts({host: LOOPBACK_HOST, portOffset});
  return unavailablePorts.length === 0 ? portOffset : findFreePortOffset();
}
