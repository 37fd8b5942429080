import type {ReactElement, ReactNode} from 'react';

import {QueueContext, useRunningQueue} from 'src/hooks/useQueue';

/** Give it `userId` as its `key`. */
export function QueueProvider({userId, children}: {userId: string; children: ReactNode}): ReactElement {
  return <QueueContext value={useRunningQueue(userId)}>{children}</QueueContext>;
}
