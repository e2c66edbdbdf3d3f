import { View } from 'react-native';

import { openReminder } from '@/components/navigation';
import { RowText } from '@/components/ui/RowText';
import { useIsSingleColumn } from '@/components/ui/layout';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { Toggle } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import { formatRelativeDate, formatShortDate } from '@/lib/i18n/format-date';
import { formatRuleSummary } from '@/lib/i18n/format-reminder';
import { joinPhrases, joinSpokenPhrases, type Locale } from '@/lib/i18n/locale';
import type { UpcomingReminder } from '@/lib/reminders/agenda';
import { useAppDispatch, useAppSelector, useLocale, useRuntime, useToday } from '@/lib/state/hooks';
import { upsertReminders } from '@/lib/state/reminders-slice';
import { selectAreAlertsOff } from '@/lib/state/selectors';
import type { IsoDate } from '@/lib/time/iso-date';

import { getReminderIcon } from './reminder-icon';

function formatStatus(locale: Locale, { reminder, nextDate }: UpcomingReminder, today: IsoDate) {
  if (nextDate) {
    const state = reminder.enabled
      ? formatRelativeDate(locale, nextDate, today)
      : locale.t('reminders.paused');
    return joinPhrases(formatShortDate(locale, nextDate, today), state);
  }
  return reminder.resolvedDate
    ? locale.t('reminders.finished', { date: formatShortDate(locale, reminder.resolvedDate) })
    : locale.t('reminders.noOccurrence');
}

export function ReminderRow({ reminder, nextDate }: UpcomingReminder) {
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const { calendar, services } = useRuntime();
  const isSingleColumn = useIsSingleColumn();
  const isActive = reminder.enabled && nextDate !== null;
  const warning = useAppSelector(selectAreAlertsOff) && isActive && locale.t('reminders.alertsOff');
  const summary = formatRuleSummary(locale, calendar, reminder);
  const status = formatStatus(locale, { reminder, nextDate }, useToday());

  function setEnabled(enabled: boolean) {
    const updatedAt = new Date(services.clock.getNow()).toISOString();
    dispatch(upsertReminders([{ ...reminder, enabled, updatedAt }]));
  }

  return (
    <View className="flex-row items-center gap-1 px-3.5">
      <Touchable
        aria-label={joinSpokenPhrases(reminder.title, summary, status, warning)}
        onPress={() => openReminder(reminder.id)}
        className="flex-1 flex-row items-center gap-3 py-2.5"
      >
        {!isSingleColumn && <TintedIcon icon={getReminderIcon(reminder)} />}
        <RowText title={reminder.title} subtitle={summary}>
          <View className="flex-row flex-wrap gap-x-2">
            <Text
              variant="caption"
              weight="semibold"
              color={isActive ? 'primary' : 'onSurfaceVariant'}
            >
              {status}
            </Text>
            {warning !== false && <Tag label={warning} tone="error" />}
          </View>
        </RowText>
      </Touchable>
      {nextDate !== null && (
        <Toggle
          label={locale.t('reminders.toggle', { title: reminder.title })}
          isLabelVisible={false}
          isOn={reminder.enabled}
          onChange={setEnabled}
        />
      )}
    </View>
  );
}
