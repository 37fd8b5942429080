import {registerCleanup} from '__tests__/support/cleanup';
import {createTestServer} from '__tests__/support/testServer';
import {runNewJobs} from 'dev/functions/jobEvents';
import {waitUntil} from 'dev/waitUntil';
import {HOUR_MS, MINUTE_MS} from 'domain/time';
import {jobDefinitions} from 'functions/src/jobs/definitions';
import {enqueueJob, getJobCollection, JOB_LEASE_MS} from 'functions/src/jobs/job';
import {EVENT_TIMEOUT_MS, requeueDueJobs} from 'functions/src/jobs/requeueDueJobs';
import {runJobById} from 'functions/src/jobs/runJob';
import {processDueTasks} from 'functions/src/processDueTasks';

const PAYLOAD = {reportId: 'report-1'};

async function setUpJobs({delayMs = 0, jobCount = 1} = {}) {
  const {context, clock} = await createTestServer();
  const definition = {
    type: 'test',
    maxAttemptCount: 2,
    run: jest.fn().mockResolvedValue(undefined),
    handleFailure: jest.fn().mockResolvedValue(undefined),
  };
  jobDefinitions.push(definition);
  registerCleanup(() => jobDefinitions.pop());
  const batch = context.firestore.batch();
  for (let index = 0; index < jobCount; index++) {
    enqueueJob(context, batch, definition, PAYLOAD, clock.now() + delayMs);
  }
  await batch.commit();
  return {
    context,
    clock,
    ...definition,
    listJobIds: async () => (await getJobCollection(context.firestore).get()).docs.map(({id}) => id),
    async runJobsAfter(durationMs: number) {
      clock.advance(durationMs);
      await requeueDueJobs(context);
      await runNewJobs(context);
    },
  };
}

it('runs a due job with its payload and deletes it', async () => {
  const {run, runJobsAfter, listJobIds} = await setUpJobs();

  await runJobsAfter(0);

  expect(run.mock.calls.map(([, payload]) => payload)).toEqual([PAYLOAD]);
  expect(await listJobIds()).toEqual([]);
});

it('runs more due jobs than fit in one page', async () => {
  const {run, runJobsAfter} = await setUpJobs({jobCount: 45});

  await runJobsAfter(0);

  expect(run).toHaveBeenCalledTimes(45);
});

it('runs a job again when it asks to, without using up an attempt', async () => {
  const {run, handleFailure, runJobsAfter} = await setUpJobs();
  run.mockImplementation(async ({clock}) => ({runAt: clock.now() + HOUR_MS}));

  for (const durationMs of [0, HOUR_MS - 1, 1, HOUR_MS]) {
    await runJobsAfter(durationMs);
  }

  expect(run).toHaveBeenCalledTimes(3);
  expect(handleFailure).not.toHaveBeenCalled();
});

it('does not let the trigger start a delayed job', async () => {
  const {context, run, listJobIds} = await setUpJobs({delayMs: HOUR_MS});

  await runJobById(context, (await listJobIds())[0]);

  expect(run).not.toHaveBeenCalled();
});

it('runs a job once when the trigger and the schedule race', async () => {
  const {context, run, runJobsAfter, listJobIds} = await setUpJobs();
  const [jobId] = await listJobIds();

  await Promise.all([
    runJobById(context, jobId),
    runJobById(context, jobId),
    runJobsAfter(0),
    runJobsAfter(0),
  ]);

  expect(run).toHaveBeenCalledTimes(1);
});

it('leaves a retry to the trigger of a new document', async () => {
  const {context, clock, run, listJobIds} = await setUpJobs();
  const [jobId] = await listJobIds();
  run.mockRejectedValueOnce('Unavailable');
  await runJobById(context, jobId);
  clock.advance(MINUTE_MS);

  await processDueTasks(context);

  expect(run).toHaveBeenCalledTimes(1);
  expect(await listJobIds()).toEqual([expect.not.stringMatching(jobId)]);
});

it.each([
  {waitMs: EVENT_TIMEOUT_MS - 1, isRequeued: false},
  {waitMs: EVENT_TIMEOUT_MS, isRequeued: true},
])('requeues a job whose event is $waitMs ms late: $isRequeued', async ({waitMs, isRequeued}) => {
  const {context, clock, listJobIds} = await setUpJobs();
  await requeueDueJobs(context);
  const [jobId] = await listJobIds();
  clock.advance(waitMs);

  await requeueDueJobs(context);

  expect((await listJobIds()).map(id => id !== jobId)).toEqual([isRequeued]);
});

it('starts a stalled job again only when its lease has expired', async () => {
  const {run, runJobsAfter} = await setUpJobs();
  run.mockReturnValueOnce(new Promise(() => {}));
  runJobsAfter(0);
  await waitUntil(() => run.mock.calls.length === 1);

  await runJobsAfter(JOB_LEASE_MS - 1);
  expect(run).toHaveBeenCalledTimes(1);
  await runJobsAfter(1);
  expect(run).toHaveBeenCalledTimes(2);
});

it('retries a failed job after one minute', async () => {
  const {run, runJobsAfter} = await setUpJobs();
  run.mockRejectedValueOnce('Unavailable');
  await runJobsAfter(0);

  await runJobsAfter(MINUTE_MS - 1);
  expect(run).toHaveBeenCalledTimes(1);
  await runJobsAfter(1);
  expect(run).toHaveBeenCalledTimes(2);
});

it('calls handleFailure and deletes the job after maxAttemptCount failures', async () => {
  const {run, handleFailure, runJobsAfter, listJobIds} = await setUpJobs();
  run.mockRejectedValue('Unavailable');

  for (let index = 0; index < 4; index++) {
    await runJobsAfter(HOUR_MS);
  }

  expect(run).toHaveBeenCalledTimes(2);
  expect(handleFailure).toHaveBeenCalledTimes(1);
  expect(await listJobIds()).toEqual([]);
});
