import {screen, waitFor} from '@testing-library/react-native';

import {createRoofSite, openRoofRules} from '__tests__/support/alertFlow';
import {fillField, pressButton, toggleSwitch} from '__tests__/support/interactions';
import {renderApp} from '__tests__/support/renderApp';

const SENTENCE = 'Raise a warning when temperature is above 70 °C for 15 min.';

async function openRulesAsManager(site) {
  await renderApp(site, {user: site.manager});
  await openRoofRules();
}

it('says a new rule as a sentence with its past alerts, and lists it once saved', async () => {
  const site = await createRoofSite();
  await site.sendFor(20, {roof: {temp_c: 75}});
  await openRulesAsManager(site);

  await pressButton('Add rule');
  await fillField('Limit', '70');

  expect(await screen.findByText(SENTENCE)).toBeOnTheScreen();
  expect(await screen.findByText('It would have raised 1 alert in the last 30 days.')).toBeOnTheScreen();
  await pressButton('Save rule');
  expect(await screen.findByRole('button', {name: `Temperature, On. ${SENTENCE}`})).toBeOnTheScreen();
});

it('refuses a rule without a limit', async () => {
  await openRulesAsManager(await createRoofSite());

  await pressButton('Add rule');
  await pressButton('Save rule');

  expect(await screen.findByText('Enter a number.')).toBeOnTheScreen();
});

it('switches a built-in rule off, and does not offer to delete it', async () => {
  await openRulesAsManager(await createRoofSite());

  await pressButton(/^Stopped producing, On/);
  await toggleSwitch('Rule is on');
  expect(screen.queryByRole('button', {name: 'Delete rule'})).toBeNull();
  await pressButton('Save rule');

  expect(await screen.findByRole('button', {name: /^Stopped producing, Off/})).toBeOnTheScreen();
});

it('deletes a manager’s own rule after confirmation', async () => {
  const site = await createRoofSite();
  await site.saveRule('roof');
  await openRulesAsManager(site);

  await pressButton(/^Temperature/);
  await pressButton('Delete rule');
  await pressButton('Delete');

  await screen.findByText('Rule deleted');
  await waitFor(() => expect(screen.queryByText(SENTENCE)).not.toBeOnTheScreen());
});
