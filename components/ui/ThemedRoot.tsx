import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { useTheme } from '@/lib/theme/theme-context';

/** The root of a native window: it defines the colour variables and avoids the keyboard. */
export function ThemedRoot({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const variables = Object.entries(colors).map(([name, color]) => [`--color-${name}`, color]);

  return (
    <View className="flex-1" style={vars(Object.fromEntries(variables))}>
      {/* An edge-to-edge Android window does not resize for the keyboard, so it is padded too. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
