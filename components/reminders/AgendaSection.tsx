import { useState } from 'react';

import { openReminder } from '@/components/navigation';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { DatedRow } from '@/components/ui/DatedRow';
import { Section } from '@/components/ui/Section';
import { formatRuleSummary } from '@/lib/i18n/format-reminder';
import type { AgendaEntry } from '@/lib/reminders/agenda';
import { useCalendar, useLocale } from '@/lib/state/hooks';

const COLLAPSED_ROW_COUNT = 6;

/** The user's reminders on a day or in a month. Renders nothing when there are none. */
export function AgendaSection({ entries }: { entries: AgendaEntry[] }) {
  const locale = useLocale();
  const calendar = useCalendar();
  const [expandedEntries, setExpandedEntries] = useState<AgendaEntry[] | null>(null);
  const isExpanded = expandedEntries === entries;
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ROW_COUNT);
  if (entries.length === 0) return null;

  return (
    <Section title={locale.t('day.reminders')}>
      <ListCard>
        {visibleEntries.map(({ reminder, date }, index) => (
          <DatedRow
            key={index}
            date={date}
            title={reminder.title}
            subtitle={formatRuleSummary(locale, calendar, reminder)}
            onPress={() => openReminder(reminder.id)}
          />
        ))}
        {visibleEntries.length < entries.length && (
          <Button
            variant="text"
            label={locale.t('day.showAllReminders', { total: entries.length })}
            onPress={() => setExpandedEntries(entries)}
          />
        )}
      </ListCard>
    </Section>
  );
}
