import {existsSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {build} from 'esbuild';

import {getFunctionsUrl, type Endpoints} from 'dev/endpoints';
import {writeJsonFile} from 'dev/jsonFile';
import {waitUntil} from 'dev/waitUntil';
import {getBundleOptions} from 'functions/scripts/bundleOptions';

import functionsPackage from '../../functions/package.json';
import {getLogPath, getRuntimeDirectory} from './paths';

const LOAD_TIMEOUT_MS = 240_000;

function getBundlePath({portOffset}: Endpoints): string {
  return path.join(getRuntimeDirectory(portOffset), 'functions', 'index.js');
}

/** Bundles the dev entry point. The emulator reloads when the file is written, so an unchanged one is not. */
export async function buildDevFunctions(endpoints: Endpoints): Promise<void> {
  const bundlePath = getBundlePath(endpoints);
  const {outputFiles} = await build({
    ...getBundleOptions('dev/functions/index.ts', bundlePath),
    write: false,
  });
  const [{text}] = outputFiles;
  if (!existsSync(bundlePath) || readFileSync(bundlePath, 'utf8') !== text) {
    const {dependencies} = functionsPackage;
    writeJsonFile(path.join(path.dirname(bundlePath), 'package.json'), {main: 'index.js', dependencies});
    writeFileSync(bundlePath, text);
  }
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
