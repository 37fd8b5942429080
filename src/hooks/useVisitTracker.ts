import {createContext, useContext, useEffect, useState} from 'react';
import {useStore} from 'zustand';

import {FIELD_ROLES} from 'domain/members/types';
import type {Visit} from 'domain/visits/types';
import {useDevice} from 'src/device';
import {selectActiveVisit, VisitTracker, type TrackerState} from 'src/sync/visits/visitTracker';

import {useQueue} from './useQueue';
import {useSession} from './useSession';

export const VisitTrackerContext = createContext<VisitTracker | null>(null);

/** Tracks the user's visit for as long as the caller is mounted. `userId` must not change. */
export function useRunningVisitTracker(userId: string): VisitTracker {
  const device = useDevice();
  const queue = useQueue();
  const [tracker] = useState(() => new VisitTracker(device, userId, queue));
  useEffect(() => tracker.start(), [tracker]);

  // A user who is removed or made a viewer has no screen left on which to stop the tracking.
  const visitOrgId = useStore(tracker.store, state => selectActiveVisit(state)?.visit.orgId);
  const hasLostAccess = useSession(
    ({memberships}) =>
      visitOrgId !== undefined &&
      memberships !== null &&
      !memberships.some(({orgId, role}) => orgId === visitOrgId && FIELD_ROLES.includes(role)),
  );
  useEffect(() => {
    if (hasLostAccess) {
      tracker.checkOut();
    }
  }, [tracker, hasLostAccess]);

  return tracker;
}

export function useVisitTracker(): VisitTracker {
  const tracker = useContext(VisitTrackerContext);
  if (tracker === null) {
    throw new Error('useVisitTracker requires a VisitTrackerContext provider');
  }
  return tracker;
}

export function useTrackerState<Value>(select: (state: TrackerState) => Value): Value {
  return useStore(useVisitTracker().store, select);
}

/** The visit that this phone runs, in any of the user's organisations. */
export function useActiveVisit(): Visit | null {
  return useTrackerState(state => selectActiveVisit(state)?.visit ?? null);
}
