import {DEMO_PAGE} from 'dev/demo/seedPublicPage';
import {TEST_LOGINS} from 'dev/demo/testLogins';
import {getAddress, getFunctionsUrl, getOrigin, getPort, LOOPBACK_HOST, type Endpoints} from 'dev/endpoints';
import {getPreviewUrl} from 'dev/preview/server';
import {getPageUrl} from 'domain/publicPages/links';

import {getLogPath} from './paths';

const PHONE_SERVICES = ['metro', 'auth', 'firestore', 'functions', 'control'] as const;

function formatRows(rows: string[][]): string {
  const width = Math.max(...rows.map(([label]) => label.length));
  return rows.map(([label, value]) => `  ${label.padEnd(width)}  ${value}`).join('\n');
}

function formatPhoneInstructions(endpoints: Endpoints): string {
  if (endpoints.host !== LOOPBACK_HOST) {
    return (
      `On the phone, set the bundler address in the Dev Menu to ${getAddress(endpoints, 'metro')}.\n` +
      'The emulators check no credentials: everyone on this network can read and change their data.'
    );
  }
  const ports = PHONE_SERVICES.map(service => getPort(endpoints, service));
  return (
    'On a phone: npm run ios, or npm run android after\n' +
    `  for port in ${ports.join(' ')}; do adb reverse tcp:$port tcp:$port; done`
  );
}

/** Returns what `npm run dev` prints once everything runs. */
export function formatSummary(endpoints: Endpoints): string {
  const addresses = formatRows([
    ['Preview', getPreviewUrl(endpoints)],
    ['Public page', getPageUrl(getFunctionsUrl(endpoints), DEMO_PAGE.slug)],
    ['Ingest', `${getFunctionsUrl(endpoints)}/ingest/v1/readings`],
    ['Auth', getAddress(endpoints, 'auth')],
    ['Firestore', getAddress(endpoints, 'firestore')],
    ['SMTP', getAddress(endpoints, 'smtp')],
    ['Metro', getOrigin(endpoints, 'metro')],
    ['Log', getLogPath(endpoints.portOffset)],
  ]);
  const logins = formatRows(
    TEST_LOGINS.map(({email, password, role, orgId}) => [
      email,
      `${password}  ${role} of the ${orgId} organisation`,
    ]),
  );
  return [
    `\nFieldwatt is running.\n${addresses}`,
    `Test logins\n${logins}`,
    formatPhoneInstructions(endpoints),
    'Ctrl-C saves the data and stops everything.',
  ].join('\n\n');
}
