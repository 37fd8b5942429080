import {
  useNavigationContainerRef,
  type NavigationAction,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import {useCallback, useRef} from 'react';

import {useSessionStore} from 'src/hooks/useSession';

import type {RootStackParamList} from './types';

/** Dispatches `action` in the organisation `orgId`, switching to it first. Ignored unless the user is a member. */
export type OpenScreen = (orgId: string, action: NavigationAction) => void;

interface ScreenOpener {
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>;
  openScreen: OpenScreen;
  /** The navigation container's `onReady`. */
  dispatchPendingAction(): void;
}

/** Navigates from outside the navigator, which is replaced on a switch and absent during the first tour. */
export function useScreenOpener(): ScreenOpener {
  const store = useSessionStore();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const pendingRequest = useRef<{orgId: string; action: NavigationAction} | null>(null);

  const dispatchPendingAction = useCallback(() => {
    const request = pendingRequest.current;
    pendingRequest.current = null;
    if (request?.orgId === store.getState().selectedOrgId) {
      navigationRef.dispatch(request.action);
    }
  }, [navigationRef, store]);

  const openScreen = useCallback<OpenScreen>(
    (orgId, action) => {
      pendingRequest.current = {orgId, action};
      const {selectedOrgId, switchOrganisation} = store.getState();
      if (orgId !== selectedOrgId) {
        switchOrganisation(orgId);
      } else if (navigationRef.isReady()) {
        dispatchPendingAction();
      }
    },
    [dispatchPendingAction, navigationRef, store],
  );

  return {navigationRef, openScreen, dispatchPendingAction};
}
