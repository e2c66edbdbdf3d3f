import type { IsoDate } from '@/lib/time/iso-date';

export interface EventOverride {
  seriesId: string;
  /** The date that the series' rule gives. */
  ruleDate: IsoDate;
  /** The announced date, or `isEstimated` for a date on which the authorities disagree. */
  change: { date: IsoDate; isEstimated: false } | { isEstimated: true };
  source: string;
}

/** Corrections to single events. Correct a Hijri event through `hijri-sightings.ts` instead. */
export const EVENT_OVERRIDES: EventOverride[] = [
  {
    seriesId: 'mahanavami',
    ruleDate: '2027-10-09',
    change: { isEstimated: true },
    source: 'Published Kerala calendars for 2027 disagree on this date',
  },
  {
    seriesId: 'mahanavami',
    ruleDate: '2033-10-03',
    change: { isEstimated: true },
    source: 'The rule gives the same date as Vijayadashami',
  },
  {
    seriesId: 'vijayadashami',
    ruleDate: '2033-10-03',
    change: { isEstimated: true },
    source: 'The rule gives the same date as Mahanavami',
  },
];
