import {randomUUID} from 'node:crypto';

import {createMember} from 'domain/members/createMember';
import type {Member, Organisation, Role} from 'domain/members/types';
import {getMemberCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {createOrganisation} from 'functions/src/members/createOrganisation';

export const TEST_PASSWORD = 'correct-horse-battery';

const DISPLAY_NAMES = {manager: 'Maya Manager', engineer: 'Eli Engineer', viewer: 'Vera Viewer'};

/** Creates an account with `TEST_PASSWORD` that belongs to no organisation. */
export async function createTestUser(
  {auth}: ServerContext,
  email = `${randomUUID().slice(0, 8)}@example.test`,
) {
  const {uid} = await auth.createUser({email, password: TEST_PASSWORD, emailVerified: true});
  return {userId: uid, email};
}

/** Creates an account too, unless `overrides.userId` names one. */
export async function createTestMember(
  context: ServerContext,
  organisation: Organisation,
  role: Role,
  overrides: Partial<Member> = {},
) {
  const email = overrides.email ?? `${role}-${randomUUID().slice(0, 8)}@example.test`;
  const userId = overrides.userId ?? (await createTestUser(context, email)).userId;
  const member = createMember(organisation, {
    userId,
    email,
    displayName: DISPLAY_NAMES[role],
    role,
    tourDone: true,
    joinedAt: context.clock.now(),
    ...overrides,
  });
  await getMemberCollection(context.firestore, organisation.id).doc(userId).set(member);
  return member;
}

/** Creates an organisation with one member of each role. */
export async function createTestOrganisation(context: ServerContext, name = 'Test Energy') {
  const organisation = await createOrganisation(context, {name});
  const [manager, engineer, viewer] = await Promise.all([
    createTestMember(context, organisation, 'manager'),
    createTestMember(context, organisation, 'engineer'),
    createTestMember(context, organisation, 'viewer'),
  ]);
  return {orgId: organisation.id, organisation, manager, engineer, viewer};
}
