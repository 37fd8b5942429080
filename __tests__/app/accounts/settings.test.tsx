import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {signInWithCustomToken, signInWithEmailAndPassword} from 'firebase/auth';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {resetAppServer} from '__tests__/support/appServer';
import {chooseOption, fillField, pressButton} from '__tests__/support/interactions';
import {createTestMember, createTestOrganisation, TEST_PASSWORD} from '__tests__/support/organisations';
import {renderApp} from '__tests__/support/renderApp';
import {readSignInCode} from '__tests__/support/signInCodes';
import {getMemberCollection} from 'functions/src/collections';

import {openSettings, refuseMail} from './screenActions';

async function setUp(role) {
  const server = await resetAppServer();
  const team = await createTestOrganisation(server.context);
  const app = await renderApp(server, {user: team[role]});
  await openSettings();
  const readMember = async ({userId}) =>
    (await getMemberCollection(server.context.firestore, team.orgId).doc(userId).get()).data();
  return {server, ...team, app, readMember};
}

describe('the account', () => {
  it('changes the name', async () => {
    const {viewer, readMember} = await setUp('viewer');
    await pressButton(/Change name/);
    await fillField('Name', '  Vera Novak ');

    await pressButton('Save');

    await screen.findByText('Vera Novak');
    await waitFor(async () => expect((await readMember(viewer)).displayName).toBe('Vera Novak'));
  });

  it('changes the password only with the current one', async () => {
    const {app, viewer} = await setUp('viewer');
    await pressButton('Change password');
    await fillField('Current password', 'wrong-password');
    await fillField('New password', 'a-new-password');
    await pressButton('Save password');
    await screen.findByText('That isn’t your current password.');

    await fillField('Current password', TEST_PASSWORD);
    await pressButton('Save password');

    await screen.findByText('Password changed');
    await expect(
      signInWithEmailAndPassword(app.backend.auth, viewer.email, 'a-new-password'),
    ).resolves.toBeDefined();
  });

  it('sets a password with a code, and stays signed in', async () => {
    const server = await resetAppServer();
    const {organisation} = await createTestOrganisation(server.context);
    const {uid: userId, email} = await server.context.auth.createUser({
      email: 'sam@example.test',
      emailVerified: true,
    });
    await createTestMember(server.context, organisation, 'viewer', {userId, email});
    const app = await renderApp(server);
    await signInWithCustomToken(app.backend.auth, await server.context.auth.createCustomToken(userId));
    await openSettings();
    await pressButton('Set a password');
    await pressButton('E-mail me a code');
    await fillField('New password', 'a-new-password');
    await fillField('6-digit code', readSignInCode(await server.listMails()));

    await pressButton('Save password');

    expect(await screen.findByRole('button', {name: 'Change password'})).toBeOnTheScreen();
  });

  it('is deleted with its unsent work', async () => {
    const {app, engineer, readMember} = await setUp('engineer');
    app.device.storage.set(`queue/${engineer.userId}/example`, 'unsent');
    await pressButton('Delete my account');

    await pressButton('Delete account');

    await screen.findByRole('button', {name: 'Sign in'});
    expect(await readMember(engineer)).toBeUndefined();
    await waitFor(() => expect(app.device.storage.getAllKeys()).toEqual([]));
  });

  it('is kept for the only manager, who is told why', async () => {
    await setUp('manager');
    await pressButton('Delete my account');

    await pressButton('Delete account');

    expect(await screen.findByText(/You’re the only manager of Test Energy/)).toBeOnTheScreen();
  });
});

describe('the tour', () => {
  it('turns to the next card on a swipe', async () => {
    await setUp('viewer');
    await pressButton('Replay the tour');
    fireEvent(await screen.findByTestId('tour-pager'), 'layout', {nativeEvent: {layout: {width: 390}}});

    await act(async () =>
      fireGestureHandler(getByGestureTestId('tour-swipe'), [{translationX: 0}, {translationX: -200}]),
    );

    expect(await screen.findByText('Know when output slips')).toBeOnTheScreen();
  });

  it('can be skipped offline, and records that on reconnection', async () => {
    const {server, app, orgId, viewer, readMember} = await setUp('viewer');
    await getMemberCollection(server.context.firestore, orgId).doc(viewer.userId).update({tourDone: false});
    await screen.findByText('Every site at a glance');
    await app.setOnline(false);

    await pressButton('Skip');
    await screen.findByRole('tab', {name: 'Settings'});
    await app.setOnline(true);

    await waitFor(async () => expect((await readMember(viewer)).tourDone).toBe(true));
  });
});

describe('Members', () => {
  async function openMembers() {
    const fixture = await setUp('manager');
    await pressButton(/^Members/);
    return fixture;
  }

  it('invites, resends and revokes', async () => {
    const {server} = await openMembers();
    await pressButton('Invite someone');
    await fillField('E-mail', 'sam@example.test');
    await chooseOption('Engineer');
    await pressButton('Send invitation');

    await pressButton('sam@example.test, Engineer · Expires in 14 days');
    await pressButton('Resend invitation');
    await screen.findByText('Invitation sent again');
    await pressButton(/^sam@example.test/);
    await pressButton('Revoke invitation');

    await waitFor(() => expect(screen.queryByText('sam@example.test')).not.toBeOnTheScreen());
    expect(await server.listMails()).toHaveLength(2);
  });

  it('shows an SMTP refusal, and sends at the next try', async () => {
    const {server} = await openMembers();
    const acceptMail = await refuseMail(server);
    await pressButton('Invite someone');
    await fillField('E-mail', 'sam@example.test');
    await pressButton('Send invitation');
    await screen.findByText(/The invitation couldn’t be e-mailed/);

    await acceptMail();
    await pressButton('Send invitation');

    await screen.findByText('Invitation sent to sam@example.test');
    expect(await server.listMails()).toHaveLength(1);
  });

  it('says under the field that an address is a member’s', async () => {
    const {viewer} = await openMembers();
    await pressButton('Invite someone');
    await fillField('E-mail', viewer.email);

    await pressButton('Send invitation');

    expect(await screen.findByText('This person is already a member.')).toBeOnTheScreen();
  });

  it('changes a role', async () => {
    await openMembers();
    await pressButton(/^Vera Viewer, Viewer/);
    await chooseOption('Engineer');

    await pressButton('Change role');

    expect(await screen.findByRole('button', {name: /^Vera Viewer, Engineer/})).toBeOnTheScreen();
  });

  it('removes a member after confirmation', async () => {
    await openMembers();
    await pressButton(/^Vera Viewer/);
    await pressButton('Remove from organisation');

    await pressButton('Remove');

    expect(await screen.findByText('2 members')).toBeOnTheScreen();
  });

  it('offers the only manager no way to leave', async () => {
    await openMembers();

    await pressButton(/^Maya Manager \(you\)/);

    expect(screen.getByText(/You’re the only manager/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Leave organisation'})).toBeNull();
  });
});
