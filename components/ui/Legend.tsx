import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** Explains visual marks, so screen readers skip it. */
export function Legend({ children }: { children: ReactNode }) {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-3">
      {children}
    </View>
  );
}

export function LegendItem({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      {children}
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
    </View>
  );
}
