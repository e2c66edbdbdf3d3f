import type { Calendar } from '@/lib/calendar/calendar';
import type { CalendarEvent, EventCategory } from '@/lib/calendar/calendar-event';
import { getOrCompute } from '@/lib/collections';
import { createNameIndex, type NameIndex } from '@/lib/text/name-index';
import { tokenizeText } from '@/lib/text/normalize-text';
import type { IsoDate } from '@/lib/time/iso-date';

import { EVENT_ALIASES } from './event-aliases';
import { getYearRange, isYearToken } from './typed-year';

export interface EventQuery {
  query: string;
  category: EventCategory | null;
  /** The first date listed for an empty `query`. Any other query also returns earlier events. */
  fromDate: IsoDate;
}

const HOLIDAY_QUERY = /^(public|government|പൊതു)?(holidays?|അവധി.*)$/;

const nameIndexes = new WeakMap<Calendar, NameIndex<CalendarEvent>>();

/** Returns the index of distinct event names, which is built on first use. */
export function getEventNameIndex(calendar: Calendar): NameIndex<CalendarEvent> {
  return getOrCompute(nameIndexes, calendar, () => {
    const eventsByName = new Map(calendar.events.map((event) => [event.nameEn, event]));
    return createNameIndex([...eventsByName.values()], ({ nameEn, nameMl, seriesId }) => [
      nameEn,
      nameMl,
      ...(EVENT_ALIASES[seriesId] ?? []),
    ]);
  });
}

function isInCategory(event: CalendarEvent, category: EventCategory | null): boolean {
  if (category === 'publicHoliday') return event.isPublicHoliday;
  return !category || event.category === category;
}

/** Returns the matching events in date order. A year in `query` limits them to that year. */
export function searchEvents(
  calendar: Calendar,
  { query, category, fromDate }: EventQuery,
): CalendarEvent[] {
  const tokens = tokenizeText(query);
  const yearToken = tokens.find(isYearToken);
  const nameTokens = tokens.filter((token) => token !== yearToken);
  const firstDate = tokens.length === 0 ? fromDate : calendar.firstDate;
  const events = calendar.listEvents(
    yearToken
      ? getYearRange(calendar, Number(yearToken))
      : { firstDate, lastDate: calendar.lastDate },
  );
  if (nameTokens.length === 0) return events.filter((event) => isInCategory(event, category));
  if (HOLIDAY_QUERY.test(nameTokens.join(''))) {
    return events.filter((event) => event.isPublicHoliday && isInCategory(event, category));
  }

  const matches = getEventNameIndex(calendar).findMatches(nameTokens);
  const names = new Set(matches.map(({ nameEn }) => nameEn));
  return events.filter((event) => names.has(event.nameEn) && isInCategory(event, category));
}

/** Returns the next event of each series that matches `query`, in date order. */
export function searchSeries(
  calendar: Calendar,
  query: string,
  fromDate: IsoDate,
): CalendarEvent[] {
  const nextEvents = new Map<string, CalendarEvent>();
  for (const event of searchEvents(calendar, { query, category: null, fromDate })) {
    if (event.date >= fromDate && !nextEvents.has(event.seriesId)) {
      nextEvents.set(event.seriesId, event);
    }
  }
  return [...nextEvents.values()];
}
