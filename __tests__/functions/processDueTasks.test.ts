import {createTestServer} from '__tests__/support/testServer';
import {createFleet} from 'dev/benchmark/fleet';
import {scheduleSiteWork} from 'dev/benchmark/schedules';
import {HOUR_MS} from 'domain/time';

it('reads no more for a larger fleet, and writes nothing, when nothing is due', async () => {
  const {context, clock, runDueTasks, countOperations} = await createTestServer();
  const {readCount} = await countOperations(runDueTasks);
  const {sites} = await createFleet(context, {siteCount: 5, assetsPerSite: 2});
  await scheduleSiteWork(context, sites, clock.now() + HOUR_MS);

  expect(await countOperations(runDueTasks)).toMatchObject({readCount, writeCount: 0});
});
