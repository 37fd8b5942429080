import type {CheckNumber, StartingState} from 'dev/acceptance/types';
import type {ClockState} from 'dev/clockState';
import type {IngestReply} from 'dev/demo/sendReadings';
import type {MetricValues} from 'dev/demo/types';
import {getOrigin, type Endpoints} from 'dev/endpoints';
import type {Metric} from 'domain/readings/metrics';

import type {PushState} from './pushState';
import type {DataSource, ReceivedMail, SiteLocation} from './types';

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

  isMailRefused(): Promise<boolean> {
    return this.sendRequest('GET', 'mail-refusal');
  }

  /** Makes the SMTP server refuse every recipient, or accept them again. */
  async setMailRefused(isRefusing: boolean): Promise<void> {
    await this.sendRequest('PUT', 'mail-refusal', {isRefusing});
  }

  async clearMails(): Promise<void> {
    await this.sendRequest('DELETE', 'mails');
  }

  getPushState(): Promise<PushState> {
    return this.sendRequest('GET', 'push');
  }

  createStartingState(checkNumber: CheckNumber, phoneTimezone: string): Promise<StartingState> {
    return this.sendRequest('POST', 'acceptance-checks', {checkNumber, phoneTimezone});
  }

  /** Resolves when the intervening readings are stored and the due tasks have run. */
  async advanceClock(durationMs: number): Promise<void> {
    await this.sendRequest('POST', 'clock/advance', {durationMs});
  }

  /** Lists the data sources of the organisations that `userId` belongs to. */
  listDataSources(userId: string): Promise<DataSource[]> {
    return this.sendRequest('GET', `data-sources/${encodeURIComponent(userId)}`);
  }

  /** Lists the sites of the organisations that `userId` belongs to. */
  listSites(userId: string): Promise<SiteLocation[]> {
    return this.sendRequest('GET', `sites/${encodeURIComponent(userId)}`);
  }

  sendReading(source: DataSource, metric: Metric, value: number): Promise<IngestReply> {
    return this.sendRequest('POST', 'readings', {source, metric, value});
  }

  /** The simulator sends `values` for the source from now on; `{}` silences it, and null ends the override. */
  async setOverride(source: DataSource, values: MetricValues | null): Promise<void> {
    await this.sendRequest('PUT', 'override', {source, values});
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

export function isControlServerRunning(endpoints: Endpoints): Promise<boolean> {
  return new ControlClient(getOrigin(endpoints, 'control')).getClockState().then(
    () => true,
    () => false,
  );
}
