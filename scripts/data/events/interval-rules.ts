import type { Calendar } from '@/lib/calendar/calendar';
import { listIntervals } from '@/lib/calendar/intervals';
import {
  iterateMalayalamMonths,
  listNearbyObservances,
  type MalayalamMonth,
} from '@/lib/calendar/malayalam-months';
import { findPirannalDate } from '@/lib/calendar/observance-dates';
import { findMinimum, findPartitionIndex, getElement } from '@/lib/collections';
import { REFERENCE_PLACE } from '@/lib/places/place';
import {
  clampDate,
  countDaysBetween,
  isDateInRange,
  type DateRange,
  type IsoDate,
} from '@/lib/time/iso-date';

import type {
  EveryThidhiRule,
  LunarMonthRule,
  NearestNaalRule,
  RuleResult,
  SolarMonthRule,
} from './event-series';
import { RECKONINGS } from './reckonings';

/** Returns every complete occurrence of `meMonth` in `calendar`. */
function listMonths(calendar: Calendar, meMonth: number): MalayalamMonth[] {
  const completeMonths = [...iterateMalayalamMonths(calendar, calendar.firstDate)].slice(1, -1);
  return completeMonths.filter((month) => month.meMonth === meMonth);
}

export function listSankramams(calendar: Calendar, meMonth: number): number[] {
  return listMonths(calendar, meMonth).map(({ firstDate }) => {
    const sankramamAt = calendar.getRecord(firstDate)?.sankramamAt;
    if (!sankramamAt) throw new Error(`The record of ${firstDate} has no sankramamAt`);
    return Date.parse(sankramamAt);
  });
}

function findNearestDate(dates: IsoDate[], range: DateRange): IsoDate {
  const nearestDate = findMinimum(dates, (date) =>
    Math.abs(countDaysBetween(date, clampDate(date, range))),
  );
  if (!nearestDate) throw new Error(`No candidate date near ${range.firstDate}`);
  return nearestDate;
}

export function evaluateSolarMonthRule(calendar: Calendar, rule: SolarMonthRule): RuleResult[] {
  const query = { ...rule, findDate: RECKONINGS[rule.reckoning], place: REFERENCE_PLACE };

  return listMonths(calendar, rule.meMonth).map((month) => {
    const nearbyDates = listNearbyObservances(calendar, month, query).map(({ date }) => date);
    const datesInMonth = nearbyDates.filter((date) => isDateInRange(date, month));
    const date = datesInMonth.at(rule.choice === 'first' ? 0 : -1);
    return date ? { date } : { date: findNearestDate(nearbyDates, month), isEstimated: true };
  });
}

export function evaluateLunarMonthRule(calendar: Calendar, rule: LunarMonthRule): RuleResult[] {
  const thidhis = listIntervals(calendar, 'thidhi');

  return listSankramams(calendar, rule.meMonth).map((sankramamAt) => {
    const sankramamIndex = findPartitionIndex(thidhis, ({ endsAt }) => endsAt <= sankramamAt);
    const thidhiOffset = rule.thidhiIndex - getElement(thidhis, sankramamIndex).index;
    const interval = getElement(thidhis, sankramamIndex + thidhiOffset);
    return { date: RECKONINGS[rule.reckoning](interval, REFERENCE_PLACE) };
  });
}

export function evaluateNearestNaalRule(calendar: Calendar, rule: NearestNaalRule): RuleResult[] {
  const naalDates = listIntervals(calendar, 'naal')
    .filter(({ index }) => index === rule.naalIndex)
    .map((interval) => findPirannalDate(interval, REFERENCE_PLACE));

  return evaluateSolarMonthRule(calendar, rule.anchor).map(({ date }) => ({
    date: findNearestDate(naalDates, { firstDate: date, lastDate: date }),
  }));
}

export function evaluateEveryThidhiRule(calendar: Calendar, rule: EveryThidhiRule): RuleResult[] {
  return listIntervals(calendar, 'thidhi')
    .filter(({ index }) => rule.thidhiIndices.includes(index))
    .map((interval) => ({ date: RECKONINGS[rule.reckoning](interval, REFERENCE_PLACE) }));
}
