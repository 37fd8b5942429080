import type {UserRecord} from 'firebase-admin/auth';

import type {accountCommands} from 'domain/commands/accounts';
import {CommandError} from 'domain/commands/commandError';
import type {CommandHandlers} from 'functions/src/commands/handler';
import type {ServerContext} from 'functions/src/context';
import {isLastManager} from 'functions/src/members/queries';

import {deleteAccount} from './deleteAccount';
import {consumeSignInCode, sendSignInCode} from './signInCodes';
import {ignoreMissingUser, requireActiveUser} from './users';

/** Returns the account of someone who has just proved that `email` is theirs, creating it if need be. */
async function getVerifiedUser(context: ServerContext, email: string): Promise<UserRecord> {
  const user = await context.auth.getUserByEmail(email).catch(ignoreMissingUser);
  if (user?.disabled) {
    throw new CommandError('failed-precondition', 'This account has been disabled. Ask your administrator.');
  }
  if (user?.emailVerified) {
    return user;
  }
  if (user !== null) {
    // Anyone can register an address, and their ID token outlasts revocation. Only a new user id excludes them.
    await deleteAccount(context, user.uid);
  }
  return context.auth.createUser({email, emailVerified: true});
}

export const accountCommandHandlers: CommandHandlers<typeof accountCommands> = {
  async requestSignInCode(context, {email}) {
    await sendSignInCode(context, email);
    return null;
  },

  async redeemSignInCode(context, {email, code, newPassword}) {
    await consumeSignInCode(context, email, code);
    const {uid} = await getVerifiedUser(context, email);
    if (newPassword !== null) {
      await context.auth.updateUser(uid, {password: newPassword});
    }
    return {customToken: await context.auth.createCustomToken(uid)};
  },

  async deleteAccount(context) {
    const {uid} = await requireActiveUser(context);
    await deleteAccount(context, uid, async (transaction, member) => {
      if (await isLastManager(context.firestore, transaction, member)) {
        throw new CommandError(
          'failed-precondition',
          `You’re the only manager of ${member.organisationName}. Make someone else a manager first.`,
        );
      }
    });
    return null;
  },
};
