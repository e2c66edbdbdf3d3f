import type { Calendar } from '@/lib/calendar/calendar';
import {
  findDateInMonth,
  isMonthComplete,
  listNearbyObservances,
  type MalayalamMonth,
  type Observance,
} from '@/lib/calendar/malayalam-months';
import type { IntervalKind } from '@/lib/calendar/numbering';
import {
  findPirannalDate,
  findSraddhamDate,
  findSunriseDate,
  type ObservanceDateFinder,
} from '@/lib/calendar/observance-dates';
import { REFERENCE_PLACE, type Observer } from '@/lib/places/place';
import { isDateInRange } from '@/lib/time/iso-date';

import type { Occurrence } from './occurrence';
import { isIntervalType, type ReminderRule } from './reminder';

function getDateFinder({ observanceRule }: ReminderRule): ObservanceDateFinder {
  if (observanceRule === 'pirannal') return findPirannalDate;
  return observanceRule === 'sraddham' ? findSraddhamDate : findSunriseDate;
}

/** Returns the place whose sunrise and sunset decide the dates of `rule`. */
export function getBasisPlace(rule: ReminderRule, userPlace: Observer): Observer {
  return rule.dateBasis === 'local' ? userPlace : REFERENCE_PLACE;
}

/** By custom a pirannal takes the second, unless it reaches the sankramam; the rest the first. */
function chooseObservance(
  [first, second]: [Observance, Observance],
  { nextSankramamAt }: MalayalamMonth,
  { occurrenceChoice, observanceRule }: ReminderRule,
): Occurrence {
  if (occurrenceChoice === 'second') return { ...second, selection: 'second' };
  if (occurrenceChoice === 'first' || observanceRule !== 'pirannal') {
    return { ...first, selection: 'first' };
  }
  return nextSankramamAt !== null && second.interval.endsAt > Date.parse(nextSankramamAt)
    ? { ...first, selection: 'firstBeforeSankramam' }
    : { ...second, selection: 'second' };
}

function findIntervalOccurrence(
  calendar: Calendar,
  month: MalayalamMonth,
  rule: ReminderRule,
  kind: IntervalKind,
  userPlace: Observer,
): Occurrence | null {
  const index = rule[`${kind}Index`];
  if (index === null) return null;

  const query = {
    kind,
    index,
    findDate: getDateFinder(rule),
    place: getBasisPlace(rule, userPlace),
  };
  const nearbyObservances = listNearbyObservances(calendar, month, query);
  const [first, second] = nearbyObservances.filter(({ date }) => isDateInRange(date, month));
  if (first && second) return chooseObservance([first, second], month, rule);
  if (first) return { ...first, selection: 'only' };

  // A Thidhi can miss a short month.
  if (rule.repeat === 'monthly' || !isMonthComplete(month)) return null;
  const previous = nearbyObservances.find(({ date }) => date < month.firstDate);
  return previous ? { ...previous, selection: 'beforeMonth' } : null;
}

export function isRuleMonth(month: MalayalamMonth, { repeat, meMonth }: ReminderRule): boolean {
  return repeat === 'monthly' || meMonth === null || meMonth === month.meMonth;
}

/** Returns the occurrence in `month` of a Malayalam date, Naal or Thidhi rule, if it has one. */
export function findMonthOccurrence(
  calendar: Calendar,
  month: MalayalamMonth,
  rule: ReminderRule,
  userPlace: Observer,
): Occurrence | null {
  if (!isRuleMonth(month, rule)) return null;
  if (isIntervalType(rule.type)) {
    return findIntervalOccurrence(calendar, month, rule, rule.type, userPlace);
  }
  const date = rule.meDay === null ? null : findDateInMonth(month, rule.meDay);
  return date === null ? null : { date };
}
