import { useEffect } from 'react';

import { openDay } from '@/components/navigation';
import { parseAlertId } from '@/lib/alerts/alert-id';
import { useRuntime } from '@/lib/state/hooks';
import { subscribeToMinutes } from '@/lib/time/minute-ticks';

/** Connects the running app to launch, foreground, the clock and taps on alerts. */
export function useAppLifecycle(): void {
  const { services, refreshAll, updateDeviceTime } = useRuntime();
  const { alertScheduler, appHost, clock } = services;

  useEffect(() => {
    // The timeout lets the first screen paint before any alert is planned.
    const timer = setTimeout(refreshAll);
    return () => clearTimeout(timer);
  }, [refreshAll]);

  useEffect(() => appHost.subscribeToForeground(refreshAll), [appHost, refreshAll]);

  useEffect(() => subscribeToMinutes(clock.getNow, updateDeviceTime), [clock, updateDeviceTime]);

  useEffect(
    () =>
      alertScheduler.subscribeToTaps((alertId) => {
        const key = parseAlertId(alertId);
        if (key) openDay(key.occurrenceDate);
      }),
    [alertScheduler],
  );
}
