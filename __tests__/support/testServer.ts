import {randomUUID} from 'node:crypto';
import path from 'node:path';

import {deleteApp, initializeApp} from 'firebase-admin/app';

import {FIXED_START_TIME} from 'dev/clockState';
import {startSmtpInbox} from 'dev/control/smtpInbox';
import {getFunctionsUrl} from 'dev/endpoints';
import {createDevContext} from 'dev/functions/createDevContext';
import {runDueTasksAndJobs} from 'dev/functions/jobEvents';
import {PushLog} from 'dev/functions/pushLog';
import {OperationCounter} from 'dev/operationCounter';

import {registerCleanup} from './cleanup';
import {clearEmulatorData, getTestEnvironment} from './emulators';

function createManualClock(startTime = FIXED_START_TIME) {
  let time = startTime;
  return {
    now: () => time,
    setTime(newTime: number) {
      time = newTime;
    },
    advance(durationMs: number) {
      time += durationMs;
    },
  };
}

/**
 * Gives one test its own emulator project, clock and SMTP server, and removes them after the test.
 * No trigger fires in that project: `runDueTasks` runs the enqueued jobs.
 */
export async function createTestServer({startTime = FIXED_START_TIME} = {}) {
  const environment = getTestEnvironment();
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const app = initializeApp({projectId}, projectId);
  const clock = createManualClock(startTime);
  const inbox = await startSmtpInbox(clock, environment.host, 0);
  const dataDirectory = path.join(environment.dataDirectory, projectId);
  const context = createDevContext({
    app,
    clock,
    dataDirectory,
    functionsUrl: getFunctionsUrl(environment),
    smtpAddress: inbox.address,
  });
  const counter = new OperationCounter(context.firestore);
  registerCleanup(async () => {
    await inbox.stop();
    await context.firestore.terminate();
    await deleteApp(app);
    await clearEmulatorData(projectId);
  });
  const pushLog = new PushLog(dataDirectory);
  return {
    projectId,
    context,
    clock,
    inbox,
    pushLog,
    runDueTasks: () => runDueTasksAndJobs(context),
    countOperations: action => counter.countOperations(action),
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
