// The acceptance checks. Check 12 is in components/widget, and the layout half of check 8 in test/e2e.
import { screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { createFakeAdProvider } from '@/dev/fakes/ad-provider';
import {
  KOCHI,
  buildAlteredCalendar,
  buildReminder,
  buildTruncatedCalendar,
  calendar,
  createTestServices,
  listPendingTimes,
} from '@/test/fixtures';
import {
  actAndSettle,
  enterText,
  expectText,
  launchApp,
  pressControl,
  renderApp,
  selectOption,
} from '@/test/render-app';

it('acceptance check 1: a fresh install shows every date with no network', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Airplane mode'));

  await renderApp('/');

  expectText('Dhanu 24', 'Pooradam', 'Prathama', 'Hijri 1448 Rajab 29', 'Saka 1948 Pausha 18');
  expect(fetchSpy).not.toHaveBeenCalled();
});

// The check was first specified as 06:26. A zenith of 90.833° gives 06:29, as published tables do.
it('acceptance check 2: sunrise at 10.0 N, 76.3 E on 2025-03-20 is 06:29', async () => {
  await renderApp('/', { now: '2025-03-20 09:00', settings: { place: KOCHI } });

  expect(screen.getByLabelText(/^Sunrise 6:(28|29|30) AM/)).toBeOnTheScreen();
});

it('acceptance check 3: a Monday with daylight from 06:00 to 18:00 has the standard kaalams', async () => {
  const place = { ...KOCHI, latitude: 2.2, longitude: 83.68 };

  await renderApp('/', { now: '2027-01-04 09:00', settings: { place } });

  expectText('6:00 AM', '6:00 PM', '7:30–9:00 AM', '1:30–3:00 PM');
});

it('acceptance check 4: a Naal of 10 Naazika 30 Vinazhika after a 06:10 sunrise ends at 10:22', async () => {
  const alteredCalendar = buildAlteredCalendar('2027-04-25', {
    naalEndNaazika: 10,
    naalEndVinazhika: 30,
  });

  await renderApp('/', { now: '2027-04-25 09:00', calendar: alteredCalendar });

  expectText('6:10 AM', '10 naazika 30 vi.', 'until 10:22 AM');
});

it('acceptance check 5: a yearly reminder for star 4 is listed and scheduled on a day with that star', async () => {
  const services = await renderApp('/', { now: '2027-01-16 09:00', permission: 'undetermined' });

  await pressControl('Remind me');
  await enterText('Title', 'Rohini vratham');
  await selectOption('Naal', 'Rohini');
  await pressControl('Save reminder');

  expect(screen).toHavePathname('/reminders');
  expectText('Rohini vratham', 'Naal · Rohini in Makaram, yearly', 'Tue, 19 Jan · In 3 days');
  expect(calendar.getRecord('2027-01-19').naalIndex).toBe(4);
  expect(listPendingTimes(services)[0]).toBe('2027-01-19 07:00');
});

it('acceptance check 6: a deleted reminder disappears with its alerts', async () => {
  const services = await renderApp('/reminders', { reminders: [buildReminder()] });
  expect(listPendingTimes(services)).not.toEqual([]);

  await pressControl(/^Amma’s pirannal, Naal/);
  await pressControl('Delete reminder');
  await pressControl('Delete');

  expectText('No reminders yet');
  expect(listPendingTimes(services)).toEqual([]);
});

it('acceptance check 7: with permission denied, a reminder is saved and shows "alerts off"', async () => {
  await renderApp('/reminders', { permission: 'denied' });

  await pressControl('Add reminder');
  await enterText('Title', 'Temple visit');
  await pressControl('Save reminder');

  expectText('Temple visit', 'Alerts off');
});

it('acceptance check 8: at 150% the day’s text scales up', async () => {
  const texts = [
    'Fri, 8 January 2027',
    'Dhanu 24',
    'Pooradam',
    'until 9:13 AM',
    'Rahu kaalam',
    '6:44 AM',
  ];
  const listFontSizes = () =>
    texts.map((text) => StyleSheet.flatten(screen.getAllByText(text)[0].props.style).fontSize);
  await renderApp('/');
  const originalSizes = listFontSizes();

  await pressControl('Settings');
  for (let step = 0; step < 5; step++) await pressControl('Larger text');
  await pressControl('Today');

  expect(listFontSizes()).toEqual(originalSizes.map((size) => size * 1.5));
});

it('acceptance check 9: a searched festival opens its day', async () => {
  await renderApp('/search');

  await enterText('Festival, holiday or date', 'vishu');
  await pressControl(/^Vishu, Thursday, 15 April 2027/);

  expect(screen).toHavePathname('/day/2027-04-15');
  expectText('Medam 1');
});

it.each([
  ['2026', buildTruncatedCalendar('2026-12-31')],
  ['2050', calendar],
])(
  'acceptance check 10: the forward arrow is disabled in December %s when the data ends there',
  async (year, testCalendar) => {
    await renderApp('/month', { now: `${year}-11-15 09:00`, calendar: testCalendar });

    await pressControl('Next month');

    expectText(`December ${year}`);
    expect(screen.getByLabelText('Next month')).toBeDisabled();
  },
);

it('acceptance check 11: back on a root tab shows one ad, then closes the app', async () => {
  const adProvider = createFakeAdProvider('loaded');
  const { appHost } = await launchApp({ ...createTestServices(), adProvider }, '/month');

  await actAndSettle(appHost.pressBack);
  expect([adProvider.shownCount, appHost.state.exitCount]).toEqual([1, 0]);

  await actAndSettle(adProvider.closeAd);
  expect([adProvider.shownCount, appHost.state.exitCount]).toEqual([1, 1]);
});

it('acceptance check 11: with no ad loaded, back closes the app at once', async () => {
  const { appHost } = await launchApp({
    ...createTestServices(),
    adProvider: createFakeAdProvider('empty'),
  });

  appHost.pressBack();

  expect(appHost.state.exitCount).toBe(1);
});
