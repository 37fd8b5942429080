import type {Route} from 'playwright-core';

import {MINUTE_MS} from 'domain/time';

import {advanceClockOnly} from './clock';
import {pressButton} from './navigation';
import type {ScenarioContext} from './scenario';

const COMMAND_URL_PATTERN = /runCommand/;

/** What the page logs after `stallFirestore`. */
export const LOAD_CONSOLE_PATTERN = /Could not reach Cloud Firestore/;
/** What the page logs during `captureSaveStates`. */
export const SAVE_CONSOLE_PATTERN = /status of 403|net::ERR_FAILED/;

/** Leaves every Firestore request unanswered, so that each new listener and query keeps loading. */
export async function stallFirestore({page}: ScenarioContext): Promise<void> {
  await page.route(/Firestore/, () => {});
  // After a transport error the SDK loads this image from google.com to test the network.
  await page.route(/cleardot\.gif/, () => {});
}

/** Captures the skeleton of the current screen, and its error state after the connection timeout. */
export async function captureLoadStates(context: ScenarioContext, screenName: string): Promise<void> {
  const {page, capture} = context;
  await capture(`${screenName}--loading`);
  await advanceClockOnly(context, MINUTE_MS);
  await page
    .getByText(/Try again|Can’t reach Fieldwatt/)
    .filter({visible: true})
    .first()
    .waitFor();
  await capture(`${screenName}--error`);
}

/** Also captures the screen offline with nothing cached. */
export async function captureUncachedStates(context: ScenarioContext, screenName: string): Promise<void> {
  await captureLoadStates(context, screenName);
  await context.setOnline(false);
  await context.capture(`${screenName}--offline-uncached`);
  await context.setOnline(true);
}

/** Captures an edited form offline, and the prompt on leaving it. The form stays open. */
export async function captureUnsavedStates(
  {page, capture, setOnline}: ScenarioContext,
  screenName: string,
): Promise<void> {
  await setOnline(false);
  await capture(`${screenName}--offline`);
  await setOnline(true);
  await pressButton(page, 'Back');
  await capture(`${screenName}--discard`);
  await pressButton(page, 'Keep editing');
}

/** Captures a form while its command is pending, after a network failure, and after the server denies it. */
export async function captureSaveStates(
  {page, capture}: ScenarioContext,
  screenName: string,
  buttonName: string,
): Promise<void> {
  const pendingRoute = new Promise<Route>(resolve => page.route(COMMAND_URL_PATTERN, resolve, {times: 1}));
  await pressButton(page, buttonName);
  const route = await pendingRoute;
  await capture(`${screenName}--saving`);
  await route.abort();
  await page.getByText('can’t be reached right now').waitFor();
  await capture(`${screenName}--save-failed`);

  await page.route(
    COMMAND_URL_PATTERN,
    deniedRoute => deniedRoute.fulfill({status: 403, json: {error: {status: 'PERMISSION_DENIED'}}}),
    {times: 1},
  );
  await pressButton(page, buttonName);
  await page.getByText('read-only access').waitFor();
  await capture(`${screenName}--read-only`);
}
