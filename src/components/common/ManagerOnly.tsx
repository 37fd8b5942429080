import type {ReactElement, ReactNode} from 'react';

import {useOrganisation} from 'src/hooks/useOrganisation';

import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

/** Replaces a manager's screen when the user's role changes while it is open. */
export function ManagerOnly({title, children}: {title: string; children: ReactNode}): ReactElement {
  return useOrganisation().member.role === 'manager' ? (
    <>{children}</>
  ) : (
    <Screen title={title}>
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title="For managers"
        message="You have read-only access here. Ask a manager to make this change."
      />
    </Screen>
  );
}
