import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useLocale } from '@/lib/state/hooks';
import type { Tone } from '@/lib/theme/tokens';

import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useHasRoomForIcons } from './layout';
import { Text } from './Text';
import { TINTED_BACKGROUNDS } from './tone-classes';

interface NoticeProps {
  icon: LucideIcon;
  body: string;
  title?: string;
  tone?: Tone;
  actions?: Action[];
  onDismiss?(): void;
  /** Marks the result of an action, which a screen reader announces when it appears. */
  isAnnounced?: boolean;
}

/** An inline banner. */
export function Notice({
  icon,
  body,
  title,
  tone = 'primary',
  actions = [],
  onDismiss,
  isAnnounced = false,
}: NoticeProps) {
  const { t } = useLocale();
  const hasRoomForIcons = useHasRoomForIcons();

  useEffect(() => {
    if (isAnnounced) AccessibilityInfo.announceForAccessibility(body);
  }, [body, isAnnounced]);

  return (
    <View className={clsx('flex-row items-start rounded-card', TINTED_BACKGROUNDS[tone])}>
      {hasRoomForIcons && (
        <View className="pl-3.5 pt-3.5">
          <Icon icon={icon} color={tone} />
        </View>
      )}
      <View className={clsx('flex-1 pl-3 pt-3', !onDismiss && 'pr-3', !actions.length && 'pb-3')}>
        {title !== undefined && <Text weight="semibold">{title}</Text>}
        <Text>{body}</Text>
        <View className="flex-row flex-wrap gap-x-6">
          {actions.map((action) => (
            <Button key={action.label} variant="text" tone={tone} {...action} />
          ))}
        </View>
      </View>
      {onDismiss && (
        <IconButton icon={X} label={t('common.close')} color={tone} size={18} onPress={onDismiss} />
      )}
    </View>
  );
}
