import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme/tokens';

import { useHasRoomForIcons } from './layout';
import { Text } from './Text';
import { TintedIcon } from './TintedIcon';

export interface InfoRowProps {
  icon: LucideIcon;
  title: string;
  body: string;
  tone?: Tone;
  trailing?: ReactNode;
}

/** A row of a ListCard with an icon, a title and an explanation. */
export function InfoRow({ icon, title, body, tone, trailing }: InfoRowProps) {
  const hasRoomForIcons = useHasRoomForIcons();
  return (
    <View className="flex-row gap-3 py-3.5">
      {hasRoomForIcons && <TintedIcon icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Text color="onSurfaceVariant">{body}</Text>
      </View>
      {trailing && <View className="self-center">{trailing}</View>}
    </View>
  );
}
