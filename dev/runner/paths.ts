import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/**
 * Holds the generated files of the services at `portOffset`. It is not a hidden directory, because the
 * Functions emulator does not watch those.
 */
export function getRuntimeDirectory(portOffset: number): string {
  return path.join(PROJECT_ROOT, 'build', 'services', String(portOffset));
}

export function getLogPath(portOffset: number): string {
  return path.join(getRuntimeDirectory(portOffset), 'emulators.log');
}
