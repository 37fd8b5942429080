import type {ReactElement} from 'react';

import {Card, EmptyState, PermissionDeniedState} from 'src/components/common';
import type {Permission} from 'src/hooks/usePermission';

export function PermissionSection({
  permission: {status, request},
}: {
  permission: Permission;
}): ReactElement | null {
  if (status === undefined || status === 'granted') {
    return null;
  }
  return (
    <Card>
      {status === 'denied' ? (
        <PermissionDeniedState
          icon="notifications-off"
          title="Notifications are blocked"
          message="This phone can’t show alerts until you allow notifications in its settings. E-mail still works."
          isCompact
        />
      ) : (
        <EmptyState
          icon="notifications-active"
          title="Hear about problems"
          message="Allow notifications, so that this phone can tell you when an asset needs attention."
          action={{label: 'Allow notifications', onPress: request}}
          isCompact
        />
      )}
    </Card>
  );
}
