import BellPlus from 'lucide-react-native/icons/bell-plus';
import { View } from 'react-native';

import { DayMarker, getEventMarker } from '@/components/events/DayMarker';
import { openNewReminder } from '@/components/navigation';
import { ListCard } from '@/components/ui/Card';
import { RowText } from '@/components/ui/RowText';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import type { CalendarEvent } from '@/lib/calendar/calendar-event';
import { formatEventCategory, getEventName } from '@/lib/i18n/format-almanac';
import { useLocale } from '@/lib/state/hooks';

function DayEvent({ event }: { event: CalendarEvent }) {
  const locale = useLocale();
  const name = getEventName(locale, event);
  return (
    <View className="-mr-3 flex-row items-center gap-3 py-2">
      <DayMarker kind={getEventMarker(event)} />
      <RowText
        title={name}
        subtitle={formatEventCategory(locale, event)}
        tag={event.isEstimated ? locale.t('event.expected') : undefined}
      />
      <IconButton
        icon={BellPlus}
        label={locale.t('day.remindAbout', { name })}
        size={20}
        onPress={() =>
          openNewReminder({ date: event.date, type: 'event', seriesId: event.seriesId })
        }
      />
    </View>
  );
}

export function DayEvents({ events }: { events: CalendarEvent[] }) {
  const { t } = useLocale();
  if (events.length === 0) return null;
  return (
    <Section title={t('day.events')}>
      <ListCard>
        {events.map((event) => (
          <DayEvent key={event.id} event={event} />
        ))}
      </ListCard>
    </Section>
  );
}
