import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme/tokens';

import { Icon } from './Icon';
import { TINTED_BACKGROUNDS } from './tone-classes';

interface TintedIconProps {
  icon: LucideIcon;
  tone?: Tone;
  diameter?: number;
}

export function TintedIcon({ icon, tone = 'primary', diameter = 40 }: TintedIconProps) {
  return (
    <View
      className={clsx('items-center justify-center rounded-full', TINTED_BACKGROUNDS[tone])}
      style={{ width: diameter, height: diameter }}
    >
      <Icon icon={icon} color={tone} size={diameter / 2} />
    </View>
  );
}
