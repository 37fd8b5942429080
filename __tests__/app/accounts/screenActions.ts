import {screen} from '@testing-library/react-native';

import type {AppServer} from '__tests__/support/appServer';
import {registerCleanup} from '__tests__/support/cleanup';
import {fillField, pressButton, pressTab} from '__tests__/support/interactions';
import {ControlClient} from 'dev/control/client';
import {getOrigin} from 'dev/endpoints';

export async function openSettings() {
  await pressTab(/^Settings/);
}

export async function submitPassword(email: string, password: string) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Makes the SMTP server refuse e-mail until the returned function is called, or the test ends. */
export async function refuseMail({environment}: AppServer) {
  const control = new ControlClient(getOrigin(environment, 'control'));
  const acceptMail = () => control.setMailRefused(false);
  registerCleanup(acceptMail);
  await control.setMailRefused(true);
  return acceptMail;
}

export function findPortfolio() {
  return screen.findByRole('heading', {name: 'Portfolio'});
}
