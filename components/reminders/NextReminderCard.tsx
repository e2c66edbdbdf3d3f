import { openDay } from '@/components/navigation';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { formatRelativeDate, formatShortDate } from '@/lib/i18n/format-date';
import { formatAlertTime } from '@/lib/i18n/format-reminder';
import { joinPhrases } from '@/lib/i18n/locale';
import type { AgendaEntry } from '@/lib/reminders/agenda';
import { useAppSelector, useDeviceTime, useLocale } from '@/lib/state/hooks';
import { selectNextAlertInstant } from '@/lib/state/selectors';

export function NextReminderCard({ reminder, date }: AgendaEntry) {
  const locale = useLocale();
  const deviceTime = useDeviceTime();
  const firesAt = useAppSelector((state) => selectNextAlertInstant(state, reminder));
  const relativeDate = formatRelativeDate(locale, date, deviceTime.today);

  return (
    <HighlightCard
      date={date}
      eyebrow={joinPhrases(locale.t('reminders.next'), relativeDate)}
      title={reminder.title}
      detail={
        firesAt ? formatAlertTime(locale, firesAt, deviceTime) : formatShortDate(locale, date)
      }
      onPress={() => openDay(date)}
    />
  );
}
