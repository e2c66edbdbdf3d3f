import type { EventCategory } from '@/lib/calendar/calendar-event';
import type { IntervalKind } from '@/lib/calendar/numbering';

import type { Reckoning } from './reckonings';

/** A Naal or Thidhi in a Malayalam month. `choice` applies when it occurs twice. */
export interface SolarMonthRule {
  type: 'solarMonth';
  meMonth: number;
  kind: IntervalKind;
  index: number;
  reckoning: Reckoning;
  choice: 'first' | 'last';
}

/** A Thidhi in the Amavasi-to-Amavasi span that contains the sankramam of `meMonth`. */
export interface LunarMonthRule {
  type: 'lunarMonth';
  meMonth: number;
  thidhiIndex: number;
  reckoning: Reckoning;
}

/** The pirannal date of the Naal `naalIndex` that is nearest to each date of `anchor`. */
export interface NearestNaalRule {
  type: 'nearestNaal';
  anchor: SolarMonthRule;
  naalIndex: number;
}

export interface EveryThidhiRule {
  type: 'everyThidhi';
  thidhiIndices: number[];
  reckoning: Reckoning;
}

export type DateRule =
  | { type: 'gregorian'; month: number; day: number }
  | { type: 'malayalam'; meMonth: number; meDay: number }
  | { type: 'firstWeekday'; meMonth: number; weekday: number }
  | { type: 'hijri'; month: number; day: number }
  | { type: 'easter' }
  | { type: 'sankramamDate'; meMonth: number }
  | { type: 'sunriseAfterSankramam'; meMonth: number }
  | { type: 'njattuvela' }
  | SolarMonthRule
  | LunarMonthRule
  | NearestNaalRule
  | EveryThidhiRule;

export interface EventSeries {
  /** Never rename a `seriesId`: saved reminders refer to it. */
  seriesId: string;
  nameEn: string;
  nameMl: string;
  category: EventCategory;
  isPublicHoliday?: true;
  rule: DateRule;
  /** Days added to each date that `rule` gives. */
  dayOffset?: number;
}

export interface RuleResult {
  date: string;
  isEstimated?: boolean;
  /** Set when the event is named after a Naal. */
  naalIndex?: number;
}

function createSolarMonthRuleBuilder(kind: IntervalKind) {
  return (
    meMonth: number,
    index: number,
    reckoning: Reckoning,
    choice: SolarMonthRule['choice'],
  ): SolarMonthRule => ({ type: 'solarMonth', meMonth, kind, index, reckoning, choice });
}

export const buildNaalRule = createSolarMonthRuleBuilder('naal');
export const buildThidhiRule = createSolarMonthRuleBuilder('thidhi');
