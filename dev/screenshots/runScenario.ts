import path from 'node:path';

import type {Browser, Page} from 'playwright-core';

import {Simulation} from 'dev/control/simulation';
import type {Endpoints} from 'dev/endpoints';
import type {DevServices} from 'dev/functions/devServices';
import {openPhonePage} from 'dev/preview/browser';

import type {Scenario} from './scenario';

export interface CaptureOptions {
  browser: Browser;
  endpoints: Endpoints;
  services: DevServices;
  outputDirectory: string;
  width: number;
}

/** Covers the longest transition of the design, and the render after a change of theme. */
const SETTLE_DELAY_MS = 350;

async function captureThemes(page: Page, pathPrefix: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({path: `${pathPrefix}--${colorScheme}.png`});
  }
}

/** Prints what the page logged, and returns false when the scenario threw. */
export async function runScenario(scenario: Scenario, options: CaptureOptions): Promise<boolean> {
  const {browser, endpoints, services, outputDirectory, width} = options;
  const phonePage = await openPhonePage(browser, endpoints, {login: scenario.login, width});
  const {page, consoleProblems, runOnPhone} = phonePage;
  try {
    await scenario.run({
      ...phonePage,
      services,
      async capture(name) {
        await captureThemes(page, path.join(outputDirectory, name));
        console.log(`  ${name}`);
      },
      async advanceClock(durationMs) {
        await new Simulation(services).advanceClock(durationMs);
        await runOnPhone(phone => phone.synchronizeClock());
      },
    });
    return true;
  } catch (error) {
    const failurePath = path.join(outputDirectory, 'failed', `${scenario.name}.png`);
    await page.screenshot({path: failurePath});
    console.error(`  FAILED; the last screen is in ${failurePath}\n`, error);
    return false;
  } finally {
    for (const problem of new Set(consoleProblems)) {
      if (!scenario.expectedConsolePattern?.test(problem)) {
        console.warn(`  console: ${problem}`);
      }
    }
    await page.close();
  }
}
