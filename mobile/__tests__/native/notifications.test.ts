import notifee, { AlarmType, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotificationService } from '../../src/native/notifications';

jest.mock('../../src/native/permissions', () => ({}));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const NOTIFICATION = {
  id: 'notice-1',
  title: 'Bridge closed',
  body: 'Until Friday',
  channel: { id: 'notices', name: 'Notices' },
  data: { targetId: 'a' },
};

function pressInBackground() {
  const handleEvent = jest.mocked(notifee.onBackgroundEvent).mock.lastCall[0];
  return handleEvent({ type: EventType.PRESS, detail: { notification: NOTIFICATION } });
}

async function collectPresses(notifications) {
  const presses = [];
  notifications.onPress(data => presses.push(data));
  await new Promise(setImmediate);
  return presses;
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

it.each([
  ['android', '&lt;b&gt;Tom &amp; Co'],
  ['ios', '<b>Tom & Co'],
])('keeps markup in a title as text on %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createNotificationService().showNotification({ ...NOTIFICATION, title: '<b>Tom & Co' });

  expect(jest.mocked(notifee.displayNotification).mock.lastCall[0].title).toBe(expected);
});

it('sets no big-text style for an empty body', async () => {
  await createNotificationService().showNotification({ ...NOTIFICATION, body: '' });

  expect(jest.mocked(notifee.displayNotification).mock.lastCall[0].android.style).toBeUndefined();
});

it('schedules an alarm that needs no exact-alarm permission', async () => {
  await createNotificationService().scheduleNotification(NOTIFICATION, 5000);

  expect(jest.mocked(notifee.createTriggerNotification).mock.lastCall[1]).toMatchObject({
    timestamp: 5000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

it('delivers the press that launched the app', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue({ notification: NOTIFICATION });

  expect(await collectPresses(createNotificationService())).toEqual([NOTIFICATION.data]);
});

it('delivers a launch press once when it also arrives as an event', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue({ notification: NOTIFICATION });
  const notifications = createNotificationService();
  await pressInBackground();

  expect(await collectPresses(notifications)).toEqual([NOTIFICATION.data]);
});
