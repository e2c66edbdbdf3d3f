import { EclipticGeoMoon, MakeTime, Search, SunPosition, e_tilt } from 'astronomy-engine';

import { DAY_MS, SECOND_MS } from '@/lib/time/units';

import { getJulianCenturies } from './julian-centuries';

/** A division of a steadily increasing angle into equal, 1-indexed segments. */
export interface Cycle {
  segmentCount: number;
  maxSegmentDurationMs: number;
  /** Returns degrees, not normalised. */
  computeAngle(instant: number): number;
}

export interface CycleSegment {
  index: number;
  endsAt: number;
}

const ARCSECONDS_PER_DEGREE = 3600;
const SEARCH_TOLERANCE_SECONDS = 0.1;

function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the Lahiri ayanamsa, including nutation, in degrees. */
function computeAyanamsa(instant: number): number {
  const centuries = getJulianCenturies(instant);
  const precession = 5028.796 * centuries + 1.105 * centuries ** 2;
  const nutation = e_tilt(MakeTime(new Date(instant))).dpsi;
  return 23.857092 + (precession + nutation) / ARCSECONDS_PER_DEGREE;
}

function computeSunLongitude(instant: number): number {
  return SunPosition(new Date(instant)).elon;
}

function computeMoonLongitude(instant: number): number {
  return EclipticGeoMoon(new Date(instant)).lon;
}

export const NAAL_CYCLE: Cycle = {
  segmentCount: 27,
  maxSegmentDurationMs: 1.25 * DAY_MS,
  computeAngle: (instant) => computeMoonLongitude(instant) - computeAyanamsa(instant),
};

export const THIDHI_CYCLE: Cycle = {
  segmentCount: 30,
  maxSegmentDurationMs: 1.25 * DAY_MS,
  computeAngle: (instant) => computeMoonLongitude(instant) - computeSunLongitude(instant),
};

/** The Sun's sidereal sign. Its index equals `meMonth`, and each segment ends at a sankramam. */
export const SOLAR_SIGN_CYCLE: Cycle = {
  segmentCount: 12,
  maxSegmentDurationMs: 33 * DAY_MS,
  computeAngle: (instant) => computeSunLongitude(instant) - computeAyanamsa(instant),
};

export function getSegmentIndex(cycle: Cycle, instant: number): number {
  return Math.floor((normalizeDegrees(cycle.computeAngle(instant)) * cycle.segmentCount) / 360) + 1;
}

function findSegment(cycle: Cycle, instant: number): CycleSegment {
  const index = getSegmentIndex(cycle, instant);
  const endAngle = (index * 360) / cycle.segmentCount;
  const end = Search(
    (time) => normalizeDegrees(cycle.computeAngle(time.date.getTime()) - endAngle + 180) - 180,
    MakeTime(new Date(instant)),
    MakeTime(new Date(instant + cycle.maxSegmentDurationMs)),
    { dt_tolerance_seconds: SEARCH_TOLERANCE_SECONDS },
  );
  if (!end) throw new Error(`No end found for segment ${index} after instant ${instant}`);
  return { index, endsAt: end.date.getTime() };
}

/** Returns, in order, every segment of `cycle` that overlaps `fromInstant` to `toInstant`. */
export function listSegments(cycle: Cycle, fromInstant: number, toInstant: number): CycleSegment[] {
  let segment = findSegment(cycle, fromInstant);
  const segments = [segment];
  while (segment.endsAt < toInstant) {
    segment = findSegment(cycle, segment.endsAt + SECOND_MS);
    segments.push(segment);
  }
  return segments;
}
