import {object} from 'yup';

import {emailSchema, newPasswordSchema, signInCodeSchema} from 'domain/accounts/schemas';

import {defineCommand} from './definition';

export const accountCommands = {
  requestSignInCode: defineCommand()('public', object({email: emailSchema})),
  /** With `newPassword` it also sets or resets the password, which ends the account's other sessions. */
  redeemSignInCode: defineCommand<{customToken: string}>()(
    'public',
    signInCodeSchema.shape({newPassword: newPasswordSchema.nullable().default(null)}),
  ),
  deleteAccount: defineCommand()('signedIn', object({})),
};
