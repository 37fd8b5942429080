import {setTimeout as sleep} from 'node:timers/promises';

import {TEST_MESSAGE, type AlertMessage} from 'domain/notifications/message';
import type {ServerClock} from 'functions/src/context';
import type {PushService, SendResult} from 'functions/src/notifications/pushService';

import type {PushLog} from './pushLog';

/** Records each delivery and passes it to `inbox`. It is slow, or refuses, as its log's behaviour says. */
export class FakePushService implements PushService {
  constructor(
    private readonly inbox: PushService,
    private readonly log: PushLog,
    private readonly clock: ServerClock,
  ) {}

  registerToken(userId: string, token: string): Promise<void> {
    return this.inbox.registerToken(userId, token);
  }

  unregisterToken(userId: string, token: string): Promise<void> {
    return this.inbox.unregisterToken(userId, token);
  }

  async send(userId: string, alert: AlertMessage): Promise<SendResult> {
    await this.applyBehaviour();
    const result = await this.inbox.send(userId, alert);
    if (result.mutedUntil === null) {
      this.log.recordPush({...alert, userId, sentAt: this.clock.now()});
    }
    return result;
  }

  async sendTest(userId: string): Promise<void> {
    await this.applyBehaviour();
    await this.inbox.sendTest(userId);
    this.log.recordPush({...TEST_MESSAGE, userId, sentAt: this.clock.now()});
  }

  private async applyBehaviour(): Promise<void> {
    const {delayMs, isRefusing} = this.log.getBehaviour();
    await sleep(delayMs);
    if (isRefusing) {
      throw new Error('The fake push service refused the message because isRefusing is set');
    }
  }
}
