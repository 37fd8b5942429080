import {startDueCalibrations} from './calibration/startDueCalibrations';
import type {ServerContext} from './context';
import {requeueDueJobs} from './jobs/requeueDueJobs';
import {startDueUpdates} from './publicPages/subscriptions/weeklyUpdates';
import {startDueReports} from './reports/startDueReports';
import {sampleDuePortfolios} from './rollups/portfolio';
import {runDueRollups} from './rollups/runRollups';
import {refreshSilentSites, refreshStaleSites} from './sites/refreshDueSites';
import {renewDueSiteOffsets} from './sites/siteOffsets';
import {reviewDueVisits} from './visits/reviewVisits';

/** In running order. Each reads only what is due, and may be repeated without a second effect. */
const DUE_TASKS: ((context: ServerContext) => Promise<void>)[] = [
  reviewDueVisits,
  refreshSilentSites,
  // Before the tasks that enqueue many jobs, whose own events are still pending.
  requeueDueJobs,
  runDueRollups,
  sampleDuePortfolios,
  refreshStaleSites,
  renewDueSiteOffsets,
  startDueCalibrations,
  startDueReports,
  startDueUpdates,
];

/** The scheduled function's work. A failed task does not stop the others. */
export async function processDueTasks(context: ServerContext): Promise<void> {
  const errors: unknown[] = [];
  for (const runTask of DUE_TASKS) {
    await runTask(context).catch(error => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${DUE_TASKS.length} due tasks failed`);
  }
}
