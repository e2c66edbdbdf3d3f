import { createEmitter } from './emitter';

export const AD_STATES = ['loaded', 'empty', 'failing', 'unresponsive'] as const;

export type FakeAdProvider = ReturnType<typeof createFakeAdProvider>;

export function createFakeAdProvider(state: (typeof AD_STATES)[number]) {
  const changes = createEmitter();
  let resolveAd: (() => void) | null = null;

  const provider = {
    state,
    shownCount: 0,
    isAdLoaded: () => provider.state !== 'empty',
    showAd(): Promise<void> {
      if (provider.state === 'failing') return Promise.reject(new Error('Injected ad failure'));
      if (provider.state === 'unresponsive') return new Promise(() => {});
      provider.shownCount += 1;
      return new Promise((resolve) => {
        resolveAd = resolve;
        changes.emit();
      });
    },
    closeAd() {
      resolveAd?.();
      resolveAd = null;
      changes.emit();
    },
    isShowing: () => resolveAd !== null,
    subscribe: changes.subscribe,
  };
  return provider;
}
