import { SECOND_MS } from '@/lib/time/units';

const VINAZHIKA_PER_NAAZIKA = 60;
export const VINAZHIKA_MS = 24 * SECOND_MS;
export const NAAZIKA_MS = VINAZHIKA_PER_NAAZIKA * VINAZHIKA_MS;

export interface NaazikaDuration {
  naazika: number;
  vinazhika: number;
}

export function convertNaazikaToMs({ naazika, vinazhika }: NaazikaDuration): number {
  return naazika * NAAZIKA_MS + vinazhika * VINAZHIKA_MS;
}

/** Rounds `durationMs` to the nearest Vinazhika. */
export function convertMsToNaazika(durationMs: number): NaazikaDuration {
  const vinazhikaCount = Math.round(durationMs / VINAZHIKA_MS);
  return {
    naazika: Math.floor(vinazhikaCount / VINAZHIKA_PER_NAAZIKA),
    vinazhika: vinazhikaCount % VINAZHIKA_PER_NAAZIKA,
  };
}
