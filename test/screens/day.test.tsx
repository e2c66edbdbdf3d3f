import { screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { MINUTE_MS } from '@/lib/time/units';
import {
  DUBAI,
  SVALBARD,
  buildAlteredCalendar,
  buildReminder,
  calendar,
  parseInstant,
} from '@/test/fixtures';
import {
  actAndSettle,
  expectNoText,
  expectText,
  pressControl,
  renderApp,
  restartApp,
} from '@/test/render-app';

function swipeDay(translationX) {
  return actAndSettle(() =>
    fireGestureHandler(getByGestureTestId('swipe-pager'), [{ translationX, velocityX: 0 }]),
  );
}

describe('moving between days', () => {
  it.each([
    [-120, 'Dhanu 25'],
    [120, 'Dhanu 23'],
    [-30, 'Dhanu 24'],
  ])('shows, after a swipe of %d dp, %s', async (translationX, expected) => {
    await renderApp('/');

    await swipeDay(translationX);

    expectText(expected);
  });

  it('returns with the Today button', async () => {
    await renderApp('/day/2027-04-15');

    await pressControl('Today');

    expectText('Dhanu 24');
  });

  it.each([
    ['2015-01-01', 'Previous day'],
    ['2050-12-31', 'Next day'],
  ])('stops on %s', async (date, label) => {
    await renderApp(`/day/${date}`);

    expect(screen.getByLabelText(label)).toBeDisabled();
  });
});

describe('the clock', () => {
  it('rolls Today over at midnight', async () => {
    const { clock } = await renderApp('/', { now: '2027-01-08 23:59' });

    await actAndSettle(() => (clock.now += MINUTE_MS), MINUTE_MS);

    expectText('Sat, 9 January 2027');
  });

  it('rolls Today over on return to the foreground', async () => {
    const { appHost, clock } = await renderApp('/');
    await pressControl('Previous day');
    clock.now = parseInstant('2027-01-20 08:00');

    await actAndSettle(appHost.enterForeground);

    expectText('Wed, 20 January 2027');
  });

  it('updates the time on a tick without recomputing the day', async () => {
    const getRecord = jest.fn(calendar.getRecord);
    const { clock } = await renderApp('/', { calendar: { ...calendar, getRecord } });
    getRecord.mockClear();

    await actAndSettle(() => (clock.now += 24 * MINUTE_MS), MINUTE_MS);

    expectText(/^Now 6 naazika/);
    expect(getRecord).not.toHaveBeenCalled();
  });

  it('shows the nearest day and a notice when it is outside the calendar', async () => {
    await renderApp('/', { now: '2060-06-01 09:00' });

    expectText('Sat, 31 December 2050', 'Today is outside this calendar');
  });
});

it('shows both stars of a two-star day with their ends', async () => {
  await renderApp('/day/2027-01-23');

  expectText('Pooyam', 'until 7:32 AM', 'then Ayilyam', 'until 4:54 AM on Sunday');
});

it.each([
  ['missing', null],
  ['invalid', { meMonth: 13 }],
])('shows dashes and a notice for a %s record', async (_, fields) => {
  await renderApp('/', { calendar: buildAlteredCalendar('2027-01-08', fields) });

  expectText('Some details are unavailable', '—');
});

it('hides the times that depend on sunrise at a polar place', async () => {
  await renderApp('/', { settings: { place: SVALBARD } });

  expectText('No sunrise or sunset here', 'Pooradam');
  expectNoText(/Rahu|until/);
});

it.each([
  ['2027-02-30', 'That is not a date'],
  ['tomorrow', 'That is not a date'],
  ['2051-01-01', 'That day is outside this calendar'],
])('explains a deep link to "%s"', async (date, expected) => {
  await renderApp(`/day/${date}`);

  expectText(expected);
});

it('names the zone when it differs from the device’s', async () => {
  await renderApp('/', { settings: { place: DUBAI } });

  expectText('Times are local to Dubai (UTC+4)');
});

it('marks an unconfirmed event as expected', async () => {
  await renderApp('/day/2027-03-10');

  expectText('Eid al-Fitr', 'Expected');
});

it('shares the day in the chosen language', async () => {
  const { sharing } = await renderApp('/', { language: 'ml' });

  await pressControl(/പങ്കിടുക/);

  expect(sharing.sharedTexts).toEqual([expect.stringContaining('നാൾ: പൂരാടം രാവിലെ 9:13 വരെ')]);
});

describe('the first-run banner', () => {
  it('switches to the other language', async () => {
    await renderApp('/');

    await pressControl('മലയാളം');

    expectText('ധനു 24');
  });

  it('stays closed after a restart', async () => {
    const services = await renderApp('/');

    await pressControl('Close');
    await restartApp(services);

    expectNoText('Set location');
  });
});

describe('reminders on Today', () => {
  const reminders = [buildReminder({ daysBefore: 3 })];

  it('lists one that is within its days-before window', async () => {
    await renderApp('/', { reminders, now: '2027-01-20 09:00' });

    expectText('Amma’s pirannal', 'In 3 days');
  });

  it('omits one that is further away', async () => {
    await renderApp('/', { reminders, now: '2027-01-19 09:00' });

    expectNoText('Amma’s pirannal');
  });
});
