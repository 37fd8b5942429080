import type {ReactElement} from 'react';

import {FormLoader} from 'src/components/common';
import {useNotificationPreferences} from 'src/hooks/useNotificationPreferences';

import {PreferencesForm} from './components/PreferencesForm';

export function NotificationPreferencesScreen(): ReactElement {
  return (
    <FormLoader title="Notifications" source={useNotificationPreferences()}>
      {preferences => <PreferencesForm preferences={preferences} />}
    </FormLoader>
  );
}
