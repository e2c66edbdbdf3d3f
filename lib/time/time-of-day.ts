import { z } from 'zod';

import { padTwoDigits } from './iso-date';

/** A wall-clock time as 24-hour `HH:mm`. */
export type TimeOfDay = string;

export interface TimeParts {
  hour: number;
  minute: number;
}

export const timeOfDaySchema = z.iso.time({ precision: -1 });

export function getTimeParts(time: TimeOfDay): TimeParts {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

export function buildTimeOfDay({ hour, minute }: TimeParts): TimeOfDay {
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}
