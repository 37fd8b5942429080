import type {ReactElement} from 'react';

import {FormLoader, SkeletonSection} from 'src/components/common';
import {useNotificationPreferences} from 'src/hooks/useNotificationPreferences';

import {PreferencesForm} from './components/PreferencesForm';

export function NotificationPreferencesScreen(): ReactElement {
  return (
    <FormLoader title="Notifications" source={useNotificationPreferences()} skeleton={<SkeletonSection />}>
      {preferences => <PreferencesForm preferences={preferences} />}
    </FormLoader>
  );
}
