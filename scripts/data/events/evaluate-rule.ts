import { gregorianEaster } from 'date-easter';

import { NAAL_CYCLE, SOLAR_SIGN_CYCLE, listSegments } from '@/lib/astronomy/ephemeris';
import type { Calendar } from '@/lib/calendar/calendar';
import type { DayRecord } from '@/lib/calendar/day-record';
import { getNextIndex } from '@/lib/calendar/numbering';
import { findFirstDateAtOrAfter, getSunrise } from '@/lib/calendar/observance-dates';
import { REFERENCE_PLACE } from '@/lib/places/place';
import {
  addDays,
  buildIsoDate,
  getUtcMidnight,
  getWeekday,
  listDates,
  listYears,
} from '@/lib/time/iso-date';
import { getCivilDate } from '@/lib/time/zoned-time';

import { LAST_CONFIRMED_HIJRI_MONTH_START } from '../hijri-sightings';
import type { DateRule, RuleResult } from './event-series';
import {
  evaluateEveryThidhiRule,
  evaluateLunarMonthRule,
  evaluateNearestNaalRule,
  evaluateSolarMonthRule,
  listSankramams,
} from './interval-rules';

function filterDates(calendar: Calendar, isMatch: (record: DayRecord) => boolean): RuleResult[] {
  return listDates(calendar).flatMap((date) => {
    const record = calendar.getRecord(date);
    return record && isMatch(record) ? [{ date }] : [];
  });
}

/** A njattuvela starts on the date on which the Sun enters a Naal. */
function listNjattuvelas({ firstDate, lastDate }: Calendar): RuleResult[] {
  const cycle = { ...SOLAR_SIGN_CYCLE, segmentCount: NAAL_CYCLE.segmentCount };
  const segments = listSegments(cycle, getUtcMidnight(firstDate), getUtcMidnight(lastDate));
  return segments.map(({ index, endsAt }) => ({
    date: getCivilDate(endsAt, REFERENCE_PLACE.timeZone),
    naalIndex: getNextIndex('naal', index),
  }));
}

/** Returns every date that `rule` gives within `calendar`. */
export function evaluateRule(calendar: Calendar, rule: DateRule): RuleResult[] {
  switch (rule.type) {
    case 'gregorian':
      return listYears(calendar).map((year) => ({ date: buildIsoDate({ ...rule, year }) }));
    case 'easter':
      return listYears(calendar).map((year) => ({ date: buildIsoDate(gregorianEaster(year)) }));
    case 'malayalam':
      return filterDates(
        calendar,
        ({ meMonth, meDay }) => meMonth === rule.meMonth && meDay === rule.meDay,
      );
    case 'firstWeekday':
      return filterDates(
        calendar,
        ({ meMonth, meDay, gregorianDate }) =>
          meMonth === rule.meMonth && meDay <= 7 && getWeekday(gregorianDate) === rule.weekday,
      );
    case 'hijri':
      return filterDates(
        calendar,
        ({ hijriMonth, hijriDay }) => hijriMonth === rule.month && hijriDay === 1,
      ).map(({ date: monthStartDate }) => ({
        date: addDays(monthStartDate, rule.day - 1),
        isEstimated: monthStartDate > LAST_CONFIRMED_HIJRI_MONTH_START,
      }));
    case 'sankramamDate':
      return listSankramams(calendar, rule.meMonth).map((sankramamAt) => ({
        date: getCivilDate(sankramamAt, REFERENCE_PLACE.timeZone),
      }));
    case 'sunriseAfterSankramam':
      return listSankramams(calendar, rule.meMonth).map((sankramamAt) => ({
        date: findFirstDateAtOrAfter(sankramamAt, getSunrise, REFERENCE_PLACE),
      }));
    case 'njattuvela':
      return listNjattuvelas(calendar);
    case 'solarMonth':
      return evaluateSolarMonthRule(calendar, rule);
    case 'lunarMonth':
      return evaluateLunarMonthRule(calendar, rule);
    case 'nearestNaal':
      return evaluateNearestNaalRule(calendar, rule);
    case 'everyThidhi':
      return evaluateEveryThidhiRule(calendar, rule);
  }
}
