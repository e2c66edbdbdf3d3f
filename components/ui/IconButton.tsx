import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '@/lib/theme/tokens';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The spoken label. */
  label: string;
  /** Null disables the button. */
  onPress: (() => void) | null;
  color?: ColorName;
  size?: number;
  className?: string;
}

export function IconButton({ icon, label, onPress, color, size = 22, className }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={!onPress}
      onPress={() => onPress?.()}
      className={clsx(
        'w-touch items-center justify-center rounded-card',
        !onPress && 'opacity-30',
        className,
      )}
    >
      <Icon icon={icon} color={color} size={size} />
    </Touchable>
  );
}
