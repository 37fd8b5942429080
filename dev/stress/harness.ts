import type {SmtpInbox} from 'dev/control/smtpInbox';
import type {DevEnvironment} from 'dev/environment';
import type {PushLog} from 'dev/functions/pushLog';
import type {SharedClock} from 'dev/functions/sharedClock';
import type {ServerContext} from 'functions/src/context';
import {getJobCollection, JOB_LEASE_MS} from 'functions/src/jobs/job';
import type {DiskMediaStore} from 'dev/functions/diskMediaStore';

import type {Comparisons} from './comparisons';
import type {FunctionInstance} from './functionInstance';
import type {Random} from './random';
import type {StressContextOptions} from './stressContext';

/** What each check is given. The emulators are empty, and the clock is at `FIXED_START_TIME`. */
export interface StressHarness {
  environment: DevEnvironment;
  /** For set-up and inspection, in this process. The work under test goes to an instance. */
  context: ServerContext;
  clock: SharedClock;
  inbox: SmtpInbox;
  pushLog: PushLog;
  diskMediaStore: DiskMediaStore;
  random: Random;
  comparisons: Comparisons;
  /** The instance is stopped when the check ends. */
  startInstance(options?: Pick<StressContextOptions, 'usesDiskMediaStore'>): Promise<FunctionInstance>;
  /** Erases the documents, accounts, e-mails and pushes, ends every fault, and sets the clock back. */
  resetServices(): Promise<void>;
}

/** A file of `checks/`. It resolves with a line that says what was done. */
export interface StressCheck {
  runCheck(harness: StressHarness): Promise<string>;
}

/** A job, the rollup that it calls for, and the job that follows from that. */
const RECOVERY_RUN_COUNT = 3;

/** Does what production does after a crash: the leases expire, and the scheduled function runs. */
export async function runRecovery({clock}: StressHarness, instance: FunctionInstance): Promise<void> {
  for (let index = 0; index < RECOVERY_RUN_COUNT; index++) {
    clock.advance(JOB_LEASE_MS);
    await instance.runDueTasks();
  }
}

export async function listDueJobIds({context: {firestore, clock}}: StressHarness): Promise<string[]> {
  const {docs} = await getJobCollection(firestore).where('runAt', '<=', clock.now()).get();
  return docs.map(({id}) => id);
}

/** Delivers the creation event of each due job, and of those that they enqueue, one at a time. */
export async function deliverJobEvents(harness: StressHarness, instance: FunctionInstance): Promise<void> {
  for (let ids = await listDueJobIds(harness); ids.length > 0; ids = await listDueJobIds(harness)) {
    for (const jobId of harness.random.shuffleItems(ids)) {
      await instance.deliverJobEvent(jobId);
    }
  }
}

export async function listJobTypes({context}: StressHarness): Promise<string[]> {
  return (await getJobCollection(context.firestore).get()).docs.map(job => job.data().type);
}
