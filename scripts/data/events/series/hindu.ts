import { AMAVASI, ME_MONTH, NAAL } from '@/lib/calendar/numbering';

import { buildNaalRule, buildThidhiRule, type EventSeries } from '../event-series';

// A lunar month is identified by the sankramam that it contains.
const VAISHAKHA = ME_MONTH.edavam;
const ASHVINA = ME_MONTH.thulam;
const MAGHA = ME_MONTH.kumbham;

export const HINDU_SERIES: EventSeries[] = [
  {
    seriesId: 'vishu',
    nameEn: 'Vishu',
    nameMl: 'വിഷു',
    category: 'festival',
    isPublicHoliday: true,
    rule: { type: 'sunriseAfterSankramam', meMonth: ME_MONTH.medam },
  },
  {
    seriesId: 'pathamudayam',
    nameEn: 'Pathamudayam',
    nameMl: 'പത്താമുദയം',
    category: 'religious',
    rule: { type: 'malayalam', meMonth: ME_MONTH.medam, meDay: 10 },
  },
  {
    seriesId: 'akshaya-tritiya',
    nameEn: 'Akshaya Tritiya',
    nameMl: 'അക്ഷയ തൃതീയ',
    category: 'religious',
    rule: { type: 'lunarMonth', meMonth: VAISHAKHA, thidhiIndex: 3, reckoning: 'pirannal' },
  },
  {
    seriesId: 'sankara-jayanthi',
    nameEn: 'Sankara Jayanthi',
    nameMl: 'ശങ്കര ജയന്തി',
    category: 'religious',
    rule: { type: 'lunarMonth', meMonth: VAISHAKHA, thidhiIndex: 5, reckoning: 'pirannal' },
  },
  {
    seriesId: 'ramayana-masam-start',
    nameEn: 'Ramayana Masam begins',
    nameMl: 'രാമായണ മാസാരംഭം',
    category: 'religious',
    rule: { type: 'malayalam', meMonth: ME_MONTH.karkidakam, meDay: 1 },
  },
  {
    seriesId: 'karkidaka-vavu',
    nameEn: 'Karkidaka Vavu',
    nameMl: 'കർക്കടക വാവ്',
    category: 'religious',
    isPublicHoliday: true,
    rule: buildThidhiRule(ME_MONTH.karkidakam, AMAVASI, 'sraddham', 'first'),
  },
  {
    seriesId: 'ashtami-rohini',
    nameEn: 'Ashtami Rohini',
    nameMl: 'അഷ്ടമി രോഹിണി',
    category: 'festival',
    isPublicHoliday: true,
    rule: buildThidhiRule(ME_MONTH.chingam, 23, 'lastMidnight', 'last'),
  },
  {
    seriesId: 'vinayaka-chathurthi',
    nameEn: 'Vinayaka Chathurthi',
    nameMl: 'വിനായക ചതുർത്ഥി',
    category: 'festival',
    rule: buildThidhiRule(ME_MONTH.chingam, 4, 'pirannal', 'last'),
  },
  {
    seriesId: 'pooja-veppu',
    nameEn: 'Pooja Veppu',
    nameMl: 'പൂജവയ്പ്',
    category: 'religious',
    rule: { type: 'lunarMonth', meMonth: ASHVINA, thidhiIndex: 8, reckoning: 'sunset' },
  },
  {
    seriesId: 'durgashtami',
    nameEn: 'Durgashtami',
    nameMl: 'ദുർഗാഷ്ടമി',
    category: 'festival',
    rule: { type: 'lunarMonth', meMonth: ASHVINA, thidhiIndex: 8, reckoning: 'pirannal' },
  },
  {
    seriesId: 'mahanavami',
    nameEn: 'Mahanavami',
    nameMl: 'മഹാനവമി',
    category: 'festival',
    isPublicHoliday: true,
    rule: { type: 'lunarMonth', meMonth: ASHVINA, thidhiIndex: 9, reckoning: 'pirannal' },
  },
  {
    seriesId: 'vijayadashami',
    nameEn: 'Vijayadashami',
    nameMl: 'വിജയദശമി',
    category: 'festival',
    isPublicHoliday: true,
    rule: { type: 'lunarMonth', meMonth: ASHVINA, thidhiIndex: 10, reckoning: 'pirannal' },
  },
  {
    seriesId: 'deepavali',
    nameEn: 'Deepavali',
    nameMl: 'ദീപാവലി',
    category: 'festival',
    isPublicHoliday: true,
    rule: { type: 'lunarMonth', meMonth: ASHVINA, thidhiIndex: 29, reckoning: 'firstDawn' },
  },
  {
    seriesId: 'thrikarthika',
    nameEn: 'Thrikarthika',
    nameMl: 'തൃക്കാർത്തിക',
    category: 'festival',
    rule: buildNaalRule(ME_MONTH.vrischikam, NAAL.karthika, 'pirannal', 'last'),
  },
  {
    seriesId: 'thiruvathira',
    nameEn: 'Thiruvathira',
    nameMl: 'തിരുവാതിര',
    category: 'festival',
    rule: buildNaalRule(ME_MONTH.dhanu, NAAL.thiruvathira, 'pirannal', 'last'),
  },
  {
    seriesId: 'thaipooyam',
    nameEn: 'Thaipooyam',
    nameMl: 'തൈപ്പൂയം',
    category: 'festival',
    rule: buildNaalRule(ME_MONTH.makaram, NAAL.pooyam, 'pirannal', 'first'),
  },
  {
    seriesId: 'shivaratri',
    nameEn: 'Shivaratri',
    nameMl: 'ശിവരാത്രി',
    category: 'festival',
    isPublicHoliday: true,
    rule: { type: 'lunarMonth', meMonth: MAGHA, thidhiIndex: 29, reckoning: 'firstMidnight' },
  },
];
