import {screen, waitFor} from '@testing-library/react-native';

import {resetAppServer} from '__tests__/support/appServer';
import {runCommand} from '__tests__/support/commands';
import {chooseOption, pressButton} from '__tests__/support/interactions';
import {createTestMember, createTestOrganisation} from '__tests__/support/organisations';
import {renderApp} from '__tests__/support/renderApp';
import {createTestSite} from '__tests__/support/sites';
import {createMemoryStore} from 'dev/fakes/storage';
import {MINUTE_MS} from 'domain/time';

import {openSettings} from './screenActions';

const SITE_NAME = 'Mill Lane School';
const READ_ONLY_TEXT = /Read-only for now/;

/** Opens Portfolio as a second manager, so that the first can change their role. */
async function setUp() {
  const server = await resetAppServer();
  const team = await createTestOrganisation(server.context);
  const user = await createTestMember(server.context, team.organisation, 'manager');
  await createTestSite(server.context, team.orgId, {name: SITE_NAME});
  const backingStore = createMemoryStore();
  const app = await renderApp(server, {user, device: {backingStore}});
  await screen.findByText(SITE_NAME);
  /** The values in both the plain and the secure storage. */
  const listStoredValues = () =>
    Array.from({length: backingStore.length}, (_, index) => backingStore.getItem(backingStore.key(index)));
  return {server, context: server.context, ...team, user, app, listStoredValues};
}

async function joinSecondOrganisation(context, {userId, email}) {
  const {organisation} = await createTestOrganisation(context, 'Wind Co-op');
  await createTestSite(context, organisation.id, {name: 'Haldon Ridge'});
  await createTestMember(context, organisation, 'viewer', {userId, email});
  await openSettings();
  await pressButton(/Switch organisation/);
  await chooseOption('Wind Co-op');
  await screen.findByText('Haldon Ridge');
}

describe('the session', () => {
  it('shows the cached Portfolio in the first render of an offline cold start', async () => {
    const {app} = await setUp();

    await app.restart(() => app.setOnline(false));

    expect(app.backend.auth.currentUser).toBeNull();
    expect(screen.getByText(SITE_NAME)).toBeOnTheScreen();
  });

  it('is read-only while Firebase Auth is unreachable', async () => {
    const {app} = await setUp();

    await app.restart(() => app.setAuthReachable(false));

    expect(await screen.findByText(READ_ONLY_TEXT)).toBeOnTheScreen();
    await openSettings();
    await pressButton(/^Members/);
    expect(await screen.findByRole('button', {name: 'Invite someone'})).toBeDisabled();
  });

  it('stops being read-only once Firebase Auth answers', async () => {
    const {app} = await setUp();
    await app.restart(() => app.setAuthReachable(false));
    await screen.findByText(READ_ONLY_TEXT);

    app.setAuthReachable(true);
    await app.advanceClock(MINUTE_MS);

    await waitFor(() => expect(screen.queryByText(READ_ONLY_TEXT)).not.toBeOnTheScreen());
  });

  it('returns an open app to Sign-in, with nothing stored, when its token is refused', async () => {
    const {app, context, user, listStoredValues} = await setUp();

    await context.auth.updateUser(user.userId, {disabled: true});
    await app.advanceClock(15 * MINUTE_MS);

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
    expect(listStoredValues()).toEqual([]);
  });

  it('returns to Sign-in at launch when the account was deleted meanwhile', async () => {
    const {app, context, user} = await setUp();

    await app.restart(() => context.auth.deleteUser(user.userId));

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  });

  it('leaves only unsent work and the appearance after sign-out', async () => {
    const {app, user, listStoredValues} = await setUp();
    const {storage, files, notifications} = app.device;
    const queuedUri = files.getUri('documents', `queue/${user.userId}/photo.jpg`);
    const cachedUri = files.getUri('cache', 'report.pdf');
    storage.set(`queue/${user.userId}/example`, 'unsent');
    await Promise.all([queuedUri, cachedUri].map(uri => files.write(uri, 'content', 'utf8')));
    await notifications.display({id: '1', title: SITE_NAME, body: 'Fault', severity: 'critical', data: {}});
    await openSettings();
    await chooseOption('Light');

    await pressButton('Sign out');
    await screen.findByRole('button', {name: 'Sign in'});

    expect(listStoredValues().sort()).toEqual(['light', 'unsent']);
    expect([await files.exists(queuedUri), await files.exists(cachedUri)]).toEqual([true, false]);
    expect(notifications.state.getState().displayed).toEqual([]);
    expect(screen.queryByText(/Your session has ended/)).toBeNull();
  });
});

describe('a change of access', () => {
  it('closes and clears what a demoted manager may no longer see', async () => {
    const {context, manager, user, listStoredValues} = await setUp();
    await runCommand(context, manager, 'inviteMember', {email: 'invitee@example.test', role: 'viewer'});
    await openSettings();
    await pressButton(/^Members/);
    await screen.findByText('invitee@example.test');

    await runCommand(context, manager, 'changeMemberRole', {userId: user.userId, role: 'viewer'});

    await screen.findByText('Your role in Test Energy is now Viewer.');
    expect(await screen.findByText(SITE_NAME)).toBeOnTheScreen();
    expect(screen.queryByText('invitee@example.test', {includeHiddenElements: true})).toBeNull();
    expect(listStoredValues().join()).not.toContain('invitee@example.test');
  });

  it('clears the organisation from the phone of a removed member', async () => {
    const {context, manager, user, listStoredValues} = await setUp();

    await runCommand(context, manager, 'removeMember', {userId: user.userId});

    expect(await screen.findByText('Ask your administrator for an invite')).toBeOnTheScreen();
    expect(listStoredValues().join()).not.toMatch(/Mill Lane|Test Energy/);
  });

  it('clears it on reconnection when they were removed while offline', async () => {
    const {app, context, manager, user, listStoredValues} = await setUp();
    await app.setOnline(false);
    await runCommand(context, manager, 'removeMember', {userId: user.userId});

    await app.setOnline(true);

    expect(await screen.findByText('Ask your administrator for an invite')).toBeOnTheScreen();
    expect(listStoredValues().join()).not.toMatch(/Mill Lane|Test Energy/);
  });
});

describe('several organisations', () => {
  it('shows the sites and the role of the chosen one only', async () => {
    const {context, user} = await setUp();

    await joinSecondOrganisation(context, user);

    expect(screen.queryByText(SITE_NAME)).toBeNull();
    await openSettings();
    expect(await screen.findByText('Your role: Viewer')).toBeOnTheScreen();
    expect(screen.queryByText('Members')).toBeNull();
  });

  it('remembers the choice, and switches offline to the other’s cache', async () => {
    const {app, context, user} = await setUp();
    await joinSecondOrganisation(context, user);
    await app.restart(() => app.setOnline(false));
    await screen.findByText('Haldon Ridge');

    await pressButton('Wind Co-op. Switch organisation');
    await chooseOption('Test Energy');

    expect(await screen.findByText(SITE_NAME)).toBeOnTheScreen();
  });
});
