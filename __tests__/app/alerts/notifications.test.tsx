import {screen, waitFor} from '@testing-library/react-native';

import {
  chooseTime,
  createRoofSite,
  findNotification,
  openNotificationPreferences,
} from '__tests__/support/alertFlow';
import {pressButton, pressTab, toggleSwitch} from '__tests__/support/interactions';
import {addMonitoredSite} from '__tests__/support/monitoredSite';
import {renderApp} from '__tests__/support/renderApp';
import {getMemberCollection} from 'functions/src/collections';
import {getInboxCollection, readPreferences} from 'functions/src/notifications/collections';

const FAULT_TITLE = 'Reporting fault code 7';

it('opens the alert of another organisation from a press that launches the app', async () => {
  const site = await createRoofSite();
  const otherSite = await addMonitoredSite(site, {turbine: {name: 'Turbine'}}, {name: 'High Moor'});
  const {firestore} = site.context;
  const {viewer} = site;
  const app = await renderApp(site, {user: viewer});
  await screen.findByText('Mill Lane');
  await getMemberCollection(firestore, otherSite.orgId)
    .doc(viewer.userId)
    .set({...viewer, orgId: otherSite.orgId});

  await otherSite.send({turbine: {fault_code: 7}});
  const {id} = await findNotification(app.device, FAULT_TITLE);
  await app.restart(() => app.device.notifications.press(id));

  expect(await screen.findByRole('heading', {name: FAULT_TITLE})).toBeOnTheScreen();
  expect(screen.getByText('Turbine · High Moor')).toBeOnTheScreen();
});

it('asks for the permission at the first notification, and marks that as displayed', async () => {
  const site = await createRoofSite();
  await site.send({roof: {fault_code: 7}});
  const {device} = await renderApp(site, {
    user: site.viewer,
    device: {permissions: {notifications: 'undetermined'}},
  });

  const {id} = await findNotification(device, FAULT_TITLE);

  const ref = getInboxCollection(site.context.firestore, site.viewer.userId).doc(id);
  await waitFor(async () => expect((await ref.get()).get('displayedAt')).toBe(site.clock.now()));
  expect(device.notifications.state.getState().history).toHaveLength(1);
});

it('registers the phone and its time zone', async () => {
  const site = await createRoofSite();

  const {device} = await renderApp(site, {user: site.viewer});

  await waitFor(async () =>
    expect(await readPreferences(site.context.firestore, site.viewer.userId)).toMatchObject({
      pushToken: expect.any(String),
      timezone: device.clock.getTimezone(),
    }),
  );
});

it('removes the phone’s token at sign-out', async () => {
  const site = await createRoofSite();
  const {device} = await renderApp(site, {user: site.viewer});
  await waitFor(() => expect(device.storage.getString('push/registeredToken')).toBeDefined());
  await pressTab(/^Settings/);

  await pressButton('Sign out');

  await waitFor(async () =>
    expect(await readPreferences(site.context.firestore, site.viewer.userId)).toMatchObject({
      pushToken: null,
    }),
  );
});

it('refuses quiet hours whose start equals their end', async () => {
  const site = await createRoofSite();
  await renderApp(site, {user: site.viewer});
  await openNotificationPreferences();

  await toggleSwitch('Quiet hours');
  await chooseTime('Until', '22:00');
  await pressButton('Save preferences');

  expect(await screen.findByText('Choose an end that differs from the start.')).toBeOnTheScreen();
  expect(await readPreferences(site.context.firestore, site.viewer.userId)).toMatchObject({quietStart: null});
});

it('leads to the phone’s settings when notifications are denied', async () => {
  const site = await createRoofSite();
  const {device} = await renderApp(site, {
    user: site.viewer,
    device: {permissions: {notifications: 'denied'}},
  });
  await openNotificationPreferences();

  await pressButton('Open settings');

  expect(device.permissions.state.getState().openSettingsCount).toBe(1);
});
