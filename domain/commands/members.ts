import {object, string} from 'yup';

import {emailSchema} from 'domain/accounts/schemas';
import {MANAGER_ROLES, ROLES} from 'domain/members/types';

import {defineCommand, documentIdSchema} from './definition';

const roleSchema = string().required('Choose a role.').oneOf(ROLES, 'Choose a role.');
const invitationReferenceSchema = object({invitationId: documentIdSchema});

export const memberCommands = {
  inviteMember: defineCommand()(MANAGER_ROLES, object({email: emailSchema, role: roleSchema})),
  resendInvitation: defineCommand()(MANAGER_ROLES, invitationReferenceSchema),
  revokeInvitation: defineCommand()(MANAGER_ROLES, invitationReferenceSchema),
  claimInvitations: defineCommand<{claimedCount: number}>()('signedIn', object({})),
  changeMemberRole: defineCommand()(MANAGER_ROLES, object({userId: documentIdSchema, role: roleSchema})),
  removeMember: defineCommand()(MANAGER_ROLES, object({userId: documentIdSchema})),
};
