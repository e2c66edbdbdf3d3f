import type { Calendar } from '@/lib/calendar/calendar';
import { isRoutineSeries, type CalendarEvent } from '@/lib/calendar/calendar-event';
import { getElement } from '@/lib/collections';
import { englishNames, type Names } from '@/lib/i18n/en/names';
import { malayalamNames } from '@/lib/i18n/ml/names';
import { addDays, compareDates } from '@/lib/time/iso-date';

import { evaluateRule } from './evaluate-rule';
import type { EventSeries, RuleResult } from './event-series';
import type { EventOverride } from './overrides';

/** Throws when an override matches no result or changes nothing, so that none goes stale. */
export function applyOverrides(results: RuleResult[], overrides: EventOverride[]): RuleResult[] {
  for (const { seriesId, ruleDate, change } of overrides) {
    if (!results.some(({ date }) => date === ruleDate)) {
      throw new Error(
        `The rule of "${seriesId}" does not give the override's ruleDate ${ruleDate}`,
      );
    }
    if ('date' in change && change.date === ruleDate) {
      throw new Error(`The rule of "${seriesId}" already gives the override's date ${ruleDate}`);
    }
  }
  return results.map((result) => ({
    ...result,
    ...overrides.find(({ ruleDate }) => ruleDate === result.date)?.change,
  }));
}

function buildEvent(series: EventSeries, result: RuleResult): CalendarEvent {
  const { date, naalIndex, isEstimated = false } = result;
  const buildName = (name: string, { naals }: Names) =>
    naalIndex ? `${getElement(naals, naalIndex - 1)} ${name}` : name;

  return {
    id: `${series.seriesId}-${date}`,
    seriesId: series.seriesId,
    date,
    nameEn: buildName(series.nameEn, englishNames),
    nameMl: buildName(series.nameMl, malayalamNames),
    category: series.category,
    isPublicHoliday: series.isPublicHoliday ?? false,
    isEstimated,
  };
}

/** Orders the events of one date. The lowest rank is that day's main event. */
function getRank(event: CalendarEvent): number {
  if (event.isPublicHoliday) return event.category === 'publicHoliday' ? 1 : 0;
  if (event.category === 'festival') return 2;
  return isRoutineSeries(event.seriesId) ? 4 : 3;
}

export function computeEvents(
  calendar: Calendar,
  allSeries: EventSeries[],
  overrides: EventOverride[],
): CalendarEvent[] {
  return allSeries
    .flatMap((series) => {
      const results = evaluateRule(calendar, series.rule).map((result) => ({
        ...result,
        date: addDays(result.date, series.dayOffset ?? 0),
      }));
      const seriesOverrides = overrides.filter(({ seriesId }) => seriesId === series.seriesId);
      return applyOverrides(results, seriesOverrides).map((result) => buildEvent(series, result));
    })
    .sort((a, b) => compareDates(a.date, b.date) || getRank(a) - getRank(b));
}
