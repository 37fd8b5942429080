import type {Page, Route} from 'playwright-core';

import {DEMO_MANAGER, DEMO_ORGANISATION} from 'dev/demo/testLogins';
import {getDiskMediaStore} from 'dev/functions/diskMediaStore';
import {SAMPLE_FILES} from 'dev/sampleFiles';
import {SECOND_MS} from 'domain/time';
import {getImportCollection} from 'functions/src/imports/collections';

import {createEmptySite, EMPTY_SITE} from '../emptySite';
import {openSite, pressButton, scrollToHeading, waitUntilLoaded} from '../navigation';
import type {Scenario, ScenarioContext} from '../scenario';
import {captureSaveStates, captureUnsavedStates, SAVE_CONSOLE_PATTERN} from '../states';

const SITE_NAME = 'Ashcombe School';

async function chooseOption(page: Page, fieldLabel: string, optionName: string): Promise<void> {
  await pressButton(page, fieldLabel);
  await page.getByRole('radio', {name: optionName, exact: true}).click();
}

async function chooseFile(
  {page, runOnPhone}: ScenarioContext,
  name: keyof typeof SAMPLE_FILES,
): Promise<void> {
  await runOnPhone(({device}, file) => device.documentPicker.setNextFile(file.name, file.text), {
    name,
    text: SAMPLE_FILES[name],
  });
  await pressButton(page, 'Choose a CSV file');
}

export const scenarios: Scenario[] = [
  {
    name: 'import-file',
    login: DEMO_MANAGER,
    expectedConsolePattern: /status of 400/,
    async run(context) {
      const {page, capture, services, setOnline} = context;
      await openSite(page, SITE_NAME);
      await scrollToHeading(page, 'Import and export');
      await capture('site--import-and-export');
      await pressButton(page, 'Import a file');
      await capture('import-file--default');
      await pressButton(page, 'Choose a CSV file');
      await capture('import-file--no-asset');
      await chooseOption(page, 'Import into', 'Sports hall roof');

      await chooseFile(context, 'contacts.csv');
      await waitUntilLoaded(page, 'can’t be imported');
      await capture('import-review--unreadable');
      await pressButton(page, 'Choose another file');

      await chooseFile(context, 'ambiguous.csv');
      await waitUntilLoaded(page, 'to confirm');
      await capture('import-review--questions');
      await pressButton(page, 'Date format');
      await capture('import-review--date-format');
      await pressButton(page, 'Close');
      await pressButton(page, 'Back');

      await chooseFile(context, 'portal-report.csv');
      await waitUntilLoaded(page, 'Generated');
      await capture('import-review--default');
      await scrollToHeading(page, 'Dates and numbers');
      await capture('import-review--settings');
      await page.getByRole('button', {name: 'Import', exact: true}).click();
      await waitUntilLoaded(page, 'Import complete');
      await capture('import-status--done');

      const [{ref}] = (await getImportCollection(services.context.firestore, DEMO_ORGANISATION.id).get())
        .docs;
      await ref.update({state: 'running', progress: 0.42});
      await waitUntilLoaded(page, '42%');
      await capture('import-status--running');
      await ref.update({state: 'failed', failureReason: 'The uploaded file has expired. Choose it again.'});
      await waitUntilLoaded(page, 'The import stopped');
      await capture('import-status--failed');

      await pressButton(page, 'Import again');
      await waitUntilLoaded(page, 'Recent imports');
      await setOnline(false);
      await capture('import-file--offline');
    },
  },
  {
    name: 'export-and-delete',
    login: DEMO_MANAGER,
    expectedConsolePattern: /status of 400/,
    async run({page, capture, setOnline}) {
      await openSite(page, SITE_NAME);
      await pressButton(page, 'Export as CSV');
      await capture('export-readings--default');
      await setOnline(false);
      await capture('export-readings--offline');
      await setOnline(true);
      await page.getByRole('radio', {name: 'Every reading'}).click();
      for (const label of ['First day', 'Last day']) {
        await pressButton(page, label);
        await page.getByTestId('date-time-picker').fill('2001-01-01');
        await pressButton(page, 'Done');
      }
      await pressButton(page, 'Share the file');
      await waitUntilLoaded(page, 'no readings in this period');
      await capture('export-readings--empty-period');
      await pressButton(page, 'Back');

      await pressButton(page, 'Delete readings');
      await waitUntilLoaded(page, 'Whole days');
      await pressButton(page, 'Delete readings');
      await capture('delete-readings--errors');
      await chooseOption(page, 'Asset', 'Sports hall roof');
      for (const label of ['First day', 'Last day']) {
        await pressButton(page, label);
        await pressButton(page, 'Done');
      }
      await capture('delete-readings--default');
      await pressButton(page, 'Delete readings');
      await capture('delete-readings--confirm');
      await setOnline(false);
      await capture('delete-readings--offline');
    },
  },
  {
    name: 'import-failures',
    login: DEMO_MANAGER,
    expectedConsolePattern: new RegExp(`status of 503|${SAVE_CONSOLE_PATTERN.source}`),
    async run(context) {
      const {page, capture, services} = context;
      const mediaStore = getDiskMediaStore(services.context);
      await openSite(page, SITE_NAME);
      await pressButton(page, 'Import a file');
      await chooseOption(page, 'Import into', 'Sports hall roof');
      mediaStore.setFaults({delayMs: 4 * SECOND_MS, isFailing: true});
      await chooseFile(context, 'ambiguous.csv');
      await capture('import-file--uploading');
      await page.getByText('can’t be reached right now').waitFor();
      await capture('import-file--upload-failed');
      mediaStore.setFaults({});

      const pendingRoute = new Promise<Route>(resolve => page.route(/runCommand/, resolve, {times: 1}));
      await chooseFile(context, 'portal-report.csv');
      const route = await pendingRoute;
      await capture('import-review--loading');
      await page.route(/runCommand/, retryRoute => retryRoute.abort());
      await route.abort();
      await waitUntilLoaded(page, 'This didn’t load');
      await capture('import-review--error');
      await page.unrouteAll();
      await pressButton(page, 'Try again');

      await chooseOption(page, 'Unit', 'Wh');
      await waitUntilLoaded(page, 'Generated');
      await captureUnsavedStates(context, 'import-review');
      await captureSaveStates(context, 'import-review', 'Import$');
    },
  },
  {
    name: 'import-without-assets',
    login: DEMO_MANAGER,
    async run({page, capture, services}) {
      await createEmptySite(services);
      await openSite(page, EMPTY_SITE.name);
      await pressButton(page, '.*Data sources');
      await pressButton(page, 'Import a file');
      await waitUntilLoaded(page, 'Add an asset first');
      await capture('import-file--empty');
    },
  },
];
