import {screen} from '@testing-library/react-native';

import {resetAppServer} from '__tests__/support/appServer';
import {runCommand} from '__tests__/support/commands';
import {createTestMember, createTestOrganisation} from '__tests__/support/organisations';
import {renderApp} from '__tests__/support/renderApp';
import {createTestSite} from '__tests__/support/sites';
import {loadRules, readRules} from 'dev/emulatorData';
import {waitUntil} from 'dev/waitUntil';
import {MINUTE_MS} from 'domain/time';
import {observeMemberships} from 'src/networking/members';

const MEMBERSHIP_RULE = 'allow list: if isUser(resource.data.userId);';

/** Opens Portfolio for a viewer of two organisations, with a membership listener that has ended in an error. */
async function openWithFailedListener() {
  const server = await resetAppServer();
  const {context, environment} = server;
  const openTeam = await createTestOrganisation(context, 'Alpha Energy');
  const otherTeam = await createTestOrganisation(context, 'Beta Energy');
  const {userId, email} = openTeam.viewer;
  await createTestMember(context, otherTeam.organisation, 'viewer', {userId, email});
  await createTestSite(context, openTeam.orgId, {name: 'Mill Lane'});
  const app = await renderApp(server, {user: openTeam.viewer});
  await screen.findByText('Mill Lane');

  await app.restart(() =>
    loadRules(environment, readRules().replace(MEMBERSHIP_RULE, 'allow list: if false;')),
  );
  // Listeners on one query share a target, so this error is also that of the app's listener.
  await new Promise(onError => observeMemberships(app.backend, userId, {onData() {}, onError}));
  await loadRules(environment, readRules());

  const {storage} = app.device;
  return {
    app,
    openTeam,
    otherTeam,
    removeFrom: ({manager}) => runCommand(context, manager, 'removeMember', {userId}),
    readStoredText: () =>
      storage
        .getAllKeys()
        .map(key => storage.getString(key))
        .join(),
  };
}

it('clears the open organisation of a removed member when a read is refused after reconnection', async () => {
  const {app, openTeam, removeFrom, readStoredText} = await openWithFailedListener();
  await app.setOnline(false);
  await removeFrom(openTeam);

  await app.setOnline(true);

  expect(await screen.findByText('No sites yet')).toBeOnTheScreen();
  expect(readStoredText()).not.toMatch(/Mill Lane|Alpha Energy/);
});

it('clears an organisation that is not open when the listener is retried after a minute', async () => {
  const {app, otherTeam, removeFrom, readStoredText} = await openWithFailedListener();
  await removeFrom(otherTeam);
  expect(readStoredText()).toContain('Beta Energy');

  await app.advanceClock(MINUTE_MS);

  await waitUntil(() => !readStoredText().includes('Beta Energy'));
  expect(screen.getByText('Mill Lane')).toBeOnTheScreen();
});
