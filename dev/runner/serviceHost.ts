/**
 * The background process behind `acquireServices`. Each client holds a lease, an open request, and the
 * process stops its services once the last lease has ended, also when that client was killed.
 */
import {rmSync} from 'node:fs';

import {Router} from 'express';

import {FIXED_START_TIME} from 'dev/clockState';
import {startControlServer} from 'dev/control/server';
import {readDevEnvironment, type DevEnvironment} from 'dev/environment';
import {SharedClock} from 'dev/functions/sharedClock';

import {startEmulators} from './emulators';
import {DEV_FUNCTIONS} from './functionsBundle';
import {getRuntimeDirectory} from './paths';
import {runScript} from './runScript';
import {waitForSignal} from './waitForSignal';

const FIRST_LEASE_TIMEOUT_MS = 60_000;

/** Imported on demand, because these modules load the whole server. */
async function createPanelRoutes(environment: DevEnvironment): Promise<Router> {
  const {connectDevServices} = await import('dev/functions/devServices');
  const {Simulation} = await import('dev/control/simulation');
  const {createSimulationRoutes} = await import('dev/control/simulationRoutes');
  const services = connectDevServices(environment);
  return createSimulationRoutes(services, new Simulation(services));
}

runScript(async () => {
  const environment = readDevEnvironment();
  const runtimeDirectory = getRuntimeDirectory(environment.portOffset);
  const hasFunctions = process.argv.includes('--functions');
  const signalled = waitForSignal();
  new SharedClock(environment.dataDirectory).setState({fixedTime: FIXED_START_TIME});
  const emulators = await startEmulators(environment, {
    functions: hasFunctions ? DEV_FUNCTIONS : null,
    // The optimising compiler costs a short-lived JVM more time than it saves.
    // The emulator keeps erased documents in its heap, and a benchmark writes about 300,000.
    // With fixed sizes its pauses are short and frequent, and so fall on each contender by what that allocates.
    javaOptions: '-Xms4g -Xmx4g -Xmn128m -XX:+UseSerialGC -XX:TieredStopAtLevel=1',
  });
  const startError = emulators.ready.then(
    () => null,
    (error: Error) => error,
  );

  const router = Router();
  const becameIdle = new Promise(resolve => {
    let leaseCount = 0;
    let idleTimer = setTimeout(resolve, FIRST_LEASE_TIMEOUT_MS);
    router.post('/control/lease', async (request, response) => {
      leaseCount++;
      clearTimeout(idleTimer);
      response.on('close', () => {
        if (--leaseCount === 0) {
          idleTimer = setTimeout(resolve, Number(request.query.idleTimeoutMs));
        }
      });
      const error = await startError;
      if (error) {
        response.status(500).end(error.message, () => resolve(null));
      } else {
        response.flushHeaders();
      }
    });
  });

  try {
    if (hasFunctions) {
      router.use(await createPanelRoutes(environment));
    }
    await startControlServer(environment, router);
    await Promise.race([becameIdle, signalled, emulators.exited]);
  } finally {
    await emulators.stop();
  }
  // After a failed start the directory stays, for its log.
  if ((await startError) === null) {
    rmSync(runtimeDirectory, {recursive: true, force: true});
  }
});
