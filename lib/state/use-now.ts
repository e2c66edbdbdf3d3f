import { useEffect, useState } from 'react';

import { subscribeToMinutes } from '@/lib/time/minute-ticks';

import { useServices } from './hooks';

/** Returns the current instant, and re-renders only the calling component each minute. */
export function useNow(): number {
  const { appHost, clock } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => subscribeToMinutes(clock.getNow, () => setNow(clock.getNow())), [clock]);
  useEffect(() => appHost.subscribeToForeground(() => setNow(clock.getNow())), [appHost, clock]);

  return now;
}
