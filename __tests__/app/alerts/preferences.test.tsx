import {screen} from '@testing-library/react-native';

import {createRoofSite, openNotificationPreferences} from '__tests__/support/alertFlow';
import {pressButton, toggleSwitch} from '__tests__/support/interactions';
import {renderApp} from '__tests__/support/renderApp';
import {readPreferences} from 'functions/src/notifications/collections';

it('switches one severity off, and leaves the others on', async () => {
  const site = await createRoofSite();
  await renderApp(site, {user: site.viewer});
  await openNotificationPreferences();

  await toggleSwitch(/^Warning/);
  await pressButton('Save preferences');
  await screen.findByText('Preferences saved');

  expect(await readPreferences(site.context.firestore, site.viewer.userId)).toMatchObject({
    info: true,
    warning: false,
    critical: true,
  });
});
