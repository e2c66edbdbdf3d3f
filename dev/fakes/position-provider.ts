import type { PositionProvider } from '@/lib/places/request-position';

export const POSITION_OUTCOMES = [
  'granted',
  'denied',
  'blocked',
  'servicesOff',
  'timedOut',
  'unavailable',
] as const;

export type PositionOutcome = (typeof POSITION_OUTCOMES)[number];

const NEAR_THRISSUR = { latitude: 10.52, longitude: 76.22 };

export function createFakePositionProvider(outcome: PositionOutcome): PositionProvider {
  return {
    isServiceEnabled: async () => outcome !== 'servicesOff',
    requestPermission: async () =>
      outcome === 'denied' || outcome === 'blocked' ? outcome : 'granted',
    async getPosition() {
      if (outcome === 'unavailable') throw new Error('Injected position failure');
      return outcome === 'timedOut' ? new Promise(() => {}) : NEAR_THRISSUR;
    },
  };
}
