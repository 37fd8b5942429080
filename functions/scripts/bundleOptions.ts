import path from 'node:path';

import type {BuildOptions} from 'esbuild';

/** Inlines the project's modules, `domain/` included. Packages load from node_modules at run time. */
export function getBundleOptions(entryPath: string, outputPath: string): BuildOptions {
  return {
    absWorkingDir: path.resolve(__dirname, '../..'),
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    logLevel: 'warning',
  };
}
