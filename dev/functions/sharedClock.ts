import path from 'node:path';

import {advanceClockState, getClockTime, type ClockState} from 'dev/clockState';
import {readJsonFile, writeJsonFile} from 'dev/jsonFile';
import type {EpochMs} from 'domain/time';
import type {ServerClock} from 'functions/src/context';

/** An adjustable clock kept in a file, because the emulator runs each function in its own process. */
export class SharedClock implements ServerClock {
  private readonly filePath: string;

  constructor(dataDirectory: string) {
    this.filePath = path.join(dataDirectory, 'clock.json');
  }

  now(): EpochMs {
    return getClockTime(this.getState());
  }

  getState(): ClockState {
    return readJsonFile<ClockState>(this.filePath) ?? {offsetMs: 0};
  }

  setState(state: ClockState): void {
    writeJsonFile(this.filePath, state);
  }

  advance(durationMs: number): void {
    this.setState(advanceClockState(this.getState(), durationMs));
  }
}
