import type { MonthGrid } from '@/lib/calendar/month-grid';

/** The header and the cells tell the two Malayalam months of a grid apart by this colour. */
export function getMalayalamMonthColor(
  { malayalamMonths }: MonthGrid,
  meMonth: number | undefined,
) {
  return meMonth === malayalamMonths[0]?.month ? 'primary' : 'festival';
}
