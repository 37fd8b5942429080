import type {Member, Organisation} from './types';

/** Returns the document `organisations/{orgId}/members/{userId}`. */
export function createMember(
  organisation: Pick<Organisation, 'id' | 'name'>,
  {userId, email, displayName, role, tourDone, joinedAt}: Omit<Member, 'id' | 'orgId' | 'organisationName'>,
): Member {
  return {
    id: userId,
    orgId: organisation.id,
    organisationName: organisation.name,
    userId,
    email,
    displayName,
    role,
    tourDone,
    joinedAt,
  };
}
