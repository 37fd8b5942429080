import type {ReactElement} from 'react';

import {Button, showToast} from 'src/components/common';
import {useCommand} from 'src/hooks/useCommand';
import {useOfflineReason} from 'src/hooks/useOfflineReason';
import type {Permission} from 'src/hooks/usePermission';

export function TestAlertButton({permission}: {permission: Permission}): ReactElement {
  const command = useCommand('sendTestAlert');

  async function sendTestAlert(): Promise<void> {
    const status = permission.status === 'undetermined' ? await permission.request() : permission.status;
    command.mutate(
      {},
      {
        onSuccess({isEmailed}) {
          const confirmation = isEmailed ? 'Test alert sent, also by e-mail' : 'Test alert sent';
          const isBlocked = status === 'denied';
          showToast(
            isBlocked ? `${confirmation}, but this phone blocks notifications.` : confirmation,
            isBlocked ? 'error' : 'success',
          );
        },
        onError: ({message}) => showToast(message, 'error'),
      },
    );
  }

  return (
    <Button
      label="Send test alert"
      icon="send"
      variant="secondary"
      isBusy={command.isPending}
      disabledReason={useOfflineReason()}
      onPress={sendTestAlert}
    />
  );
}
