import {createStore, type StoreApi} from 'zustand/vanilla';

import {SECOND_MS, type EpochMs} from 'domain/time';
import type {Clock} from 'src/device/clock';
import type {LocalNotification, LocalNotifications, NotificationData} from 'src/device/notifications';

import type {FakePermissions} from './permissions';

interface NotificationsState {
  /** The notification tray, oldest first. */
  displayed: LocalNotification[];
  scheduled: {notification: LocalNotification; time: EpochMs}[];
  /** Every notification that was displayed, also if it was later replaced, pressed or cancelled. */
  history: LocalNotification[];
}

export interface FakeNotifications extends LocalNotifications {
  state: StoreApi<NotificationsState>;
  /** Presses a displayed notification. With no subscriber, the press waits for one, as on a cold start. */
  press(id: string): void;
}

export function createFakeNotifications(clock: Clock, permissions: FakePermissions): FakeNotifications {
  const state = createStore<NotificationsState>(() => ({displayed: [], scheduled: [], history: []}));
  const listeners = new Set<(data: NotificationData) => void>();
  const pendingPresses: NotificationData[] = [];

  function removeNotification(id: string): void {
    state.setState(({displayed, scheduled}) => ({
      displayed: displayed.filter(notification => notification.id !== id),
      scheduled: scheduled.filter(({notification}) => notification.id !== id),
    }));
  }

  function displayNotification(notification: LocalNotification): void {
    removeNotification(notification.id);
    if (permissions.state.getState().statuses.notifications === 'granted') {
      state.setState(({displayed, history}) => ({
        displayed: [...displayed, notification],
        history: [...history, notification],
      }));
    }
  }

  clock.scheduleInterval(SECOND_MS, () => {
    for (const {notification, time} of state.getState().scheduled) {
      if (time <= clock.now()) {
        displayNotification(notification);
      }
    }
  });

  return {
    state,
    press(id) {
      const notification = state.getState().displayed.find(displayed => displayed.id === id);
      if (notification === undefined) {
        throw new Error(`Notification ${id} is not displayed`);
      }
      removeNotification(id);
      if (listeners.size === 0) {
        pendingPresses.push(notification.data);
      }
      listeners.forEach(onPress => onPress(notification.data));
    },
    display: async notification => displayNotification(notification),
    async schedule(notification, time) {
      removeNotification(notification.id);
      state.setState(({scheduled}) => ({scheduled: [...scheduled, {notification, time}]}));
    },
    cancel: async id => removeNotification(id),
    cancelAll: async () => state.setState({displayed: [], scheduled: []}),
    subscribeToPresses(onPress) {
      listeners.add(onPress);
      pendingPresses.splice(0).forEach(data => onPress(data));
      return () => void listeners.delete(onPress);
    },
  };
}
