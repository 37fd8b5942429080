import type {ServerContext} from 'functions/src/context';
import {getJobCollection} from 'functions/src/jobs/job';
import {runJobById} from 'functions/src/jobs/runJob';
import {processDueTasks} from 'functions/src/processDueTasks';

const MAX_CONCURRENT_JOB_COUNT = 20;

/** A job that has had an attempt gets no further creation event. */
async function listNewDueJobIds({firestore, clock}: ServerContext): Promise<string[]> {
  const {docs} = await getJobCollection(firestore).where('runAt', '<=', clock.now()).get();
  return docs.filter(({createTime, updateTime}) => createTime.isEqual(updateTime)).map(({id}) => id);
}

/** Stands in for the `runJob` trigger: runs the new due jobs, and those that they enqueue. */
export async function runNewJobs(context: ServerContext): Promise<void> {
  for (let ids = await listNewDueJobIds(context); ids.length > 0; ids = await listNewDueJobIds(context)) {
    await Promise.all(ids.slice(0, MAX_CONCURRENT_JOB_COUNT).map(jobId => runJobById(context, jobId)));
  }
}

/** Runs the scheduled function once, and then the jobs whose events it causes. */
export function runDueTasksAndJobs(context: ServerContext): Promise<void> {
  return processDueTasks(context).finally(() => runNewJobs(context));
}
