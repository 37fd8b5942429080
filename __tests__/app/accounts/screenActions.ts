import {fireEvent, screen} from '@testing-library/react-native';

import {fillField, pressButton} from '__tests__/support/interactions';

export async function openSettings() {
  fireEvent.press(await screen.findByRole('tab', {name: 'Settings'}));
}

export async function submitPassword(email: string, password: string) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export function findPortfolio() {
  return screen.findByRole('heading', {name: 'Portfolio'});
}
