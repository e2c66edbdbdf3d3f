import { z } from 'zod';

import { createCalendar, type Calendar, type CalendarData } from './calendar';
import { calendarEventSchema } from './calendar-event';
import { dayRecordSchema } from './day-record';

// `require` defers evaluation until the first call, and keeps 5 MB of JSON out of the type checker.
export function readBundledData(): CalendarData {
  return {
    days: require('../../assets/data/days.json'),
    events: require('../../assets/data/events.json'),
  };
}

export function loadBundledCalendar(): Calendar {
  return createCalendar(readBundledData());
}

/** Throws a ZodError that names each invalid field. Too slow for a release build's start-up. */
export function validateCalendarData(data: CalendarData): void {
  z.object({ days: z.array(dayRecordSchema), events: z.array(calendarEventSchema) }).parse(data);
}
