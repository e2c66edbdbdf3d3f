import { createFakeAdProvider } from '@/dev/fakes/ad-provider';

import { AD_TIMEOUT_MS, MIN_AD_INTERVAL_MS, createExitHandler } from './exit-rule';

const NOW = Date.parse('2027-01-08T09:00Z');

function createFixture(adProvider, elapsedSinceLastAdMs) {
  const state = {
    exitCount: 0,
    lastAdShownAt: elapsedSinceLastAdMs ? new Date(NOW - elapsedSinceLastAdMs).toISOString() : null,
  };
  const pressBack = createExitHandler({
    adProvider,
    getNow: () => NOW,
    getLastAdShownAt: () => state.lastAdShownAt,
    setLastAdShownAt: (timestamp) => (state.lastAdShownAt = timestamp),
    exitApp: () => (state.exitCount += 1),
  });
  return { state, pressBack };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['no provider', undefined],
  ['no loaded ad', createFakeAdProvider('empty')],
  ['a failing ad', createFakeAdProvider('failing')],
])('exits without waiting when there is %s', async (_, adProvider) => {
  const { state, pressBack } = createFixture(adProvider);

  await pressBack();

  expect(state.exitCount).toBe(1);
});

it('exits after the timeout when the ad never resolves', async () => {
  const { state, pressBack } = createFixture(createFakeAdProvider('unresponsive'));

  pressBack();
  await jest.advanceTimersByTimeAsync(AD_TIMEOUT_MS);

  expect(state.exitCount).toBe(1);
});

it('shows one ad and exits once on a double press', async () => {
  const adProvider = createFakeAdProvider('loaded');
  const { state, pressBack } = createFixture(adProvider);

  pressBack();
  pressBack();
  await jest.advanceTimersByTimeAsync(AD_TIMEOUT_MS);

  expect([adProvider.shownCount, state.exitCount]).toEqual([1, 1]);
});

it('exits again after the app is reopened in the same process', async () => {
  const { state, pressBack } = createFixture(createFakeAdProvider('failing'));

  await pressBack();
  await pressBack();

  expect(state.exitCount).toBe(2);
});

it.each([
  [MIN_AD_INTERVAL_MS - 1, 0],
  [MIN_AD_INTERVAL_MS, 1],
  [-MIN_AD_INTERVAL_MS, 0],
])('%d ms after the last ad, shows %d', (elapsedMs, expectedCount) => {
  const adProvider = createFakeAdProvider('loaded');

  createFixture(adProvider, elapsedMs).pressBack();

  expect(adProvider.shownCount).toBe(expectedCount);
});

it('restarts the interval when the clock was set backwards', async () => {
  const { state, pressBack } = createFixture(createFakeAdProvider('loaded'), -86_400_000);

  await pressBack();

  expect(Date.parse(state.lastAdShownAt)).toBe(NOW);
});
