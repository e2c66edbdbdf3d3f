import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Appearance, BackHandler, Linking } from 'react-native';

import type { AppHost } from '../services';

export const deviceAppHost: AppHost = {
  getLanguage: () => (getLocales()[0].languageCode === 'ml' ? 'ml' : 'en'),
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  subscribeToBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
  setColorScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  hideSplash: () => SplashScreen.hide(),
  openSystemSettings: () => void Linking.openSettings(),
  exitApp: () => BackHandler.exitApp(),
};
