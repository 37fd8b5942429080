import {act, fireEvent, screen} from '@testing-library/react-native';

import {resetAppServer} from '__tests__/support/appServer';
import {runCommand} from '__tests__/support/commands';
import {chooseOption, fillField, pressButton, pressTab, toggleSwitch} from '__tests__/support/interactions';
import {createTestOrganisation} from '__tests__/support/organisations';
import {renderApp} from '__tests__/support/renderApp';
import {createTestSite} from '__tests__/support/sites';
import {checkOut, openSiteAsEngineer, startVisit} from '__tests__/support/visitFlow';
import {createTestVisit} from '__tests__/support/visits';
import {FIXED_START_TIME} from 'dev/clockState';
import {waitUntil} from 'dev/waitUntil';
import {DAY_MS, HOUR_MS, MINUTE_MS} from 'domain/time';
import {addAssetAlert, createAssetChange, writeAssetChange} from 'functions/src/assets/assetUpdate';
import {getSiteCollection} from 'functions/src/collections';
import {getRoutePointCollection} from 'functions/src/visits/collections';
import {offsetPosition} from 'src/device/mapViewport';

it('runs a whole visit offline, with a restart in the middle', async () => {
  const {server, app, site, asset, listVisits, listAlerts, waitForVisit, waitUntilSent} =
    await openSiteAsEngineer();
  await app.setOnline(false);
  await pressButton('Start visit');
  await chooseOption('30 min');
  await pressButton('Scan QR code');
  await screen.findByTestId('qr-scanner');
  await act(async () => app.device.camera.showQrCode(site.qrCode));
  await screen.findByText(/^Nobody knows you’re here yet/);
  await app.advanceClock(20 * MINUTE_MS);

  await app.restart();
  await pressButton('Visit in progress, Test Site');
  await screen.findByText('0:20:00');
  await pressButton('Add 30 min');
  await act(async () => app.device.location.moveTo(offsetPosition(site, {eastM: 60, northM: 0})));
  await app.advanceClock(50 * MINUTE_MS);
  await checkOut();
  await fillField('Work done', 'Replaced a fuse');
  await pressButton('Assets worked on');
  fireEvent.press(await screen.findByRole('checkbox', {name: asset.name}));
  await pressButton('Done');
  await pressButton('Save summary');
  await screen.findByText('Not verified yet');
  await app.advanceClock(3 * HOUR_MS);
  expect(await listVisits()).toEqual([]);

  await app.setOnline(true);

  await waitUntilSent();
  const visit = await waitForVisit(({verification}) => verification !== null);
  expect(visit).toMatchObject({
    state: 'completed',
    checkInAt: FIXED_START_TIME,
    checkOutAt: FIXED_START_TIME + 70 * MINUTE_MS,
    plannedEndAt: FIXED_START_TIME + HOUR_MS,
    receivedAt: FIXED_START_TIME + 250 * MINUTE_MS,
    verification: {isVerified: true, isPositionConfirmed: true},
    workDone: 'Replaced a fuse',
    assetNames: [asset.name],
    events: [],
  });
  const route = await getRoutePointCollection(server.context.firestore, site.orgId, visit.id).get();
  expect(route.size).toBeGreaterThanOrEqual(14);
  expect(await listAlerts()).toEqual([]);
  expect(await screen.findByText('Verified')).toBeOnTheScreen();
});

it('field case: fixes that stop for 10 min raise tracking_lost, which reaches the server on reconnecting', async () => {
  const {app, listAlerts, listVisits, waitUntilSent} = await openSiteAsEngineer();
  await app.setOnline(false);
  await startVisit();
  app.device.location.setReporting(false);

  await app.advanceClock(10 * MINUTE_MS);

  expect(await screen.findByText(/^Tracking lost: no position since 13:00/)).toBeOnTheScreen();
  await act(async () => app.device.location.setReporting(true));
  await app.setOnline(true);
  await waitUntilSent();
  expect(await listAlerts()).toMatchObject([{kind: 'tracking_lost', state: 'open'}]);
  expect(await listVisits()).toMatchObject([{state: 'active', checkOutReason: null}]);
});

it('corrects the server’s verdicts when a check-out made in time arrives late', async () => {
  const {app, listAlerts, waitForVisit} = await openSiteAsEngineer();
  await startVisit();
  await waitForVisit(({verification}) => verification !== null);
  await app.setOnline(false);
  await app.advanceClock(HOUR_MS);
  await checkOut();
  await app.advanceClock(2 * HOUR_MS);
  await waitForVisit(({state}) => state === 'overdue');

  await app.setOnline(true);

  await waitForVisit(({state}) => state === 'completed');
  expect(await listAlerts()).toMatchObject([{state: 'resolved'}, {state: 'resolved'}]);
  await pressButton('Skip the summary');
  await pressButton(/^Visit, /);
  expect(await screen.findByText('Overdue withdrawn')).toBeOnTheScreen();
  expect(screen.getByText('Overdue, managers alerted')).toBeOnTheScreen();
  expect(screen.getByText('Tracking alert withdrawn')).toBeOnTheScreen();
});

it('answers an alert: records the response time, and resolves the alert with the summary', async () => {
  const {server, site, asset, listAlerts, waitForVisit} = await openSiteAsEngineer();
  const openedAt = FIXED_START_TIME - 45 * MINUTE_MS;
  const change = createAssetChange(asset);
  const draft = {kind: 'fault', severity: 'warning', startedAt: openedAt, openedAt};
  addAssetAlert(change, {site, siteAssets: [asset]}, draft);
  await server.context.firestore.runTransaction(async transaction =>
    writeAssetChange(server.context, transaction, change),
  );
  await pressButton('Back');
  await pressTab(/^Alerts/);
  await pressButton(new RegExp(`${asset.name} · ${site.name}, Warning`));
  await pressButton('Acknowledge');
  await startVisit();
  await checkOut();

  await fillField('Work done', 'Reset the inverter');
  await toggleSwitch('Resolve the alert');
  await pressButton('Save summary');

  const alert = await waitUntil(async () => (await listAlerts()).find(({isResolved}) => isResolved));
  expect(alert).toMatchObject({resolution: 'manual', note: 'Reset the inverter'});
  expect((await waitForVisit(({workDone}) => workDone !== '')).assetIds).toEqual([asset.id]);
  await pressButton(/^Visit, /);
  expect(await screen.findByLabelText(/^Response time, 45 min/)).toBeOnTheScreen();
});

it('explains the location before the prompt, and after a refusal allows only an unverified visit', async () => {
  const {app, waitForVisit} = await openSiteAsEngineer({device: {permissions: {location: 'undetermined'}}});
  app.device.permissions.state.setState({promptAnswer: 'denied'});
  await pressButton('Start visit');
  await screen.findByText('Location, only during a visit');
  expect(await app.device.permissions.getStatus('location')).toBe('undetermined');

  await pressButton('Allow location');
  await screen.findByText('Location is off');
  expect(screen.queryByRole('radio', {name: 'QR code'})).toBeNull();
  await pressButton('Start unverified visit');

  expect(await waitForVisit(({verification}) => verification !== null)).toMatchObject({
    checkInMethod: 'none',
    isTracked: false,
    verification: {isVerified: false},
  });
});

it('disables scanning, with a link to the settings, when the camera is denied', async () => {
  const {app} = await openSiteAsEngineer({device: {permissions: {camera: 'denied'}}});
  await pressButton('Start visit');

  await pressButton('Open settings');

  expect(screen.getByRole('button', {name: 'Scan QR code'})).toBeDisabled();
  expect(app.device.permissions.state.getState().openSettingsCount).toBe(1);
});

it('shows distance and accuracy, and refuses a proximity check-in from outside', async () => {
  const {app, site} = await openSiteAsEngineer();
  app.device.location.moveTo(offsetPosition(site, {eastM: 400, northM: 0}), 12);

  await pressButton('Start visit');
  await chooseOption('Proximity');

  expect(await screen.findByText('400 m from the site’s pin · accurate to 12 m')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Check in'})).toBeDisabled();
});

it('stops the tracking when the user is removed from the organisation', async () => {
  const {server, app, manager, engineer} = await openSiteAsEngineer();
  await startVisit();
  await waitUntil(() => app.device.location.state.getState().backgroundNotice);

  await runCommand(server.context, manager, 'removeMember', {userId: engineer.userId});

  expect(await waitUntil(() => app.device.location.state.getState().backgroundNotice === null)).toBe(true);
});

describe('with a past visit', () => {
  async function openApp(role: 'manager' | 'viewer') {
    const server = await resetAppServer();
    const members = await createTestOrganisation(server.context);
    const site = await createTestSite(server.context, members.orgId);
    const checkInAt = FIXED_START_TIME - DAY_MS;
    await createTestVisit(
      server.context,
      site,
      {...members.engineer, userId: 'removed', displayName: 'Robin Gone'},
      {
        checkInAt,
        reportedCheckOut: {ts: checkInAt + 5 * MINUTE_MS, reason: 'manual'},
        assetIds: ['deleted'],
        assetNames: ['Old inverter'],
        workDone: 'Swapped the inverter',
        summarySavedAt: checkInAt,
      },
    );
    await server.runDueTasks();
    await renderApp(server, {user: members[role]});
    await pressButton(/^Test Site/);
    return {server, site};
  }

  it('shows a viewer the names of a removed member and a deleted asset, but no route or Start visit', async () => {
    await openApp('viewer');
    await screen.findByText('Visit history');
    expect(screen.queryByRole('button', {name: 'Start visit'})).toBeNull();

    await pressButton(/^Visit, Robin Gone/);

    expect(await screen.findByText('Old inverter')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Time on site, 5 min/)).toBeOnTheScreen();
    expect(screen.queryByRole('heading', {name: 'Route'})).toBeNull();
  });

  it('lets a manager replace the site’s code', async () => {
    const {server, site} = await openApp('manager');
    const siteRef = getSiteCollection(server.context.firestore, site.orgId).doc(site.id);

    await pressButton(/Check-in code/);
    await pressButton('Replace code');
    await pressButton('Replace');

    await screen.findByText('Code replaced. Print the new one.');
    expect((await siteRef.get()).data().qrCode).not.toBe(site.qrCode);
  });
});
