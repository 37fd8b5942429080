import {eraseProjectData} from 'dev/emulatorData';
import {readDevEnvironment} from 'dev/environment';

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
