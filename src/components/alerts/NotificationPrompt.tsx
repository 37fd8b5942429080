import type {ReactElement} from 'react';

import {Notice} from 'src/components/common';
import {usePermission} from 'src/hooks/usePermission';

/** Offers the system's prompt for as long as the user has not answered it. */
export function NotificationPrompt(): ReactElement | null {
  const {status, request} = usePermission('notifications');
  return status === 'undetermined' ? (
    <Notice
      icon="notifications-active"
      message="Get notified of new alerts."
      action={{label: 'Turn on', onPress: request}}
    />
  ) : null;
}
