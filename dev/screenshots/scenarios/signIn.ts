import {DEMO_MANAGER} from 'dev/demo/testLogins';

import type {Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'sign-in',
    login: null,
    expectedConsolePattern: /status of 400/,
    async run({page, capture}) {
      await page.getByLabel('E-mail', {exact: true}).waitFor();
      await capture('sign-in--empty');

      await page.getByLabel('E-mail', {exact: true}).fill(DEMO_MANAGER.email);
      await page.getByLabel('Password', {exact: true}).fill('wrong-password');
      await page.getByRole('button', {name: 'Sign in', exact: true}).click();
      await page.getByRole('alert').first().waitFor();
      await capture('sign-in--wrong-credentials');
    },
  },
];
