import {mkdirSync, rmSync} from 'node:fs';
import path from 'node:path';

import {buildSync} from 'esbuild';

import {PROJECT_ROOT} from 'dev/runner/paths';
import {runScript} from 'dev/runner/runScript';
import {getBundleOptions} from 'functions/scripts/bundleOptions';

import {assertNoDevelopmentCode, sumSizesByPart} from './bundleContents';
import {PLATFORMS, type Platform} from './commands';
import {checkAutolinking, checkCodegen} from './nativeModules';
import {buildReleaseBundle} from './releaseBundle';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build', 'native-check');
const FUNCTIONS_ENTRY_PATH = 'functions/src/index.ts';
const LISTED_PART_COUNT = 5;

function formatSize(sizeBytes: number): string {
  return `${(sizeBytes / 1e6).toFixed(2)} MB`;
}

function checkFunctionsBundle(): void {
  const options = getBundleOptions(FUNCTIONS_ENTRY_PATH, path.join(OUTPUT_DIRECTORY, 'functions.js'));
  const modulePaths = Object.keys(buildSync({...options, metafile: true}).metafile.inputs);
  assertNoDevelopmentCode('functions', modulePaths, FUNCTIONS_ENTRY_PATH);
  console.log(`functions: ${modulePaths.length} modules, none from dev/`);
}

function checkAppBundle(platform: Platform): void {
  const {entryPath, modulePaths, bytecodeSizeBytes, modules} = buildReleaseBundle(platform, OUTPUT_DIRECTORY);
  assertNoDevelopmentCode(platform, modulePaths, entryPath);
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/`);
  console.log(`  ${formatSize(bytecodeSizeBytes)} of Hermes bytecode. Largest parts, as JavaScript:`);
  for (const [partName, sizeBytes] of sumSizesByPart(modules).slice(0, LISTED_PART_COUNT)) {
    console.log(`  ${formatSize(sizeBytes)}  ${partName}`);
  }
}

runScript(async () => {
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  checkFunctionsBundle();
  console.log(`autolinking: ${checkAutolinking()} native packages on both platforms`);
  checkCodegen(OUTPUT_DIRECTORY);
  console.log('codegen: generated for both platforms');
  PLATFORMS.forEach(checkAppBundle);
});
