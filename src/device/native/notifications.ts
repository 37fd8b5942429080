import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  EventType,
  TriggerType,
  type AndroidChannel,
  type Event,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import type {Severity} from 'domain/alerts/types';
import {SECOND_MS} from 'domain/time';
import type {Clock} from 'src/device/clock';
import type {LocalNotification, LocalNotifications, NotificationData} from 'src/device/notifications';

export const ANDROID_NOTIFICATION_DEFAULTS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: '#10B981',
  // Without a press action, a press does not open the app.
  pressAction: {id: 'default'},
};

const CHANNELS: Record<Severity, AndroidChannel> = {
  info: {id: 'info', name: 'Information', importance: AndroidImportance.DEFAULT, sound: 'default'},
  warning: {id: 'warning', name: 'Warnings', importance: AndroidImportance.HIGH, sound: 'default'},
  critical: {id: 'critical', name: 'Critical alerts', importance: AndroidImportance.HIGH, sound: 'default'},
};

/** Android renders the title and body as HTML. */
export function escapeNotificationText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function prepareNotification({
  id,
  title,
  body,
  severity,
  data,
}: LocalNotification): Promise<Notification> {
  const text = escapeNotificationText(body);
  return {
    id,
    title: escapeNotificationText(title),
    body: text,
    data,
    android: {
      ...ANDROID_NOTIFICATION_DEFAULTS,
      channelId: await notifee.createChannel(CHANNELS[severity]),
      style: {type: AndroidStyle.BIGTEXT, text},
      showTimestamp: true,
    },
    ios: {sound: 'default'},
  };
}

/** Registers notifee's event handlers, so the entry point must call it before the app renders. */
export function createNotifications(clock: Clock): LocalNotifications {
  const listeners = new Set<(data: NotificationData) => void>();
  let pendingPress: NotificationData | null = null;

  function reportPress(notification: Notification | undefined): void {
    // The tracking notice has no data: its press only opens the app.
    if (notification?.data === undefined || Object.keys(notification.data).length === 0) {
      return;
    }
    const data = notification.data as NotificationData;
    pendingPress = listeners.size === 0 ? data : null;
    listeners.forEach(onPress => onPress(data));
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  async function displayNotification(notification: LocalNotification): Promise<void> {
    await notifee.cancelTriggerNotification(notification.id);
    await notifee.displayNotification(await prepareNotification(notification));
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
  }

  return {
    display: displayNotification,
    async schedule(notification, time) {
      const delayMs = time - clock.now();
      // notifee refuses a trigger time that is not in the future.
      if (delayMs < SECOND_MS) {
        return displayNotification(notification);
      }
      await notifee.cancelDisplayedNotification(notification.id);
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.now() + delayMs,
        // Fires in Doze mode too, and needs no exact-alarm permission.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      });
    },
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribeToPresses(onPress) {
      listeners.add(onPress);
      if (pendingPress !== null) {
        const data = pendingPress;
        pendingPress = null;
        onPress(data);
      }
      return () => void listeners.delete(onPress);
    },
  };
}
