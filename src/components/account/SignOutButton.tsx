import type {ReactElement} from 'react';

import {Button, showToast} from 'src/components/common';
import {useSession} from 'src/hooks/useSession';
import {useSignOut} from 'src/hooks/useSignOut';

export function SignOutButton(): ReactElement {
  const signOut = useSignOut();
  const isSigningOut = useSession(state => state.isSigningOut);
  return (
    <Button
      label="Sign out"
      variant="secondary"
      icon="logout"
      isBusy={isSigningOut}
      onPress={() => signOut().catch(() => showToast('You couldn’t be signed out. Try again.', 'error'))}
    />
  );
}
