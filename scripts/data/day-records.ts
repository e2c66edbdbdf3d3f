import {
  NAAL_CYCLE,
  THIDHI_CYCLE,
  listSegments,
  type CycleSegment,
} from '@/lib/astronomy/ephemeris';
import { requireDaylight } from '@/lib/astronomy/sun-times';
import type { DayRecord } from '@/lib/calendar/day-record';
import { VINAZHIKA_MS, convertMsToNaazika, type NaazikaDuration } from '@/lib/calendar/naazika';
import { findPartitionIndex, getElement } from '@/lib/collections';
import { REFERENCE_PLACE } from '@/lib/places/place';
import {
  addDays,
  getUtcMidnight,
  listDates,
  type DateParts,
  type DateRange,
  type IsoDate,
} from '@/lib/time/iso-date';
import { SECOND_MS } from '@/lib/time/units';

import { computeHijriMonthStarts } from './hijri-month-starts';
import { computeMalayalamMonthStarts } from './malayalam-month-starts';
import { locateDate } from './month-start';

const sakaFormat = new Intl.DateTimeFormat('en-u-ca-indian', {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  timeZone: 'UTC',
});

function getSakaDate(date: IsoDate): DateParts {
  const parts = sakaFormat.formatToParts(getUtcMidnight(date));
  const getPart = (type: string) => Number(parts.find((part) => part.type === type)?.value);
  return { year: getPart('year'), month: getPart('month'), day: getPart('day') };
}

/** Rounds to the nearest Vinazhika, except that rounding never moves an end across a sunrise. */
function measureFromSunrise(endsAt: number, sunrise: number, nextSunrise: number): NaazikaDuration {
  const nearestCount = Math.max(1, Math.round((endsAt - sunrise) / VINAZHIKA_MS));
  const dayLength = (nextSunrise - sunrise) / VINAZHIKA_MS;
  const vinazhikaCount =
    endsAt > nextSunrise
      ? Math.max(nearestCount, Math.floor(dayLength) + 1)
      : Math.min(nearestCount, Math.ceil(dayLength) - 1);
  return convertMsToNaazika(vinazhikaCount * VINAZHIKA_MS);
}

/** Describes the segment at sunrise on `date`, and the following one if it contains no sunrise. */
function describeSegments(segments: CycleSegment[], date: IsoDate) {
  const { sunrise } = requireDaylight(date, REFERENCE_PLACE);
  const nextSunrise = requireDaylight(addDays(date, 1), REFERENCE_PLACE).sunrise;
  const segmentIndex = findPartitionIndex(segments, ({ endsAt }) => endsAt <= sunrise);
  const segment = getElement(segments, segmentIndex);
  const nextEndsAt = getElement(segments, segmentIndex + 1).endsAt;

  return {
    index: segment.index,
    end: measureFromSunrise(segment.endsAt, sunrise, nextSunrise),
    skippedEnd:
      nextEndsAt <= nextSunrise ? measureFromSunrise(nextEndsAt, sunrise, nextSunrise) : undefined,
  };
}

function formatToSecond(instant: number): string {
  return new Date(Math.round(instant / SECOND_MS) * SECOND_MS).toISOString();
}

/** Computes one record for each date of `range`, with no events. */
export function computeDayRecords(range: DateRange): DayRecord[] {
  const fromInstant = getUtcMidnight(addDays(range.firstDate, -1));
  const toInstant = getUtcMidnight(addDays(range.lastDate, 3));
  const naalSegments = listSegments(NAAL_CYCLE, fromInstant, toInstant);
  const thidhiSegments = listSegments(THIDHI_CYCLE, fromInstant, toInstant);
  const malayalamMonthStarts = computeMalayalamMonthStarts(range);
  const hijriMonthStarts = computeHijriMonthStarts(range.lastDate);

  return listDates(range).map((date) => {
    const naal = describeSegments(naalSegments, date);
    const thidhi = describeSegments(thidhiSegments, date);
    const malayalam = locateDate(malayalamMonthStarts, date);
    const hijri = locateDate(hijriMonthStarts, date);
    const saka = getSakaDate(date);

    return {
      gregorianDate: date,
      meYear: malayalam.year,
      meMonth: malayalam.month,
      meDay: malayalam.day,
      naalIndex: naal.index,
      naalEndNaazika: naal.end.naazika,
      naalEndVinazhika: naal.end.vinazhika,
      thidhiIndex: thidhi.index,
      thidhiEndNaazika: thidhi.end.naazika,
      thidhiEndVinazhika: thidhi.end.vinazhika,
      sakaYear: saka.year,
      sakaMonth: saka.month,
      sakaDay: saka.day,
      hijriYear: hijri.year,
      hijriMonth: hijri.month,
      hijriDay: hijri.day,
      eventIds: [],
      skippedNaalEnd: naal.skippedEnd,
      skippedThidhiEnd: thidhi.skippedEnd,
      sankramamAt: malayalam.day === 1 ? formatToSecond(malayalam.sankramamAt) : undefined,
    };
  });
}
