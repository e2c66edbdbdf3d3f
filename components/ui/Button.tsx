import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useTheme } from '@/lib/theme/theme-context';
import type { Tone } from '@/lib/theme/tokens';

import { Icon } from './Icon';
import { useHasRoomForIcons } from './layout';
import { Text } from './Text';
import { SOLID_BACKGROUNDS, TINTED_BACKGROUNDS } from './tone-classes';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  icon?: LucideIcon;
  onPress(): void;
}

interface ButtonProps extends Action {
  variant?: 'solid' | 'tinted' | 'text';
  tone?: Tone;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'solid',
  tone = 'primary',
  isBusy = false,
}: ButtonProps) {
  const { colors } = useTheme();
  const hasRoomForIcons = useHasRoomForIcons();
  const color = variant === 'solid' ? 'onPrimary' : tone;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      className={clsx(
        'min-w-touch max-w-full flex-row items-center justify-center gap-2 rounded-card py-2',
        variant === 'solid' && ['px-4', SOLID_BACKGROUNDS[tone]],
        variant === 'tinted' && ['px-4', TINTED_BACKGROUNDS[tone]],
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden size={18} color={colors[color]} />}
      {icon && hasRoomForIcons && !isBusy && <Icon icon={icon} color={color} />}
      <Text weight="semibold" color={color} align={variant === 'text' ? 'left' : 'center'}>
        {label}
      </Text>
    </Touchable>
  );
}
