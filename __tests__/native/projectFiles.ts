import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {PROJECT_ROOT} from 'dev/runner/paths';

export const BUNDLE_ID = 'com.fieldwatt.app';

export function readProjectFile(filePath: string, encoding: BufferEncoding = 'utf8') {
  return readFileSync(path.join(PROJECT_ROOT, filePath), encoding);
}

export function listProjectFiles(directory: string) {
  return readdirSync(path.join(PROJECT_ROOT, directory), {recursive: true, encoding: 'utf8'});
}

export const FONT_FILE_NAMES = listProjectFiles('assets/fonts').filter(name => name.endsWith('.ttf'));
