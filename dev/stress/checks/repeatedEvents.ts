import {getJobCollection, type Job} from 'functions/src/jobs/job';

import {createDueWork, verifyDueWork} from '../dueWork';
import {listDueJobIds, runRecovery, type StressHarness} from '../harness';

const ROUND_COUNT = 4;

export async function runCheck(harness: StressHarness): Promise<string> {
  const {context, clock, random} = harness;
  const instances = await Promise.all([harness.startInstance(), harness.startInstance()]);
  const jobs = getJobCollection(context.firestore);
  const jobsById = new Map<string, Job>();
  const stopListening = jobs.onSnapshot(({docs}) => docs.forEach(job => jobsById.set(job.id, job.data())));
  const {site, visit} = await createDueWork(harness, instances[0]);

  let eventCount = 0;
  /** Both instances get every event at once. That of the visit is the check-in's, which is long out of date. */
  async function deliverEventsTwice(): Promise<void> {
    const jobIds = await listDueJobIds(harness);
    const deliveries = instances.flatMap(instance => [
      () => instance.runDueTasks(),
      () => instance.deliverVisitEvent(visit),
      ...jobIds.map(jobId => () => instance.deliverJobEvent(jobId)),
    ]);
    eventCount += deliveries.length;
    await Promise.all(random.shuffleItems(deliveries).map(deliverEvent => deliverEvent()));
  }

  for (let round = 0; round < ROUND_COUNT; round++) {
    await deliverEventsTwice();
  }
  await runRecovery(harness, instances[0]);
  stopListening();

  // Every job comes back, as after a crash between its work and its deletion.
  for (const [id, job] of random.shuffleItems([...jobsById])) {
    await jobs.doc(id).set({...job, runAt: clock.now(), attemptCount: 1});
  }
  await deliverEventsTwice();
  await runRecovery(harness, instances[1]);

  await verifyDueWork(harness, site);
  const typeCount = new Set([...jobsById.values()].map(({type}) => type)).size;
  return `${eventCount} events, and ${jobsById.size} jobs of ${typeCount} types run again`;
}
