import type {ReactElement, ReactNode} from 'react';

import {useRunningVisitTracker, VisitTrackerContext} from 'src/hooks/useVisitTracker';

/** Goes inside the QueueProvider of the same user. */
export function VisitTrackerProvider({
  userId,
  children,
}: {
  userId: string;
  children: ReactNode;
}): ReactElement {
  return <VisitTrackerContext value={useRunningVisitTracker(userId)}>{children}</VisitTrackerContext>;
}
