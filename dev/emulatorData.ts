import {readFileSync} from 'node:fs';
import path from 'node:path';

import {getOrigin, PROJECT_ID, type Endpoints} from './endpoints';
import {PROJECT_ROOT} from './runner/paths';
import {waitUntil} from './waitUntil';

const DATABASE = `projects/${PROJECT_ID}/databases/(default)`;
const EXPORT_NAME = 'firestore';
const ERASE_TIMEOUT_MS = 10_000;
const DENY_ALL_RULES =
  "rules_version = '2'; service cloud.firestore { match /{path=**} { allow read: if false; } }";

async function callEmulator(method: string, url: string, body?: object): Promise<void> {
  const response = await fetch(url, {
    method,
    headers: {'Content-Type': 'application/json'},
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${url} failed with status ${response.status}: ${await response.text()}`);
  }
}

function getProjectUrl(endpoints: Endpoints, service: 'auth' | 'firestore', projectId = PROJECT_ID): string {
  return `${getOrigin(endpoints, service)}/emulator/v1/projects/${projectId}`;
}

/** Deletes every document and account of an emulated project. */
export async function eraseProjectData(endpoints: Endpoints, projectId = PROJECT_ID): Promise<void> {
  const documentsUrl = `${getProjectUrl(endpoints, 'firestore', projectId)}/databases/(default)/documents`;
  // The emulator answers 500 when it reports the deletions to a listener that is just closing.
  await waitUntil(() => callEmulator('DELETE', documentsUrl).then(() => true), {timeoutMs: ERASE_TIMEOUT_MS});
  await callEmulator('DELETE', `${getProjectUrl(endpoints, 'auth', projectId)}/accounts`);
}

/** Replaces the security rules of the emulated project. */
export function loadRules(endpoints: Endpoints, rulesText: string): Promise<void> {
  return callEmulator('PUT', `${getProjectUrl(endpoints, 'firestore')}:securityRules`, {
    rules: {files: [{name: 'firestore.rules', content: rulesText}]},
  });
}

export function readRules(): string {
  return readFileSync(path.join(PROJECT_ROOT, 'firestore.rules'), 'utf8');
}

/**
 * Erases the project that the app uses. The emulator keeps the listeners of a closed WebChannel and runs them at
 * each commit, which slows all later work. It drops those that the rules deny when it reports the deletions.
 */
export async function resetAppProject(endpoints: Endpoints): Promise<void> {
  await loadRules(endpoints, DENY_ALL_RULES);
  await eraseProjectData(endpoints);
  await loadRules(endpoints, readRules());
}

export function exportDocuments(endpoints: Endpoints, directory: string): Promise<void> {
  return callEmulator('POST', `${getProjectUrl(endpoints, 'firestore')}:export`, {
    database: DATABASE,
    export_directory: directory,
    export_name: EXPORT_NAME,
  });
}

/** Loads what `exportDocuments` wrote to `directory`. */
export function importDocuments(endpoints: Endpoints, directory: string): Promise<void> {
  return callEmulator('POST', `${getProjectUrl(endpoints, 'firestore')}:import`, {
    database: DATABASE,
    export_directory: path.join(directory, EXPORT_NAME, `${EXPORT_NAME}.overall_export_metadata`),
  });
}
