import type {EpochMs} from 'domain/time';

import type {Invitation} from './types';

export const INVITATION_VALIDITY_DAYS = 14;

export function isInvitationExpired({expiresAt}: Invitation, now: EpochMs): boolean {
  return now >= expiresAt;
}
