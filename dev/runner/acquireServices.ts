import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, mkdirSync, openSync, rmSync} from 'node:fs';
import {request, type IncomingMessage} from 'node:http';
import path from 'node:path';
import {text} from 'node:stream/consumers';

import {isControlServerRunning} from 'dev/control/client';
import {getOrigin, LOOPBACK_HOST} from 'dev/endpoints';
import {getEnvironmentVariables, type DevEnvironment} from 'dev/environment';
import {readJsonFile, writeJsonFile} from 'dev/jsonFile';
import {waitUntil} from 'dev/waitUntil';
import {MINUTE_MS} from 'domain/time';

import {buildDevFunctions, waitForFunctions} from './functionsBundle';
import {getRuntimeDirectory, PROJECT_ROOT} from './paths';
import {findFreePortOffset} from './ports';
import {checkEmulatorPrerequisites} from './prerequisites';

export interface ServiceRequest {
  /** Kept services are reused only under the same name, since tests erase the data that screenshots need. */
  name: 'test' | 'screenshots' | 'benchmark' | 'stress';
  hasFunctions: boolean;
  /** Reuses kept services, and keeps them for the next run. */
  shouldKeep: boolean;
}

export interface ServiceLease {
  environment: DevEnvironment;
  release(): Promise<void>;
}

interface KeptServices {
  environment: DevEnvironment;
  hasFunctions: boolean;
}

const KEPT_IDLE_TIMEOUT_MS = 8 * MINUTE_MS;

function getKeptPath(name: ServiceRequest['name']): string {
  return path.join(PROJECT_ROOT, 'build', 'services', `${name}.json`);
}

async function findKeptServices(name: ServiceRequest['name']): Promise<KeptServices | null> {
  const keptServices = readJsonFile<KeptServices>(getKeptPath(name));
  return keptServices &&
    existsSync(keptServices.environment.dataDirectory) &&
    (await isControlServerRunning(keptServices.environment))
    ? keptServices
    : null;
}

async function startHost(hasFunctions: boolean): Promise<DevEnvironment> {
  checkEmulatorPrerequisites();
  const portOffset = await findFreePortOffset();
  const runtimeDirectory = getRuntimeDirectory(portOffset);
  const environment = {host: LOOPBACK_HOST, portOffset, dataDirectory: path.join(runtimeDirectory, 'data')};
  rmSync(runtimeDirectory, {recursive: true, force: true});
  mkdirSync(runtimeDirectory, {recursive: true});
  const logPath = path.join(runtimeDirectory, 'host.log');
  const log = openSync(logPath, 'w');
  const hostArguments = [path.join(__dirname, 'serviceHost.ts'), ...(hasFunctions ? ['--functions'] : [])];
  const host = spawn(process.execPath, ['--import=tsx', ...hostArguments], {
    cwd: PROJECT_ROOT,
    env: {...process.env, ...getEnvironmentVariables(environment)},
    stdio: ['ignore', log, log],
    detached: true,
  });
  await waitUntil(() => host.exitCode !== null || isControlServerRunning(environment), {
    timeoutMs: 2 * MINUTE_MS,
  });
  if (host.exitCode !== null) {
    throw new Error(`The service host exited with code ${host.exitCode}; see ${logPath}`);
  }
  return environment;
}

/** Resolves when the emulators are ready. The host stops `idleTimeoutMs` after the lease is released. */
async function openLease(environment: DevEnvironment, idleTimeoutMs: number): Promise<ServiceLease> {
  const url = `${getOrigin(environment, 'control')}/control/lease?idleTimeoutMs=${idleTimeoutMs}`;
  const leaseRequest = request(url, {method: 'POST'}).end();
  const [response] = (await once(leaseRequest, 'response')) as [IncomingMessage];
  if (response.statusCode !== 200) {
    throw new Error(await text(response));
  }
  return {
    environment,
    async release() {
      leaseRequest.destroy();
      if (idleTimeoutMs === 0) {
        await waitUntil(async () => !(await isControlServerRunning(environment)));
      }
    },
  };
}

export async function stopKeptServices(name: ServiceRequest['name']): Promise<void> {
  const keptServices = await findKeptServices(name);
  if (keptServices) {
    await (await openLease(keptServices.environment, 0)).release();
  }
  rmSync(getKeptPath(name), {force: true});
}

/** Provides the emulators, an SMTP server and the control server on free ports, with a fixed clock. */
export async function acquireServices({
  name,
  hasFunctions,
  shouldKeep,
}: ServiceRequest): Promise<ServiceLease> {
  if (!shouldKeep) {
    return openLease(await startHost(hasFunctions), 0);
  }
  let keptServices = await findKeptServices(name);
  if (keptServices === null || (hasFunctions && !keptServices.hasFunctions)) {
    await stopKeptServices(name);
    keptServices = {environment: await startHost(hasFunctions), hasFunctions};
    writeJsonFile(getKeptPath(name), keptServices);
  }
  const lease = await openLease(keptServices.environment, KEPT_IDLE_TIMEOUT_MS);
  if (hasFunctions) {
    await buildDevFunctions(keptServices.environment);
    await waitForFunctions(keptServices.environment);
  }
  return lease;
}
