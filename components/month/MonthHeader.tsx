import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { usePaneWidth } from '@/components/ui/layout';
import { Sheet, useSheet } from '@/components/ui/Sheet';
import { PagerArrows, type Paging } from '@/components/ui/SwipePager';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { MonthGrid } from '@/lib/calendar/month-grid';
import { formatMonthAndYear, getMonthName } from '@/lib/i18n/format-date';
import { joinSpokenPhrases } from '@/lib/i18n/locale';
import { useLocale } from '@/lib/state/hooks';
import { getFittingFontSize } from '@/lib/theme/typography';
import type { IsoDate } from '@/lib/time/iso-date';

import { getMalayalamMonthColor } from './month-colors';
import { MonthPicker } from './MonthPicker';

/** The insets, the chevron and both arrows. */
const CONTROLS_WIDTH = 144;

interface MonthHeaderProps {
  month: IsoDate;
  grid: MonthGrid;
  paging: Paging;
  onChangeMonth(month: IsoDate): void;
}

export function MonthHeader({ month, grid, paging, onChangeMonth }: MonthHeaderProps) {
  const locale = useLocale();
  const { t } = locale;
  const sheet = useSheet();
  const title = formatMonthAndYear(locale, month);
  const maxFontSize = getFittingFontSize(title, usePaneWidth() - CONTROLS_WIDTH);

  // The year is stated once, unless the Malayalam year changes within the grid.
  const subtitles = grid.malayalamMonths.map(({ year, month: meMonth }, index, months) => {
    const name = getMonthName(locale, 'meMonths', meMonth);
    const nextMonth = months[index + 1];
    const label = nextMonth?.year === year ? name : `${name} ${year}`;
    return { meMonth, text: nextMonth ? `${label} –` : label };
  });
  const spokenSubtitle = subtitles.map(({ text }) => text).join(' ');

  return (
    <View className="flex-row items-center pb-3 pl-page pr-2 pt-4">
      <Touchable
        aria-label={joinSpokenPhrases(title, spokenSubtitle, t('month.choose'))}
        aria-live="polite"
        onPress={sheet.open}
        className="flex-1"
      >
        <View className="min-h-[38px] flex-row items-center gap-1.5">
          <Text variant="headline" weight="bold" maxFontSize={maxFontSize}>
            {title}
          </Text>
          <Icon icon={ChevronDown} size={18} />
        </View>
        <View className="flex-row flex-wrap gap-x-1">
          {subtitles.map(({ meMonth, text }) => (
            <Text
              key={meMonth}
              variant="caption"
              weight="semibold"
              color={getMalayalamMonthColor(grid, meMonth)}
              maxFontSize={maxFontSize}
            >
              {text}
            </Text>
          ))}
        </View>
      </Touchable>
      <PagerArrows previousLabel={t('month.previous')} nextLabel={t('month.next')} {...paging} />
      <Sheet title={t('month.choose')} {...sheet.control}>
        <MonthPicker month={month} onChange={onChangeMonth} onDone={sheet.control.onClose} />
      </Sheet>
    </View>
  );
}
