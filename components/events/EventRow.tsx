import { openDay } from '@/components/navigation';
import { DatedRow } from '@/components/ui/DatedRow';
import { isAnnualEvent, type CalendarEvent } from '@/lib/calendar/calendar-event';
import { getMalayalamDate } from '@/lib/calendar/day-details';
import { formatEventCategory, getEventName } from '@/lib/i18n/format-almanac';
import { formatMalayalamDay } from '@/lib/i18n/format-date';
import { joinPhrases } from '@/lib/i18n/locale';
import { useCalendar, useLocale } from '@/lib/state/hooks';
import type { Tone } from '@/lib/theme/tokens';

function getEventTone(event: CalendarEvent): Tone {
  if (event.isPublicHoliday) return 'holiday';
  return isAnnualEvent(event) ? 'festival' : 'primary';
}

export function EventRow({ event }: { event: CalendarEvent }) {
  const locale = useLocale();
  const malayalamDate = getMalayalamDate(useCalendar(), event.date);
  return (
    <DatedRow
      date={event.date}
      tone={getEventTone(event)}
      title={getEventName(locale, event)}
      subtitle={joinPhrases(
        formatEventCategory(locale, event),
        formatMalayalamDay(locale, malayalamDate),
      )}
      tag={event.isEstimated ? locale.t('event.expected') : undefined}
      onPress={() => openDay(event.date)}
    />
  );
}
