import {fork, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync, openSync} from 'node:fs';
import path from 'node:path';

import {build} from 'esbuild';

import {fetchText} from 'dev/benchmark/requests';
import {LOOPBACK_HOST, PROJECT_ID} from 'dev/endpoints';
import {PROJECT_ROOT} from 'dev/runner/paths';
import type {Visit} from 'domain/visits/types';
import {getBundleOptions} from 'functions/scripts/bundleOptions';

import type {StressContextOptions} from './stressContext';

export const MEMORY_LIMIT_MB = 512;
/** Leaves room for buffers and code beside the heap. */
const HEAP_LIMIT_MB = 384;
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build', 'stress');
const BUNDLE_PATH = path.join(OUTPUT_DIRECTORY, 'instance.js');
export const INSTANCE_LOG_PATH = path.join(OUTPUT_DIRECTORY, 'instances.log');

export interface InstanceStatistics {
  /** Commits and accepted e-mails since `setKillPoint`. */
  effectCount: number;
  maxCommitBytes: number;
  /** The largest resident set of the process. */
  peakMemoryMb: number;
}

/** Builds the bundle that instances run, and returns the descriptor of their emptied log. */
export async function prepareInstances(): Promise<number> {
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  await build(getBundleOptions('dev/stress/instanceMain.ts', BUNDLE_PATH));
  return openSync(INSTANCE_LOG_PATH, 'w');
}

/**
 * A child process that runs the functions. Unlike in the Functions emulator, it serves concurrent requests,
 * has a memory limit, can be killed at an exact point, and receives an event only when a check delivers it.
 */
export class FunctionInstance {
  private constructor(
    private readonly child: ChildProcess,
    private readonly exited: Promise<unknown>,
    readonly url: string,
  ) {}

  static async start(options: StressContextOptions, logDescriptor: number): Promise<FunctionInstance> {
    const child = fork(BUNDLE_PATH, [JSON.stringify(options)], {
      env: {
        ...process.env,
        GCLOUD_PROJECT: PROJECT_ID,
        FIREBASE_CONFIG: JSON.stringify({projectId: PROJECT_ID}),
      },
      execArgv: [`--max-old-space-size=${HEAP_LIMIT_MB}`],
      stdio: ['ignore', logDescriptor, logDescriptor, 'ipc'],
    });
    const exited = once(child, 'exit');
    const [port] = await Promise.race([once(child, 'message'), exited.then(() => [null])]);
    if (port === null) {
      throw new Error(`A function instance exited during start-up; see ${INSTANCE_LOG_PATH}`);
    }
    return new FunctionInstance(child, exited, `http://${LOOPBACK_HOST}:${port}`);
  }

  async deliverJobEvent(jobId: string): Promise<void> {
    await this.postEvent('job', {jobId});
  }

  async deliverVisitEvent(visit: Visit): Promise<void> {
    await this.postEvent('visit', visit);
  }

  async runDueTasks(): Promise<void> {
    await this.postEvent('schedule');
  }

  /** The process gets SIGKILL right after its `killPoint`th effect from now; with null it only counts. */
  async setKillPoint(killPoint: number | null): Promise<void> {
    await this.postEvent('kill-point', {killPoint});
  }

  async getStatistics(): Promise<InstanceStatistics> {
    return JSON.parse(await this.postEvent('statistics'));
  }

  isResponding(): Promise<boolean> {
    return this.getStatistics().then(
      () => true,
      () => false,
    );
  }

  async stop(): Promise<void> {
    this.child.kill('SIGKILL');
    await this.exited;
  }

  private postEvent(name: string, body: object = {}): Promise<string> {
    const headers = {'Content-Type': 'application/json'};
    return fetchText(`${this.url}/events/${name}`, {method: 'POST', headers, body: JSON.stringify(body)});
  }
}
