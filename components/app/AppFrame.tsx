import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/lib/state/hooks';

import { ThemeProvider } from './ThemeProvider';

/** Replaces the splash with a themed window. Each screen handles its own bottom inset. */
export function AppFrame({ children }: { children: ReactNode }) {
  const { appHost } = useServices();
  const { top, left, right } = useSafeAreaInsets();

  useEffect(() => appHost.hideSplash(), [appHost]);

  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <View
          className="flex-1 bg-background"
          style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
        >
          {children}
        </View>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
