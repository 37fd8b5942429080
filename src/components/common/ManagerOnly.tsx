import type {ReactElement, ReactNode} from 'react';

import {useIsManager} from 'src/hooks/useIsManager';

import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

/** Replaces a manager's screen when the user's role changes while it is open. */
export function ManagerOnly({title, children}: {title: string; children: ReactNode}): ReactElement {
  return useIsManager() ? (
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
