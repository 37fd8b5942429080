/** Usage: npm run stress -- [name filters] [--seed text] [--keep], or -- --stop */
import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {inspect, parseArgs} from 'node:util';

import {FIXED_START_TIME} from 'dev/clockState';
import {startSmtpInbox} from 'dev/control/smtpInbox';
import {eraseProjectData} from 'dev/emulatorData';
import type {DevEnvironment} from 'dev/environment';
import {connectDevServices} from 'dev/functions/devServices';
import {getDiskMediaStore} from 'dev/functions/diskMediaStore';
import {PushLog} from 'dev/functions/pushLog';
import {acquireServices, stopKeptServices} from 'dev/runner/acquireServices';
import {runScript} from 'dev/runner/runScript';
import {selectModuleNames} from 'dev/runner/selectModules';
import {MINUTE_MS, SECOND_MS} from 'domain/time';

import {Comparisons} from './comparisons';
import {FunctionInstance, INSTANCE_LOG_PATH, prepareInstances} from './functionInstance';
import type {StressCheck, StressHarness} from './harness';
import {Random} from './random';
import {createStressContext} from './stressContext';

const CHECK_DIRECTORY = path.join(__dirname, 'checks');
const CHECK_TIMEOUT_MS = 10 * MINUTE_MS;

async function createHarness(
  environment: DevEnvironment,
  seed: string,
  logDescriptor: number,
): Promise<StressHarness & {stop(): Promise<void>}> {
  const {context: devContext, clock, disconnect} = connectDevServices(environment);
  const inbox = await startSmtpInbox(clock, environment.host, 0);
  const smtpAddress = inbox.address;
  const pushLog = new PushLog(environment.dataDirectory);
  const diskMediaStore = getDiskMediaStore(devContext);
  const instances: FunctionInstance[] = [];
  return {
    environment,
    context: createStressContext(devContext, {smtpAddress}),
    clock,
    inbox,
    pushLog,
    diskMediaStore,
    random: new Random(seed),
    comparisons: new Comparisons(),
    async startInstance(options) {
      const instance = await FunctionInstance.start({...options, smtpAddress}, logDescriptor);
      instances.push(instance);
      return instance;
    },
    async resetServices() {
      await eraseProjectData(environment);
      clock.setState({fixedTime: FIXED_START_TIME});
      inbox.mails.length = 0;
      pushLog.clear();
      diskMediaStore.setFaults({});
    },
    async stop() {
      await Promise.all([...instances.map(instance => instance.stop()), inbox.stop(), disconnect()]);
    },
  };
}

/** Prints the outcome, and tells whether the check passed. */
async function runNamedCheck(harness: StressHarness, name: string): Promise<boolean> {
  const {comparisons} = harness;
  const {runCheck} = (await import(path.join(CHECK_DIRECTORY, `${name}.ts`))) as StressCheck;
  const startTime = performance.now();
  await harness.resetServices();
  const summary = await Promise.race([
    runCheck(harness),
    sleep(CHECK_TIMEOUT_MS).then(() => {
      throw new Error(`The check did not finish within ${CHECK_TIMEOUT_MS} ms`);
    }),
  ]).catch(error => {
    comparisons.differences.push(`${comparisons.scope}${inspect(error)}`);
    return 'aborted';
  });
  const durationSec = Math.round((performance.now() - startTime) / SECOND_MS);
  const verdict = comparisons.differences.length === 0 ? 'pass' : 'FAIL';
  console.log(`${verdict}  ${name} (${durationSec} s, ${comparisons.count} comparisons): ${summary}`);
  comparisons.differences.forEach(difference => console.log(`      ${difference}`));
  return comparisons.differences.length === 0;
}

runScript(async () => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {seed: {type: 'string'}, keep: {type: 'boolean'}, stop: {type: 'boolean'}},
  });
  const {seed = randomUUID().slice(0, 8), keep: shouldKeep = false, stop: shouldStop} = values;
  if (shouldStop) {
    return stopKeptServices('stress');
  }
  const names = selectModuleNames(CHECK_DIRECTORY, positionals);
  console.log(`Seed ${seed}; the functions log to ${INSTANCE_LOG_PATH}`);

  const logDescriptor = await prepareInstances();
  const {environment, release} = await acquireServices({name: 'stress', hasFunctions: false, shouldKeep});
  let failedCount = 0;
  try {
    for (const name of names) {
      // The name is part of the seed, so that a check gets the same input when it runs alone.
      const harness = await createHarness(environment, `${seed}:${name}`, logDescriptor);
      failedCount += (await runNamedCheck(harness, name).finally(harness.stop)) ? 0 : 1;
    }
  } finally {
    await release();
  }
  console.log(`\n${failedCount} of ${names.length} checks failed with seed ${seed}.`);
  return failedCount > 0 ? 1 : 0;
});
