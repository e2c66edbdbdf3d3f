import { View } from 'react-native';

import { formatRelativeDate, formatShortDate, formatSpokenDate } from '@/lib/i18n/format-date';
import { joinPhrases, joinSpokenPhrases } from '@/lib/i18n/locale';
import { useLocale, useToday } from '@/lib/state/hooks';
import type { Tone } from '@/lib/theme/tokens';
import type { IsoDate } from '@/lib/time/iso-date';

import { DateBadge } from './DateBadge';
import { useHasRoomForIcons, useIsSingleColumn } from './layout';
import { RowText, type RowTextProps } from './RowText';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DatedRowProps extends RowTextProps {
  date: IsoDate;
  tone?: Tone;
  onPress(): void;
}

/** A list row for something that happens on `date`, with a countdown when that is soon. */
export function DatedRow({ date, tone = 'primary', onPress, ...text }: DatedRowProps) {
  const locale = useLocale();
  const today = useToday();
  const isSingleColumn = useIsSingleColumn();
  const hasBadge = useHasRoomForIcons();
  const countdown = date >= today ? formatRelativeDate(locale, date, today) : null;
  const spokenDate = formatSpokenDate(locale, date);
  // As the text grows, first the countdown and then the date move under the title.
  const dateLine = joinPhrases(
    !hasBadge && formatShortDate(locale, date, today),
    isSingleColumn && countdown,
  );

  return (
    <Touchable
      aria-label={joinSpokenPhrases(text.title, text.tag, spokenDate, countdown, text.subtitle)}
      onPress={onPress}
      className="flex-row items-center gap-3 py-3"
    >
      {hasBadge && <DateBadge date={date} heading="weekday" tone={tone} />}
      <RowText {...text}>
        {dateLine !== '' && (
          <Text variant="caption" weight="semibold" color={tone}>
            {dateLine}
          </Text>
        )}
      </RowText>
      {!isSingleColumn && countdown !== null && (
        <View className="max-w-[72px]">
          <Text variant="caption" color="onSurfaceVariant" align="right">
            {countdown}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
