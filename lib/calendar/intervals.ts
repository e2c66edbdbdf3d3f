import { requireDaylight } from '@/lib/astronomy/sun-times';
import { REFERENCE_PLACE } from '@/lib/places/place';
import { convertToIsoDate, type EpochDay } from '@/lib/time/iso-date';
import { DAY_MS } from '@/lib/time/units';

import { memoizeByDay, type Calendar } from './calendar';
import type { DayRecord } from './day-record';
import { convertNaazikaToMs } from './naazika';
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

function listRecordedEnds(record: DayRecord, kind: IntervalKind, sunrise: number): IntervalEnd[] {
  const [index, naazika, vinazhika, skippedEnd] =
    kind === 'naal'
      ? [record.naalIndex, record.naalEndNaazika, record.naalEndVinazhika, record.skippedNaalEnd]
      : [
          record.thidhiIndex,
          record.thidhiEndNaazika,
          record.thidhiEndVinazhika,
          record.skippedThidhiEnd,
        ];

  const ends = [{ index, endsAt: sunrise + convertNaazikaToMs({ naazika, vinazhika }) }];
  if (skippedEnd) {
    ends.push({
      index: getNextIndex(kind, index),
      endsAt: sunrise + convertNaazikaToMs(skippedEnd),
    });
  }
  return ends;
}

const getReferenceDay = memoizeByDay((calendar, epochDay): ReferenceDay => {
  const record = calendar.getRecordByDay(epochDay);
  const date = record?.gregorianDate ?? convertToIsoDate(epochDay);
  const { sunrise } = requireDaylight(date, REFERENCE_PLACE);
  return {
    sunrise,
    naal: record ? listRecordedEnds(record, 'naal', sunrise) : [],
    thidhi: record ? listRecordedEnds(record, 'thidhi', sunrise) : [],
  };
});

/** Returns the day of the last reference sunrise at or before `instant`. */
function findReferenceDay(calendar: Calendar, instant: number): EpochDay {
  // The reference sunrise, at about 01:00 UTC, has the same date in UTC as in India.
  const epochDay = Math.floor(instant / DAY_MS);
  return getReferenceDay(calendar, epochDay).sunrise <= instant ? epochDay : epochDay - 1;
}

/** Returns the interval in progress at `instant`, or null when that needs an unavailable record. */
export function findIntervalAt(
  calendar: Calendar,
  kind: IntervalKind,
  instant: number,
): IntervalEnd | null {
  const epochDay = findReferenceDay(calendar, instant);
  const ends = getReferenceDay(calendar, epochDay)[kind];
  if (ends.length === 0) return null;

  // After the last recorded end, the interval in progress is the one at the next sunrise.
  return (
    ends.find(({ endsAt }) => endsAt > instant) ??
    getReferenceDay(calendar, epochDay + 1)[kind][0] ??
    null
  );
}

/** Returns, in order, each interval whose start and end are recorded from `firstDay` to `lastDay`. */
export function listIntervals(
  calendar: Calendar,
  kind: IntervalKind,
  firstDay = calendar.firstDay,
  lastDay = calendar.lastDay,
): AlmanacInterval[] {
  const intervals: AlmanacInterval[] = [];
  let previousEnd: IntervalEnd | undefined;

  for (let epochDay = firstDay; epochDay <= lastDay; epochDay++) {
    for (const end of getReferenceDay(calendar, epochDay)[kind]) {
      // An interval that contains two sunrises is recorded twice; its second record is skipped.
      if (previousEnd && end.index === getNextIndex(kind, previousEnd.index)) {
        intervals.push({ index: end.index, startsAt: previousEnd.endsAt, endsAt: end.endsAt });
      }
      previousEnd = end;
    }
  }
  return intervals;
}
