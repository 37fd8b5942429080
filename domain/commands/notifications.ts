import {object, string} from 'yup';

import {ROLES} from 'domain/members/types';

import {defineCommand} from './definition';

const MAX_PUSH_TOKEN_LENGTH = 4096;

const pushTokenSchema = object({token: string().required().max(MAX_PUSH_TOKEN_LENGTH)});

export const notificationCommands = {
  registerPushToken: defineCommand()('signedIn', pushTokenSchema),
  unregisterPushToken: defineCommand()('signedIn', pushTokenSchema),
  /** Sends the caller a push, and an e-mail if they get alerts that way. */
  sendTestAlert: defineCommand<{isEmailed: boolean}>()(ROLES, object({})),
};
