import {screen} from '@testing-library/react-native';

import {createRoofSite} from '__tests__/support/alertFlow';
import {buildTestAlert} from '__tests__/support/alerts';
import {chooseOption, fillField, pressButton, pressTab} from '__tests__/support/interactions';
import {scrollToListEnd, waitForListItems} from '__tests__/support/lists';
import {renderApp} from '__tests__/support/renderApp';
import {MINUTE_MS} from 'domain/time';
import {getAlertCollection} from 'functions/src/alerts/collections';
import {PAGE_SIZE} from 'src/hooks/usePaging';

const FAULT_ROW = /^Reporting fault code 214/;

async function openFaultAlert(role) {
  const site = await createRoofSite();
  await site.send({roof: {power_kw: 0, fault_code: 214}});
  const app = await renderApp(site, {user: site[role]});
  await pressTab('Alerts, 1');
  await pressButton(FAULT_ROW);
  await screen.findByRole('heading', {name: FAULT_ROW});
  return {site, app};
}

async function storeAlerts({context, orgId}, drafts) {
  const batch = context.firestore.batch();
  for (const alert of drafts.map(draft => buildTestAlert({orgId, ...draft}))) {
    batch.set(getAlertCollection(context.firestore, orgId).doc(alert.id), alert);
  }
  await batch.commit();
}

it('lets an engineer acknowledge an alert and resolve it with a note, which moves it to Closed', async () => {
  await openFaultAlert('engineer');

  await pressButton('Acknowledge');
  await screen.findByText('Acknowledged by you');
  await pressButton('Resolve');
  await fillField('Note', 'Reset the inverter.');
  await pressButton('Mark as resolved');
  await screen.findByText('Resolved by you');

  expect(screen.getByText('Reset the inverter.')).toBeOnTheScreen();
  await pressButton('Back');
  await screen.findByText('All clear');
  await chooseOption('Closed');
  expect(await screen.findByRole('button', {name: /fault code 214.*Resolved/})).toBeOnTheScreen();
});

it('saves a note although the alert cleared while it was being typed', async () => {
  const {site} = await openFaultAlert('engineer');
  await pressButton('Resolve');
  await fillField('Note', 'Replaced the fuse.');

  site.advanceMin(1);
  await site.sendFor(15, {roof: {power_kw: 4, fault_code: 0}});
  await pressButton('Save note');

  expect(await screen.findByText('Note by you')).toBeOnTheScreen();
  expect(await site.listAlerts()).toMatchObject([{resolution: 'cleared', note: 'Replaced the fuse.'}]);
});

it('offers a viewer no action on an alert', async () => {
  await openFaultAlert('viewer');

  expect(screen.queryAllByRole('button', {name: /Acknowledge|Resolve|visit/})).toEqual([]);
});

it('shows an open alert after an offline cold start, and still offers a visit', async () => {
  const {app} = await openFaultAlert('engineer');

  await app.restart(() => app.setOnline(false));
  await pressTab('Alerts, 1');
  await pressButton(FAULT_ROW);

  expect(await screen.findByRole('button', {name: 'Resolve'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Start visit'})).toBeEnabled();
});

it('lists a site’s open alerts offline, although the site was never opened', async () => {
  const site = await createRoofSite();
  await site.send({roof: {power_kw: 4, fault_code: 214}});
  const app = await renderApp(site, {user: site.engineer});
  await screen.findByRole('tab', {name: 'Alerts, 1'});
  await app.setOnline(false);

  await pressButton(/^Mill Lane/);

  expect(await screen.findByRole('button', {name: /^Reporting fault code 214, Main roof/})).toBeOnTheScreen();
});

it('filters by severity, from the count on Portfolio', async () => {
  const site = await createRoofSite();
  await storeAlerts(site, [{kind: 'outage'}, {kind: 'offline', severity: 'warning'}]);
  await renderApp(site, {user: site.viewer});
  await pressButton('Open alerts');
  await screen.findByText('Stopped producing');

  await chooseOption('Warning');

  expect(await screen.findByText('Stopped sending readings')).toBeOnTheScreen();
  expect(screen.queryByText('Stopped producing')).toBeNull();
});

it('reads one page of closed alerts, and the next at the end of the list', async () => {
  const site = await createRoofSite();
  const closedAlerts = Array.from({length: PAGE_SIZE + 3}, (_, index) => ({
    state: 'resolved',
    isResolved: true,
    resolvedAt: site.clock.now() - index * MINUTE_MS,
  }));
  await storeAlerts(site, closedAlerts);
  await renderApp(site, {user: site.viewer});
  await pressTab('Alerts');
  await chooseOption('Closed');
  await waitForListItems(PAGE_SIZE);

  scrollToListEnd();

  expect(await waitForListItems(closedAlerts.length)).toMatchObject(closedAlerts);
});

it('offers a manager a longer timeout for a logger that reports hourly', async () => {
  const site = await createRoofSite();
  for (let hourIndex = 0; hourIndex < 3; hourIndex++) {
    await site.send({roof: {power_kw: 4}});
    site.advanceMin(60);
    await site.runDueTasks();
  }
  await renderApp(site, {user: site.manager});
  await pressTab('Alerts, 1');
  await pressButton(/^Stopped sending readings/);

  await pressButton('Allow 2 h 30 min of silence');

  expect(await screen.findByText('Resolved')).toBeOnTheScreen();
  expect(await site.getAsset('roof')).toMatchObject({offlineTimeoutMin: 150, name: 'Main roof'});
});
