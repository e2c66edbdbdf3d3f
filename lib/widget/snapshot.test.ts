import { setPlace } from '@/lib/state/settings-slice';
import { KOCHI, LONDON, SVALBARD, calendar, createTestServices } from '@/test/fixtures';
import { dispatchAndSettle, launchRuntime } from '@/test/runtime';

import { buildWidgetSnapshot } from './snapshot';

function buildDays(today, place = KOCHI, labelLanguage = 'en') {
  return buildWidgetSnapshot(
    calendar,
    { today, timeZone: place.timeZone },
    { place, labelLanguage },
  ).days;
}

it('holds the details of each day under its date', () => {
  expect(buildDays('2027-01-08')['2027-01-14']).toEqual({
    gregorianDate: 'Thu, 14 Jan 2027',
    malayalamDate: 'Dhanu 30',
    naal: 'Uthrattathi',
    thidhi: 'Shashti',
    sunrise: '6:46',
    sunset: '6:22',
    rahu: '2:01–3:28',
    event: 'Makaravilakku',
  });
});

it('uses the language and the local Naal of the user', () => {
  expect(buildDays('2027-01-08', LONDON, 'ml')['2027-01-08'].naal).toBe('ഉത്രാടം');
});

it('shows a dash for the times where there is no sunrise', () => {
  expect(buildDays('2027-01-08', SVALBARD)['2027-01-08']).toMatchObject({
    sunrise: '—',
    rahu: '—',
  });
});

it('ends with the calendar', () => {
  expect(Object.keys(buildDays('2050-12-30'))).toEqual(['2050-12-30', '2050-12-31']);
});

it('is published at launch and again when the place changes', async () => {
  const services = createTestServices();

  await dispatchAndSettle(await launchRuntime(services), setPlace(LONDON));

  const sunrises = services.widgetPublisher.snapshots.map(({ days }) => days['2027-01-08'].sunrise);
  expect(sunrises).toEqual(['6:44', '8:04']);
});
