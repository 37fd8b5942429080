import * as logger from 'firebase-functions/logger';

import {CommandError} from 'domain/commands/commandError';

import type {Mailer, MailMessage} from './mailer';

/** Sends an e-mail that the caller of a command is waiting for, and tells them `userMessage` if SMTP fails. */
export async function sendOrRefuse(mailer: Mailer, message: MailMessage, userMessage: string): Promise<void> {
  try {
    await mailer.send(message);
  } catch (error) {
    logger.warn(`The SMTP server did not accept a message: ${String(error)}`);
    throw new CommandError('unavailable', userMessage);
  }
}
