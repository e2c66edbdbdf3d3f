import type { Language } from '@/lib/i18n/language';
import type { AppHost } from '@/lib/services/services';
import type { ThemePreference } from '@/lib/settings/settings';

import { createEmitter } from './emitter';

export function createFakeAppHost(language: Language) {
  const foregrounds = createEmitter();
  const backPresses = createEmitter();
  const state = {
    colorScheme: 'system' as ThemePreference,
    exitCount: 0,
    isSplashVisible: true,
    systemSettingsOpenCount: 0,
  };

  const appHost: AppHost = {
    getLanguage: () => language,
    subscribeToForeground: foregrounds.subscribe,
    subscribeToBackPress: backPresses.subscribe,
    setColorScheme(theme) {
      state.colorScheme = theme;
    },
    hideSplash() {
      state.isSplashVisible = false;
    },
    openSystemSettings() {
      state.systemSettingsOpenCount += 1;
    },
    exitApp() {
      state.exitCount += 1;
    },
  };
  return { ...appHost, state, enterForeground: foregrounds.emit, pressBack: backPresses.emit };
}
