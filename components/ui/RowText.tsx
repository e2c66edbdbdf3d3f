import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FittedText } from './FittedText';
import { Tag } from './Tag';
import { Text } from './Text';

export interface RowTextProps {
  title: string;
  subtitle: string;
  tag?: string;
  children?: ReactNode;
}

export function RowText({ title, subtitle, tag, children }: RowTextProps) {
  return (
    <View className="flex-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <FittedText weight="semibold" reservedWidth={88}>
          {title}
        </FittedText>
        {tag !== undefined && <Tag label={tag} tone="festival" />}
      </View>
      <Text variant="caption" color="onSurfaceVariant">
        {subtitle}
      </Text>
      {children}
    </View>
  );
}
