import { View } from 'react-native';

import { EventRow } from '@/components/events/EventRow';
import { AgendaSection } from '@/components/reminders/AgendaSection';
import { Card, ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { isAnnualEvent, type CalendarEvent } from '@/lib/calendar/calendar-event';
import type { AgendaEntry } from '@/lib/reminders/agenda';
import { useCalendar, useLocale } from '@/lib/state/hooks';
import { getMonthRange, type IsoDate } from '@/lib/time/iso-date';

function EventList({ events }: { events: CalendarEvent[] }) {
  const { t } = useLocale();
  if (events.length === 0) {
    return (
      <Card className="p-3.5">
        <Text color="onSurfaceVariant">{t('month.noEvents')}</Text>
      </Card>
    );
  }
  return (
    <ListCard>
      {events.map((event, index) => (
        // Rows hold no state, and keying by index reuses their views when the month changes.
        <EventRow key={index} event={event} />
      ))}
    </ListCard>
  );
}

/** Lists the annual events first, because the routine observances are far more numerous. */
export function MonthAgenda({ month, agenda }: { month: IsoDate; agenda: AgendaEntry[] }) {
  const { t } = useLocale();
  const events = useCalendar().listEvents(getMonthRange(month));
  return (
    <View className="gap-3 px-page pt-3">
      <Section title={t('month.events')}>
        <EventList events={events.filter(isAnnualEvent)} />
      </Section>
      <AgendaSection entries={agenda} />
      <Section title={t('month.routine')}>
        <EventList events={events.filter((event) => !isAnnualEvent(event))} />
      </Section>
    </View>
  );
}
