import {waitUntil} from 'dev/waitUntil';
import {getPresetDates} from 'domain/reports/periods';
import {getUtcDate, MINUTE_MS} from 'domain/time';
import {getReportRef} from 'functions/src/reports/collections';

import {runManagerCommand} from './runCommand';
import type {DemoServices} from './services';
import {DEMO_ORGANISATION, DEMO_VIEWER} from './testLogins';

const GENERATION_TIMEOUT_MS = 3 * MINUTE_MS;

/** Makes a report on the last 30 days, and resolves to its id when it is ready. Null asks for the portfolio. */
export async function createDemoReport(services: DemoServices, siteId: string | null): Promise<string> {
  const {firestore, clock} = services.context;
  const orgId = DEMO_ORGANISATION.id;
  const {firstDate, lastDate} = getPresetDates('last_30_days', getUtcDate(clock.now()));
  const {reportId} = await runManagerCommand(services, orgId, 'createReport', {
    siteId,
    periodStart: firstDate,
    periodEnd: lastDate,
  });
  await services.runDueTasks();
  // The trigger may have taken the job first.
  await waitUntil(
    async () => (await getReportRef(firestore, {orgId, reportId}).get()).get('state') === 'ready',
    {
      timeoutMs: GENERATION_TIMEOUT_MS,
      description: `report ${reportId} to be ready`,
    },
  );
  return reportId;
}

export async function seedReports(services: DemoServices): Promise<void> {
  await runManagerCommand(services, DEMO_ORGANISATION.id, 'saveReportRecipients', {
    siteId: 'ashcombe',
    memberIds: [DEMO_VIEWER.userId],
    externalEmails: ['bursar@ashcombe.example'],
  });
  await createDemoReport(services, 'ashcombe');
}
