import type {Page} from 'playwright-core';

import {createDemoReport} from 'dev/demo/seedReports';
import {DEMO_MANAGER, DEMO_ORGANISATION, DEMO_VIEWER, EMPTY_MANAGER} from 'dev/demo/testLogins';
import type {DevServices} from 'dev/functions/devServices';
import {getDiskMediaStore} from 'dev/functions/diskMediaStore';
import {buildReport} from 'domain/reports/buildReport';
import type {Report} from 'domain/reports/types';
import {getReportRef} from 'functions/src/reports/collections';

import {openAsset, openSite, pressButton, waitUntilLoaded} from '../navigation';
import type {Scenario} from '../scenario';
import {captureSaveStates, SAVE_CONSOLE_PATTERN} from '../states';

const orgId = DEMO_ORGANISATION.id;

async function openReportsTab(page: Page, loadedText: string): Promise<void> {
  await page.getByRole('tab', {name: /Reports/}).click();
  await waitUntilLoaded(page, loadedText);
}

async function waitForPdf(page: Page): Promise<void> {
  await page.getByTestId('pdf-viewer').locator('img').first().waitFor({timeout: 90_000});
  await waitUntilLoaded(page, 'Share');
}

/** Stores a report without a job, so that it keeps its state. */
async function storeReport(
  {context}: DevServices,
  siteId: string,
  subjectName: string,
  state: Partial<Report>,
): Promise<void> {
  const report = buildReport(
    {id: siteId, orgId, isAutomatic: true, createdAt: context.clock.now() + 1},
    {kind: 'site', siteId, assetId: null, subjectName, periodStart: '2026-05-01', periodEnd: '2026-05-31'},
  );
  await getReportRef(context.firestore, {orgId, reportId: siteId}).set({...report, ...state});
}

export const scenarios: Scenario[] = [
  {
    name: 'reports-manager',
    login: DEMO_MANAGER,
    expectedConsolePattern: SAVE_CONSOLE_PATTERN,
    async run(context) {
      const {page, capture, services, setOnline} = context;
      const reportId = await createDemoReport(services, null);
      await getReportRef(services.context.firestore, {orgId, reportId}).update({isOutdated: true});
      await storeReport(services, 'tabernas', 'Tabernas Solar Park', {stage: 'reading', progressRatio: 0.46});
      await storeReport(services, 'otter-weir', 'Otter Weir', {state: 'failed'});
      await openReportsTab(page, 'Out of date');
      await capture('reports--default');
      await pressButton(page, 'Show reports of');
      await capture('reports--filter');
      await pressButton(page, 'Close');

      await pressButton(page, 'Report, Tabernas');
      await waitUntilLoaded(page, 'Making your report');
      await capture('report--progress');
      await pressButton(page, 'Back');
      await pressButton(page, 'Report, Otter Weir');
      await waitUntilLoaded(page, 'couldn’t be made');
      await capture('report--failed');
      await pressButton(page, 'Delete report');
      await waitUntilLoaded(page, 'What goes');
      await capture('report--delete');
      await pressButton(page, 'Delete report');
      await pressButton(page, 'Report, All sites');
      await waitForPdf(page);
      await capture('report--out-of-date');
      await pressButton(page, 'Back');

      await pressButton(page, 'New report');
      await waitUntilLoaded(page, 'Last month');
      await capture('report-create--default');
      await setOnline(false);
      await waitUntilLoaded(page, 'Needs a connection');
      await capture('report-create--offline');
      await setOnline(true);
      await captureSaveStates(context, 'report-create', 'Generate report');
      await pressButton(page, 'Back');

      await pressButton(page, 'Monthly reports');
      await pressButton(page, 'Ashcombe');
      await waitUntilLoaded(page, 'bursar@');
      await capture('monthly-report--default');
      await page.getByLabel('E-mail address').fill('funder@');
      await pressButton(page, 'Save recipients');
      await waitUntilLoaded(page, 'need a correction');
      await capture('monthly-report--invalid');
    },
  },
  {
    name: 'reports-viewer',
    login: DEMO_VIEWER,
    expectedConsolePattern: /status of 503/,
    async run({page, capture, services, setOnline}) {
      const mediaStore = getDiskMediaStore(services.context);
      await createDemoReport(services, 'brent-moor');
      await openReportsTab(page, 'Brent Moor');
      await capture('reports--read-only');
      mediaStore.setFaults({isFailing: true});
      await pressButton(page, 'Report, Brent Moor');
      await capture('report--loading');
      await waitUntilLoaded(page, 'This didn’t load');
      await capture('report--error');
      mediaStore.setFaults({});
      await pressButton(page, 'Try again');
      await waitForPdf(page);
      await capture('report--ready');
      await pressButton(page, 'Back');
      await setOnline(false);
      await waitUntilLoaded(page, 'offline');
      await capture('reports--offline');
      await pressButton(page, 'Report, Ashcombe');
      await waitUntilLoaded(page, 'isn’t saved on your phone');
      await capture('report--offline');
    },
  },
  {
    name: 'reports-empty',
    login: EMPTY_MANAGER,
    async run({page, capture}) {
      await openReportsTab(page, 'No reports yet');
      await capture('reports--empty');
    },
  },
  {
    name: 'reports-service-record',
    login: DEMO_MANAGER,
    async run({page, capture}) {
      await openSite(page, 'Ashcombe');
      await openAsset(page, 'Main hall roof');
      await openAsset(page, 'Inverter B');
      await page
        .getByRole('tab', {name: /History/})
        .last()
        .click();
      await waitUntilLoaded(page, 'Service record');
      await capture('service-record--entry');
      await pressButton(page, 'Service record');
      await waitForPdf(page);
      await capture('service-record--ready');
    },
  },
];
