import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function SectionTitle({ title }: { title: string }) {
  return (
    <View className="pb-1.5 pt-1">
      <Text role="heading" variant="caption" weight="semibold" color="onSurfaceVariant">
        {title}
      </Text>
    </View>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View>
      <SectionTitle title={title} />
      {children}
    </View>
  );
}
