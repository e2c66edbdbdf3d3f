import { NAAZIKA_MS } from '@/lib/calendar/naazika';
import {
  findFirstDateAtOrAfter,
  findLastDateBefore,
  findPirannalDate,
  findPrevailingDate,
  findSraddhamDate,
  findSunriseDate,
  getSunrise,
  getSunset,
  type ObservanceDateFinder,
  type RuleInstantGetter,
} from '@/lib/calendar/observance-dates';
import { addDays, type IsoDate } from '@/lib/time/iso-date';

const getMidnight: RuleInstantGetter = (date, place) =>
  (getSunset(date, place) + getSunrise(addDays(date, 1), place)) / 2;

/** Arunodayam: 4 Naazika before sunrise. */
const getDawn: RuleInstantGetter = (date, place) => getSunrise(date, place) - 4 * NAAZIKA_MS;

function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}

/** The ways in which a festival assigns its Naal or Thidhi to a civil date. */
export const RECKONINGS = {
  sunrise: findSunriseDate,
  pirannal: findPirannalDate,
  sraddham: findSraddhamDate,
  sunset: (interval, place) => findPrevailingDate(interval, getSunset, place),
  firstSunset: ({ startsAt }, place) => findFirstDateAtOrAfter(startsAt, getSunset, place),
  firstDawn: ({ startsAt }, place) => findFirstDateAtOrAfter(startsAt, getDawn, place),
  firstMidnight: ({ startsAt }, place) => findFirstDateAtOrAfter(startsAt, getMidnight, place),
  lastSunrise: ({ endsAt }, place) => findLastDateBefore(endsAt, getSunrise, place),
  lastMidnight: ({ startsAt, endsAt }, place) =>
    getLaterDate(
      findFirstDateAtOrAfter(startsAt, getMidnight, place),
      findLastDateBefore(endsAt, getMidnight, place),
    ),
  ekadashi: ({ startsAt, endsAt }, place) =>
    getLaterDate(
      findFirstDateAtOrAfter(startsAt, getDawn, place),
      findLastDateBefore(endsAt, getSunrise, place),
    ),
} satisfies Record<string, ObservanceDateFinder>;

export type Reckoning = keyof typeof RECKONINGS;
