import type {DocumentSnapshot} from 'firebase-admin/firestore';

import {MINUTE_MS, type EpochMs} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import type {MailMessage} from 'functions/src/mail/mailer';
import type {Subscriber} from 'functions/src/publicPages/collections';

/** Longer than a sending takes, and shorter than a job's lease, so that the retry after a crash finds it expired. */
const MAIL_LEASE_MS = 5 * MINUTE_MS;

/**
 * Sends the e-mail that is due at `dueAt`, unless the subscriber already got it or a later one. A lease keeps
 * two jobs from sending it together; only a crash between SMTP's acceptance and its record repeats it.
 * Rejects when the lease is held or the subscriber changed after `snapshot`, so that the job tries again.
 */
export async function sendOnce(
  {clock, mailer}: ServerContext,
  snapshot: DocumentSnapshot<Subscriber>,
  dueAt: EpochMs,
  buildMessage: (subscriber: Subscriber) => MailMessage,
): Promise<void> {
  const subscriber = snapshot.data();
  if (subscriber === undefined || (subscriber.lastMailDueAt ?? -Infinity) >= dueAt) {
    return;
  }
  if ((subscriber.mailLeaseEnd ?? -Infinity) > clock.now()) {
    throw new Error(`Subscriber ${subscriber.id} is leased until mailLeaseEnd ${subscriber.mailLeaseEnd}`);
  }
  await snapshot.ref.update(
    {mailLeaseEnd: clock.now() + MAIL_LEASE_MS},
    {lastUpdateTime: snapshot.updateTime},
  );
  try {
    await mailer.send(buildMessage(subscriber));
  } catch (error) {
    await snapshot.ref.update({mailLeaseEnd: null});
    throw error;
  }
  await snapshot.ref.update({lastMailDueAt: dueAt, mailLeaseEnd: null});
}
