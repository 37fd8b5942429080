import type {ReactElement} from 'react';

import {SECOND_MS} from 'domain/time';
import type {TrackedVisit} from 'domain/visits/tracking';
import {Notice} from 'src/components/common';
import {UnsentCheckInNotice} from 'src/components/visits/UnsentCheckInNotice';
import {useDevice} from 'src/device';
import {useIsOnline} from 'src/hooks/useIsOnline';
import {useNow} from 'src/hooks/useNow';
import {usePermission} from 'src/hooks/usePermission';
import {useIsCheckInUnsent} from 'src/hooks/useVisits';

import {listWarnings} from '../activeViewModel';

export function ActiveNotices({tracked}: {tracked: TrackedVisit}): ReactElement {
  const {visit} = tracked;
  const {permissions} = useDevice();
  const now = useNow(5 * SECOND_MS);
  const isOnline = useIsOnline();
  const isCheckInUnsent = useIsCheckInUnsent(visit.id);
  const location = usePermission('location');
  const notifications = usePermission('notifications');
  const openSettings = {label: 'Open settings', onPress: () => permissions.openSettings()};
  return (
    <>
      <UnsentCheckInNotice visit={visit} />
      {!isOnline && !isCheckInUnsent && (
        <Notice
          tone="warning"
          icon="cloud-off"
          message="No signal. Everything is saved on this phone and sent later."
        />
      )}
      {visit.isTracked && location.status !== undefined && location.status !== 'granted' && (
        <Notice
          tone="warning"
          icon="location-off"
          message="Location is off, so your route isn’t being recorded."
          action={location.status === 'denied' ? openSettings : {label: 'Allow', onPress: location.request}}
        />
      )}
      {listWarnings(tracked, now).map(message => (
        <Notice key={message} tone="warning" message={message} />
      ))}
      {notifications.status === 'denied' && (
        <Notice
          tone="neutral"
          icon="notifications-off"
          message="Notifications are off, so you won’t get a reminder."
          action={openSettings}
        />
      )}
    </>
  );
}
