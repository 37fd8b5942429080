import {existsSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {build, context, type BuildOptions, type BuildResult} from 'esbuild';

import {getFunctionsUrl, type Endpoints} from 'dev/endpoints';
import {writeJsonFile} from 'dev/jsonFile';
import {waitUntil} from 'dev/waitUntil';
import {getBundleOptions} from 'functions/scripts/bundleOptions';

import functionsPackage from '../../functions/package.json';
import {getLogPath, getRuntimeDirectory} from './paths';

const DEV_ENTRY_PATH = 'dev/functions/index.ts';
const LOAD_TIMEOUT_MS = 240_000;

/** The code that the Functions emulator serves. */
export interface FunctionsSource {
  build(endpoints: Endpoints): Promise<void>;
  waitUntilLoaded(endpoints: Endpoints): Promise<void>;
}

export function getBundlePath({portOffset}: Endpoints): string {
  return path.join(getRuntimeDirectory(portOffset), 'functions', 'index.js');
}

/** The emulator restarts every function when the file is written, so an unchanged bundle is not written. */
function writeChangedBundle({outputFiles = []}: BuildResult): void {
  for (const {path: bundlePath, text} of outputFiles) {
    if (!existsSync(bundlePath) || readFileSync(bundlePath, 'utf8') !== text) {
      const {dependencies} = functionsPackage;
      writeJsonFile(path.join(path.dirname(bundlePath), 'package.json'), {main: 'index.js', dependencies});
      writeFileSync(bundlePath, text);
    }
  }
}

export function getEmulatorBundleOptions(entryPath: string, endpoints: Endpoints): BuildOptions {
  return {
    ...getBundleOptions(entryPath, getBundlePath(endpoints)),
    write: false,
    plugins: [{name: 'write-changed-bundle', setup: ({onEnd}) => onEnd(writeChangedBundle)}],
  };
}

export async function buildDevFunctions(endpoints: Endpoints): Promise<void> {
  await build(getEmulatorBundleOptions(DEV_ENTRY_PATH, endpoints));
}

/** Builds again after each change to the source, until this process exits. */
export async function watchDevFunctions(endpoints: Endpoints): Promise<void> {
  await (await context(getEmulatorBundleOptions(DEV_ENTRY_PATH, endpoints))).watch();
}

/** Resolves when the emulator runs the bundle that is on disk. It prints "ready" also when loading failed. */
export async function waitForFunctions(endpoints: Endpoints): Promise<void> {
  await waitUntil(
    async () => {
      const response = await fetch(`${getFunctionsUrl(endpoints)}/dev/health`);
      const {builtAt} = (await response.json()) as {builtAt: number};
      return builtAt === statSync(getBundlePath(endpoints)).mtimeMs;
    },
    {
      timeoutMs: LOAD_TIMEOUT_MS,
      description: `the functions to load; see ${getLogPath(endpoints.portOffset)}`,
    },
  );
}

export const DEV_FUNCTIONS: FunctionsSource = {build: buildDevFunctions, waitUntilLoaded: waitForFunctions};
