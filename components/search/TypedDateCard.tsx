import { openDay } from '@/components/navigation';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { getDayDetails } from '@/lib/calendar/day-details';
import { getIntervalName } from '@/lib/i18n/format-almanac';
import { formatEraDate, formatLongDate } from '@/lib/i18n/format-date';
import { joinPhrases } from '@/lib/i18n/locale';
import { useCalendar, useLocale, useSetting } from '@/lib/state/hooks';
import type { IsoDate } from '@/lib/time/iso-date';

export function TypedDateCard({ date }: { date: IsoDate }) {
  const locale = useLocale();
  const day = getDayDetails(useCalendar(), date, useSetting('place'));
  return (
    <HighlightCard
      date={date}
      eyebrow={locale.t('search.typedDate')}
      title={formatLongDate(locale, date)}
      detail={joinPhrases(
        formatEraDate(locale, 'meMonths', day.malayalamDate),
        getIntervalName(locale, 'naal', day.naals[0]?.index),
      )}
      onPress={() => openDay(date)}
    />
  );
}
