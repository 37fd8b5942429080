import {act, screen} from '@testing-library/react-native';

import {
  chooseTime,
  createRoofSite,
  findNotification,
  openNotificationPreferences,
  openRoofRules,
} from '__tests__/support/alertFlow';
import {chooseOption, fillField, pressButton, pressTab, toggleSwitch} from '__tests__/support/interactions';
import {renderApp} from '__tests__/support/renderApp';

it('acceptance 2: 15 min at 5 of 8 expected kW opens a deviation alert, and a push arrives', async () => {
  const site = await createRoofSite();
  const {device} = await renderApp(site, {user: site.manager});
  await openRoofRules();
  await pressButton(/^Deviation from expected/);
  await fillField('Below expected by', '20');
  await fillField('For at least', '15');
  await pressButton('Save rule');
  await screen.findByText('Rule saved');

  await site.sendFor(15, {roof: {power_kw: 5, expected_power_kw: 8}});

  const notification = await findNotification(device, 'Producing 38% less than expected');
  expect(notification.body).toBe('Main roof · Mill Lane. Since 12:00, site time.');
  expect(await site.listAlerts()).toMatchObject([{kind: 'deviation', state: 'open'}]);
  await act(async () => device.notifications.press(notification.id));
  expect(await screen.findByRole('heading', {name: notification.title})).toBeOnTheScreen();
});

it('acceptance 3: no output while 0.2 kW is expected of a 10 kW asset opens no deviation alert', async () => {
  const site = await createRoofSite();
  await site.saveRule('roof', {metric: 'power_kw', operator: 'deviation_pct', threshold: 20});

  await site.sendFor(120, {roof: {power_kw: 0, expected_power_kw: 0.2}});
  await renderApp(site, {user: site.manager});
  await pressTab('Alerts');

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
  await chooseOption('Closed');
  expect(await screen.findByText('No closed alerts')).toBeOnTheScreen();
  expect(site.pushLog.listPushes()).toEqual([]);
});

it('acceptance 4: the test alert arrives during quiet hours', async () => {
  const site = await createRoofSite();
  const {device} = await renderApp(site, {user: site.viewer});
  await openNotificationPreferences();
  await toggleSwitch('Quiet hours');
  await chooseTime('From', '00:00');
  await chooseTime('Until', '23:59');
  await pressButton('Save preferences');
  await screen.findByText('Preferences saved');

  await openNotificationPreferences();
  await screen.findByRole('switch', {name: 'Quiet hours', checked: true});
  await pressButton('Send test alert');

  // The wait's timeout is the 30 s that the push may take.
  expect(await findNotification(device, 'Test alert')).toMatchObject({severity: 'warning'});
});

it('acceptance 11: a viewer sees Alert Rules with no edit controls', async () => {
  const site = await createRoofSite();
  await renderApp(site, {user: site.viewer});

  await openRoofRules();

  expect(await screen.findByLabelText(/^Deviation from expected, On/)).toBeOnTheScreen();
  expect(screen.getByText('Only managers can change rules.')).toBeOnTheScreen();
  expect(screen.getAllByRole('button').map(button => button.props.accessibilityLabel)).toEqual(['Back']);
  expect(screen.queryAllByRole('switch')).toEqual([]);
});
