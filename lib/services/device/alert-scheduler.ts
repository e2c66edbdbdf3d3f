import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { AlertScheduler, PermissionStatus } from '@/lib/alerts/alert-scheduler';
import { getLocale } from '@/lib/i18n/locale';
import { getDateParts } from '@/lib/time/iso-date';
import { getWallClock } from '@/lib/time/zoned-time';

import type { Services } from '../services';

const CHANNEL_ID = 'reminders';

function buildTrigger(firesAt: number, timeZone: string): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') return { type: DATE, date: firesAt, channelId: CHANNEL_ID };

  // A calendar trigger with no zone follows the device's clock even while the app is closed.
  const { date, hour, minute } = getWallClock(firesAt, timeZone);
  return { type: CALENDAR, ...getDateParts(date), hour, minute, second: 0 };
}

export function createDeviceAlertScheduler({
  appHost,
  clock,
}: Pick<Services, 'appHost' | 'clock'>): AlertScheduler {
  // Without a handler, an alert is hidden while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  /** Creates the Android channel if necessary. Returns false if the user has switched it off. */
  async function prepareChannel(): Promise<boolean> {
    if (Platform.OS !== 'android') return true;
    const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: getLocale(appHost.getLanguage()).t('alert.channelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    return channel?.importance !== Notifications.AndroidImportance.NONE;
  }

  async function getPermissionStatus(): Promise<PermissionStatus> {
    const isChannelEnabled = await prepareChannel();
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return isChannelEnabled ? 'granted' : 'denied';
    // Android reports `denied` before the first prompt too.
    return canAskAgain && !granted ? 'undetermined' : 'denied';
  }

  return {
    getPermissionStatus,
    async requestPermission() {
      if ((await getPermissionStatus()) === 'undetermined') {
        await Notifications.requestPermissionsAsync();
      }
      return getPermissionStatus();
    },
    async scheduleAlert({ id, firesAt, title, body }) {
      const { status } = await Notifications.getPermissionsAsync();
      if (status !== 'granted') return null;
      return Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { firesAt } },
        trigger: buildTrigger(firesAt, clock.getTimeZone()),
      });
    },
    async presentAlert({ title, body }) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    cancelAlert: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAllAlerts: () => Notifications.cancelAllScheduledNotificationsAsync(),
    async listPendingAlerts() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        firesAt: Number(content.data?.firesAt ?? 0),
        title: content.title ?? '',
        body: content.body ?? '',
      }));
    },
    subscribeToTaps(listener) {
      const handleResponse = (response: Notifications.NotificationResponse) => {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      };
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
