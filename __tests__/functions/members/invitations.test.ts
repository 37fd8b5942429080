import {DAY_MS} from 'domain/time';
import {getInvitationCollection, getMembershipQuery} from 'functions/src/members/queries';
import {runCommand} from '__tests__/support/commands';
import {createTestOrganisation, createTestUser} from '__tests__/support/organisations';
import {createTestServer} from '__tests__/support/testServer';

const EMAIL = 'sam.jones@example.test';

async function setUp(organisationName?: string) {
  const server = await createTestServer();
  const {context} = server;
  const team = await createTestOrganisation(context, organisationName);
  const invitee = await createTestUser(context, EMAIL);
  const listDocuments = async query => (await query.get()).docs.map(doc => doc.data());
  const listInvitations = () => listDocuments(getInvitationCollection(context.firestore, team.orgId));
  return {
    ...server,
    ...team,
    invitee,
    listInvitations,
    listMemberships: (user = invitee) => listDocuments(getMembershipQuery(context.firestore, user.userId)),
    invite: (input = {}, options = {}) =>
      runCommand(context, team.manager, 'inviteMember', {email: EMAIL, role: 'engineer', ...input}, options),
    runOnInvitation: async name =>
      runCommand(context, team.manager, name, {invitationId: (await listInvitations())[0].id}),
    claim: async (user = invitee, account = {}) =>
      (await runCommand(context, user, 'claimInvitations', {}, {account})).claimedCount,
  };
}

describe('inviting', () => {
  it('e-mails the inviter, the organisation and the role', async () => {
    const {invite, inbox} = await setUp();

    await invite();

    expect(inbox.mails).toMatchObject([
      {to: [EMAIL], text: expect.stringMatching(/Maya Manager has invited you to Test Energy.*Engineer/s)},
    ]);
  });

  it('links to the app’s download address', async () => {
    const {invite, inbox, context} = await setUp();
    context.appDownloadUrl = 'https://example.test/app';

    await invite();

    expect(inbox.mails[0].text).toContain('Get the app: https://example.test/app');
  });

  it('names the inviter as the source of the app when no download address is set', async () => {
    const {invite, inbox, context} = await setUp();
    context.appDownloadUrl = null;

    await invite();

    expect(inbox.mails[0].text).toContain('ask Maya Manager where to get it');
  });

  it('keeps the organisation’s name as text in the e-mail', async () => {
    const {invite, inbox} = await setUp('<b>Sun & Wind</b>');

    await invite();

    expect(inbox.mails[0].html).toContain('&lt;b&gt;Sun &amp; Wind');
    expect(inbox.mails[0].html).not.toContain('<b>');
  });

  it('sends one e-mail for a repeated command', async () => {
    const {invite, inbox} = await setUp();

    await invite({}, {commandId: 'repeated'});
    await invite({}, {commandId: 'repeated'});

    expect(inbox.mails).toHaveLength(1);
  });

  it('replaces an earlier invitation to the address', async () => {
    const {invite, listInvitations} = await setUp();
    await invite();

    await invite({email: EMAIL.toUpperCase(), role: 'viewer'});

    expect(await listInvitations()).toMatchObject([{email: EMAIL, role: 'viewer'}]);
  });

  it('refuses the address of a member', async () => {
    const {invite, viewer} = await setUp();

    await expect(invite({email: viewer.email})).rejects.toMatchObject({
      code: 'already-exists',
      field: 'email',
    });
  });

  it('refuses an unknown role', async () => {
    const {invite} = await setUp();

    await expect(invite({role: 'owner'})).rejects.toMatchObject({code: 'invalid-argument', field: 'role'});
  });

  it('reports an SMTP refusal, and sends when the same command is repeated', async () => {
    const {invite, inbox, clock, listInvitations} = await setUp();
    inbox.isRefusing = true;
    await expect(invite({}, {commandId: 'repeated'})).rejects.toMatchObject({code: 'unavailable'});
    expect(await listInvitations()).toMatchObject([{sentAt: null}]);

    inbox.isRefusing = false;
    await invite({}, {commandId: 'repeated'});

    expect(inbox.mails).toHaveLength(1);
    expect(await listInvitations()).toMatchObject([{sentAt: clock.now()}]);
  });
});

describe('claiming', () => {
  it('makes a member with the invited role, and uses the invitation up', async () => {
    const {invite, claim, orgId, listMemberships, listInvitations} = await setUp();
    await invite();

    expect(await claim()).toBe(1);

    expect(await listMemberships()).toMatchObject([
      {orgId, role: 'engineer', displayName: 'Sam Jones', tourDone: false},
    ]);
    expect(await listInvitations()).toEqual([]);
  });

  it('carries the name and tourDone over to a second organisation', async () => {
    const {context, invite, claim, orgId, listMemberships} = await setUp();
    const {viewer} = await createTestOrganisation(context, 'Other Energy');
    await invite({email: viewer.email});

    await claim(viewer);

    expect(await listMemberships(viewer)).toContainEqual(
      expect.objectContaining({orgId, role: 'engineer', displayName: viewer.displayName, tourDone: true}),
    );
  });

  it('ignores an invitation to another address', async () => {
    const {invite, claim} = await setUp();
    await invite({email: 'other@example.test'});

    expect(await claim()).toBe(0);
  });

  it('ignores a token whose address is not verified', async () => {
    const {invite, claim, invitee} = await setUp();
    await invite();

    expect(await claim(invitee, {isEmailVerified: false})).toBe(0);
  });

  it('ignores a token whose address the account no longer has', async () => {
    const {context, invite, claim, invitee} = await setUp();
    await invite();
    await context.auth.updateUser(invitee.userId, {email: 'changed@example.test', emailVerified: true});

    expect(await claim()).toBe(0);
  });

  it('refuses the token of a deleted account', async () => {
    const {context, invite, claim, invitee} = await setUp();
    await invite();
    await context.auth.deleteUser(invitee.userId);

    await expect(claim()).rejects.toMatchObject({code: 'unauthenticated'});
  });

  it.each([
    {elapsedMs: 14 * DAY_MS - 1, expectedCount: 1},
    {elapsedMs: 14 * DAY_MS, expectedCount: 0},
  ])('claims $expectedCount after $elapsedMs ms', async ({elapsedMs, expectedCount}) => {
    const {invite, claim, clock} = await setUp();
    await invite();
    clock.advance(elapsedMs);

    expect(await claim()).toBe(expectedCount);
  });

  it('works again after an expired invitation is resent', async () => {
    const {invite, claim, clock, inbox, runOnInvitation} = await setUp();
    await invite();
    clock.advance(15 * DAY_MS);

    await runOnInvitation('resendInvitation');

    expect(inbox.mails).toHaveLength(2);
    expect(await claim()).toBe(1);
  });

  it('finds nothing after a revocation', async () => {
    const {invite, claim, runOnInvitation} = await setUp();
    await invite();

    await runOnInvitation('revokeInvitation');

    expect(await claim()).toBe(0);
  });
});
