import moment from 'moment';
import { z } from 'zod';

import { listIntegers } from '@/lib/collections';

import { DAY_MS } from './units';

/** A civil date as `YYYY-MM-DD`. Lexicographic order is chronological order. */
export type IsoDate = string;

/** A civil date as a count of days from 1970-01-01, for loops over many dates. */
export type EpochDay = number;

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

/** An inclusive range of dates. */
export interface DateRange {
  firstDate: IsoDate;
  lastDate: IsoDate;
}

export const SUNDAY = 0;
export const WEDNESDAY = 3;
export const SATURDAY = 6;

export const isoDateSchema = z.iso.date();

export function isIsoDate(value: unknown): value is IsoDate {
  return isoDateSchema.safeParse(value).success;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function buildIsoDate({ year, month, day }: DateParts): IsoDate {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

export function getDateParts(date: IsoDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** Returns the instant of 00:00 UTC on `date`. */
export function getUtcMidnight(date: IsoDate): number {
  const { year, month, day } = getDateParts(date);
  return Date.UTC(year, month - 1, day);
}

export function getUtcDate(instant: number): IsoDate {
  const value = new Date(instant);
  return buildIsoDate({
    year: value.getUTCFullYear(),
    month: value.getUTCMonth() + 1,
    day: value.getUTCDate(),
  });
}

// Day arithmetic runs in every inner loop, and UTC days have a fixed length, so it avoids moment.
export function convertToEpochDay(date: IsoDate): EpochDay {
  return getUtcMidnight(date) / DAY_MS;
}

export function convertToIsoDate(epochDay: EpochDay): IsoDate {
  return getUtcDate(epochDay * DAY_MS);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return dayCount === 0 ? date : convertToIsoDate(convertToEpochDay(date) + dayCount);
}

/** Returns `toDate` minus `fromDate` in days. */
export function countDaysBetween(fromDate: IsoDate, toDate: IsoDate): number {
  return convertToEpochDay(toDate) - convertToEpochDay(fromDate);
}

/** Adds calendar months. A day that the resulting month lacks becomes that month's last day. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return getUtcDate(moment.utc(getUtcMidnight(date)).add(monthCount, 'months').valueOf());
}

/** Returns the first and last date of the Gregorian month that contains `date`. */
export function getMonthRange(date: IsoDate): DateRange {
  const parts = getDateParts(date);
  return {
    firstDate: buildIsoDate({ ...parts, day: 1 }),
    lastDate: buildIsoDate({ ...parts, day: moment.utc(getUtcMidnight(date)).daysInMonth() }),
  };
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: IsoDate): number {
  return new Date(getUtcMidnight(date)).getUTCDay();
}

export function compareDates(a: IsoDate, b: IsoDate): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

export function isSameMonth(a: IsoDate, b: IsoDate): boolean {
  return a.slice(0, 7) === b.slice(0, 7);
}

export function isDateInRange(date: IsoDate, { firstDate, lastDate }: DateRange): boolean {
  return date >= firstDate && date <= lastDate;
}

export function clampDate(date: IsoDate, { firstDate, lastDate }: DateRange): IsoDate {
  if (date < firstDate) return firstDate;
  return date > lastDate ? lastDate : date;
}

export function listDates({ firstDate, lastDate }: DateRange): IsoDate[] {
  const dayOffsets = listIntegers(0, countDaysBetween(firstDate, lastDate));
  return dayOffsets.map((dayOffset) => addDays(firstDate, dayOffset));
}

export function listYears({ firstDate, lastDate }: DateRange): number[] {
  return listIntegers(getDateParts(firstDate).year, getDateParts(lastDate).year);
}
