import { ME_MONTH, NAAL } from '@/lib/calendar/numbering';
import { getElement } from '@/lib/collections';
import { reminderSchema, type Reminder } from '@/lib/reminders/reminder';

import { createSequentialUuid } from './fakes/services';

/** Builds a valid reminder. Without a `type` it is a yearly one for Pooyam in Makaram. */
export function buildReminder(fields: Partial<Reminder> = {}): Reminder {
  const defaultRule = { type: 'naal', naalIndex: NAAL.pooyam, meMonth: ME_MONTH.makaram };
  return reminderSchema.parse({
    id: createSequentialUuid(),
    title: 'Amma’s pirannal',
    repeat: 'yearly',
    alertTime: '07:00',
    daysBefore: 0,
    enabled: true,
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...(fields.type ? {} : defaultRule),
    ...fields,
  });
}

const FAMILY_REMINDERS: Partial<Reminder>[] = [
  { observanceRule: 'pirannal', daysBefore: 2, note: 'Book the payasam' },
  {
    title: 'Temple visit',
    type: 'meDate',
    meDay: 1,
    repeat: 'monthly',
    alertTime: '06:00',
    daysBefore: 1,
  },
  { title: 'Ekadashi fast', type: 'event', seriesId: 'ekadashi' },
  { title: 'Achan’s sraddham', observanceRule: 'sraddham', naalIndex: NAAL.moolam, daysBefore: 7 },
];

const MALAYALAM_TITLES = ['അമ്മയുടെ പിറന്നാൾ', 'ക്ഷേത്രദർശനം', 'ഏകാദശി വ്രതം', 'അച്ഛന്റെ ശ്രാദ്ധം'];

/** Cycles through every type, occasion and repeat as `index` grows. */
export function buildVariedReminder(index: number): Reminder {
  const meMonth = (index % 12) + 1;
  const naalIndex = (index % 27) + 1;
  const thidhiIndex = (index % 30) + 1;
  const rules: Partial<Reminder>[] = [
    { type: 'naal', observanceRule: 'pirannal', naalIndex, meMonth },
    { type: 'thidhi', observanceRule: 'sraddham', thidhiIndex, meMonth },
    { type: 'naal', repeat: 'monthly', naalIndex, dateBasis: 'local' },
    { type: 'meDate', meDay: (index % 32) + 1, meMonth },
    { type: 'gregorian', gregorianDate: `1990-0${(index % 9) + 1}-1${index % 10}` },
    { type: 'event', seriesId: index % 2 ? 'pradosham' : 'vishu' },
    { type: 'thidhi', repeat: 'monthly', thidhiIndex },
  ];
  const rule = getElement(rules, index % rules.length);
  return buildReminder({ title: `റിമൈൻഡർ ${index + 1}`, daysBefore: index % 8, ...rule });
}

/** Returns a family's four typical reminders, followed by generated ones up to `count`. */
export function buildSampleReminders(count: number, language = 'en'): Reminder[] {
  return Array.from({ length: count }, (_, index) => {
    const fields = FAMILY_REMINDERS[index];
    if (!fields) return buildVariedReminder(index);
    return buildReminder(
      language === 'ml' ? { ...fields, title: MALAYALAM_TITLES[index], note: null } : fields,
    );
  });
}
