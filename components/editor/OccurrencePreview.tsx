import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { getMalayalamDate } from '@/lib/calendar/day-details';
import { formatEraDate, formatShortDate } from '@/lib/i18n/format-date';
import { formatReason } from '@/lib/i18n/format-reminder';
import { buildRule, type RuleDraft } from '@/lib/reminders/draft';
import { previewRule } from '@/lib/reminders/preview';
import { useDeviceTime, useLocale } from '@/lib/state/hooks';
import { useNow } from '@/lib/state/use-now';
import type { TimeOfDay } from '@/lib/time/time-of-day';
import { getInstant } from '@/lib/time/zoned-time';

import { useDraftContext } from './use-draft-context';

function PreviewNote({ children }: { children: string }) {
  return (
    <Text variant="caption" color="onSurfaceVariant">
      {children}
    </Text>
  );
}

function PassedAlertNote({ alertTime }: { alertTime: TimeOfDay }) {
  const { t } = useLocale();
  const { today, timeZone } = useDeviceTime();
  const hasPassed = getInstant(today, alertTime, timeZone) <= useNow();
  return hasPassed ? <PreviewNote>{t('editor.alertTimePassed')}</PreviewNote> : null;
}

export function OccurrencePreview({ rule, alertTime }: { rule: RuleDraft; alertTime: TimeOfDay }) {
  const locale = useLocale();
  const { t } = locale;
  const context = useDraftContext();
  const { occurrences, hasSkippedMonth } = previewRule(context, rule);

  if (occurrences.length === 0) {
    return (
      <Notice
        isAnnounced
        icon={CalendarOff}
        tone="festival"
        title={t('reminders.noOccurrence')}
        body={t('editor.willBeDisabled')}
      />
    );
  }

  return (
    <View className="gap-1 rounded-card bg-primaryContainer p-3.5">
      <Text role="heading" weight="semibold">
        {t(rule.repeat === 'once' ? 'editor.nextDate' : 'editor.nextDates')}
      </Text>
      {occurrences.map(({ date, event, reason }) => (
        <View key={date}>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text weight="medium">{formatShortDate(locale, date)}</Text>
            {event?.isEstimated ? (
              <Tag label={t('event.expected')} tone="festival" />
            ) : (
              <PreviewNote>
                {formatEraDate(locale, 'meMonths', getMalayalamDate(context.calendar, date))}
              </PreviewNote>
            )}
          </View>
          {reason && <PreviewNote>{formatReason(locale, buildRule(rule), reason)}</PreviewNote>}
          {date === context.today && <PassedAlertNote alertTime={alertTime} />}
        </View>
      ))}
      {hasSkippedMonth && (
        <PreviewNote>{t('editor.skippedMonths', { day: rule.meDay })}</PreviewNote>
      )}
    </View>
  );
}
