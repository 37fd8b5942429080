import type {Severity} from 'domain/alerts/types';
import type {EpochMs} from 'domain/time';
import type {Unsubscribe} from 'src/types/common';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** Replaces a displayed or scheduled notification with the same id. */
  id: string;
  title: string;
  body: string;
  severity: Severity;
  data: NotificationData;
}

export interface LocalNotifications {
  display(notification: LocalNotification): Promise<void>;
  /** The system displays it at `time`, also while JavaScript is suspended. */
  schedule(notification: LocalNotification, time: EpochMs): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports each press, including one that launched the app before the subscription. */
  subscribeToPresses(onPress: (data: NotificationData) => void): Unsubscribe;
}
