import {existsSync, mkdirSync, readFileSync, renameSync, writeFileSync} from 'node:fs';
import path from 'node:path';

/** Returns null when the file does not exist. */
export function readJsonFile<Value>(filePath: string): Value | null {
  return existsSync(filePath) ? (JSON.parse(readFileSync(filePath, 'utf8')) as Value) : null;
}

/** Replaces the file atomically, so that another process never reads a part of it. */
export function writeJsonFile(filePath: string, value: unknown): void {
  const temporaryPath = `${filePath}.${process.pid}`;
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(temporaryPath, JSON.stringify(value));
  renameSync(temporaryPath, filePath);
}
