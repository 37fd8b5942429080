/** `npm run dev:reset` deletes the data of `npm run dev`, whose next start seeds the demo again. */
import {existsSync, rmSync} from 'node:fs';
import path from 'node:path';

import {isControlServerRunning} from 'dev/control/client';
import {readDevEnvironment} from 'dev/environment';

import {runScript} from './runScript';

runScript(async () => {
  const environment = readDevEnvironment();
  const {dataDirectory} = environment;
  if (await isControlServerRunning(environment)) {
    throw new Error('Stop `npm run dev` first: it would save its data again when it exits.');
  }
  // FIELDWATT_DATA_DIRECTORY can name any directory; only one that holds an export is deleted.
  if (!existsSync(path.join(dataDirectory, 'emulators', 'firebase-export-metadata.json'))) {
    console.log(`${dataDirectory} holds no saved data.`);
    return;
  }
  rmSync(dataDirectory, {recursive: true});
  console.log(`Deleted ${dataDirectory}. The next \`npm run dev\` seeds the demo again.`);
});
