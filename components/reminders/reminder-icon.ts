import type { LucideIcon } from 'lucide-react-native';
import Cake from 'lucide-react-native/icons/cake';
import Calendar from 'lucide-react-native/icons/calendar';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower';
import Moon from 'lucide-react-native/icons/moon';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { Reminder, ReminderType } from '@/lib/reminders/reminder';

const TYPE_ICONS: Record<ReminderType, LucideIcon> = {
  meDate: Calendar,
  naal: Sparkles,
  thidhi: Moon,
  gregorian: Calendar,
  event: Flame,
};

export function getReminderIcon({ observanceRule, type }: Reminder): LucideIcon {
  if (observanceRule === 'pirannal') return Cake;
  return observanceRule === 'sraddham' ? Flower : TYPE_ICONS[type];
}
