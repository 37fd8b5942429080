import {readFileSync, statSync} from 'node:fs';
import {SourceMap, type SourceMapPayload, type SourceMapping} from 'node:module';
import path from 'node:path';

import {PROJECT_ROOT} from 'dev/runner/paths';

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
  /** Each line of the minified bundle, with its source. Metro starts each module on a new line. */
  lines: {path: string; sizeBytes: number}[];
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
  const sourceMap = new SourceMap(payload);
  return {
    entryPath: ENTRY_PATH,
    bytecodeSizeBytes: statSync(`${bundlePath}.hbc`).size,
    modulePaths: payload.sources.map(toProjectPath),
    lines: readFileSync(bundlePath, 'utf8')
      .split('\n')
      .map((line, index) => {
        const {originalSource}: Partial<SourceMapping> = sourceMap.findEntry(
          index,
          Math.floor(line.length / 2),
        );
        const sourcePath = originalSource === undefined ? '(unmapped)' : toProjectPath(originalSource);
        return {path: sourcePath, sizeBytes: Buffer.byteLength(line)};
      }),
  };
}
