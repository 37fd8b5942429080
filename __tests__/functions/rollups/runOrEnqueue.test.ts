import {createTestServer} from '__tests__/support/testServer';
import {getJobCollection} from 'functions/src/jobs/job';
import {INLINE_TIME_LIMIT_MS, runOrEnqueue} from 'functions/src/rollups/runOrEnqueue';

afterEach(() => jest.restoreAllMocks());

it('enqueues the work that is left at the time limit', async () => {
  const {context} = await createTestServer();
  const run = jest.fn(async () => {
    const lateTime = performance.now() + INLINE_TIME_LIMIT_MS;
    jest.spyOn(performance, 'now').mockReturnValue(lateTime);
  });
  await runOrEnqueue(context, {type: 'slow', maxAttemptCount: 1, run}, [{index: 0}, {index: 1}]);

  const {docs} = await getJobCollection(context.firestore).get();
  expect(run).toHaveBeenCalledTimes(1);
  expect(docs.map(job => job.data().payload)).toEqual([{index: 1}]);
});
