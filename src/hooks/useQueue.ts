import {createContext, useContext, useEffect, useState} from 'react';
import {useStore} from 'zustand';

import {useDevice} from 'src/device';
import {useBackend} from 'src/networking/backend';
import type {Operation} from 'src/sync/operations';
import {createOperationSender} from 'src/sync/sendOperation';
import {SyncQueue, type QueueState} from 'src/sync/syncQueue';

import {useSessionStore} from './useSession';

export const QueueContext = createContext<SyncQueue<Operation> | null>(null);

/** Opens the user's queue, and sends it for as long as the caller is mounted. `userId` must not change. */
export function useRunningQueue(userId: string): SyncQueue<Operation> {
  const device = useDevice();
  const backend = useBackend();
  const sessionStore = useSessionStore();
  const [queue] = useState(() => {
    const isAuthReachable = (): boolean => sessionStore.getState().isAuthReachable;
    return new SyncQueue(device, userId, createOperationSender({backend, device, userId, isAuthReachable}));
  });
  useEffect(() => queue.start(), [queue]);
  return queue;
}

export function useQueue(): SyncQueue<Operation> {
  const queue = useContext(QueueContext);
  if (queue === null) {
    throw new Error('useQueue requires a QueueContext provider');
  }
  return queue;
}

export function useQueueState<Value>(select: (state: QueueState<Operation>) => Value): Value {
  return useStore(useQueue().store, select);
}
