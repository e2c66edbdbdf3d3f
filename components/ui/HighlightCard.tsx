import { View } from 'react-native';

import { formatSpokenDate } from '@/lib/i18n/format-date';
import { joinSpokenPhrases } from '@/lib/i18n/locale';
import { useLocale } from '@/lib/state/hooks';
import type { IsoDate } from '@/lib/time/iso-date';

import { DateBadge } from './DateBadge';
import { useHasRoomForIcons } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HighlightCardProps {
  date: IsoDate;
  eyebrow: string;
  title: string;
  detail: string;
  onPress(): void;
}

/** The tinted card that leads a list with its most relevant date. */
export function HighlightCard({ date, eyebrow, title, detail, onPress }: HighlightCardProps) {
  const locale = useLocale();
  const hasRoomForIcons = useHasRoomForIcons();
  return (
    <Touchable
      aria-label={joinSpokenPhrases(eyebrow, title, formatSpokenDate(locale, date), detail)}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-card bg-primaryContainer p-3.5"
    >
      {hasRoomForIcons && <DateBadge date={date} heading="month" />}
      <View className="flex-1">
        <Text variant="caption" color="onSurfaceVariant">
          {eyebrow}
        </Text>
        <Text variant="title" weight="bold">
          {title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}
