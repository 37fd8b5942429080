import {useCallback} from 'react';

import type {NotificationPreferences, NotificationSettings} from 'domain/notifications/preferences';
import {useDevice} from 'src/device';
import {observePreferences, updatePreferences} from 'src/networking/notifications';

import {useLiveDocument, type LiveData} from './useLiveData';
import {useOrganisation} from './useOrganisation';

export function useNotificationPreferences(): LiveData<NotificationPreferences | null> {
  const {userId} = useOrganisation().member;
  return useLiveDocument<NotificationPreferences>(
    'users',
    userId,
    useCallback((backend, observer) => observePreferences(backend, userId, observer), [userId]),
  );
}

/** The settings are saved with the phone's zone, in which the user has just read the quiet hours. */
export function useSaveNotificationSettings(): (settings: NotificationSettings) => Promise<void> {
  const {backend, member} = useOrganisation();
  const {clock} = useDevice();
  return settings => updatePreferences(backend, member.userId, {...settings, timezone: clock.getTimezone()});
}
