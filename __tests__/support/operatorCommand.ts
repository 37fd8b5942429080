import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import {PROJECT_ID} from 'dev/endpoints';
import {getEnvironmentVariables, type DevEnvironment} from 'dev/environment';

/** Runs `npm run create-organisation` against the emulators of `environment`. `smtpAddress` is `host:port`. */
export function runOperatorCommand(environment: DevEnvironment, smtpAddress: string, options: string[]) {
  return promisify(execFile)(
    'npm',
    ['run', 'create-organisation', '--', '--project', PROJECT_ID, ...options],
    {
      env: {
        ...process.env,
        ...getEnvironmentVariables(environment),
        SMTP_URL: `smtp://${smtpAddress}`,
        MAIL_SENDER: 'fieldwatt@example.test',
      },
    },
  );
}
