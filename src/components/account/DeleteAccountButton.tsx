import {useState, type ReactElement} from 'react';

import {Button, ConfirmSheet, showToast} from 'src/components/common';
import {useDeleteAccount} from 'src/hooks/useDeleteAccount';
import {useOfflineReason} from 'src/hooks/useOfflineReason';

export function DeleteAccountButton({userId}: {userId: string}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteAccount(userId);

  function deleteAccount(): void {
    // The promise, unlike the callbacks of `mutate`, outlasts this component. The sheet shows a failure.
    deletion.mutateAsync().then(
      () => showToast('Your account has been deleted'),
      () => undefined,
    );
  }

  return (
    <>
      <Button
        label="Delete my account"
        variant="dangerText"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete your account?"
        message="This can’t be undone."
        removedItems={[
          'Your sign-in and your place in every organisation',
          'Your notification preferences',
          'The routes recorded during your visits',
          'Anything on this phone that hasn’t been sent',
        ]}
        keptItems={['Your visits, logbook entries and notes, as the organisation’s service history']}
        confirmLabel="Delete account"
        isBusy={deletion.isPending}
        disabledReason={useOfflineReason()}
        errorMessage={deletion.error?.message}
        onConfirm={deleteAccount}
        onClose={() => {
          deletion.reset();
          setIsConfirming(false);
        }}
      />
    </>
  );
}
