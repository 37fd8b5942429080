import {readFileSync, statSync} from 'node:fs';
import type {SourceMapPayload} from 'node:module';
import path from 'node:path';

import {PROJECT_ROOT} from 'dev/runner/paths';

import {listModuleSizes, type ModuleSize} from './bundleContents';
import {runProgram, runReactNativeCli, type Platform} from './commands';

const ENTRY_PATH = 'index.js';
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_DIRECTORY,
  'hermesc',
);

export interface ReleaseBundle {
  entryPath: string;
  bytecodeSizeBytes: number;
  /** Every source in the source map, relative to the project's root. */
  modulePaths: string[];
  modules: ModuleSize[];
}

function toProjectPath(sourcePath: string): string {
  return path.relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, sourcePath));
}

/** Bundles index.js as a release build does, and compiles it to Hermes bytecode. */
export function buildReleaseBundle(platform: Platform, outputDirectory: string): ReleaseBundle {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode leave minification to Hermes.
    '--minify=false',
    '--max-workers=2',
    `--entry-file=${ENTRY_PATH}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  // With a source map, as in a release build, the bytecode holds no debug information.
  runProgram(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);

  const payload: SourceMapPayload = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = payload.sources.map(toProjectPath);
  return {
    entryPath: ENTRY_PATH,
    bytecodeSizeBytes: statSync(`${bundlePath}.hbc`).size,
    modulePaths,
    modules: listModuleSizes(readFileSync(bundlePath, 'utf8'), modulePaths),
  };
}
