import { View } from 'react-native';

import { isAnnualEvent, type CalendarEvent } from '@/lib/calendar/calendar-event';

export const MARKER_KINDS = ['holiday', 'annual', 'routine', 'reminder'] as const;

export type MarkerKind = (typeof MARKER_KINDS)[number];

// Each kind has its own shape as well as its own colour.
const MARKER_CLASSES: Record<MarkerKind, string> = {
  holiday: 'h-1.5 w-1.5 rounded-[1px] bg-holiday',
  annual: 'h-[7px] w-[7px] rounded-full bg-festival',
  routine: 'h-1.5 w-1.5 rounded-full border border-onSurfaceVariant',
  reminder: 'h-1 w-3 rounded-full bg-primary',
};

export function getEventMarker(event: CalendarEvent): MarkerKind {
  if (event.isPublicHoliday) return 'holiday';
  return isAnnualEvent(event) ? 'annual' : 'routine';
}

export function DayMarker({ kind }: { kind: MarkerKind }) {
  return <View className={MARKER_CLASSES[kind]} />;
}
