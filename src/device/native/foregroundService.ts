import notifee, {AndroidForegroundServiceType, AndroidImportance} from '@notifee/react-native';
import {AppState} from 'react-native';

import type {Unsubscribe} from 'src/types/common';

import {ANDROID_NOTIFICATION_DEFAULTS, escapeNotificationText} from './notifications';

const TRACKING_CHANNEL = {id: 'tracking', name: 'Visit in progress', importance: AndroidImportance.LOW};

interface Notice {
  title: string;
  body: string;
}

async function displayServiceNotification({title, body}: Notice): Promise<void> {
  await notifee.displayNotification({
    id: TRACKING_CHANNEL.id,
    title: escapeNotificationText(title),
    body: escapeNotificationText(body),
    android: {
      ...ANDROID_NOTIFICATION_DEFAULTS,
      channelId: await notifee.createChannel(TRACKING_CHANNEL),
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      ongoing: true,
      autoCancel: false,
    },
  });
}

/**
 * Registers the Android service that keeps JavaScript and location updates running while the screen is
 * locked. Returns the function that starts it.
 */
export function registerForegroundService(): (notice: Notice) => Unsubscribe {
  // The task only has to stay pending; `stopForegroundService` ends it.
  notifee.registerForegroundService(() => new Promise(() => {}));

  // A stop must not overtake the start before it.
  let lastOperation = Promise.resolve();
  function enqueueOperation(operation: () => Promise<void>): void {
    lastOperation = lastOperation
      .then(operation)
      .catch(error => console.error('The location foreground service failed', error));
  }

  return notice => {
    // Android refuses to start a location service from the background.
    function startIfActive(): void {
      if (AppState.currentState === 'active') {
        subscription.remove();
        enqueueOperation(() => displayServiceNotification(notice));
      }
    }
    const subscription = AppState.addEventListener('change', startIfActive);
    startIfActive();
    return () => {
      subscription.remove();
      enqueueOperation(() => notifee.stopForegroundService());
    };
  };
}
