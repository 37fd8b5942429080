import {HOUR_MS} from 'domain/time';
import {getMembershipQuery} from 'functions/src/members/queries';
import {runCommand} from '__tests__/support/commands';
import {createTestMember, createTestOrganisation} from '__tests__/support/organisations';
import {createTestServer} from '__tests__/support/testServer';

async function setUp() {
  const server = await createTestServer();
  const {firestore} = server.context;
  return {
    ...server,
    ...(await createTestOrganisation(server.context)),
    writeDocument: (path, data = {}) => firestore.doc(path).set(data),
    hasDocument: async path => (await firestore.doc(path).get()).exists,
    countMemberships: async userId => (await getMembershipQuery(firestore, userId).get()).size,
  };
}

it('removes the account and its memberships at once', async () => {
  const {context, engineer, countMemberships} = await setUp();
  const {organisation} = await createTestOrganisation(context, 'Other Energy');
  await createTestMember(context, organisation, 'manager', {userId: engineer.userId});

  await runCommand(context, engineer, 'deleteAccount', {});

  expect(await countMemberships(engineer.userId)).toBe(0);
  await expect(context.auth.getUser(engineer.userId)).rejects.toMatchObject({code: 'auth/user-not-found'});
});

it('removes preferences, notifications and route points, and keeps the service history', async () => {
  const {context, orgId, engineer, manager, runDueTasks, writeDocument, hasDocument} = await setUp();
  const visitPath = `organisations/${orgId}/visits/own`;
  const formerVisitPath = 'organisations/former/visits/own';
  const otherVisitPath = `organisations/${orgId}/visits/other`;
  const removedPaths = [
    `users/${engineer.userId}`,
    `users/${engineer.userId}/notifications/1`,
    `${visitPath}/routePoints/1`,
    `${formerVisitPath}/routePoints/1`,
  ];
  const keptPaths = [
    `${visitPath}/logEntries/1`,
    `${otherVisitPath}/routePoints/1`,
    `users/${manager.userId}`,
  ];
  await Promise.all([
    writeDocument(visitPath, {userId: engineer.userId}),
    writeDocument(formerVisitPath, {userId: engineer.userId}),
    writeDocument(otherVisitPath, {userId: manager.userId}),
    ...[...removedPaths, ...keptPaths].map(path => writeDocument(path)),
  ]);

  await runCommand(context, engineer, 'deleteAccount', {});
  await runDueTasks();

  expect(await Promise.all(removedPaths.map(hasDocument))).not.toContain(true);
  expect(await Promise.all([visitPath, ...keptPaths].map(hasDocument))).not.toContain(false);
});

it('removes preferences that another phone writes before its ID token expires', async () => {
  const {context, clock, viewer, runDueTasks, writeDocument, hasDocument} = await setUp();
  await runCommand(context, viewer, 'deleteAccount', {});
  await runDueTasks();
  await writeDocument(`users/${viewer.userId}`);

  clock.advance(2 * HOUR_MS);
  await runDueTasks();

  expect(await hasDocument(`users/${viewer.userId}`)).toBe(false);
});

it('refuses the last manager, names the organisation and removes nothing', async () => {
  const {context, manager, runDueTasks, countMemberships} = await setUp();

  await expect(runCommand(context, manager, 'deleteAccount', {})).rejects.toMatchObject({
    code: 'failed-precondition',
    message: expect.stringContaining('Test Energy'),
  });
  await runDueTasks();

  expect(await countMemberships(manager.userId)).toBe(1);
  await expect(context.auth.getUser(manager.userId)).resolves.toBeDefined();
});

it('refuses a session from before a revocation', async () => {
  const {context, viewer} = await setUp();
  await context.auth.revokeRefreshTokens(viewer.userId);

  const deletion = runCommand(context, viewer, 'deleteAccount', {}, {account: {authTimeSec: 0}});

  await expect(deletion).rejects.toMatchObject({code: 'unauthenticated'});
});
