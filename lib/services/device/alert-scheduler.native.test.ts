import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createTestServices, parseInstant } from '@/test/fixtures';

import { createDeviceAlertScheduler } from './alert-scheduler';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const alert = { id: 'id', firesAt: parseInstant('2027-01-23 07:00'), title: 'Title', body: 'Body' };
let scheduler;

beforeEach(() => {
  Object.values(Notifications)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  scheduler = createDeviceAlertScheduler(createTestServices());
});

it('schedules an instant on Android and a wall-clock time on iOS', async () => {
  await scheduler.scheduleAlert(alert);

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual(
    Platform.select({
      android: { type: 'date', date: alert.firesAt, channelId: 'reminders' },
      ios: { type: 'calendar', year: 2027, month: 1, day: 23, hour: 7, minute: 0, second: 0 },
    }),
  );
});

it('lists a scheduled alert with the fields that it was given', async () => {
  await scheduler.scheduleAlert(alert);
  const requests = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(requests);

  expect(await scheduler.listPendingAlerts()).toEqual([alert]);
});

it('returns no identifier without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await scheduler.scheduleAlert(alert)).toBeNull();
});

it.each([
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('maps the permission %j to %s', async (permission, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await scheduler.getPermissionStatus()).toBe(expected);
});

it('treats a switched-off channel as denied, on Android only', async () => {
  const channel = { importance: Notifications.AndroidImportance.NONE };
  Notifications.setNotificationChannelAsync.mockResolvedValue(channel);

  expect(await scheduler.getPermissionStatus()).toBe(
    Platform.select({ android: 'denied', ios: 'granted' }),
  );
});

it('shows an alert while the app is open', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

it('reports the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { identifier: 'id' } },
  });
  const listener = jest.fn();

  scheduler.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['id']]);
});
