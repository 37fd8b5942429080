import {formatCount} from 'domain/format/numbers';
import {isInvitationExpired} from 'domain/members/invitations';
import {ROLE_LABELS} from 'domain/members/roles';
import {ROLES, type Invitation, type Member} from 'domain/members/types';
import {DAY_MS, type EpochMs} from 'domain/time';

/** Managers first, then engineers and viewers, each by name. */
export function sortMembers(members: Member[]): Member[] {
  return [...members].sort(
    (a, b) => ROLES.indexOf(b.role) - ROLES.indexOf(a.role) || a.displayName.localeCompare(b.displayName),
  );
}

export function sortInvitations(invitations: Invitation[]): Invitation[] {
  return [...invitations].sort((a, b) => a.email.localeCompare(b.email));
}

export function isOnlyManager(member: Member, members: Member[]): boolean {
  return member.role === 'manager' && members.filter(({role}) => role === 'manager').length === 1;
}

export interface InvitationStatus {
  text: string;
  tone: 'neutral' | 'warning' | 'fault';
}

export function describeInvitation(invitation: Invitation, now: EpochMs): InvitationStatus {
  const role = ROLE_LABELS[invitation.role];
  if (isInvitationExpired(invitation, now)) {
    return {text: `${role} · Expired`, tone: 'warning'};
  }
  if (invitation.sentAt === null) {
    return {text: `${role} · E-mail not sent`, tone: 'fault'};
  }
  const dayCount = Math.round((invitation.expiresAt - now) / DAY_MS);
  return {
    text: `${role} · Expires ${dayCount === 0 ? 'within a day' : `in ${formatCount(dayCount, 'day')}`}`,
    tone: 'neutral',
  };
}
