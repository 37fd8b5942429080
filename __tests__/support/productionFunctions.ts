import {rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {build} from 'esbuild';

import {startSmtpInbox} from 'dev/control/smtpInbox';
import {getFunctionsUrl, LOOPBACK_HOST} from 'dev/endpoints';
import {startEmulators} from 'dev/runner/emulators';
import {getBundlePath, getEmulatorBundleOptions} from 'dev/runner/functionsBundle';
import {getRuntimeDirectory} from 'dev/runner/paths';
import {findFreePortOffset} from 'dev/runner/ports';

import {registerCleanup} from './cleanup';

function writeDotenvFile(filePath: string, values: Record<string, string>) {
  writeFileSync(
    filePath,
    Object.entries(values)
      .map(([name, value]) => `${name}=${value}\n`)
      .join(''),
  );
}

/** Starts emulators of their own on the production entry point, with its parameters set as an operator sets them. */
export async function startProductionFunctions() {
  const portOffset = await findFreePortOffset();
  const runtimeDirectory = getRuntimeDirectory(portOffset);
  const environment = {host: LOOPBACK_HOST, portOffset, dataDirectory: runtimeDirectory};
  const inbox = await startSmtpInbox({now: Date.now}, LOOPBACK_HOST, 0);

  const emulators = await startEmulators(environment, {
    javaOptions: '-Xmx512m',
    functions: {
      async build() {
        await build(getEmulatorBundleOptions('functions/src/index.ts', environment));
        const directory = path.dirname(getBundlePath(environment));
        writeDotenvFile(path.join(directory, '.env'), {
          REGION: 'us-central1',
          FUNCTIONS_URL: getFunctionsUrl(environment),
          MAIL_SENDER: 'fieldwatt@example.test',
        });
        writeDotenvFile(path.join(directory, '.secret.local'), {
          SMTP_URL: `smtp://${inbox.address}`,
          MEDIA_URL_SECRET: 'a-secret-that-only-this-test-uses',
        });
      },
      // The production entry has no health route, and the first command shows whether it loaded.
      waitUntilLoaded: async () => {},
    },
  });
  registerCleanup(async () => {
    await emulators.stop();
    await inbox.stop();
    rmSync(runtimeDirectory, {recursive: true, force: true});
  });
  await emulators.ready;
  return {environment, inbox};
}
