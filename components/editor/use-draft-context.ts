import type { DraftContext } from '@/lib/reminders/draft';
import { useCalendar, useSetting, useToday } from '@/lib/state/hooks';

export function useDraftContext(): DraftContext {
  const calendar = useCalendar();
  const place = useSetting('place');
  const today = useToday();
  return { calendar, place, today };
}
