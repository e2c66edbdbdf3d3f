import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { englishMessages } from '../lib/i18n/en';
import { malayalamMessages } from '../lib/i18n/ml';
import { FONT_FAMILIES } from '../lib/theme/tokens';
import { WIDGET_NAME } from '../lib/widget/identity';

const FONT_DIRECTORY = './node_modules/@expo-google-fonts/noto-sans-malayalam';

export const WIDGET_FONT_PATHS: `./${string}`[] = [
  `${FONT_DIRECTORY}/500Medium/${FONT_FAMILIES.medium}.ttf`,
  `${FONT_DIRECTORY}/700Bold/${FONT_FAMILIES.bold}.ttf`,
];

const androidOptions: WithAndroidWidgetsParams = {
  fonts: WIDGET_FONT_PATHS,
  widgets: [
    {
      name: WIDGET_NAME,
      label: '@string/app_name',
      description: englishMessages.widget.description,
      previewImage: './assets/images/widget-preview.png',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      // The fallback for a missed midnight alarm. Android allows no shorter period.
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
};

export function buildWidgetPlugins(appId: string): NonNullable<ExpoConfig['plugins']> {
  // The extension has no string tables, so its name and description carry both languages.
  const iosWidget = {
    name: WIDGET_NAME,
    displayName: `${englishMessages.common.appName} · ${malayalamMessages.common.appName}`,
    description: `${englishMessages.widget.description} ${malayalamMessages.widget.description}`,
    ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
  };
  const iosOptions = {
    bundleIdentifier: `${appId}.widgets`,
    groupIdentifier: `group.${appId}`,
    widgets: [iosWidget],
  };
  return [
    ['react-native-android-widget', androidOptions],
    ['expo-widgets', iosOptions],
  ];
}
