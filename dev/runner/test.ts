/** Usage: npm test -- [--keep] [Jest arguments], or npm test -- --stop */
import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {getEnvironmentVariables} from 'dev/environment';
import {readJsonFile} from 'dev/jsonFile';
import {servePreviewBundle} from 'dev/preview/server';

import {acquireServices, stopKeptServices, type ServiceLease} from './acquireServices';
import {getLogPath, PROJECT_ROOT} from './paths';
import {findChromium} from './prerequisites';
import {runScript} from './runScript';

interface JestResults {
  numPassedTests: number;
  numFailedTests: number;
  numRuntimeErrorTestSuites: number;
}

const JEST_PATH = require.resolve('jest/bin/jest');

/** Returns the directories directly under __tests__/ that hold a selected test. */
function listSelectedDirectories(jestArguments: string[]): Set<string> {
  const output = execFileSync(process.execPath, [JEST_PATH, ...jestArguments, '--listTests', '--json'], {
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const testPaths = JSON.parse(output.slice(output.indexOf('['))) as string[];
  const testRoot = path.join(PROJECT_ROOT, '__tests__');
  return new Set(testPaths.map(testPath => path.relative(testRoot, testPath).split(path.sep)[0]));
}

async function prepareServices(directories: Set<string>, shouldKeep: boolean): Promise<ServiceLease | null> {
  const hasFunctions = ['app', 'acceptance', 'e2e'].some(name => directories.has(name));
  if (!hasFunctions && !directories.has('functions') && !directories.has('rules')) {
    return null;
  }
  if (directories.has('e2e')) {
    findChromium();
  }
  console.log(`Preparing the Auth, Firestore${hasFunctions ? ' and Functions' : ''} emulators…`);
  const lease = await acquireServices({name: 'test', hasFunctions, shouldKeep});
  console.log(`Emulator log: ${getLogPath(lease.environment.portOffset)}`);
  if (directories.has('e2e')) {
    await servePreviewBundle(lease.environment);
  }
  return lease;
}

runScript(async () => {
  const scriptArguments = process.argv.slice(2);
  if (scriptArguments.includes('--stop')) {
    return stopKeptServices('test');
  }
  const jestArguments = scriptArguments.filter(argument => argument !== '--keep');
  const lease = await prepareServices(
    listSelectedDirectories(jestArguments),
    scriptArguments.includes('--keep'),
  );

  const resultsPath = path.join(tmpdir(), `fieldwatt-jest-${process.pid}.json`);
  const jest = spawn(
    process.execPath,
    [JEST_PATH, ...jestArguments, '--json', `--outputFile=${resultsPath}`],
    {
      // Vite sets NODE_ENV in this process when it builds the preview.
      env: {...process.env, NODE_ENV: 'test', ...(lease && getEnvironmentVariables(lease.environment))},
      stdio: 'inherit',
    },
  );
  const [exitCode] = (await once(jest, 'exit')) as [number | null];
  await lease?.release();

  const results = readJsonFile<JestResults>(resultsPath);
  rmSync(resultsPath, {force: true});
  if (results === null) {
    throw new Error(`Jest exited with code ${exitCode} and wrote no results`);
  }
  console.log(
    `${results.numPassedTests} passed, ${results.numFailedTests + results.numRuntimeErrorTestSuites} failed`,
  );
  return exitCode ?? 1;
});
