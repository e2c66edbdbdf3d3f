import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import {
  createAndroidWidgetPublisher,
  createAndroidWidgetTask,
} from '@/components/widget/android-host';
import { iosWidgetPublisher } from '@/components/widget/ios-host';
import { createDeviceServices } from '@/lib/services/device';
import { registerBackgroundTask } from '@/lib/services/device/background-task';
import type { Services } from '@/lib/services/services';
import { getRuntime } from '@/lib/state/runtime';

const IS_ANDROID = Platform.OS === 'android';

function registerHeadlessTasks(services: Services): void {
  const runtime = getRuntime(services);
  registerBackgroundTask(runtime.refreshAll);
  if (IS_ANDROID) registerWidgetTaskHandler(createAndroidWidgetTask(runtime));
}

/** What every entry point does on a phone, in global scope, before it registers the app. */
export function startDeviceServices({ adProvider }: Pick<Services, 'adProvider'> = {}): Services {
  const deviceServices = createDeviceServices();
  const widgetPublisher = IS_ANDROID
    ? createAndroidWidgetPublisher(deviceServices.storage)
    : iosWidgetPublisher;
  const services = { ...deviceServices, adProvider, widgetPublisher };

  registerHeadlessTasks(services);
  void preventAutoHideAsync();
  return services;
}
