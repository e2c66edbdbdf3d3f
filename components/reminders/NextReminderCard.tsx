import { openDay } from '@/components/navigation';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { formatRelativeDate, formatShortDate } from '@/lib/i18n/format-date';
import { formatAlertTime, formatRuleSummary } from '@/lib/i18n/format-reminder';
import { joinPhrases } from '@/lib/i18n/locale';
import type { AgendaEntry } from '@/lib/reminders/agenda';
import { useAppSelector, useCalendar, useDeviceTime, useLocale } from '@/lib/state/hooks';
import { selectNextAlertInstant } from '@/lib/state/selectors';

export function NextReminderCard({ reminder, date }: AgendaEntry) {
  const locale = useLocale();
  const calendar = useCalendar();
  const deviceTime = useDeviceTime();
  const firesAt = useAppSelector((state) => selectNextAlertInstant(state, reminder));
  const dateLabel =
    formatRelativeDate(locale, date, deviceTime.today) ?? formatShortDate(locale, date);

  return (
    <HighlightCard
      date={date}
      eyebrow={joinPhrases(locale.t('reminders.next'), dateLabel)}
      title={reminder.title}
      detail={
        firesAt
          ? formatAlertTime(locale, firesAt, deviceTime)
          : formatRuleSummary(locale, calendar, reminder)
      }
      onPress={() => openDay(date)}
    />
  );
}
