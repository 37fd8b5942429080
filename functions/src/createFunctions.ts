import {onDocumentCreated, onDocumentWritten} from 'firebase-functions/firestore';
import {onCall, onRequest} from 'firebase-functions/https';
import {onSchedule} from 'firebase-functions/scheduler';

import type {Visit} from 'domain/visits/types';

import {handleCommandCall} from './commands/handleCommandCall';
import type {ServerContext} from './context';
import {createIngestApp} from './ingest/createIngestApp';
import {runJobById} from './jobs/runJob';
import {createMediaApp} from './media/createMediaApp';
import {processDueTasks} from './processDueTasks';
import {createPagesApp} from './publicPages/createPagesApp';
import {handleVisitWrite} from './visits/reviewVisits';

/** An instance runs up to 20 jobs at once, as each night's calibrations do, and each holds weeks of samples. */
const JOB_RUNTIME = {memory: '2GiB', timeoutSeconds: 540} as const;
/** The runtime reads and inflates a body before any code runs, so only these settings bound the load. */
const INGEST_RUNTIME = {memory: '1GiB', timeoutSeconds: 300, concurrency: 20, maxInstances: 50} as const;
/** A request holds a whole file in memory, in a few copies. */
const MEDIA_RUNTIME = {memory: '1GiB', timeoutSeconds: 540, concurrency: 8, maxInstances: 50} as const;
/** Anyone can call it, so the instance limit bounds the cost of a flood. */
const PAGES_RUNTIME = {memory: '512MiB', timeoutSeconds: 30, concurrency: 80, maxInstances: 10} as const;

/**
 * Returns the deployed functions by name. `createContext` is called once, at the first invocation,
 * because parameters and secrets have no value while the CLI discovers the functions.
 */
export function createFunctions(createContext: () => ServerContext): Record<string, unknown> {
  let context: ServerContext | undefined;
  const getContext = (): ServerContext => (context ??= createContext());

  return {
    ingest: onRequest(INGEST_RUNTIME, createIngestApp(getContext)),
    media: onRequest(MEDIA_RUNTIME, createMediaApp(getContext)),
    pages: onRequest(PAGES_RUNTIME, createPagesApp(getContext)),
    runCommand: onCall({memory: '512MiB'}, request => handleCommandCall(getContext(), request)),
    runJob: onDocumentCreated({...JOB_RUNTIME, document: 'jobs/{jobId}', concurrency: 8}, event =>
      runJobById(getContext(), event.params.jobId),
    ),
    reviewVisit: onDocumentWritten({document: 'organisations/{orgId}/visits/{visitId}', retry: true}, event =>
      handleVisitWrite(getContext(), event.data?.after.data() as Visit | undefined),
    ),
    processDueTasks: onSchedule({...JOB_RUNTIME, schedule: 'every 1 minutes'}, () =>
      processDueTasks(getContext()),
    ),
  };
}
