import {readFileSync} from 'node:fs';

import {eraseProjectData, loadRules} from 'dev/emulatorData';
import {readDevEnvironment} from 'dev/environment';

export const RULES = readFileSync('firestore.rules', 'utf8');
const DENY_ALL_RULES =
  "rules_version = '2'; service cloud.firestore { match /{path=**} { allow read: if false; } }";

/** Throws without the test runner, where the default environment would be that of `npm run dev`. */
export function getTestEnvironment() {
  if (process.env.FIELDWATT_DATA_DIRECTORY === undefined) {
    throw new Error(
      'No emulator was started. Use `npm test`, with the test under __tests__/{functions,rules,app,acceptance,e2e}.',
    );
  }
  return readDevEnvironment();
}

export function clearEmulatorData(projectId: string) {
  return eraseProjectData(getTestEnvironment(), projectId);
}

/**
 * Erases the project that the app uses. The emulator keeps the listeners of a closed WebChannel and runs them at
 * each commit, which slows every later test. It drops those that the rules deny when it reports the deletions.
 */
export async function clearAppProject() {
  const environment = getTestEnvironment();
  await loadRules(environment, DENY_ALL_RULES);
  await eraseProjectData(environment);
  await loadRules(environment, RULES);
}
