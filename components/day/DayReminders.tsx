import { useDeferredValue } from 'react';

import { AgendaSection } from '@/components/reminders/AgendaSection';
import { listAgenda, listDueReminders } from '@/lib/reminders/agenda';
import { useAgendaSource, useToday } from '@/lib/state/hooks';
import type { IsoDate } from '@/lib/time/iso-date';

function DayAgenda({ date }: { date: IsoDate }) {
  const source = useAgendaSource();
  const entries =
    date === useToday()
      ? listDueReminders(source, date)
      : listAgenda(source, { firstDate: date, lastDate: date });
  return <AgendaSection entries={entries} />;
}

/** Renders after the rest of the day, so that neither start-up nor a swipe waits for it. */
export function DayReminders({ date }: { date: IsoDate }) {
  const deferredDate = useDeferredValue<IsoDate | null>(date, null);
  return deferredDate === null ? null : <DayAgenda date={deferredDate} />;
}
