import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {resetAppServer} from './appServer';
import {pressButton, pressTab} from './interactions';
import {addMonitoredSite} from './monitoredSite';

/** The app's server with the site "Mill Lane" and its 10 kW solar asset `roof`, named "Main roof". */
export async function createRoofSite() {
  return addMonitoredSite(await resetAppServer(), {roof: {name: 'Main roof', capacityKw: 10}});
}

/** Goes from Portfolio to the Alerts tab of "Main roof". */
export async function openRoofAlerts() {
  await pressButton(/^Mill Lane/);
  await pressButton(/^Main roof, Solar/);
  await screen.findByRole('tab', {name: 'Live'});
  await pressTab(/^Alerts/);
}

export async function openRoofRules() {
  await openRoofAlerts();
  await pressButton(/Alert rules/);
}

export async function openNotificationPreferences() {
  await pressTab('Settings');
  await pressButton(/Severities, e-mail/);
}

export async function chooseTime(label: string, time: string) {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${label}`)));
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', time);
}

/** Resolves to the phone's notification with `title`. */
export function findNotification({notifications}, title: string) {
  return waitFor(() => {
    const notification = notifications.state.getState().displayed.find(other => other.title === title);
    expect(notification).toBeDefined();
    return notification;
  });
}
