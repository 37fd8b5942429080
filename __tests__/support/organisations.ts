import {randomUUID} from 'node:crypto';

import type {Member, Organisation, Role} from 'domain/members/types';
import {getMemberCollection, getOrganisationRef} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';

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
  const member: Member = {
    id: userId,
    orgId: organisation.id,
    userId,
    organisationName: organisation.name,
    email,
    displayName: DISPLAY_NAMES[role],
    role,
    tourDone: true,
    joinedAt: context.clock.now(),
    ...overrides,
  };
  await getMemberCollection(context.firestore, organisation.id).doc(userId).set(member);
  return member;
}

/** Creates an organisation with one member of each role. */
export async function createTestOrganisation(context: ServerContext, name = 'Test Energy') {
  const organisation: Organisation = {id: randomUUID(), name, createdAt: context.clock.now()};
  const [manager, engineer, viewer] = await Promise.all([
    createTestMember(context, organisation, 'manager'),
    createTestMember(context, organisation, 'engineer'),
    createTestMember(context, organisation, 'viewer'),
    getOrganisationRef(context.firestore, organisation.id).set(organisation),
  ]);
  return {orgId: organisation.id, organisation, manager, engineer, viewer};
}
