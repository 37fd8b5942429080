import {screen, waitFor} from '@testing-library/react-native';

import {resetAppServer, type AppServer} from '__tests__/support/appServer';
import {runCommand} from '__tests__/support/commands';
import {fillField, pressButton} from '__tests__/support/interactions';
import {createTestOrganisation, createTestUser, TEST_PASSWORD} from '__tests__/support/organisations';
import {renderApp} from '__tests__/support/renderApp';
import {createWrongCode, readSignInCode} from '__tests__/support/signInCodes';

import {findPortfolio, refuseMail, submitPassword} from './screenActions';

const NO_ORGANISATION_TEXT = 'Ask your administrator for an invite';

let server: AppServer;
let team: Awaited<ReturnType<typeof createTestOrganisation>>;

beforeEach(async () => {
  server = await resetAppServer();
  team = await createTestOrganisation(server.context);
});

async function requestCode(email, buttonName) {
  await fillField('E-mail', email);
  await pressButton(buttonName);
  await screen.findByText('Check your e-mail');
  return readSignInCode(await server.listMails());
}

describe('with a password', () => {
  it('opens Portfolio, whatever the case of the address', async () => {
    await renderApp(server);

    await submitPassword(` ${team.viewer.email.toUpperCase()} `, TEST_PASSWORD);

    expect(await findPortfolio()).toBeOnTheScreen();
  });

  it.each(['a known', 'an unknown'])('gives the same error for %s address', async kind => {
    await renderApp(server);

    await submitPassword(kind === 'a known' ? team.viewer.email : 'nobody@example.test', 'wrong-password');

    expect(await screen.findByText('That e-mail address or password isn’t right.')).toBeOnTheScreen();
  });

  it('says so when Firebase Auth cannot be reached', async () => {
    const app = await renderApp(server);
    app.setAuthReachable(false);

    await submitPassword(team.viewer.email, TEST_PASSWORD);

    expect(await screen.findByText(/The sign-in service can’t be reached/)).toBeOnTheScreen();
  });

  it('resets a forgotten password with a code', async () => {
    await renderApp(server);
    await fillField('6-digit code', await requestCode(team.viewer.email, 'Forgot password?'));
    await fillField('New password', 'a-new-password');

    await pressButton('Save password');

    expect(await findPortfolio()).toBeOnTheScreen();
    expect((await server.context.auth.getUser(team.viewer.userId)).passwordHash).toContain('a-new-password');
  });
});

describe('with a code', () => {
  it('accepts the right code after a wrong one', async () => {
    await renderApp(server);
    const code = await requestCode(team.viewer.email, 'E-mail me a code');
    await fillField('6-digit code', createWrongCode(code));
    await pressButton('Continue');
    await screen.findByText(/That code isn’t right/);

    await fillField('6-digit code', code);
    await pressButton('Continue');

    expect(await findPortfolio()).toBeOnTheScreen();
  });

  it('shows an SMTP refusal, and sends at the next try', async () => {
    await renderApp(server);
    const acceptMail = await refuseMail(server);
    await fillField('E-mail', team.viewer.email);
    await pressButton('E-mail me a code');
    await screen.findByText(/The code couldn’t be e-mailed/);

    await acceptMail();

    expect(await requestCode(team.viewer.email, 'E-mail me a code')).toHaveLength(6);
  });

  it('needs no second code when Firebase Auth failed at the first try', async () => {
    const app = await renderApp(server);
    await fillField('6-digit code', await requestCode(team.viewer.email, 'E-mail me a code'));
    app.setAuthReachable(false);
    await pressButton('Continue');
    await screen.findByText(/The sign-in service can’t be reached/);

    app.setAuthReachable(true);
    await pressButton('Continue');

    expect(await findPortfolio()).toBeOnTheScreen();
  });
});

describe('with single sign-on', () => {
  const BUTTON_NAME = 'Continue with Example ID';

  async function renderWithInvitation(providerState = {}) {
    const email = 'sso@example.test';
    await runCommand(server.context, team.manager, 'inviteMember', {email, role: 'viewer'});
    const app = await renderApp(server, {device: {singleSignOnEmail: email}});
    app.device.singleSignOn.state.setState(providerState);
    return app;
  }

  it('has no button when no provider is configured', async () => {
    await renderApp(server);
    await screen.findByRole('button', {name: 'Sign in'});

    expect(screen.queryByRole('button', {name: BUTTON_NAME})).toBeNull();
  });

  it('claims an invitation and opens the tour', async () => {
    await renderWithInvitation();

    await pressButton(BUTTON_NAME);

    expect(await screen.findByText('Every site at a glance')).toBeOnTheScreen();
  });

  it('claims nothing for an address that the provider has not verified', async () => {
    await renderWithInvitation({isEmailVerified: false});

    await pressButton(BUTTON_NAME);

    expect(await screen.findByText(/Your e-mail address isn’t confirmed/)).toBeOnTheScreen();
  });

  it('reports a failure, and no error when the user then cancels', async () => {
    const {device} = await renderWithInvitation({outcome: 'fail'});
    await pressButton(BUTTON_NAME);
    await screen.findByText('Example ID didn’t sign you in. Try again.');

    device.singleSignOn.state.setState({outcome: 'cancel'});
    await pressButton(BUTTON_NAME);

    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
    await screen.findByRole('button', {name: BUTTON_NAME, busy: false});
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('with no organisation', () => {
  it('asks for an invitation, and joins once there is one', async () => {
    const user = await createTestUser(server.context);
    await renderApp(server, {user});
    await screen.findByText(NO_ORGANISATION_TEXT);
    await runCommand(server.context, team.manager, 'inviteMember', {email: user.email, role: 'viewer'});

    await pressButton('Check again');

    expect(await screen.findByText('Every site at a glance')).toBeOnTheScreen();
  });

  it('does not take an empty offline result for having none', async () => {
    const app = await renderApp(server, {user: team.viewer});
    await findPortfolio();

    await app.restart(async () => {
      app.device.storage.getAllKeys().forEach(key => app.device.storage.remove(key));
      await app.setOnline(false);
    });

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.queryByText(NO_ORGANISATION_TEXT)).toBeNull();
  });
});
