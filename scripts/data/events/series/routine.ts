import { AMAVASI, POURNAMI } from '@/lib/calendar/numbering';

import type { EventSeries } from '../event-series';

export const ROUTINE_SERIES: EventSeries[] = [
  {
    seriesId: 'ekadashi',
    nameEn: 'Ekadashi',
    nameMl: 'ഏകാദശി',
    category: 'religious',
    rule: { type: 'everyThidhi', thidhiIndices: [11, 26], reckoning: 'ekadashi' },
  },
  {
    seriesId: 'pradosham',
    nameEn: 'Pradosham',
    nameMl: 'പ്രദോഷം',
    category: 'religious',
    rule: { type: 'everyThidhi', thidhiIndices: [13, 28], reckoning: 'sunset' },
  },
  {
    seriesId: 'shashti',
    nameEn: 'Shashti',
    nameMl: 'ഷഷ്ഠി',
    category: 'religious',
    rule: { type: 'everyThidhi', thidhiIndices: [6], reckoning: 'pirannal' },
  },
  {
    seriesId: 'pournami',
    nameEn: 'Pournami',
    nameMl: 'പൗർണമി',
    category: 'religious',
    rule: { type: 'everyThidhi', thidhiIndices: [POURNAMI], reckoning: 'sunrise' },
  },
  {
    seriesId: 'amavasi',
    nameEn: 'Amavasi',
    nameMl: 'അമാവാസി',
    category: 'religious',
    rule: { type: 'everyThidhi', thidhiIndices: [AMAVASI], reckoning: 'sraddham' },
  },
  {
    seriesId: 'njattuvela',
    nameEn: 'Njattuvela',
    nameMl: 'ഞാറ്റുവേല',
    category: 'other',
    rule: { type: 'njattuvela' },
  },
];
