import type { Daylight } from '@/lib/astronomy/sun-times';
import { getElement } from '@/lib/collections';
import { getWeekday, type IsoDate } from '@/lib/time/iso-date';

export type Kaalam = 'rahu' | 'gulika';

export interface SunTimes extends Daylight {
  date: IsoDate;
  rahuStart: number;
  rahuEnd: number;
  gulikaStart: number;
  gulikaEnd: number;
}

const DAYTIME_PART_COUNT = 8;

// The 1-indexed part of daytime for each weekday, Sunday first.
const RAHU_PARTS = [8, 2, 7, 5, 6, 4, 3];
const GULIKA_PARTS = [7, 6, 5, 4, 3, 2, 1];

/** Adds Rahu kaalam and Gulika kaalam, each one eighth of daytime, to `daylight`. */
export function buildSunTimes(date: IsoDate, { sunrise, sunset }: Daylight): SunTimes {
  const weekday = getWeekday(date);
  const rahuPart = getElement(RAHU_PARTS, weekday);
  const gulikaPart = getElement(GULIKA_PARTS, weekday);
  const getPartEnd = (part: number) =>
    Math.round(sunrise + ((sunset - sunrise) * part) / DAYTIME_PART_COUNT);

  return {
    date,
    sunrise,
    sunset,
    rahuStart: getPartEnd(rahuPart - 1),
    rahuEnd: getPartEnd(rahuPart),
    gulikaStart: getPartEnd(gulikaPart - 1),
    gulikaEnd: getPartEnd(gulikaPart),
  };
}
