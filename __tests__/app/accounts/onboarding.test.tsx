import {screen, waitFor} from '@testing-library/react-native';

import {resetAppServer} from '__tests__/support/appServer';
import {fillField, pressButton} from '__tests__/support/interactions';
import {runOperatorCommand} from '__tests__/support/operatorCommand';
import {createTestOrganisation} from '__tests__/support/organisations';
import {renderApp} from '__tests__/support/renderApp';
import {readSignInCode} from '__tests__/support/signInCodes';
import {getAddress} from 'dev/endpoints';

import {findPortfolio} from './screenActions';

const MANAGER_EMAIL = 'first.manager@example.test';

it('goes from the operator command through an invitation, a code and the tour to Portfolio', async () => {
  // The command stamps the invitation by the system clock; any earlier time lies within its validity.
  const server = await resetAppServer({startTime: Date.UTC(2020, 0)});
  await runOperatorCommand(server.environment, getAddress(server.environment, 'smtp'), [
    '--name',
    'Teign Valley Energy',
    '--manager',
    MANAGER_EMAIL,
  ]);
  const [invitation] = await server.listMails();
  expect(invitation.subject).toBe('Join Teign Valley Energy on Fieldwatt');

  await renderApp(server);
  await fillField('E-mail', invitation.to[0]);
  await pressButton('E-mail me a code');
  await screen.findByText('Check your e-mail');
  await fillField('6-digit code', readSignInCode(await server.listMails()));
  await pressButton('Continue');

  for (const topic of ['Portfolio', 'Alerts', 'Visits', 'Notebooks']) {
    await screen.findByText(topic);
    await pressButton('Next');
  }
  await screen.findByText('Reports');
  await pressButton('Get started');

  await findPortfolio();
  expect(await screen.findByText('Add your first site')).toBeOnTheScreen();
  await waitFor(async () => {
    const members = await server.context.firestore.collectionGroup('members').get();
    expect(members.docs.map(doc => doc.data())).toMatchObject([
      {email: MANAGER_EMAIL, role: 'manager', tourDone: true},
    ]);
  });
});

it('lets the operator invite a manager to an existing organisation', async () => {
  const server = await resetAppServer();
  const {orgId} = await createTestOrganisation(server.context);

  await runOperatorCommand(server.environment, getAddress(server.environment, 'smtp'), [
    '--org-id',
    orgId,
    '--manager',
    MANAGER_EMAIL,
  ]);

  expect(await server.listMails()).toMatchObject([
    {to: [MANAGER_EMAIL], subject: 'Join Test Energy on Fieldwatt'},
  ]);
});

it('creates nothing when the operator mistypes the address', async () => {
  const server = await resetAppServer();

  const command = runOperatorCommand(server.environment, getAddress(server.environment, 'smtp'), [
    '--name',
    'Teign Valley Energy',
    '--manager',
    'first.manager',
  ]);

  await expect(command).rejects.toThrow('--manager is not an e-mail address');
  expect((await server.context.firestore.collection('organisations').get()).empty).toBe(true);
});
