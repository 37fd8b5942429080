import type {DocumentReference} from 'firebase-admin/firestore';

import {sendSimulatedReadings} from 'dev/demo/simulator';
import type {DevServices} from 'dev/functions/devServices';
import {DAY_MS, MINUTE_MS, type EpochMs} from 'domain/time';

/** Shorter than every time limit of a visit, so that the phone reports before the server judges. */
const MIN_STEP_MS = 4 * MINUTE_MS;
const MAX_STEP_COUNT = 8;
const MAX_CATCH_UP_MS = 31 * DAY_MS;

/** Drives the demo's simulator and the scheduled function from the shared clock, one operation at a time. */
export class Simulation {
  /** Kept in Firestore, so that it is saved and lost together with the readings. */
  private readonly progressRef: DocumentReference<{sentUntil: EpochMs}>;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly services: DevServices) {
    this.progressRef = services.context.firestore.doc('devState/simulation') as typeof this.progressRef;
  }

  async hasStarted(): Promise<boolean> {
    return (await this.progressRef.get()).exists;
  }

  /** Records that readings exist up to `sentUntil`. */
  async saveProgress(sentUntil: EpochMs): Promise<void> {
    await this.progressRef.set({sentUntil});
  }

  /** Sends the readings since the last call, then runs the due tasks. */
  catchUp(): Promise<void> {
    return this.enqueueOperation(() => this.runStep());
  }

  /** Runs `changeData` while no readings are being sent, and then catches up. */
  runChange<Result>(changeData: () => Promise<Result>): Promise<Result> {
    return this.enqueueOperation(async () => {
      const result = await changeData();
      await this.runStep();
      return result;
    });
  }

  advanceClock(durationMs: number): Promise<void> {
    const stepMs = Math.max(MIN_STEP_MS, Math.ceil(durationMs / MAX_STEP_COUNT));
    return this.enqueueOperation(async () => {
      for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
        this.services.clock.advance(Math.min(stepMs, remainingMs));
        await this.runStep();
      }
    });
  }

  private async runStep(): Promise<void> {
    const end = this.services.clock.now();
    const sentUntil = (await this.progressRef.get()).data()?.sentUntil ?? end;
    await sendSimulatedReadings(this.services, {start: Math.max(sentUntil, end - MAX_CATCH_UP_MS), end});
    await this.saveProgress(end);
    await this.services.runDueTasks();
  }

  /** Due tasks that ran between a clock change and its readings would mark every asset offline. */
  private enqueueOperation<Result>(runOperation: () => Promise<Result>): Promise<Result> {
    const operation = this.lastOperation.then(runOperation, runOperation);
    this.lastOperation = operation;
    return operation;
  }
}
