import type { Observer } from '@/lib/places/place';
import { getUtcMidnight, type IsoDate } from '@/lib/time/iso-date';
import { DAY_MS } from '@/lib/time/units';
import { getUtcOffset } from '@/lib/time/zoned-time';

import { getJulianCenturies } from './julian-centuries';

export interface Daylight {
  sunrise: number;
  sunset: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
const MS_PER_RADIAN = DAY_MS / (2 * Math.PI);
/** 90° plus atmospheric refraction and the Sun's radius. */
const ZENITH = 90.833 * RADIANS_PER_DEGREE;
const ITERATION_COUNT = 2;

/** NOAA's solar position series, after Meeus. Both results are in radians. */
function computeSolarPosition(instant: number): { declination: number; equationOfTime: number } {
  const centuries = getJulianCenturies(instant);
  const meanLongitude = (280.46646 + 36000.76983 * centuries) * RADIANS_PER_DEGREE;
  const meanAnomaly = (357.52911 + 35999.05029 * centuries) * RADIANS_PER_DEGREE;
  const lunarNode = (125.04 - 1934.136 * centuries) * RADIANS_PER_DEGREE;
  const eccentricity = 0.016708634 - 0.000042037 * centuries;

  const equationOfCenter =
    (1.914602 - 0.004817 * centuries) * Math.sin(meanAnomaly) +
    (0.019993 - 0.000101 * centuries) * Math.sin(2 * meanAnomaly) +
    0.000289 * Math.sin(3 * meanAnomaly);
  const apparentLongitude =
    meanLongitude +
    (equationOfCenter - 0.00569 - 0.00478 * Math.sin(lunarNode)) * RADIANS_PER_DEGREE;
  const obliquity =
    (23.439291 - 0.0130042 * centuries + 0.00256 * Math.cos(lunarNode)) * RADIANS_PER_DEGREE;

  const y = Math.tan(obliquity / 2) ** 2;
  return {
    declination: Math.asin(Math.sin(obliquity) * Math.sin(apparentLongitude)),
    equationOfTime:
      y * Math.sin(2 * meanLongitude) -
      2 * eccentricity * Math.sin(meanAnomaly) +
      4 * eccentricity * y * Math.sin(meanAnomaly) * Math.cos(2 * meanLongitude) -
      0.5 * y ** 2 * Math.sin(4 * meanLongitude) -
      1.25 * eccentricity ** 2 * Math.sin(2 * meanAnomaly),
  };
}

/** Returns the mean solar noon nearest to civil noon. Near the date line they differ by a day. */
function getMeanSolarNoon(date: IsoDate, { longitude, timeZone }: Observer): number {
  const utcNoon = getUtcMidnight(date) + DAY_MS / 2;
  const civilNoon = utcNoon - getUtcOffset(utcNoon, timeZone);
  const solarNoon = utcNoon - longitude * RADIANS_PER_DEGREE * MS_PER_RADIAN;
  return solarNoon + Math.round((civilNoon - solarNoon) / DAY_MS) * DAY_MS;
}

/** Iterates so that the solar position is evaluated at the crossing itself, not at noon. */
function findHorizonCrossing(meanNoon: number, latitude: number, direction: -1 | 1): number | null {
  let instant = meanNoon;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const { declination, equationOfTime } = computeSolarPosition(instant);
    const hourAngleCosine =
      (Math.cos(ZENITH) - Math.sin(latitude) * Math.sin(declination)) /
      (Math.cos(latitude) * Math.cos(declination));
    if (Math.abs(hourAngleCosine) > 1) return null;
    instant = meanNoon + (direction * Math.acos(hourAngleCosine) - equationOfTime) * MS_PER_RADIAN;
  }
  return Math.round(instant);
}

/**
 * Returns sunrise and sunset on the civil `date` of `observer`, or null in polar day or night.
 * Accurate to 30 seconds up to latitude 60°.
 */
export function computeDaylight(date: IsoDate, observer: Observer): Daylight | null {
  const meanNoon = getMeanSolarNoon(date, observer);
  const latitude = observer.latitude * RADIANS_PER_DEGREE;
  const sunrise = findHorizonCrossing(meanNoon, latitude, -1);
  const sunset = findHorizonCrossing(meanNoon, latitude, 1);
  return sunrise === null || sunset === null ? null : { sunrise, sunset };
}

/** `computeDaylight` for an `observer` that is known to be outside the polar circles. */
export function requireDaylight(date: IsoDate, observer: Observer): Daylight {
  const daylight = computeDaylight(date, observer);
  if (!daylight) throw new RangeError(`No sunrise on ${date} at latitude ${observer.latitude}`);
  return daylight;
}
