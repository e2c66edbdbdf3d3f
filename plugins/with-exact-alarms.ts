import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SCHEDULE_EXACT_ALARM = 'android.permission.SCHEDULE_EXACT_ALARM';

/** Declares SCHEDULE_EXACT_ALARM for Android 12 only. Later versions use USE_EXACT_ALARM. */
export const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const attributes = { 'android:name': SCHEDULE_EXACT_ALARM, 'android:maxSdkVersion': '32' };
    AndroidConfig.Permissions.removePermissions(mod.modResults, [SCHEDULE_EXACT_ALARM]);
    mod.modResults.manifest['uses-permission']?.push({ $: attributes });
    return mod;
  });
