import type { IsoDate } from '@/lib/time/iso-date';

import type { MonthStart } from './month-start';

/** The latest reported month start. Events in later months are marked as estimated. */
export const LAST_CONFIRMED_HIJRI_MONTH_START: IsoDate = '2026-02-19';

/** Month starts announced in Kerala that differ from the moonset rule. */
export const OBSERVED_HIJRI_MONTH_STARTS: (MonthStart & { source: string })[] = [
  {
    year: 1437,
    month: 9,
    date: '2016-06-06',
    source:
      'http://naradanews.com/2016/06/ramadan-2016-india-starts-in-kerala-from-monday-rest-of-india-to-observe-from-tuesday/',
  },
  {
    year: 1440,
    month: 9,
    date: '2019-05-06',
    source: 'https://twocircles.net/2019may09/431259.html',
  },
  {
    year: 1441,
    month: 9,
    date: '2020-04-24',
    source:
      'https://www.ibtimes.co.in/ramadan-2020-date-india-confusion-erupts-after-sighting-moon-karnataka-kerala-818280',
  },
  {
    year: 1442,
    month: 9,
    date: '2021-04-13',
    source: 'https://marunadanmalayalee.com/ramadan-begins-april-13-230235',
  },
  {
    year: 1444,
    month: 1,
    date: '2022-07-31',
    source:
      'https://www.eastcoastdaily.in/2022/08/04/muharram-holiday-rescheduled-to-be-on-august-9.html',
  },
  {
    year: 1445,
    month: 8,
    date: '2024-02-12',
    source:
      'https://www.onmanorama.com/news/kerala/2024/03/11/ramadan-fasting-to-begin-tuesday.amp.html',
  },
];
