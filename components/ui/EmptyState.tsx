import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type Action } from './Button';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  body: string;
  action: Action;
}

export function EmptyState({ illustration, title, body, action }: EmptyStateProps) {
  return (
    <View className="w-full max-w-sm grow items-center justify-center gap-5 self-center py-8">
      <View aria-hidden>{illustration}</View>
      <View className="gap-1 self-stretch">
        <Text role="heading" variant="title" weight="bold" align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {body}
        </Text>
      </View>
      <Button {...action} />
    </View>
  );
}
