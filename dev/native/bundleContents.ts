const DEVELOPMENT_PATH = /^(dev|__tests__)\//;
const LAST_PACKAGE_NAME = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** `modulePaths` are relative to the project's root. */
export function assertNoDevelopmentCode(bundleName: string, modulePaths: string[], entryPath: string): void {
  // Without this, paths in another form would pass unexamined.
  if (!modulePaths.includes(entryPath)) {
    throw new Error(`The modules of the ${bundleName} bundle do not include its entry ${entryPath}`);
  }
  const developmentPaths = modulePaths.filter(modulePath => DEVELOPMENT_PATH.test(modulePath));
  if (developmentPaths.length > 0) {
    throw new Error(`The ${bundleName} bundle contains development code: ${developmentPaths.join(', ')}`);
  }
}

export interface ModuleSize {
  path: string;
  sizeBytes: number;
}

/**
 * Splits a Metro bundle at its module definitions. `sourcePaths` lists the polyfills and then the modules,
 * in the bundle's order. The source map's mappings would not do, because a JSON module has none.
 */
export function listModuleSizes(bundleText: string, sourcePaths: string[]): ModuleSize[] {
  const [, ...definitions] = bundleText.split(/^(?=__d\()/m);
  const modulePaths = sourcePaths.slice(-definitions.length);
  return definitions.map((text, index) => ({path: modulePaths[index], sizeBytes: Buffer.byteLength(text)}));
}

/** Sums the modules' sizes by package or top-level directory, largest first. */
export function sumSizesByPart(modules: ModuleSize[]): [string, number][] {
  const sizes = new Map<string, number>();
  for (const {path, sizeBytes} of modules) {
    const partName = LAST_PACKAGE_NAME.exec(path)?.[1] ?? path.replace(/\/.*/, '/');
    sizes.set(partName, (sizes.get(partName) ?? 0) + sizeBytes);
  }
  return [...sizes].sort(([, firstSize], [, secondSize]) => secondSize - firstSize);
}
