import type {DocumentSnapshot} from 'firebase-admin/firestore';

import type {EpochMs} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import type {MailMessage} from 'functions/src/mail/mailer';
import type {Subscriber} from 'functions/src/publicPages/collections';

/** With the jobs' backoff, this outlasts an SMTP outage of 19 hours. */
export const MAX_MAIL_ATTEMPT_COUNT = 25;

/**
 * Sends the e-mail that is due at `dueAt`, unless the subscriber already got it or a later one. The mark
 * precedes the sending and is taken back if SMTP refuses: a crash in between loses an e-mail, never repeats one.
 * Rejects when the subscriber changed after `snapshot`, so that the job reads it again.
 */
export async function sendOnce(
  {mailer}: ServerContext,
  snapshot: DocumentSnapshot<Subscriber>,
  dueAt: EpochMs,
  buildMessage: (subscriber: Subscriber) => MailMessage,
): Promise<void> {
  const subscriber = snapshot.data();
  if (subscriber === undefined || (subscriber.lastMailDueAt ?? -Infinity) >= dueAt) {
    return;
  }
  await snapshot.ref.update({lastMailDueAt: dueAt}, {lastUpdateTime: snapshot.updateTime});
  try {
    await mailer.send(buildMessage(subscriber));
  } catch (error) {
    await snapshot.ref.update({lastMailDueAt: subscriber.lastMailDueAt});
    throw error;
  }
}
