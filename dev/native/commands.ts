import {execFileSync} from 'node:child_process';
import path from 'node:path';

import {PROJECT_ROOT} from 'dev/runner/paths';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Returns the standard output. On failure, the error's message includes the standard error. */
export function runProgram(programPath: string, args: string[]): string {
  return execFileSync(programPath, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

export function runReactNativeCli(args: string[]): string {
  return runProgram(process.execPath, [path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js'), ...args]);
}
