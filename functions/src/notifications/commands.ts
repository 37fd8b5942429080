import * as logger from 'firebase-functions/logger';

import {CommandError} from 'domain/commands/commandError';
import type {notificationCommands} from 'domain/commands/notifications';
import {HOUR_MS} from 'domain/time';
import {requireActiveUser} from 'functions/src/accounts/users';
import type {CommandHandlers} from 'functions/src/commands/handler';
import {sendOrRefuse} from 'functions/src/mail/sendOrRefuse';
import {consumeRateLimit, type RateLimit} from 'functions/src/rateLimit';

import {buildTestMail} from './alertMail';
import {readPreferences} from './collections';

const TEST_ALERT_LIMIT: RateLimit = {
  name: 'testAlert',
  windows: [{maxCount: 10, durationMs: HOUR_MS}],
  message: 'You’ve sent a lot of test alerts.',
};

export const notificationCommandHandlers: CommandHandlers<typeof notificationCommands> = {
  async registerPushToken(context, {token}) {
    // The ID token of a deleted account must not recreate its document.
    const {uid} = await requireActiveUser(context);
    await context.pushService.registerToken(uid, token);
    return null;
  },

  async unregisterPushToken(context, {token}) {
    const {uid} = await requireActiveUser(context);
    await context.pushService.unregisterToken(uid, token);
    return null;
  },

  /** It sends at once and not by a job, so that the caller learns of a refusal. */
  async sendTestAlert(context) {
    const {member} = context;
    await consumeRateLimit(context, TEST_ALERT_LIMIT, member.userId);
    await context.pushService.sendTest(member.userId).catch(error => {
      logger.warn(`The push service did not accept a test alert: ${String(error)}`);
      throw new CommandError('unavailable', 'The test alert couldn’t be sent. Try again in a moment.');
    });
    const isEmailed = (await readPreferences(context.firestore, member.userId)).minEmailSeverity !== null;
    if (isEmailed) {
      const refusal = 'The notification was sent, but the e-mail couldn’t be. Try again in a moment.';
      await sendOrRefuse(context.mailer, buildTestMail(member), refusal);
    }
    return {isEmailed};
  },
};
