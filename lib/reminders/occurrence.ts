import type { CalendarEvent } from '@/lib/calendar/calendar-event';
import type { AlmanacInterval } from '@/lib/calendar/intervals';
import type { IsoDate } from '@/lib/time/iso-date';

/** How a Naal or Thidhi was selected among those of its Malayalam month. */
export type IntervalSelection =
  'only' | 'first' | 'second' | 'firstBeforeSankramam' | 'beforeMonth';

export interface Occurrence {
  date: IsoDate;
  /** Set for a Naal or Thidhi reminder. */
  interval?: AlmanacInterval;
  /** Set for a Naal or Thidhi reminder. */
  selection?: IntervalSelection;
  /** Set for an event reminder. */
  event?: CalendarEvent;
}
