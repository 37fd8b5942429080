import {act, fireEvent, screen} from '@testing-library/react-native';

import {chooseOption, pressButton} from '__tests__/support/interactions';
import {createTestSite} from '__tests__/support/sites';
import {openSiteAsEngineer, startVisit} from '__tests__/support/visitFlow';
import {waitUntil} from 'dev/waitUntil';
import {MINUTE_MS} from 'domain/time';
import {offsetPosition} from 'src/device/mapViewport';

it('acceptance 5: scanning another site’s QR code shows an error and creates no visit', async () => {
  const {server, app, orgId, listVisits} = await openSiteAsEngineer();
  const otherSite = await createTestSite(server.context, orgId, {name: 'Other Site'});
  await pressButton('Start visit');
  await pressButton('Scan QR code');
  await screen.findByTestId('qr-scanner');

  await act(async () => app.device.camera.showQrCode(otherSite.qrCode));

  expect(await screen.findByText('This code belongs to another site')).toBeOnTheScreen();
  expect(app.device.storage.getAllKeys().filter(key => key.startsWith('queue/'))).toEqual([]);
  expect(await listVisits()).toEqual([]);
});

it('acceptance 6: moving 500 m away for 6 min completes a proximity visit with the reason left_site', async () => {
  const {app, site, waitForVisit, waitUntilSent} = await openSiteAsEngineer();
  await startVisit('Proximity');

  await act(async () => app.device.location.moveTo(offsetPosition(site, {eastM: 500, northM: 0})));
  for (let minute = 0; minute < 6; minute++) {
    await waitUntilSent();
    await app.advanceClock(MINUTE_MS);
  }

  expect(await screen.findByText('Checked out when you left the site')).toBeOnTheScreen();
  expect(await waitForVisit(({state}) => state !== 'active')).toMatchObject({
    state: 'completed',
    checkOutReason: 'left_site',
    verification: {isVerified: true},
  });
  expect(app.device.location.state.getState().backgroundNotice).toBeNull();
});

it('acceptance 7: a visit planned to end at 10:00 is overdue at 10:31, and managers are alerted', async () => {
  const {server, app, manager, viewer, waitForVisit, listAlerts} = await openSiteAsEngineer({
    startTime: Date.parse('2026-06-16T09:50+02:00'),
  });
  await pressButton('Start visit');
  await chooseOption('Proximity');
  await pressButton('Planned end');
  fireEvent(await screen.findByTestId('date-time-picker'), 'confirm', '10:00');
  await pressButton('Check in');
  await screen.findByText(/^Planned end 10:00/);
  await waitForVisit(({verification}) => verification !== null);

  await app.advanceClock(41 * MINUTE_MS);

  expect(await screen.findByText('Checked out as overdue')).toBeOnTheScreen();
  const visit = await waitForVisit(({state}) => state === 'overdue');
  expect(visit.checkOutAt).toBe(Date.parse('2026-06-16T10:30+02:00'));
  const alert = await waitUntil(async () => (await listAlerts()).find(({kind}) => kind === 'overdue'));
  expect(alert).toMatchObject({severity: 'critical', state: 'open', visitId: visit.id});
  const listRecipients = () =>
    server.pushLog
      .listPushes()
      .filter(({alertId}) => alertId === alert.id)
      .map(({userId}) => userId);
  await waitUntil(() => listRecipients().includes(manager.userId));
  expect(listRecipients()).not.toContain(viewer.userId);
});
