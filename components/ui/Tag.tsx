import { clsx } from 'clsx';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme/tokens';

import { Text } from './Text';
import { TINTED_BACKGROUNDS } from './tone-classes';

export function Tag({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View className={clsx('max-w-full rounded-card px-2', TINTED_BACKGROUNDS[tone])}>
      <Text variant="caption" weight="semibold" color={tone}>
        {label}
      </Text>
    </View>
  );
}
