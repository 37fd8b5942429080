import {randomUUID} from 'node:crypto';
import {existsSync, readdirSync, rmSync} from 'node:fs';
import path from 'node:path';

import type {PushBehaviour, RecordedPush} from 'dev/control/pushState';
import {readJsonFile, writeJsonFile} from 'dev/jsonFile';

/** The push fake's behaviour and record, kept in files because the emulator runs each function in its own process. */
export class PushLog {
  private readonly directory: string;

  constructor(dataDirectory: string) {
    this.directory = path.join(dataDirectory, 'push');
  }

  getBehaviour(): PushBehaviour {
    return readJsonFile(path.join(this.directory, 'behaviour.json')) ?? {delayMs: 0, isRefusing: false};
  }

  setBehaviour(change: Partial<PushBehaviour>): void {
    writeJsonFile(path.join(this.directory, 'behaviour.json'), {...this.getBehaviour(), ...change});
  }

  recordPush(push: Omit<RecordedPush, 'id'>): void {
    const id = randomUUID();
    writeJsonFile(path.join(this.directory, 'messages', `${id}.json`), {id, ...push});
  }

  /** Oldest first. */
  listPushes(): RecordedPush[] {
    const messageDirectory = path.join(this.directory, 'messages');
    return (existsSync(messageDirectory) ? readdirSync(messageDirectory) : [])
      .filter(name => name.endsWith('.json'))
      .flatMap(name => readJsonFile<RecordedPush>(path.join(messageDirectory, name)) ?? [])
      .sort((a, b) => a.sentAt - b.sentAt);
  }

  clear(): void {
    rmSync(this.directory, {recursive: true, force: true});
  }
}
