import type {DevServices} from 'dev/functions/devServices';
import type {PhonePage, PhonePageOptions} from 'dev/preview/browser';

export interface ScenarioContext extends PhonePage {
  services: DevServices;
  /** Writes screenshots/<name>--dark.png and --light.png. `name` has the form `<screen>--<state>`. */
  capture(name: string): Promise<void>;
  /** Advances the clock of phone and server, with the simulator's readings and the due tasks. */
  advanceClock(durationMs: number): Promise<void>;
}

/**
 * Each file in scenarios/ exports a list of these as `scenarios`. A scenario starts on a new phone, with
 * the demo as seeded and the clock at `FIXED_START_TIME`, so it may change any data.
 */
export interface Scenario {
  name: string;
  /** Null starts at Sign-in. */
  login: PhonePageOptions['login'];
  /** Matches what the browser or the Firebase SDK logs about a failure that the scenario causes on purpose. */
  expectedConsolePattern?: RegExp;
  run(context: ScenarioContext): Promise<void>;
}
