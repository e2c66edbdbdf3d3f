import { ME_MONTH, NAAL } from '@/lib/calendar/numbering';

import { buildNaalRule, type EventSeries } from '../event-series';

const THIRUVONAM_RULE = buildNaalRule(ME_MONTH.chingam, NAAL.thiruvonam, 'pirannal', 'last');

export const ONAM_SERIES: EventSeries[] = [
  {
    seriesId: 'atham',
    nameEn: 'Atham',
    nameMl: 'അത്തം',
    category: 'festival',
    rule: { type: 'nearestNaal', anchor: THIRUVONAM_RULE, naalIndex: NAAL.atham },
  },
  {
    seriesId: 'first-onam',
    nameEn: 'First Onam',
    nameMl: 'ഒന്നാം ഓണം',
    category: 'festival',
    isPublicHoliday: true,
    rule: THIRUVONAM_RULE,
    dayOffset: -1,
  },
  {
    seriesId: 'thiruvonam',
    nameEn: 'Thiruvonam',
    nameMl: 'തിരുവോണം',
    category: 'festival',
    isPublicHoliday: true,
    rule: THIRUVONAM_RULE,
  },
  {
    seriesId: 'third-onam',
    nameEn: 'Third Onam',
    nameMl: 'മൂന്നാം ഓണം',
    category: 'festival',
    isPublicHoliday: true,
    rule: THIRUVONAM_RULE,
    dayOffset: 1,
  },
  {
    seriesId: 'fourth-onam',
    nameEn: 'Fourth Onam',
    nameMl: 'നാലാം ഓണം',
    category: 'festival',
    isPublicHoliday: true,
    rule: THIRUVONAM_RULE,
    dayOffset: 2,
  },
  {
    seriesId: 'aranmula-boat-race',
    nameEn: 'Aranmula Boat Race',
    nameMl: 'ആറന്മുള വള്ളംകളി',
    category: 'festival',
    rule: { type: 'nearestNaal', anchor: THIRUVONAM_RULE, naalIndex: NAAL.uthrattathi },
  },
];
