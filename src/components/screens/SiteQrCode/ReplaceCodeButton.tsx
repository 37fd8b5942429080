import {useState, type ReactElement} from 'react';

import {Button, ConfirmSheet, showToast} from 'src/components/common';
import {useCommand} from 'src/hooks/useCommand';
import {useOfflineReason} from 'src/hooks/useOfflineReason';

export function ReplaceCodeButton({siteId}: {siteId: string}): ReactElement {
  const command = useCommand('replaceSiteQrCode');
  const offlineReason = useOfflineReason();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet(): void {
    setIsConfirming(false);
    command.reset();
  }

  function handleSuccess(): void {
    closeSheet();
    showToast('Code replaced. Print the new one.');
  }

  return (
    <>
      <Button
        label="Replace code"
        icon="autorenew"
        variant="dangerText"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Replace this code?"
        message="Do this if the code has been copied or taken off the site."
        removedItems={[
          'Every printed copy stops working',
          'A check-in with it that isn’t sent yet will be unverified',
        ]}
        keptItems={['Past visits, and whether they were verified']}
        confirmLabel="Replace"
        isBusy={command.isPending}
        disabledReason={offlineReason}
        errorMessage={command.error?.message}
        onConfirm={() => command.mutate({siteId}, {onSuccess: handleSuccess})}
        onClose={closeSheet}
      />
    </>
  );
}
