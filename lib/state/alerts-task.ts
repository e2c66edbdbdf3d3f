import { synchronizeAlerts } from '@/lib/alerts/synchronize-alerts';
import type { Calendar } from '@/lib/calendar/calendar';
import { getLocale } from '@/lib/i18n/locale';
import type { Services } from '@/lib/services/services';

import { recordAlerts } from './actions';
import { setAlertPermission } from './session-slice';
import type { AppStore } from './store';

/** Returns the task that synchronises the device's pending alerts with the store. */
export function createAlertsTask(
  store: AppStore,
  calendar: Calendar,
  { alertScheduler, clock }: Services,
): () => Promise<void> {
  let hasSucceeded = false;

  return async () => {
    store.dispatch(setAlertPermission(await alertScheduler.getPermissionStatus()));

    const { alertRecords, reminders, settings } = store.getState();
    const { errors, ...records } = await synchronizeAlerts(alertScheduler, {
      calendar,
      reminders,
      records: alertRecords,
      place: settings.place,
      locale: getLocale(settings.labelLanguage),
      now: clock.getNow(),
      timeZone: clock.getTimeZone(),
      shouldRescheduleAll: !hasSucceeded,
    });
    store.dispatch(recordAlerts(records));

    if (errors.length > 0) throw errors[0];
    hasSucceeded = true;
  };
}
