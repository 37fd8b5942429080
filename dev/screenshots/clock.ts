import type {ScenarioContext} from './scenario';

/** Unlike `advanceClock`, it sends no simulated readings and runs no due task. */
export async function advanceClockOnly(
  {services, runOnPhone}: ScenarioContext,
  durationMs: number,
): Promise<void> {
  services.clock.advance(durationMs);
  await runOnPhone(phone => phone.synchronizeClock());
}
