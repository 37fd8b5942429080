import {getMemberCollection} from 'functions/src/collections';
import {runCommand} from '__tests__/support/commands';
import {createTestMember, createTestOrganisation} from '__tests__/support/organisations';
import {createTestServer} from '__tests__/support/testServer';

async function setUp() {
  const {context} = await createTestServer();
  const team = await createTestOrganisation(context);
  const members = getMemberCollection(context.firestore, team.orgId);
  return {
    context,
    ...team,
    getRole: async ({userId}) => (await members.doc(userId).get()).get('role'),
    countManagers: async () => (await members.where('role', '==', 'manager').get()).size,
  };
}

it('changes a role', async () => {
  const {context, manager, viewer, getRole} = await setUp();

  await runCommand(context, manager, 'changeMemberRole', {userId: viewer.userId, role: 'engineer'});

  expect(await getRole(viewer)).toBe('engineer');
});

it('removes a member and keeps their account', async () => {
  const {context, manager, viewer, getRole} = await setUp();

  await runCommand(context, manager, 'removeMember', {userId: viewer.userId});

  expect(await getRole(viewer)).toBeUndefined();
  await expect(context.auth.getUser(viewer.userId)).resolves.toBeDefined();
});

describe.each(['changeMemberRole', 'removeMember'] as const)('%s', name => {
  const runOnMember = (context, caller, {userId}) =>
    runCommand(context, caller, name, {userId, role: 'viewer'});

  it('refuses a member of another organisation', async () => {
    const {context, manager} = await setUp();
    const {engineer} = await createTestOrganisation(context, 'Other Energy');

    await expect(runOnMember(context, manager, engineer)).rejects.toMatchObject({code: 'not-found'});
  });

  it('refuses the last manager', async () => {
    const {context, manager} = await setUp();

    await expect(runOnMember(context, manager, manager)).rejects.toMatchObject({code: 'failed-precondition'});
  });

  it('leaves one manager when two apply it to each other at once', async () => {
    const {context, organisation, manager, countManagers} = await setUp();
    const secondManager = await createTestMember(context, organisation, 'manager');

    await Promise.allSettled([
      runOnMember(context, manager, secondManager),
      runOnMember(context, secondManager, manager),
    ]);

    expect(await countManagers()).toBe(1);
  });

  it('leaves one manager when one applies it to themself while the other deletes their account', async () => {
    const {context, organisation, manager, countManagers} = await setUp();
    const secondManager = await createTestMember(context, organisation, 'manager');

    await Promise.allSettled([
      runOnMember(context, manager, manager),
      runCommand(context, secondManager, 'deleteAccount', {}),
    ]);

    expect(await countManagers()).toBe(1);
  });
});
