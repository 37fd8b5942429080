import type {ClockState} from 'dev/clockState';

import type {ReceivedMail} from './types';

/** Calls the control server. It runs in Node, in the browser and on a phone. */
export class ControlClient {
  constructor(private readonly origin: string) {}

  getClockState(): Promise<ClockState> {
    return this.sendRequest('GET', 'clock');
  }

  /** Oldest first. */
  listMails(): Promise<ReceivedMail[]> {
    return this.sendRequest('GET', 'mails');
  }

  async clearMails(): Promise<void> {
    await this.sendRequest('DELETE', 'mails');
  }

  async sendRequest<Result>(method: string, route: string, body?: object): Promise<Result> {
    const response = await fetch(`${this.origin}/control/${route}`, {
      method,
      headers: {'Content-Type': 'application/json'},
      body: body && JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} /control/${route} failed (${response.status}): ${await response.text()}`);
    }
    return (await response.json()) as Result;
  }
}
