import {useState, type ReactElement} from 'react';

import {formatCount} from 'domain/format/numbers';
import type {Visit} from 'domain/visits/types';
import {Button, ConfirmSheet, showToast} from 'src/components/common';
import {useQueueState} from 'src/hooks/useQueue';
import {useSession} from 'src/hooks/useSession';
import {useSignOut} from 'src/hooks/useSignOut';
import {useActiveVisit} from 'src/hooks/useVisitTracker';

function listWarnings(unsentCount: number, activeVisit: Visit | null): string[] {
  return [
    unsentCount > 0 &&
      `This phone holds ${formatCount(unsentCount, 'unsent item')}. Nothing is lost, but nobody sees that work until you sign in here again.`,
    activeVisit !== null &&
      `Your visit at ${activeVisit.siteName} is still running. Tracking stops, and your managers are alerted unless you check out first.`,
  ].filter(warning => warning !== false);
}

export function SignOutButton(): ReactElement {
  const signOut = useSignOut();
  const isSigningOut = useSession(state => state.isSigningOut);
  const unsentCount = useQueueState(({items}) => items.length);
  const activeVisit = useActiveVisit();
  const warnings = listWarnings(unsentCount, activeVisit);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut(): void {
    setIsConfirming(false);
    signOut().catch(() => showToast('You couldn’t be signed out. Try again.', 'error'));
  }

  return (
    <>
      <Button
        label="Sign out"
        variant="secondary"
        icon="logout"
        isBusy={isSigningOut}
        onPress={warnings.length > 0 ? () => setIsConfirming(true) : confirmSignOut}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={unsentCount > 0 ? 'Sign out with unsent work?' : 'Sign out now?'}
        message={warnings.join('\n\n') || 'Everything is sent.'}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        onConfirm={confirmSignOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
