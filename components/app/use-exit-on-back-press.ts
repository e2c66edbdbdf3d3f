import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { createExitHandler } from '@/lib/exit/exit-rule';
import { useRuntime } from '@/lib/state/hooks';
import { updateSettings } from '@/lib/state/settings-slice';

/** Applies the exit rule to the hardware back button while no screen covers the tabs. */
export function useExitOnBackPress(): void {
  const { services, store } = useRuntime();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    const { adProvider, appHost, clock } = services;
    return appHost.subscribeToBackPress(
      createExitHandler({
        adProvider,
        getNow: clock.getNow,
        getLastAdShownAt: () => store.getState().settings.lastAdShownAt,
        setLastAdShownAt: (lastAdShownAt) => store.dispatch(updateSettings({ lastAdShownAt })),
        exitApp: appHost.exitApp,
      }),
    );
  }, [isFocused, services, store]);
}
