import {statSync} from 'node:fs';
import {inspect} from 'node:util';

import {onRequest} from 'firebase-functions/https';

import {createBaselineApp} from 'dev/benchmark/baseline';
import {readDevEnvironment} from 'dev/environment';
import type {ServerContext} from 'functions/src/context';
import {createFunctions} from 'functions/src/createFunctions';

import {connectDevServices} from './devServices';
import {runDueTasksAndJobs} from './jobEvents';

/** Read at load, so that the health route tells which build of the bundle is running. */
const builtAt = statSync(__filename).mtimeMs;

let context: ServerContext | undefined;

function getContext(): ServerContext {
  return (context ??= connectDevServices(readDevEnvironment()).context);
}

const dev = onRequest({timeoutSeconds: 540}, async (request, response) => {
  if (request.path === '/health') {
    response.json({builtAt});
  } else if (request.method === 'POST' && request.path === '/due-tasks') {
    await runDueTasksAndJobs(getContext()).then(
      () => response.sendStatus(204),
      error => response.status(500).type('text').send(inspect(error)),
    );
  } else {
    response.sendStatus(404);
  }
});

const baseline = onRequest({timeoutSeconds: 540}, createBaselineApp(getContext));

module.exports = {...createFunctions(getContext), baseline, dev};
