import { clsx } from 'clsx';
import { View } from 'react-native';

import { getMonthName, getShortWeekdayName } from '@/lib/i18n/format-date';
import { useLocale } from '@/lib/state/hooks';
import { useTheme } from '@/lib/theme/theme-context';
import { FONT_SIZES, type Tone } from '@/lib/theme/tokens';
import { getDateParts, type IsoDate } from '@/lib/time/iso-date';

import { useContentWidth } from './layout';
import { Text } from './Text';
import { SOLID_BACKGROUNDS } from './tone-classes';

const BADGE_WIDTH = 48;
const HEADING_FONT_SIZE = 10.5;
const MAX_SHARE_OF_ROW = 0.18;

interface DateBadgeProps {
  date: IsoDate;
  heading: 'month' | 'weekday';
  tone?: Tone;
}

/** A desk-calendar leaf. It is decorative: its row's spoken label carries the date. */
export function DateBadge({ date, heading, tone = 'primary' }: DateBadgeProps) {
  const locale = useLocale();
  const maxScale = (useContentWidth() * MAX_SHARE_OF_ROW) / BADGE_WIDTH;
  const scale = Math.min(useTheme().textScale, maxScale);
  const { month, day } = getDateParts(date);
  const headingText =
    heading === 'month'
      ? getMonthName(locale, 'shortMonths', month)
      : getShortWeekdayName(locale, date);

  return (
    <View aria-hidden style={{ width: BADGE_WIDTH * scale }}>
      <View className={clsx('items-center rounded-t-[10px] pt-px', SOLID_BACKGROUNDS[tone])}>
        <Text weight="bold" color="onPrimary" maxFontSize={HEADING_FONT_SIZE * scale}>
          {headingText.toUpperCase()}
        </Text>
      </View>
      <View className="items-center rounded-b-[10px] border-x border-b border-outline bg-surface">
        <Text variant="title" weight="bold" maxFontSize={FONT_SIZES.title * scale}>
          {day}
        </Text>
      </View>
    </View>
  );
}
