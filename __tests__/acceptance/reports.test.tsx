import {fireEvent, screen} from '@testing-library/react-native';

import {getDiskMediaStore} from 'dev/functions/diskMediaStore';
import {waitUntil} from 'dev/waitUntil';
import {DEFAULT_SITE_SETTINGS} from 'domain/sites/schemas';
import {getSiteCollection} from 'functions/src/collections';
import {ingestReadings} from 'functions/src/ingest/ingestReadings';
import {getReportRef, getReportScheduleCollection} from 'functions/src/reports/collections';
import {resetAppServer} from '__tests__/support/appServer';
import {runCommand} from '__tests__/support/commands';
import {chooseOption, fillField, pressButton, pressTab} from '__tests__/support/interactions';
import {createTestOrganisation} from '__tests__/support/organisations';
import {renderApp} from '__tests__/support/renderApp';
import {extractPdfText, getReport, MAY_PERIOD} from '__tests__/support/reports';
import {listReadings} from '__tests__/support/rollups';
import {createTestAsset} from '__tests__/support/sites';

async function createSite() {
  const server = await resetAppServer();
  const {context} = server;
  const members = await createTestOrganisation(context);
  const settings = {
    ...DEFAULT_SITE_SETTINGS,
    name: 'Mill Lane',
    lat: 50.7,
    lng: -3.5,
    timezone: 'Europe/London',
  };
  await runCommand(context, members.manager, 'createSite', {...settings, siteId: 'site'});
  const site = (await getSiteCollection(context.firestore, members.orgId).doc('site').get()).data();
  await createTestAsset(context, site, {type: 'hydro', name: 'Turbine'});
  return {server, context, ...members};
}

async function createReadyReport(site, change = {}) {
  const {reportId} = await runCommand(site.context, site.manager, 'createReport', {
    siteId: 'site',
    ...MAY_PERIOD,
  });
  await waitUntil(async () => (await getReport(site, reportId)).state === 'ready');
  await getReportRef(site.context.firestore, {orgId: site.orgId, reportId}).update({id: reportId, ...change});
}

it('acceptance 12: a report on a month of readings goes from queued to ready, and its PDF opens', async () => {
  const {server, context, orgId, manager} = await createSite();
  const may = {start: '2026-04-30T23:00Z', end: '2026-05-31T23:00Z', stepMin: 15};
  await ingestReadings(context, {orgId, siteId: 'site'}, listReadings('inv-1', 'power_kw', may, 5), {
    isImport: true,
  });
  // The delay keeps the report queued for long enough to be seen.
  getDiskMediaStore(context).setFaults({delayMs: 3000});
  const {device} = await renderApp(server, {user: manager});

  await pressTab(/Reports/);
  await pressButton('New report');
  await chooseOption('Last month');
  await pressButton('Generate report');
  expect(await screen.findByRole('progressbar', {name: 'Report progress'})).toBeOnTheScreen();

  const {uri} = (await screen.findByTestId('pdf-viewer')).props;
  expect(extractPdfText(await device.files.readBytes(uri))).toMatch(
    /Mill Lane May 2026.*The site generated 3,720 kWh/,
  );
  await pressButton('Back');
  expect(
    await screen.findByRole('button', {name: 'Report, Mill Lane, May 2026, 3,720 kWh generated'}),
  ).toBeOnTheScreen();
});

it('lets a viewer download and share a report, and open it again offline, with no way to make one', async () => {
  const site = await createSite();
  await createReadyReport(site);
  const app = await renderApp(site.server, {user: site.viewer});
  await pressTab(/Reports/);
  await pressButton(/^Report, Mill Lane/);
  await pressButton('Share');
  await pressButton('Download');
  await screen.findByText('Report saved');
  const file = {name: 'Mill-Lane-Performance-report-May-2026.pdf'};
  expect(app.device.sharing.state.getState()).toMatchObject({sharedFiles: [file], savedFiles: [file]});

  await app.restart(() => app.setOnline(false));
  await pressTab(/Reports/);
  expect(screen.queryByRole('button', {name: 'New report'})).toBeNull();
  await pressButton(/^Report, Mill Lane/);
  expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
});

it('refuses a custom period that ends before it begins, under its field', async () => {
  const {server, manager} = await createSite();
  await renderApp(server, {user: manager});
  await pressTab(/Reports/);
  await pressButton('New report');
  await pressButton(/^Last day/);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '2026-04-20');
  await pressButton('Generate report');
  expect(await screen.findByText('The last day can’t be before the first.')).toBeOnTheScreen();
});

it('lets a manager try a failed report again', async () => {
  const site = await createSite();
  await createReadyReport(site, {state: 'failed', fileKey: null});
  await renderApp(site.server, {user: site.manager});
  await pressTab(/Reports/);
  await pressButton(/^Report, Mill Lane, May 2026, Failed/);
  await pressButton('Try again');
  expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
});

it('saves the recipients of the monthly report, with an address that was typed and not added', async () => {
  const {server, context, orgId, manager, viewer} = await createSite();
  await renderApp(server, {user: manager});
  await pressTab(/Reports/);
  await pressButton(/Monthly reports/);
  fireEvent.press(await screen.findByRole('checkbox', {name: viewer.displayName}));
  await fillField('E-mail address', 'Bank@Example.org ');
  await pressButton('Add another');
  await screen.findByText('bank@example.org');
  await fillField('E-mail address', 'funder@example.org');
  await pressButton('Save recipients');
  await screen.findByText('Recipients saved');
  expect(
    (await getReportScheduleCollection(context.firestore, orgId).doc('site').get()).data(),
  ).toMatchObject({
    memberIds: [viewer.userId],
    externalEmails: ['bank@example.org', 'funder@example.org'],
  });
});
