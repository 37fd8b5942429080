import type {Page} from 'playwright-core';

import {runManagerCommand} from 'dev/demo/runCommand';
import {
  DEMO_ENGINEER,
  DEMO_MANAGER,
  DEMO_ORGANISATION,
  DEMO_VIEWER,
  EMPTY_MANAGER,
  EMPTY_ORGANISATION,
} from 'dev/demo/testLogins';
import {createMember} from 'domain/members/createMember';
import {getMemberCollection} from 'functions/src/collections';
import {hashText} from 'functions/src/hashText';
import {getInvitationCollection} from 'functions/src/members/queries';

import {pressButton} from '../navigation';
import type {Scenario} from '../scenario';

function openSettings(page: Page): Promise<void> {
  return page.getByRole('tab', {name: 'Settings'}).click();
}

async function openMembers(page: Page): Promise<void> {
  await openSettings(page);
  await pressButton(page, 'Members');
  await page.getByText('(you)').waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'email-code',
    login: null,
    async run({page, capture, setOnline}) {
      await page.getByLabel('E-mail', {exact: true}).fill(DEMO_VIEWER.email);
      await pressButton(page, 'E-mail me a code');
      await page.getByLabel('6-digit code').fill('1234');
      await capture('email-code--default');
      await pressButton(page, 'Continue');
      await page.getByText('Enter the 6 digits').waitFor();
      await capture('email-code--invalid');

      await pressButton(page, 'Back');
      await pressButton(page, 'Forgot password?');
      await page.getByLabel('New password').waitFor();
      await capture('email-code--reset-password');

      await pressButton(page, 'Back');
      await setOnline(false);
      await capture('sign-in--offline');
    },
  },
  {
    name: 'session',
    login: DEMO_VIEWER,
    expectedConsolePattern: /status of 40[01]/,
    async run({page, capture, services, runOnPhone, setOnline, restartApp}) {
      const setAuthReachable = async (isReachable: boolean): Promise<void> => {
        await setOnline(false);
        await runOnPhone((phone, value) => phone.setAuthReachable(value), isReachable);
        await setOnline(true);
      };
      await page.getByRole('tab', {name: 'Settings'}).waitFor();
      await setAuthReachable(false);
      await page.getByText('Read-only for now').waitFor();
      await capture('portfolio--auth-unreachable');
      await setAuthReachable(true);

      await runManagerCommand(services, DEMO_ORGANISATION.id, 'removeMember', {userId: DEMO_VIEWER.userId});
      await page.getByText('Ask your administrator for an invite').waitFor();
      await restartApp();
      await page.getByText('Ask your administrator for an invite').waitFor();
      await capture('no-organisation--default');

      await services.context.auth.updateUser(DEMO_VIEWER.userId, {disabled: true});
      await restartApp();
      await page.getByText('Your session has ended').waitFor();
      await capture('sign-in--session-ended');
    },
  },
  {
    name: 'tour',
    login: null,
    async run({page, capture, services, runOnPhone}) {
      const email = 'amara.okafor@example.test';
      await runManagerCommand(services, DEMO_ORGANISATION.id, 'inviteMember', {email, role: 'viewer'});
      await runOnPhone(({device}, value) => device.singleSignOn?.state.setState({email: value}), email);
      await pressButton(page, 'Continue with');
      await page.getByText('Every site at a glance').waitFor();
      await capture('tour--portfolio');
      for (const topic of ['alerts', 'visits', 'notebooks', 'reports']) {
        await page.mouse.move(280, 300);
        await page.mouse.down();
        await page.mouse.move(40, 300, {steps: 8});
        await page.mouse.up();
        await page.getByLabel(`${topic}, card`).waitFor();
        await capture(`tour--${topic}`);
      }

      await pressButton(page, 'Get started');
      await openSettings(page);
      await capture('settings--viewer');
      await pressButton(page, 'Set a password');
      await capture('password--set');
    },
  },
  {
    name: 'settings',
    login: DEMO_MANAGER,
    async run({page, capture, services: {context}, restartApp}) {
      await getMemberCollection(context.firestore, EMPTY_ORGANISATION.id)
        .doc(DEMO_MANAGER.userId)
        .set(
          createMember(EMPTY_ORGANISATION, {
            ...DEMO_MANAGER,
            role: 'engineer',
            tourDone: true,
            joinedAt: context.clock.now(),
          }),
        );
      await restartApp();
      await page.getByRole('button', {name: /Switch organisation/}).waitFor();
      await capture('portfolio--several-organisations');
      await openSettings(page);
      await page.getByText('Your role').waitFor();
      await capture('settings--default');

      const sheets = {
        'switch-organisation': DEMO_ORGANISATION.name,
        name: DEMO_MANAGER.displayName,
        'delete-account': 'Delete my account',
      };
      for (const [state, buttonName] of Object.entries(sheets)) {
        await pressButton(page, buttonName);
        await capture(`settings--${state}`);
        await pressButton(page, 'Close');
      }

      await pressButton(page, 'Change password');
      await page.getByLabel('Current password').waitFor();
      await capture('password--change');
    },
  },
  {
    name: 'members',
    login: DEMO_MANAGER,
    expectedConsolePattern: /status of 409/,
    async run({page, capture, services, setOnline}) {
      const {firestore, clock} = services.context;
      const invitees = [
        {email: 'amara.okafor@example.test', role: 'engineer', change: {sentAt: clock.now()}},
        {email: 'finance@example.test', role: 'viewer', change: {expiresAt: clock.now()}},
        {email: 'tom.reid@example.test', role: 'manager', change: {sentAt: null}},
      ] as const;
      for (const {email, role, change} of invitees) {
        await runManagerCommand(services, DEMO_ORGANISATION.id, 'inviteMember', {email, role});
        await getInvitationCollection(firestore, DEMO_ORGANISATION.id).doc(hashText(email)).update(change);
      }
      await openMembers(page);
      await page.getByText('E-mail not sent').waitFor();
      await capture('members--default');

      await pressButton(page, 'finance@');
      await capture('members--invitation');
      await pressButton(page, 'Close');
      await pressButton(page, DEMO_ENGINEER.displayName);
      await capture('members--change-role');
      await pressButton(page, 'Remove from organisation');
      await capture('members--remove');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Close');

      await setOnline(false);
      await capture('members--offline');
      await setOnline(true);

      await pressButton(page, 'Invite someone');
      await page.getByLabel('E-mail', {exact: true}).fill(DEMO_VIEWER.email);
      await capture('invite-member--default');
      await pressButton(page, 'Send invitation');
      await page.getByText('already a member').waitFor();
      await capture('invite-member--refused');
    },
  },
  {
    name: 'members-alone',
    login: EMPTY_MANAGER,
    async run({page, capture}) {
      await openMembers(page);
      await page.getByText('Bring your team in').waitFor();
      await capture('members--empty');
      await pressButton(page, EMPTY_MANAGER.displayName);
      await capture('members--only-manager');
    },
  },
];
