import {createRange} from 'dev/benchmark/fleet';

import type {FunctionInstance} from './functionInstance';
import {runRecovery, type StressHarness} from './harness';

/** Each point costs a process start and a fresh set-up. With more points than this, the seed chooses. */
const MAX_KILL_POINT_COUNT = 8;

export interface KillScenario {
  /** What a client and the triggers do. After a kill, it runs again on another instance. */
  runWork(instance: FunctionInstance): Promise<void>;
  /** Compares the outcome with the tally, after the recovery. */
  verifyOutcome(instance: FunctionInstance): Promise<void>;
}

/**
 * Runs a fresh scenario once to count its effects (commits and e-mails), and then once for each kill point,
 * with SIGKILL right after that effect. Resolves with the check's summary.
 */
export async function runKillPoints(
  harness: StressHarness,
  createScenario: (instance: FunctionInstance) => Promise<KillScenario>,
): Promise<string> {
  const {comparisons, random} = harness;
  let instance = await harness.startInstance();

  /** Resolves with the number of effects, or with null if the instance was killed. */
  async function runScenario(killPoint: number | null): Promise<number | null> {
    comparisons.scope = killPoint === null ? 'without a kill: ' : `killed after effect ${killPoint}: `;
    const replacementStart = killPoint === null ? instance : harness.startInstance();
    await harness.resetServices();
    const {runWork, verifyOutcome} = await createScenario(instance);
    await instance.setKillPoint(killPoint);
    const effectCount = await runWork(instance).then(
      async () => (await instance.getStatistics()).effectCount,
      async error => ((await instance.isResponding()) ? Promise.reject(error) : null),
    );
    if (killPoint !== null) {
      await instance.stop();
      instance = await replacementStart;
      await runWork(instance);
    }
    await runRecovery(harness, instance);
    await verifyOutcome(instance);
    return effectCount;
  }

  const effectCount = (await runScenario(null)) ?? 0;
  const allPoints = createRange(effectCount).map(index => index + 1);
  const killedPoints: number[] = [];
  for (const killPoint of random.shuffleItems(allPoints).slice(0, MAX_KILL_POINT_COUNT)) {
    // Fresh input can have fewer effects than the first run had.
    if ((await runScenario(killPoint)) === null) {
      killedPoints.push(killPoint);
    }
  }
  comparisons.scope = '';
  comparisons.expectBetween('kill count', killedPoints.length, 1, MAX_KILL_POINT_COUNT);
  return `killed after effects ${killedPoints.sort((a, b) => a - b).join(', ')} of ${effectCount}`;
}
