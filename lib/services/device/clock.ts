import { getCalendars } from 'expo-localization';
import moment from 'moment-timezone';

import { isTimeZone } from '@/lib/time/zoned-time';

import type { Clock } from '../services';

export const deviceClock: Clock = {
  getNow: () => Date.now(),
  getTimeZone() {
    // Some Android builds report a custom zone such as "GMT+05:30".
    const [{ timeZone }] = getCalendars();
    return timeZone && isTimeZone(timeZone) ? timeZone : moment.tz.guess();
  },
};
