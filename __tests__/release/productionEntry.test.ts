import {randomUUID} from 'node:crypto';

import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signInWithCustomToken} from 'firebase/auth';
import {collectionGroup, doc, getDocFromServer, getDocsFromServer, query, where} from 'firebase/firestore';

import {registerCleanup} from '__tests__/support/cleanup';
import {runOperatorCommand} from '__tests__/support/operatorCommand';
import {startProductionFunctions} from '__tests__/support/productionFunctions';
import {extractPdfText} from '__tests__/support/reports';
import {readSignInCode} from '__tests__/support/signInCodes';
import {createDevBackend} from 'dev/createDevBackend';
import {waitUntil} from 'dev/waitUntil';
import {DEFAULT_ASSET_SETTINGS} from 'domain/assets/schemas';
import {DEFAULT_SITE_SETTINGS} from 'domain/sites/schemas';
import {MINUTE_MS} from 'domain/time';
import {sendCommand} from 'src/networking/commands';
import {createMediaStore} from 'src/networking/media';

const EMAIL = 'first.manager@example.test';
const SITE = {
  ...DEFAULT_SITE_SETTINGS,
  siteId: 'site',
  name: 'Mill Lane',
  lat: 51.5,
  lng: 0,
  timezone: 'UTC',
};
const ASSET = {
  ...DEFAULT_ASSET_SETTINGS,
  assetId: 'roof',
  siteId: 'site',
  type: 'solar',
  name: 'Roof',
  capacityKw: 100,
  sourceId: 'inv-1',
};
const READINGS = [
  {sourceId: 'inv-1', ts: '2025-06-10T08:00:00Z', metric: 'energy_kwh', value: 1000},
  {sourceId: 'inv-1', ts: '2025-06-10T18:00:00Z', metric: 'energy_kwh', value: 1432},
];

async function signInAsFirstManager({environment, inbox}) {
  await runOperatorCommand(environment, inbox.address, ['--name', 'Valley Energy', '--manager', EMAIL]);
  const backend = createDevBackend(environment, inMemoryPersistence, randomUUID());
  registerCleanup(() => deleteApp(backend.auth.app));
  const runCommand = (name, input, orgId = null) =>
    sendCommand(backend, {name, input, orgId, commandId: randomUUID()});

  await runCommand('requestSignInCode', {email: EMAIL});
  const {customToken} = await runCommand('redeemSignInCode', {
    email: EMAIL,
    code: readSignInCode(inbox.mails),
  });
  const {user} = await signInWithCustomToken(backend.auth, customToken);
  await runCommand('claimInvitations', {});
  const members = await getDocsFromServer(
    query(collectionGroup(backend.firestore, 'members'), where('userId', '==', user.uid)),
  );
  const orgId = members.docs[0].get('orgId');
  return {backend, orgId, runCommand: (name, input) => runCommand(name, input, orgId)};
}

it(
  'takes the first manager from an invitation to a report on the production functions, with no fake',
  async () => {
    const {backend, orgId, runCommand} = await signInAsFirstManager(await startProductionFunctions());
    await runCommand('createSite', SITE);
    await runCommand('createAsset', ASSET);
    const {key, readingsUrl} = await runCommand('createIngestKey', {
      id: 'key',
      siteId: 'site',
      name: 'Logger',
    });
    await fetch(readingsUrl, {
      method: 'POST',
      headers: {Authorization: `Bearer ${key}`},
      body: JSON.stringify({readings: READINGS}),
    });

    const {reportId} = await runCommand('createReport', {
      siteId: 'site',
      periodStart: '2025-06-01',
      periodEnd: '2025-06-30',
    });
    const reportRef = doc(backend.firestore, 'organisations', orgId, 'reports', reportId);
    const fileKey = await waitUntil(async () => (await getDocFromServer(reportRef)).get('fileKey'), {
      timeoutMs: 2 * MINUTE_MS,
    });
    const pdf = await fetch(await createMediaStore(backend, null).getUrl(fileKey));

    expect(await extractPdfText(Buffer.from(await pdf.arrayBuffer()))).toMatch(/Mill Lane[\s\S]*432 kWh/);
  },
  6 * MINUTE_MS,
);
