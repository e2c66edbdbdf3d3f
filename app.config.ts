import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { englishMessages } from './lib/i18n/en';
import { malayalamMessages } from './lib/i18n/ml';
import { PALETTES } from './lib/theme/tokens';
import { URL_SCHEME, WIDGET_NAME } from './lib/widget/identity';
import { version } from './package.json';
import { buildWidgetPlugins } from './plugins/widget-plugins';
import { withExactAlarms } from './plugins/with-exact-alarms';
import { withOfflineRelease } from './plugins/with-offline-release';
import { withWidgetRefresh } from './plugins/with-widget-refresh';

const APP_ID = 'app.naalvazhi.calendar';

function buildNativeStrings({ common, location, widget }: typeof malayalamMessages) {
  return {
    ios: {
      CFBundleDisplayName: common.appName,
      NSLocationWhenInUseUsageDescription: location.purpose,
    },
    android: {
      app_name: common.appName,
      [`widget_${WIDGET_NAME.toLowerCase()}_description`]: widget.description,
    },
  };
}

// The required-reason APIs that React Native and the Expo modules call.
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: englishMessages.common.appName,
  slug: 'naalvazhi',
  version,
  scheme: URL_SCHEME,
  platforms: ['android', 'ios'],
  icon: './assets/images/icon.png',
  primaryColor: PALETTES.light.primary,
  userInterfaceStyle: 'automatic',
  locales: { en: buildNativeStrings(englishMessages), ml: buildNativeStrings(malayalamMessages) },
  experiments: { reactCompiler: true, typedRoutes: true },
  updates: { enabled: false },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: PALETTES.light.primary,
    },
    allowBackup: false,
    // Predictive back would close the app without running the exit rule.
    predictiveBackGestureEnabled: false,
    permissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ],
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSLocationDefaultAccuracyReduced: true,
      RCTAsyncStorageExcludeFromBackup: true,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    ['expo-localization', { supportedLocales: ['en', 'ml'], supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishMessages.location.purpose,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: PALETTES.light.primary },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 160,
        backgroundColor: PALETTES.light.background,
        dark: {
          image: './assets/images/splash-dark.png',
          backgroundColor: PALETTES.dark.background,
        },
      },
    ],
    ...buildWidgetPlugins(APP_ID),
  ],
};

export default withWidgetRefresh(withExactAlarms(withOfflineRelease(config)), APP_ID);
