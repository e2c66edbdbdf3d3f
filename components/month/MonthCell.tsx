import { clsx } from 'clsx';
import { View } from 'react-native';

import { Moon } from '@/components/art/Moon';
import { DayMarker, getEventMarker } from '@/components/events/DayMarker';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { DayDetails } from '@/lib/calendar/day-details';
import { isWeeklyHoliday } from '@/lib/calendar/month-grid';
import { getElement } from '@/lib/collections';
import { formatEventLabel, getQualifiedIntervalName } from '@/lib/i18n/format-almanac';
import { formatMalayalamDay, formatSpokenDate, getMonthName } from '@/lib/i18n/format-date';
import { MISSING_VALUE, joinSpokenPhrases, type Locale } from '@/lib/i18n/locale';
import { useLocale } from '@/lib/state/hooks';
import type { ColorName } from '@/lib/theme/tokens';
import { getDateParts, type IsoDate } from '@/lib/time/iso-date';

// Sizes relative to the Naal label.
const DAY_NUMBER_RATIO = 1.8;
const CORNER_RATIO = 0.95;
const MONTH_NAME_RATIO = 0.85;

function formatCornerLabel(locale: Locale, { malayalamDate }: DayDetails): string {
  if (!malayalamDate) return MISSING_VALUE;
  const { month, day } = malayalamDate;
  return day === 1 ? `${getMonthName(locale, 'shortMeMonths', month)} 1` : String(day);
}

interface MonthCellProps {
  day: DayDetails;
  labelSize: number;
  malayalamColor: ColorName;
  reminderCount: number;
  isToday: boolean;
  isSelected: boolean;
  onPress(date: IsoDate): void;
}

export function MonthCell({
  day,
  labelSize,
  malayalamColor,
  reminderCount,
  isToday,
  isSelected,
  onPress,
}: MonthCellProps) {
  const locale = useLocale();
  const { t } = locale;
  const naalIndex = day.naals[0]?.index;
  const thidhiIndex = day.thidhis[0]?.index;
  const isMonthStart = day.malayalamDate?.day === 1;
  const [mainEvent] = day.events;
  const isPublicHoliday = day.events.some((event) => event.isPublicHoliday);
  const isHoliday = isPublicHoliday || isWeeklyHoliday(day.date);
  const restingBackground = isPublicHoliday ? 'bg-holidayContainer' : 'bg-surface';

  const spokenLabel = joinSpokenPhrases(
    formatSpokenDate(locale, day.date),
    isToday && t('date.today'),
    formatMalayalamDay(locale, day.malayalamDate),
    getQualifiedIntervalName(locale, 'naal', naalIndex),
    getQualifiedIntervalName(locale, 'thidhi', thidhiIndex),
    isHoliday && t('marker.holiday'),
    ...day.events.map((event) => formatEventLabel(locale, event)),
    reminderCount > 0 && t('month.reminderCount', { count: reminderCount }),
  );

  return (
    <Touchable
      testID="month-cell"
      aria-label={spokenLabel}
      aria-selected={isSelected}
      onPress={() => onPress(day.date)}
      className={clsx('flex-1 items-center', isToday ? 'bg-primaryContainer' : restingBackground)}
    >
      <View className="flex-row items-center justify-between self-stretch px-[3px] pt-0.5">
        <Text
          variant="caption"
          weight="semibold"
          color={malayalamColor}
          maxFontSize={labelSize * (isMonthStart ? MONTH_NAME_RATIO : CORNER_RATIO)}
        >
          {formatCornerLabel(locale, day)}
        </Text>
        {thidhiIndex !== undefined && !isMonthStart && (
          <Moon thidhiIndex={thidhiIndex} size={labelSize * CORNER_RATIO} />
        )}
      </View>
      <Text
        style={{ marginVertical: -4 }}
        variant="headline"
        weight="bold"
        color={isHoliday ? 'holiday' : 'onSurface'}
        maxFontSize={labelSize * DAY_NUMBER_RATIO}
      >
        {getDateParts(day.date).day}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" maxFontSize={labelSize}>
        {naalIndex ? getElement(locale.names.shortNaals, naalIndex - 1) : MISSING_VALUE}
      </Text>
      <View className="h-3 flex-row items-center gap-1 pb-1">
        {mainEvent && <DayMarker kind={getEventMarker(mainEvent)} />}
        {reminderCount > 0 && <DayMarker kind="reminder" />}
      </View>
      {(isToday || isSelected) && (
        <View
          className={clsx(
            'absolute inset-0 border-2',
            isSelected && !isToday ? 'border-onSurface' : 'border-primary',
          )}
        />
      )}
    </Touchable>
  );
}
