import {randomUUID} from 'node:crypto';

import {Timestamp, type Firestore} from 'firebase-admin/firestore';

import {TEST_MESSAGE, type AlertMessage, type PushMessage} from 'domain/notifications/message';
import {DAY_MS} from 'domain/time';
import type {ServerClock} from 'functions/src/context';
import {isWriteConflict} from 'functions/src/writeConflict';

import {getInboxCollection, getPreferencesRef, readPreferences} from './collections';
import type {PushService, SendResult} from './pushService';
import {getMutedUntil} from './quietHours';

const INBOX_RETENTION_MS = 7 * DAY_MS;

/** Writes to the user's inbox in Firestore, from which the running app displays. Its token is a device id. */
export class InboxPushService implements PushService {
  constructor(
    private readonly firestore: Firestore,
    private readonly clock: ServerClock,
  ) {}

  async registerToken(userId: string, token: string): Promise<void> {
    await getPreferencesRef(this.firestore, userId).set({pushToken: token}, {merge: true});
  }

  async unregisterToken(userId: string, token: string): Promise<void> {
    const ref = getPreferencesRef(this.firestore, userId);
    await this.firestore.runTransaction(async transaction => {
      if ((await transaction.get(ref)).data()?.pushToken === token) {
        transaction.update(ref, {pushToken: null});
      }
    });
  }

  async send(userId: string, alert: AlertMessage): Promise<SendResult> {
    const preferences = await readPreferences(this.firestore, userId);
    const mutedUntil = getMutedUntil(preferences, alert.severity, this.clock.now());
    if (mutedUntil === null) {
      await this.addNotification(userId, alert.alertId, alert);
    }
    return {mutedUntil};
  }

  sendTest(userId: string): Promise<void> {
    return this.addNotification(userId, randomUUID(), TEST_MESSAGE);
  }

  /** Leaves an existing notification `id` as it is. */
  private async addNotification(userId: string, id: string, message: PushMessage): Promise<void> {
    const createdAt = this.clock.now();
    const expiresAt = Timestamp.fromMillis(createdAt + INBOX_RETENTION_MS);
    const ref = getInboxCollection(this.firestore, userId).doc(id);
    try {
      await ref.create({...message, id, createdAt, displayedAt: null, expiresAt});
    } catch (error) {
      if (!isWriteConflict(error) || !(await ref.get()).exists) {
        throw error;
      }
    }
  }
}
