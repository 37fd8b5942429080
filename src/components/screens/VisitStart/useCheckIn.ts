import {StackActions, useNavigation} from '@react-navigation/native';

import type {Site} from 'domain/sites/types';
import {getUtcOffsetMin} from 'domain/time';
import {getGeofence} from 'domain/visits/geofence';
import type {LocationFix} from 'domain/visits/locationFix';
import type {CheckInMethod} from 'domain/visits/types';
import {buildVisit} from 'domain/visits/visit';
import {useDevice} from 'src/device';
import {useOrganisation} from 'src/hooks/useOrganisation';
import {usePermission} from 'src/hooks/usePermission';
import {useVisitTracker} from 'src/hooks/useVisitTracker';
import {selectActiveVisit} from 'src/sync/visits/visitTracker';
import {createId} from 'src/utils/ids';

import {resolvePlannedEnd, type PlannedEnd} from './viewModel';

interface CheckInChoices {
  checkInMethod: CheckInMethod;
  plannedEnd: PlannedEnd;
  isTracked: boolean;
  fix: LocationFix | null;
}

/** Returns a function that starts the visit, once the method's check has passed, and opens it. */
export function useCheckIn(site: Site, alertId: string | null): (choices: CheckInChoices) => void {
  const navigation = useNavigation();
  const {clock} = useDevice();
  const {orgId, userId, displayName} = useOrganisation().member;
  const tracker = useVisitTracker();
  const notifications = usePermission('notifications');

  return ({checkInMethod, plannedEnd, isTracked, fix}) => {
    // The scanner reports a code once for each frame.
    if (selectActiveVisit(tracker.store.getState()) !== undefined) {
      return;
    }
    const now = clock.now();
    const checkIn = {
      id: createId(),
      orgId,
      siteId: site.id,
      siteName: site.name,
      geofence: getGeofence(site),
      utcOffsetMin: getUtcOffsetMin(site.utcOffsets, now),
      userId,
      userName: displayName,
      checkInMethod,
      checkInAt: now,
      scannedQrCode: checkInMethod === 'qr' ? site.qrCode : null,
      isTracked,
      alertId,
    };
    tracker.checkIn(
      buildVisit(checkIn, resolvePlannedEnd(plannedEnd, site.utcOffsets, now)),
      isTracked ? fix : null,
    );
    navigation.dispatch(StackActions.replace('Visit', {visitId: checkIn.id}));
    if (notifications.status === 'undetermined') {
      void notifications.request();
    }
  };
}
