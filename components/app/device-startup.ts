import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';

import {
  androidWidgetPublisher,
  registerAndroidWidgetTask,
} from '@/components/widget/android-host';
import { iosWidgetPublisher } from '@/components/widget/ios-host';
import { createDeviceServices } from '@/lib/services/device';
import { registerBackgroundTask } from '@/lib/services/device/background-task';
import type { Services } from '@/lib/services/services';
import { getRuntime } from '@/lib/state/runtime';

function registerHeadlessTasks(services: Services): void {
  const runtime = getRuntime(services);
  registerBackgroundTask(runtime.refreshAll);
  if (Platform.OS === 'android') registerAndroidWidgetTask(runtime);
}

/** What every entry point does on a phone, in global scope, before it registers the app. */
export function startDeviceServices(overrides: Partial<Services> = {}): Services {
  const widgetPublisher = Platform.OS === 'android' ? androidWidgetPublisher : iosWidgetPublisher;
  const services = { ...createDeviceServices(widgetPublisher), ...overrides };
  registerHeadlessTasks(services);
  void preventAutoHideAsync();
  return services;
}
