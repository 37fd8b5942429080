import type {EpochMs} from 'domain/time';

export const ROLES = ['viewer', 'engineer', 'manager'] as const;
export type Role = (typeof ROLES)[number];

export const MANAGER_ROLES: readonly Role[] = ['manager'];
/** The roles that work on sites: they run visits, edit notebooks and handle alerts. */
export const FIELD_ROLES: readonly Role[] = ['engineer', 'manager'];

/** `organisations/{orgId}` */
export interface Organisation {
  id: string;
  name: string;
  createdAt: EpochMs;
}

/** `organisations/{orgId}/members/{userId}` */
export interface Member {
  id: string;
  orgId: string;
  userId: string;
  /** Copied from the organisation, so that one query lists a user's organisations by name. */
  organisationName: string;
  email: string;
  displayName: string;
  role: Role;
  tourDone: boolean;
  joinedAt: EpochMs;
}

/** `organisations/{orgId}/invitations/{id}`. The id derives from the address, so an address has at most one. */
export interface Invitation {
  id: string;
  orgId: string;
  organisationName: string;
  email: string;
  role: Role;
  /** Null when the operator sent it. */
  inviterName: string | null;
  /** Null until the SMTP server has accepted the e-mail. */
  sentAt: EpochMs | null;
  expiresAt: EpochMs;
}
