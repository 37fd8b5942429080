import type {DocumentReference, Transaction} from 'firebase-admin/firestore';

import {CommandError} from 'domain/commands/commandError';
import type {memberCommands} from 'domain/commands/members';
import type {Invitation, Member} from 'domain/members/types';
import {DAY_MS} from 'domain/time';
import {getMemberCollection} from 'functions/src/collections';
import type {CommandHandlers, MemberCommandContext} from 'functions/src/commands/handler';
import {consumeRateLimit, type RateLimit} from 'functions/src/rateLimit';

import {claimInvitations} from './claimInvitations';
import {createInvitation, deliverInvitation} from './invitations';
import {getInvitationCollection, isLastManager} from './queries';

const INVITATIONS_PER_ORGANISATION: RateLimit = {
  name: 'invitationsPerOrganisation',
  windows: [{maxCount: 200, durationMs: DAY_MS}],
  message: 'Your organisation has sent 200 invitations in a day.',
};

async function requireInvitation(
  {firestore, orgId}: MemberCommandContext,
  transaction: Transaction,
  invitationId: string,
): Promise<Invitation> {
  const invitation = (
    await transaction.get(getInvitationCollection(firestore, orgId).doc(invitationId))
  ).data();
  if (invitation === undefined) {
    throw new CommandError('not-found', 'This invitation has already been accepted or revoked.');
  }
  return invitation;
}

/** Stores a fresh invitation for the address and role that `readInvitee` returns, then e-mails it. */
async function sendInvitation(
  context: MemberCommandContext,
  readInvitee: (transaction: Transaction) => Promise<Pick<Invitation, 'email' | 'role'>>,
): Promise<null> {
  const {firestore, clock, orgId, member} = context;
  const invitations = getInvitationCollection(firestore, orgId);
  await consumeRateLimit(context, INVITATIONS_PER_ORGANISATION, orgId);
  const invitationId = await context.runOnce(async transaction => {
    const {email, role} = await readInvitee(transaction);
    const invitation = createInvitation(
      {orgId, organisationName: member.organisationName, inviterName: member.displayName, email, role},
      clock.now(),
    );
    transaction.set(invitations.doc(invitation.id), invitation);
    return invitation.id;
  });
  await deliverInvitation(context, invitations.doc(invitationId));
  return null;
}

/** Applies a change to the member `userId`. It is refused for the last manager unless `remainsManager`. */
function changeMember(
  {firestore, orgId, account, runOnce}: MemberCommandContext,
  {userId, remainsManager}: {userId: string; remainsManager: boolean},
  applyChange: (transaction: Transaction, ref: DocumentReference<Member>) => void,
): Promise<null> {
  const members = getMemberCollection(firestore, orgId);
  return runOnce(async transaction => {
    const [caller, target] = await transaction.getAll(members.doc(account.userId), members.doc(userId));
    // A concurrent command may have demoted the caller since their access was checked.
    if (caller.data()?.role !== 'manager') {
      throw new CommandError('permission-denied', 'You are no longer a manager here.');
    }
    const member = target.data();
    if (member === undefined) {
      throw new CommandError('not-found', 'This person is no longer a member.');
    }
    if (!remainsManager && (await isLastManager(firestore, transaction, member))) {
      throw new CommandError(
        'failed-precondition',
        'An organisation needs a manager. Make someone else a manager first.',
      );
    }
    applyChange(transaction, target.ref);
    return null;
  });
}

export const memberCommandHandlers: CommandHandlers<typeof memberCommands> = {
  inviteMember: (context, invitee) =>
    sendInvitation(context, async transaction => {
      const members = getMemberCollection(context.firestore, context.orgId);
      if (!(await transaction.get(members.where('email', '==', invitee.email).limit(1))).empty) {
        throw new CommandError('already-exists', 'This person is already a member.', 'email');
      }
      return invitee;
    }),

  resendInvitation: (context, {invitationId}) =>
    sendInvitation(context, transaction => requireInvitation(context, transaction, invitationId)),

  revokeInvitation: (context, {invitationId}) =>
    context.runOnce(async transaction => {
      await requireInvitation(context, transaction, invitationId);
      transaction.delete(getInvitationCollection(context.firestore, context.orgId).doc(invitationId));
      return null;
    }),

  claimInvitations: async context => ({claimedCount: await claimInvitations(context)}),

  changeMemberRole: (context, {userId, role}) =>
    changeMember(context, {userId, remainsManager: role === 'manager'}, (transaction, ref) =>
      transaction.update(ref, {role}),
    ),

  removeMember: (context, {userId}) =>
    changeMember(context, {userId, remainsManager: false}, (transaction, ref) => transaction.delete(ref)),
};
