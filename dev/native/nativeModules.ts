import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {PROJECT_ROOT} from 'dev/runner/paths';

import {PLATFORMS, runReactNativeCli} from './commands';

interface CliConfig {
  dependencies: Record<string, {platforms: Record<string, object | null>} | undefined>;
}

/** Returns the app's dependencies that contain native code. */
function listNativePackages(): string[] {
  const {dependencies} = JSON.parse(readFileSync(path.join(PROJECT_ROOT, 'package.json'), 'utf8'));
  return Object.keys(dependencies).filter(name =>
    readdirSync(path.join(PROJECT_ROOT, 'node_modules', name)).some(fileName =>
      fileName.endsWith('.podspec'),
    ),
  );
}

/** Throws unless each native package is linked on both platforms. Returns their count. */
export function checkAutolinking(): number {
  const config: CliConfig = JSON.parse(runReactNativeCli(['config']));
  const packageNames = listNativePackages().filter(name => name !== 'react-native');
  for (const platform of PLATFORMS) {
    const unlinkedNames = packageNames.filter(name => !config.dependencies[name]?.platforms[platform]);
    if (unlinkedNames.length > 0) {
      throw new Error(`Autolinking for ${platform} omits ${unlinkedNames.join(', ')}`);
    }
  }
  return packageNames.length;
}

/** Generates the native interfaces of every library's specification, as both native builds do. */
export function checkCodegen(outputDirectory: string): void {
  for (const platform of PLATFORMS) {
    const platformDirectory = path.join(outputDirectory, `codegen-${platform}`);
    runReactNativeCli(['codegen', `--platform=${platform}`, `--outputPath=${platformDirectory}`]);
    if (!existsSync(platformDirectory)) {
      throw new Error(`Codegen wrote nothing for ${platform}`);
    }
  }
}
