import { raceWithTimeout } from '@/lib/async';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/units';

export interface AdProvider {
  isAdLoaded(): boolean;
  /** Resolves when the user closes the ad. */
  showAd(): Promise<void>;
}

export interface ExitDependencies {
  adProvider: AdProvider | undefined;
  getNow(): number;
  getLastAdShownAt(): string | null;
  setLastAdShownAt(timestamp: string): void;
  exitApp(): void;
}

export const MIN_AD_INTERVAL_MS = 3 * MINUTE_MS;
export const AD_TIMEOUT_MS = 5 * SECOND_MS;

/** Returns the handler for a back press on a root tab: at most one ad, then the app closes. */
export function createExitHandler(dependencies: ExitDependencies): () => Promise<void> {
  const { adProvider, getNow, getLastAdShownAt, setLastAdShownAt, exitApp } = dependencies;
  let activeAd: Promise<unknown> | null = null;

  /** Returns whether the interval since the last ad has elapsed, and if so restarts it. */
  function restartElapsedInterval(): boolean {
    const now = getNow();
    const lastAdShownAt = getLastAdShownAt();
    const elapsedMs = lastAdShownAt ? now - Date.parse(lastAdShownAt) : Infinity;
    const hasElapsed = elapsedMs >= MIN_AD_INTERVAL_MS;

    // A negative value means that the clock was set backwards, so the interval restarts from now.
    if (hasElapsed || elapsedMs < 0) setLastAdShownAt(new Date(now).toISOString());
    return hasElapsed;
  }

  return async () => {
    if (!activeAd && adProvider?.isAdLoaded() && restartElapsedInterval()) {
      const ad = Promise.allSettled([raceWithTimeout(adProvider.showAd(), AD_TIMEOUT_MS)]);
      activeAd = ad;
      await ad;
      // A second press has already closed the app, and the user may have reopened it since.
      if (activeAd !== ad) return;
    }
    activeAd = null;
    exitApp();
  };
}
