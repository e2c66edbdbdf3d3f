import type { Calendar } from '@/lib/calendar/calendar';
import type { AlmanacInterval } from '@/lib/calendar/intervals';
import {
  findDateInMonth,
  isMonthComplete,
  iterateMalayalamMonths,
} from '@/lib/calendar/malayalam-months';
import { listSunriseDates } from '@/lib/calendar/observance-dates';
import type { Observer } from '@/lib/places/place';
import { getDateParts, type IsoDate } from '@/lib/time/iso-date';

import { getBasisPlace, isRuleMonth } from './month-occurrence';
import type { IntervalSelection, Occurrence } from './occurrence';
import type { ReminderRule } from './reminder';

type SunriseReason =
  | 'noSunrise'
  | 'firstOfTwoSunrises'
  | 'secondOfTwoSunrises'
  | 'endsSoonAfterSunrise'
  | 'startsBeforeSunset'
  | 'keralaDate';

export interface OccurrenceReason {
  code: SunriseReason | Exclude<IntervalSelection, 'only'> | 'leapDay';
  /** The date on which the month grid shows the Naal or Thidhi. */
  gridDate?: IsoDate;
}

const MIN_ME_MONTH_LENGTH = 29;

function explainBySunrise(
  rule: ReminderRule,
  date: IsoDate,
  interval: AlmanacInterval,
  userPlace: Observer,
): OccurrenceReason | null {
  const localDates = listSunriseDates(interval, userPlace);
  if (localDates.length === 1 && localDates[0] === date) return null;

  const [gridDate, secondGridDate] = listSunriseDates(interval, getBasisPlace(rule, userPlace));
  if (gridDate !== localDates[0] || secondGridDate !== localDates[1]) return { code: 'keralaDate' };
  if (!gridDate) return { code: 'noSunrise' };
  if (date === gridDate) return { code: 'firstOfTwoSunrises' };
  if (date === secondGridDate) return { code: 'secondOfTwoSunrises' };
  const code = rule.observanceRule === 'pirannal' ? 'endsSoonAfterSunrise' : 'startsBeforeSunset';
  return { code, gridDate };
}

/** Returns why `occurrence` is not on the date that the month grid suggests, or null if it is. */
export function explainOccurrence(
  rule: ReminderRule,
  { date, interval, selection }: Occurrence,
  userPlace: Observer,
): OccurrenceReason | null {
  if (rule.type === 'gregorian' && rule.gregorianDate) {
    const isMoved = getDateParts(rule.gregorianDate).day !== getDateParts(date).day;
    return isMoved ? { code: 'leapDay' } : null;
  }
  if (!interval || !selection) return null;
  if (selection === 'beforeMonth' || selection === 'firstBeforeSankramam') {
    return { code: selection };
  }
  const sunriseReason = explainBySunrise(rule, date, interval, userPlace);
  return sunriseReason ?? (selection === 'only' ? null : { code: selection });
}

/** Returns whether a Malayalam date rule skips a month after `fromDate` that lacks its day. */
export function hasSkippedMonth(
  calendar: Calendar,
  rule: ReminderRule,
  fromDate: IsoDate,
): boolean {
  if (rule.type !== 'meDate' || rule.meDay === null || rule.meDay <= MIN_ME_MONTH_LENGTH) {
    return false;
  }
  for (const month of iterateMalayalamMonths(calendar, fromDate)) {
    const isCandidate = isMonthComplete(month) && isRuleMonth(month, rule);
    if (isCandidate && !findDateInMonth(month, rule.meDay)) return true;
  }
  return false;
}
