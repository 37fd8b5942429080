import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createWriteStream, existsSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';

import {getPort, LOOPBACK_HOST, PROJECT_ID, type ServiceName} from 'dev/endpoints';
import {getEnvironmentVariables, type DevEnvironment} from 'dev/environment';
import {writeJsonFile} from 'dev/jsonFile';

import firebaseConfig from '../../firebase.json';
import type {FunctionsSource} from './functionsBundle';
import {getLogPath, getRuntimeDirectory, PROJECT_ROOT} from './paths';

export interface EmulatorOptions {
  /** Null starts only Auth and Firestore. */
  functions: FunctionsSource | null;
  /** The data is imported from this directory if it exists, and exported to it on `stop`. */
  exportDirectory?: string;
  javaOptions: string;
  onLogLine?(line: string): void;
}

export interface Emulators {
  /** Rejects when the emulators fail to start. */
  ready: Promise<void>;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

function writeEmulatorConfig(environment: DevEnvironment): void {
  const getListener = (service: ServiceName, host = environment.host): object => ({
    host,
    port: getPort(environment, service),
  });
  writeJsonFile(path.join(getRuntimeDirectory(environment.portOffset), 'firebase.json'), {
    firestore: {rules: path.join(PROJECT_ROOT, firebaseConfig.firestore.rules)},
    functions: {source: 'functions', runtime: firebaseConfig.functions.runtime},
    emulators: {
      ...firebaseConfig.emulators,
      auth: getListener('auth'),
      firestore: {...getListener('firestore'), websocketPort: getPort(environment, 'firestoreWebSocket')},
      functions: getListener('functions'),
      hub: getListener('hub', LOOPBACK_HOST),
      logging: getListener('logging', LOOPBACK_HOST),
      eventarc: getListener('eventarc', LOOPBACK_HOST),
      tasks: getListener('tasks', LOOPBACK_HOST),
    },
  });
}

function getArguments({functions, exportDirectory}: EmulatorOptions): string[] {
  return [
    'emulators:start',
    `--project=${PROJECT_ID}`,
    `--only=auth,firestore${functions ? ',functions' : ''}`,
    ...(exportDirectory ? [`--export-on-exit=${exportDirectory}`] : []),
    ...(exportDirectory && existsSync(exportDirectory) ? [`--import=${exportDirectory}`] : []),
  ];
}

export async function startEmulators(
  environment: DevEnvironment,
  options: EmulatorOptions,
): Promise<Emulators> {
  writeEmulatorConfig(environment);
  await options.functions?.build(environment);
  // The CLI locates its hub through a file in TMPDIR that is named after the project only.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'fieldwatt-'));
  const cli = spawn('firebase', getArguments(options), {
    cwd: getRuntimeDirectory(environment.portOffset),
    env: {
      ...process.env,
      ...getEnvironmentVariables(environment),
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      JAVA_TOOL_OPTIONS: options.javaOptions,
      NO_UPDATE_NOTIFIER: '1',
      TMPDIR: temporaryDirectory,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
    // Its own process group keeps Ctrl-C from reaching it: a second SIGINT would abort the export.
    detached: true,
  });
  const exited = once(cli, 'exit').finally(() => rmSync(temporaryDirectory, {recursive: true, force: true}));
  const logPath = getLogPath(environment.portOffset);
  const log = createWriteStream(logPath);

  const started = new Promise<void>((resolve, reject) => {
    for (const input of [cli.stdout, cli.stderr]) {
      createInterface({input}).on('line', line => {
        log.write(`${line}\n`);
        options.onLogLine?.(line);
        if (line.includes('All emulators ready')) {
          resolve();
        } else if (line.includes('Failed to load function definition')) {
          reject(new Error(`The functions failed to load; see ${logPath}`));
        }
      });
    }
    exited.then(() => reject(new Error(`The emulators exited during start-up; see ${logPath}`)), reject);
  });

  return {
    ready: started.then(() => options.functions?.waitUntilLoaded(environment)),
    exited,
    async stop() {
      if (options.exportDirectory) {
        // An export during start-up would replace the saved data with a part of it.
        await Promise.allSettled([started]);
      }
      cli.kill('SIGINT');
      await exited;
    },
  };
}
