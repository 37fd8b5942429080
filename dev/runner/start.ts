/** `npm run dev`. FIELDWATT_PORT_OFFSET shifts every port, and FIELDWATT_HOST selects the address to listen on. */
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

import {startControlServer} from 'dev/control/server';
import {Simulation} from 'dev/control/simulation';
import {createSimulationRoutes} from 'dev/control/simulationRoutes';
import {seedDemo} from 'dev/demo/seed';
import {eraseProjectData} from 'dev/emulatorData';
import {readDevEnvironment, type DevEnvironment} from 'dev/environment';
import {connectDevServices} from 'dev/functions/devServices';
import {startPreviewServer} from 'dev/preview/server';
import {SECOND_MS} from 'domain/time';

import {startEmulators, type Emulators} from './emulators';
import {formatSummary} from './formatSummary';
import {DEV_FUNCTIONS, watchDevFunctions} from './functionsBundle';
import {startMetro} from './metro';
import {getLogPath} from './paths';
import {listUnavailablePorts} from './ports';
import {checkEmulatorPrerequisites, warnOfOptionalPrerequisites} from './prerequisites';
import {runScript} from './runScript';
import {waitForSignal} from './waitForSignal';

const SIMULATION_INTERVAL_MS = 15 * SECOND_MS;

/** The emulator prefixes what a function logs with `>`. Its other lines go only to the log file. */
function printFunctionLog(line: string): void {
  if (line.startsWith('>') && !line.includes('"severity":"DEBUG"')) {
    console.log(line);
  }
}

async function checkPorts(environment: DevEnvironment): Promise<void> {
  const ports = await listUnavailablePorts(environment);
  if (ports.length > 0) {
    throw new Error(
      `Cannot listen on ${environment.host}, port ${ports.join(', ')}. ` +
        'Stop the program that uses it, or shift every port: FIELDWATT_PORT_OFFSET=100 npm run dev',
    );
  }
}

/** Seeds the demo if need be, then runs the simulation until `signal` aborts. */
async function runDemo(
  environment: DevEnvironment,
  emulators: Emulators,
  signal: AbortSignal,
): Promise<void> {
  const services = connectDevServices(environment);
  const simulation = new Simulation(services);
  await startControlServer(environment, createSimulationRoutes(services, simulation));
  await emulators.ready;
  if (!(await simulation.hasStarted())) {
    console.log('Seeding the demo with a month of readings…');
    // An interrupted seed may have left a part of the demo.
    await eraseProjectData(environment);
    const seededAt = services.clock.now();
    await seedDemo(services);
    await simulation.saveProgress(seededAt);
  }
  await simulation.catchUp();
  await watchDevFunctions(environment);
  await startPreviewServer(environment);
  console.log(formatSummary(environment));

  while (!signal.aborted) {
    await sleep(SIMULATION_INTERVAL_MS);
    await simulation
      .catchUp()
      .catch((error: Error) => signal.aborted || console.warn(`Simulation: ${error.message}`));
  }
}

runScript(async () => {
  const environment = readDevEnvironment();
  checkEmulatorPrerequisites();
  warnOfOptionalPrerequisites();
  await checkPorts(environment);
  mkdirSync(environment.dataDirectory, {recursive: true});

  console.log('Starting the Firebase emulators…');
  const signalled = waitForSignal();
  const emulators = await startEmulators(environment, {
    functions: DEV_FUNCTIONS,
    exportDirectory: path.join(environment.dataDirectory, 'emulators'),
    javaOptions: '-Xmx2g -XX:+UseSerialGC',
    onLogLine: printFunctionLog,
  });
  const metro = startMetro(environment);
  const shutdown = new AbortController();
  try {
    await Promise.race([
      signalled,
      runDemo(environment, emulators, shutdown.signal),
      emulators.exited.then(() => {
        throw new Error(`The emulators exited; see ${getLogPath(environment.portOffset)}`);
      }),
    ]);
    console.log('\nSaving the data and stopping…');
  } finally {
    shutdown.abort();
    metro.kill();
    await emulators.stop();
  }
});
