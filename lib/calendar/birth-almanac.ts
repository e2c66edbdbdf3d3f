// This module loads the ephemeris, so the app imports it on demand.
import {
  NAAL_CYCLE,
  SOLAR_SIGN_CYCLE,
  THIDHI_CYCLE,
  getSegmentIndex,
  listSegments,
} from '@/lib/astronomy/ephemeris';
import { addDays, type IsoDate } from '@/lib/time/iso-date';
import type { TimeOfDay } from '@/lib/time/time-of-day';
import { getInstant, getStartOfDay } from '@/lib/time/zoned-time';

export interface BirthAlmanac {
  /** The Sun's sidereal sign, which can differ from the civil month on a sankramam day. */
  meMonth: number;
  naalIndex: number;
  thidhiIndex: number;
}

export interface BirthCandidate extends BirthAlmanac {
  /** Null when the candidate holds from the start of the day, or the time is known. */
  startsAt: number | null;
  /** Null when the candidate holds until the end of the day, or the time is known. */
  endsAt: number | null;
}

export interface BirthQuery {
  date: IsoDate;
  time: TimeOfDay | null;
  timeZone: string;
}

function computeAlmanac(instant: number): BirthAlmanac {
  return {
    meMonth: getSegmentIndex(SOLAR_SIGN_CYCLE, instant),
    naalIndex: getSegmentIndex(NAAL_CYCLE, instant),
    thidhiIndex: getSegmentIndex(THIDHI_CYCLE, instant),
  };
}

/**
 * Returns the month, Naal and Thidhi of a birth or death: one result when `time` is known, and
 * otherwise one for each part of the civil day between changeovers.
 */
export function listBirthCandidates({ date, time, timeZone }: BirthQuery): BirthCandidate[] {
  if (time) {
    return [{ ...computeAlmanac(getInstant(date, time, timeZone)), startsAt: null, endsAt: null }];
  }

  const dayStart = getStartOfDay(date, timeZone);
  const dayEnd = getStartOfDay(addDays(date, 1), timeZone);
  const changeovers = [SOLAR_SIGN_CYCLE, NAAL_CYCLE, THIDHI_CYCLE]
    .flatMap((cycle) => listSegments(cycle, dayStart, dayEnd).map(({ endsAt }) => endsAt))
    .filter((instant) => instant < dayEnd)
    .sort((a, b) => a - b);

  return [null, ...changeovers].map((startsAt, index) => {
    const endsAt = changeovers[index] ?? null;
    const midpoint = ((startsAt ?? dayStart) + (endsAt ?? dayEnd)) / 2;
    return { ...computeAlmanac(midpoint), startsAt, endsAt };
  });
}
