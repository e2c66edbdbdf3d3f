// Runs the app on the real services, over mocks of the native modules.
import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { expectText, launchApp } from '@/test/render-app';

import { startDeviceServices } from './device-startup';

jest.mock('expo-task-manager');
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: async () => {},
}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Asia/Calcutta' }],
  getLocales: () => [{ languageCode: 'ml' }],
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: 'granted' }),
  setNotificationChannelAsync: async () => null,
  setNotificationHandler() {},
}));
jest.mock('expo-widgets', () => ({ createWidget: () => ({ updateTimeline() {} }) }));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('react-native-android-widget');

jest.useFakeTimers({ now: Date.parse('2027-01-08T09:00+05:30') });
const services = startDeviceServices();

it('opens on today in the device’s language', async () => {
  await launchApp(services);

  expectText('ധനു 24');
});

it('defines a background task that completes a refresh', async () => {
  const [, runTask] = defineTask.mock.lastCall;

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
});
