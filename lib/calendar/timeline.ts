import { listIntegers } from '@/lib/collections';
import { addDays } from '@/lib/time/iso-date';
import { buildTimeOfDay } from '@/lib/time/time-of-day';
import { getInstant } from '@/lib/time/zoned-time';

import type { DayInterval, DaySunTimes } from './day-details';

/** Positions are fractions of the span from sunrise (0) to the next sunrise (1). */
export interface TimelineSpan {
  start: number;
  end: number;
}

export function getTimelinePosition({ sunrise, nextSunrise }: DaySunTimes, instant: number) {
  return (instant - sunrise) / (nextSunrise - sunrise);
}

export function getTimelineSpan(
  sunTimes: DaySunTimes,
  startsAt: number,
  endsAt: number,
): TimelineSpan {
  return {
    start: getTimelinePosition(sunTimes, startsAt),
    end: Math.min(1, getTimelinePosition(sunTimes, endsAt)),
  };
}

export function listIntervalSpans(
  sunTimes: DaySunTimes,
  intervals: DayInterval[],
): (TimelineSpan & { index: number })[] {
  return intervals.map(({ index, endsAt }, listIndex) => {
    const startsAt = intervals[listIndex - 1]?.endsAt ?? sunTimes.sunrise;
    return { index, ...getTimelineSpan(sunTimes, startsAt, endsAt ?? sunTimes.nextSunrise) };
  });
}

/** Returns the wall-clock hours on the timeline that are multiples of `hourStep`. */
export function listHourTicks(
  sunTimes: DaySunTimes,
  timeZone: string,
  hourStep: number,
): { hour: number; position: number }[] {
  const hours = listIntegers(0, 23).filter((hour) => hour % hourStep === 0);
  return [sunTimes.date, addDays(sunTimes.date, 1)]
    .flatMap((date) =>
      hours.map((hour) => {
        const instant = getInstant(date, buildTimeOfDay({ hour, minute: 0 }), timeZone);
        return { hour, position: getTimelinePosition(sunTimes, instant) };
      }),
    )
    .filter(({ position }) => position > 0 && position < 1);
}
