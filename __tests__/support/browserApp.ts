import {launchBrowser, openPhonePage} from 'dev/preview/browser';

import type {AppServer} from './appServer';
import {registerCleanup} from './cleanup';

/** Opens the app at Sign-in, in a Chromium that is closed after the test. */
export async function openBrowserApp(server: AppServer) {
  const browser = await launchBrowser();
  registerCleanup(() => browser.close());
  return openPhonePage(browser, server.environment);
}
