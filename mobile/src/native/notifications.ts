import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { PALETTES } from '@okolo/common/colors';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';

import type {
  LocalNotification,
  NotificationData,
  NotificationService,
} from '../services/notifications';
import { notificationPermission } from './permissions';
import { createPressQueue } from './pressQueue';

/** notifee parses titles and bodies as HTML on Android. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text).replace(/\n/g, '<br>') : text;
}

async function prepareNotification(notification: LocalNotification): Promise<Notification> {
  const { id, channel, data } = notification;
  const body = encodeText(notification.body);
  await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH });
  return {
    id,
    title: encodeText(notification.title),
    body,
    data,
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: PALETTES.light.primary,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
      // notifee rejects a big-text style with empty text.
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
    ios: { sound: 'default' },
  };
}

export function createNotificationService(): NotificationService {
  const presses = createPressQueue();
  let hasReceivedPress = false;

  function pushPress(notification: Notification | undefined): void {
    if (notification?.data) {
      hasReceivedPress = true;
      presses.push(notification.data as NotificationData);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      pushPress(detail.notification);
    }
  }

  /** On Android the press that launched the app can arrive as an event, here, or both. */
  async function pushLaunchPress(): Promise<void> {
    const launch = await notifee.getInitialNotification();
    if (!hasReceivedPress) {
      pushPress(launch?.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    ...notificationPermission,
    async showNotification(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },
    async scheduleNotification(notification, timestampMs) {
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: timestampMs,
        // Android 12 and later drop an exact alarm silently unless the user grants it.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelNotification: id => notifee.cancelNotification(id),
    onPress(listener) {
      if (Platform.OS === 'android') {
        pushLaunchPress();
      }
      return presses.subscribe(listener);
    },
  };
}
