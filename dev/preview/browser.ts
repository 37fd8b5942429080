import {chromium, type Browser, type JSHandle, type Page, type ViewportSize} from 'playwright-core';

import type {Endpoints} from 'dev/endpoints';
import {findChromium} from 'dev/runner/prerequisites';

import type {PreviewPhone} from './previewPhone';
import {getPreviewUrl} from './server';

const ACTION_TIMEOUT_MS = 45_000;
/** Reanimated logs this because the page asks for reduced motion. */
const EXPECTED_WARNING = 'Reduced motion setting is enabled';

export interface PhonePageOptions {
  login?: {email: string; password: string} | null;
  width?: number;
}

/** The app alone in a browser page, with storage of its own. */
export interface PhonePage {
  page: Page;
  /** The warnings and errors that the page has logged or thrown. */
  consoleProblems: string[];
  /** Runs `callback` in the page. It is serialised, so it takes outside values only through `argument`. */
  runOnPhone<Result, Argument = undefined>(
    callback: (phone: PreviewPhone, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>>;
  setOnline(isOnline: boolean): Promise<void>;
  /** A cold start with the same storage and connectivity. */
  restartApp(): Promise<void>;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic']});
}

export async function createPage(
  browser: Browser,
  viewport: ViewportSize,
): Promise<Pick<PhonePage, 'page' | 'consoleProblems'>> {
  const page = await browser.newPage({
    viewport,
    colorScheme: 'dark',
    reducedMotion: 'reduce',
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const consoleProblems: string[] = [];
  page.on('pageerror', error => consoleProblems.push(error.stack ?? error.message));
  page.on('console', message => {
    if (['warning', 'error'].includes(message.type()) && !message.text().includes(EXPECTED_WARNING)) {
      consoleProblems.push(`${message.text()} (${message.location().url})`);
    }
  });
  return {page, consoleProblems};
}

export async function openPhonePage(
  browser: Browser,
  endpoints: Endpoints,
  {login, width = 390}: PhonePageOptions = {},
): Promise<PhonePage> {
  const {page, consoleProblems} = await createPage(browser, {width, height: 844});
  const runOnPhone: PhonePage['runOnPhone'] = async (callback, argument) => {
    const phone = (await page.waitForFunction(() => window.previewPhone)) as JSHandle<PreviewPhone>;
    // Playwright's types unwrap handles in the argument, which they cannot do for a type parameter.
    return phone.evaluate(callback as never, argument) as never;
  };

  await page.goto(`${getPreviewUrl(endpoints)}/phone.html`);
  if (login) {
    await runOnPhone((phone, credentials) => phone.signIn(credentials), login);
  }
  return {
    page,
    consoleProblems,
    runOnPhone,
    setOnline: isOnline => runOnPhone(({device}, value) => device.connectivity.setOnline(value), isOnline),
    async restartApp() {
      await page.reload();
    },
  };
}
