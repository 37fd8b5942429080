/** The process behind `FunctionInstance`: the deployed functions on one port, with routes for their events. */
import {readFileSync} from 'node:fs';
import type {AddressInfo} from 'node:net';

import express, {type RequestHandler} from 'express';

import {LOOPBACK_HOST} from 'dev/endpoints';
import {readDevEnvironment} from 'dev/environment';
import {connectDevServices} from 'dev/functions/devServices';
import {runDueTasksAndJobs} from 'dev/functions/jobEvents';
import type {ServerContext} from 'functions/src/context';
import {createFunctions} from 'functions/src/createFunctions';
import {runJobById} from 'functions/src/jobs/runJob';
import {handleVisitWrite} from 'functions/src/visits/reviewVisits';

import type {InstanceStatistics} from './functionInstance';
import {createStressContext} from './stressContext';

/** The members of a gRPC call that are observed. */
interface CallProperties {
  methodDefinition: {
    path: string;
    requestSerialize(request: unknown): Buffer;
    responseDeserialize(bytes: Buffer): unknown;
  };
}

const WRITE_METHOD_PATTERN = /\/(Commit|BatchWrite)$/;
const HTTP_FUNCTION_NAMES = ['ingest', 'media', 'pages', 'runCommand'];
/** As in the Functions Framework, which runs deployed functions. */
const BODY_OPTIONS = {
  limit: '1024mb',
  verify: (request: object, _response: unknown, rawBody: Buffer) => Object.assign(request, {rawBody}),
};

let effectCount = 0;
let killAfterEffectCount = Infinity;
let maxCommitBytes = 0;

/** An effect has happened, and the code that caused it has not been told yet. */
function countEffect(): void {
  if (++effectCount >= killAfterEffectCount) {
    process.kill(process.pid, 'SIGKILL');
  }
}

function observeWrite(call: CallProperties): CallProperties {
  const method = call.methodDefinition;
  const observedMethod: CallProperties['methodDefinition'] = {
    ...method,
    requestSerialize(request) {
      const bytes = method.requestSerialize(request);
      maxCommitBytes = Math.max(maxCommitBytes, bytes.length);
      return bytes;
    },
    responseDeserialize(bytes) {
      countEffect();
      return method.responseDeserialize(bytes);
    },
  };
  return WRITE_METHOD_PATTERN.test(method.path) ? {...call, methodDefinition: observedMethod} : call;
}

function createContext(): ServerContext {
  const devContext = connectDevServices(readDevEnvironment()).context;
  const {mailer, ...rest} = createStressContext(devContext, JSON.parse(process.argv[2]));
  rest.firestore.settings({'grpc.callInvocationTransformer': observeWrite});
  return {...rest, mailer: {send: message => mailer.send(message).then(countEffect)}};
}

function handleEvent(handle: (body: Parameters<RequestHandler>[0]['body']) => unknown): RequestHandler {
  return async (request, response) => {
    response.json((await handle(request.body)) ?? null);
  };
}

/** On Linux, `maxRSS` starts at the size of the parent process, so the peak is read from /proc. */
function getPeakMemoryKb(): number {
  return process.platform === 'linux'
    ? Number(/VmHWM:\s*(\d+)/.exec(readFileSync('/proc/self/status', 'utf8'))?.[1])
    : process.resourceUsage().maxRSS;
}

function getStatistics(): InstanceStatistics {
  return {effectCount, maxCommitBytes, peakMemoryMb: Math.round(getPeakMemoryKb() / 1024)};
}

const context = createContext();
const functions = createFunctions(() => context);
const app = express()
  .use(express.json(BODY_OPTIONS), express.text(BODY_OPTIONS))
  .use(express.urlencoded({...BODY_OPTIONS, extended: true}), express.raw({...BODY_OPTIONS, type: '*/*'}))
  .post(
    '/events/job',
    handleEvent(({jobId}) => runJobById(context, jobId)),
  )
  .post(
    '/events/visit',
    handleEvent(visit => handleVisitWrite(context, visit)),
  )
  .post(
    '/events/schedule',
    handleEvent(() => runDueTasksAndJobs(context)),
  )
  .post('/events/statistics', handleEvent(getStatistics))
  .post(
    '/events/kill-point',
    handleEvent(({killPoint}) => {
      effectCount = 0;
      killAfterEffectCount = killPoint ?? Infinity;
    }),
  );
for (const name of HTTP_FUNCTION_NAMES) {
  app.use(`/${name}`, functions[name] as RequestHandler);
}
const server = app.listen(0, LOOPBACK_HOST, () => process.send?.((server.address() as AddressInfo).port));
// The server must not close an idle connection just as the client reuses it.
server.keepAliveTimeout = 0;
process.on('disconnect', () => process.exit());
