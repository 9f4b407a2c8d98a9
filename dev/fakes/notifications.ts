import { createPressQueue } from '@okolo/mobile/src/native/pressQueue';
import type {
  LocalNotification,
  NotificationService,
} from '@okolo/mobile/src/services/notifications';

import { createFakePermission, type FakePermission } from './permission';

export interface FakeNotifications extends NotificationService, FakePermission {
  /** Every notification that was displayed, in order. Without permission none is. */
  shown: LocalNotification[];
  scheduled: Map<string, { notification: LocalNotification; timestampMs: number }>;
  /** Displays the scheduled notifications that are due at `nowMs`. */
  fireDueNotifications(nowMs: number): Promise<void>;
  pressNotification(notification: LocalNotification): void;
}

export function createFakeNotifications(): FakeNotifications {
  const presses = createPressQueue();
  const notifications: FakeNotifications = {
    ...createFakePermission(),
    shown: [],
    scheduled: new Map(),
    async showNotification(notification) {
      if ((await notifications.getPermission()) === 'granted') {
        notifications.shown.push(notification);
      }
    },
    async scheduleNotification(notification, timestampMs) {
      if (timestampMs <= Date.now()) {
        throw new Error(`timestampMs ${timestampMs} is in the past`);
      }
      notifications.scheduled.set(notification.id, { notification, timestampMs });
    },
    getScheduledIds: async () => [...notifications.scheduled.keys()],
    cancelNotification: async id => void notifications.scheduled.delete(id),
    async fireDueNotifications(nowMs) {
      for (const [id, { notification, timestampMs }] of notifications.scheduled) {
        if (timestampMs <= nowMs) {
          notifications.scheduled.delete(id);
          await notifications.showNotification(notification);
        }
      }
    },
    onPress: presses.subscribe,
    pressNotification: notification => presses.push(notification.data),
  };
  return notifications;
}
