import {CommonActions} from '@react-navigation/native';
import {useEffect} from 'react';

import {useDevice} from 'src/device';
import {useInboxDisplay} from 'src/hooks/useInboxDisplay';
import {usePushRegistration} from 'src/hooks/usePushRegistration';
import {useSession} from 'src/hooks/useSession';

import type {OpenScreen} from './useScreenOpener';

/** Registers the phone, displays the user's notifications, and opens the alert or visit of a pressed one. */
export function useNotifications(userId: string, openScreen: OpenScreen): void {
  const {notifications} = useDevice();
  const hasMembership = useSession(state => Boolean(state.memberships?.length));
  usePushRegistration(userId, hasMembership);
  useInboxDisplay(userId);

  // A press that launched the app waits in the adapter until there is an organisation to open it in.
  useEffect(() => {
    if (!hasMembership) {
      return;
    }
    return notifications.subscribeToPresses(({orgId, alertId, visitId}) => {
      if (alertId) {
        openScreen(orgId, CommonActions.navigate('Alert', {alertId}));
      } else if (visitId) {
        openScreen(orgId, CommonActions.navigate('Visit', {visitId}));
      }
    });
  }, [hasMembership, notifications, openScreen]);
}
