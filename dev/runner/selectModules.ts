import {readdirSync} from 'node:fs';
import path from 'node:path';

/** Returns the sorted names of the modules in `directory` that contain one of `filters`, or all without any. */
export function selectModuleNames(directory: string, filters: readonly string[]): string[] {
  const names = readdirSync(directory).map(fileName => path.parse(fileName).name);
  const selectedNames = names.filter(
    name => filters.length === 0 || filters.some(filter => name.includes(filter)),
  );
  if (selectedNames.length === 0) {
    throw new Error(`No name contains ${filters.join(' or ')}; the names are ${names.join(', ')}`);
  }
  return selectedNames.sort();
}
