import { requireDaylight } from '@/lib/astronomy/sun-times';
import { REFERENCE_PLACE } from '@/lib/places/place';
import { addDays, listDates, type DateRange, type IsoDate } from '@/lib/time/iso-date';
import { getCivilDate } from '@/lib/time/zoned-time';

import { memoizeByDate, type Calendar } from './calendar';
import { convertNaazikaToMs, type NaazikaDuration } from './naazika';
import { getNextIndex, type IntervalKind } from './numbering';

export interface IntervalEnd {
  index: number;
  endsAt: number;
}

/** One Naal or Thidhi. Its start and end are the same instants everywhere on Earth. */
export interface AlmanacInterval extends IntervalEnd {
  startsAt: number;
}

/** A record with its durations converted to instants. Both lists are empty without a record. */
interface ReferenceDay extends Record<IntervalKind, IntervalEnd[]> {
  sunrise: number;
}

const getReferenceDay = memoizeByDate((calendar, date): ReferenceDay => {
  const { sunrise } = requireDaylight(date, REFERENCE_PLACE);
  const record = calendar.getRecord(date);
  if (!record) return { sunrise, naal: [], thidhi: [] };

  const listEnds = (kind: IntervalKind, skippedEnd: NaazikaDuration | undefined) => {
    const index = record[`${kind}Index`];
    const end = { naazika: record[`${kind}EndNaazika`], vinazhika: record[`${kind}EndVinazhika`] };
    const ends = [{ index, endsAt: sunrise + convertNaazikaToMs(end) }];
    if (skippedEnd) {
      ends.push({
        index: getNextIndex(kind, index),
        endsAt: sunrise + convertNaazikaToMs(skippedEnd),
      });
    }
    return ends;
  };

  return {
    sunrise,
    naal: listEnds('naal', record.skippedNaalEnd),
    thidhi: listEnds('thidhi', record.skippedThidhiEnd),
  };
});

/** Returns the date of the last reference sunrise at or before `instant`. */
function getReferenceDate(calendar: Calendar, instant: number): IsoDate {
  const date = getCivilDate(instant, REFERENCE_PLACE.timeZone);
  return getReferenceDay(calendar, date).sunrise <= instant ? date : addDays(date, -1);
}

/** Returns the interval in progress at `instant`, or null when that needs an unavailable record. */
export function findIntervalAt(
  calendar: Calendar,
  kind: IntervalKind,
  instant: number,
): IntervalEnd | null {
  const date = getReferenceDate(calendar, instant);
  const ends = getReferenceDay(calendar, date)[kind];
  if (ends.length === 0) return null;

  // After the last recorded end, the interval in progress is the one at the next sunrise.
  return (
    ends.find(({ endsAt }) => endsAt > instant) ??
    getReferenceDay(calendar, addDays(date, 1))[kind][0] ??
    null
  );
}

/** Returns, in order, each interval whose start and end are both recorded within `range`. */
export function listIntervals(
  calendar: Calendar,
  kind: IntervalKind,
  range: DateRange,
): AlmanacInterval[] {
  const ends = listDates(range).flatMap((date) => getReferenceDay(calendar, date)[kind]);
  const intervals: AlmanacInterval[] = [];
  let previousEnd: IntervalEnd | undefined;

  for (const end of ends) {
    // An interval that contains two sunrises is recorded twice; its second record is skipped here.
    if (previousEnd && end.index === getNextIndex(kind, previousEnd.index)) {
      intervals.push({ index: end.index, startsAt: previousEnd.endsAt, endsAt: end.endsAt });
    }
    previousEnd = end;
  }
  return intervals;
}
