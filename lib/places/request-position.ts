import { TIMED_OUT, raceWithTimeout } from '@/lib/async';
import { SECOND_MS } from '@/lib/time/units';

import type { Coordinates } from './place';

export interface PositionProvider {
  isServiceEnabled(): Promise<boolean>;
  /** `blocked` means that the system no longer shows its permission prompt. */
  requestPermission(): Promise<'granted' | 'denied' | 'blocked'>;
  getPosition(): Promise<Coordinates>;
}

export type PositionFailure = 'servicesOff' | 'denied' | 'blocked' | 'timedOut' | 'unavailable';
export type PositionResult = { position: Coordinates } | { failure: PositionFailure };

export const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

/** Makes one position request. The timeout excludes the time spent on the permission prompt. */
export async function requestPosition(provider: PositionProvider): Promise<PositionResult> {
  try {
    if (!(await provider.isServiceEnabled())) return { failure: 'servicesOff' };

    const permission = await provider.requestPermission();
    if (permission !== 'granted') return { failure: permission };

    const position = await raceWithTimeout(provider.getPosition(), POSITION_TIMEOUT_MS);
    return position === TIMED_OUT ? { failure: 'timedOut' } : { position };
  } catch {
    return { failure: 'unavailable' };
  }
}
