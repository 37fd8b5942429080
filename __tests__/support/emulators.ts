import {getOrigin} from 'dev/endpoints';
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

export async function clearEmulatorData(projectId: string) {
  const environment = getTestEnvironment();
  const urls = [
    `${getOrigin(environment, 'firestore')}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
    `${getOrigin(environment, 'auth')}/emulator/v1/projects/${projectId}/accounts`,
  ];
  for (const url of urls) {
    const response = await fetch(url, {method: 'DELETE'});
    if (!response.ok) {
      throw new Error(`DELETE ${url} failed with status ${response.status}`);
    }
  }
}
