import { fireEvent, screen } from 'expo-router/testing-library';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { buildSampleReminders } from '@/dev/sample-reminders';
import { DUBAI, KOCHI, buildReminder, listPendingTimes } from '@/test/fixtures';
import {
  actAndSettle,
  enterText,
  expectNoText,
  expectText,
  pressControl,
  renderApp,
  selectOption,
} from '@/test/render-app';

const listRowTitles = () =>
  screen
    .getAllByLabelText(/^Alerts for/)
    .map(({ props }) => props.accessibilityLabel.replace('Alerts for ', ''));

describe('the list', () => {
  it('is sorted by next date', async () => {
    await renderApp('/reminders', { reminders: buildSampleReminders(4) });

    expect(listRowTitles()).toEqual([
      'Temple visit',
      'Ekadashi fast',
      'Amma’s pirannal',
      'Achan’s sraddham',
    ]);
  });

  it('shows when the next alert is scheduled', async () => {
    await renderApp('/reminders', { reminders: [buildReminder({ daysBefore: 1 })] });

    expectText('Alert on Fri, 22 Jan at 7:00 AM');
  });

  it('cancels the alerts of a reminder that is switched off', async () => {
    const services = await renderApp('/reminders', { reminders: [buildReminder()] });

    await pressControl('Alerts for Amma’s pirannal');

    expect(listPendingTimes(services)).toEqual([]);
  });

  it.each([
    ['Delete', 'No reminders yet'],
    ['Cancel', 'Amma’s pirannal'],
  ])('asks after a swipe, and %s leads to "%s"', async (button, expected) => {
    await renderApp('/reminders', { reminders: [buildReminder()] });

    await actAndSettle(() => fireEvent(screen.UNSAFE_getByType(Swipeable), 'swipeableWillOpen'));
    await pressControl(button);

    expectText(expected);
  });

  it('links to system settings while alerts are off', async () => {
    const { appHost } = await renderApp('/reminders', {
      reminders: [buildReminder()],
      permission: 'denied',
    });

    await pressControl('Open phone settings');

    expect(appHost.state.systemSettingsOpenCount).toBe(1);
  });
});

describe('the editor', () => {
  it('previews three pirannal dates and explains the one that moved', async () => {
    await renderApp('/reminder/new?date=2027-01-23');

    await pressControl('Pirannal (birthday)');

    expectText('Fri, 22 Jan 2027', 'Wed, 9 Feb 2028', 'Tue, 30 Jan 2029');
    expectText('Pooyam lasts under 6 naazika on 23 January.');
  });

  it('offers no event type for a sraddham', async () => {
    await renderApp('/reminder/new');

    await pressControl('Sraddham');

    expectNoText('Event');
  });

  it('is pre-filled by the bell of an event', async () => {
    await renderApp('/day/2027-01-18');
    await pressControl('Next day');

    await pressControl('Remind me about Ekadashi');
    await pressControl('Save reminder');

    expectText('Event · Ekadashi, every time');
  });

  it('finds an event by name', async () => {
    await renderApp('/reminder/new?type=event');

    await pressControl('Event, Choose an event');
    await enterText('Festival or vratham', 'diwali');
    await pressControl(/^Deepavali/);

    expectText('Thu, 28 Oct 2027', 'Tue, 17 Oct 2028');
  });

  it('requires a title', async () => {
    await renderApp('/reminder/new');

    await enterText('Title', '   ');
    await pressControl('Save reminder');

    expectText('Enter a title.');
  });

  it('does not save an impossible English date', async () => {
    await renderApp('/reminder/new?type=gregorian&date=2027-01-31');

    await enterText('Title', 'Anniversary');
    await selectOption('Month', 'February');
    await pressControl('Save reminder');

    expectText('That month does not have this many days.');
  });

  it.each([
    ['Title', 60],
    ['Note (optional)', 500],
  ])('states the limit of "%s" when it is reached', async (label, limit) => {
    await renderApp('/reminder/new');

    await enterText(label, 'a'.repeat(600));

    expectText(new RegExp(`up to ${limit} characters`));
  });

  it('makes one reminder from a double tap on Save', async () => {
    await renderApp('/reminder/new');
    await enterText('Title', 'Once only');
    const saveButton = screen.getByLabelText('Save reminder');

    await actAndSettle(() => [saveButton, saveButton].forEach((button) => fireEvent.press(button)));

    expect(listRowTitles()).toEqual(['Once only']);
  });

  it('reschedules an edited reminder', async () => {
    const reminder = buildReminder();
    const services = await renderApp(`/reminder/${reminder.id}`, { reminders: [reminder] });

    await pressControl(/^Alert time/);
    await selectOption('Hour', '5 PM');
    await pressControl('Done');
    await selectOption('Days before', '2 days before');
    await pressControl('Save reminder');

    expect(listPendingTimes(services).slice(0, 2)).toEqual([
      '2027-01-21 17:00',
      '2027-01-23 17:00',
    ]);
  });

  it('saves a reminder that has no occurrence, with a warning', async () => {
    await renderApp('/reminder/new?type=meDate');
    await enterText('Title', 'Never');
    await selectOption('Day', '32');
    expectText('No occurrence within calendar data');

    await pressControl('Save reminder');

    expect(
      screen.getByLabelText(/^Never, .*No occurrence within calendar data$/),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Discard', '/'],
    ['Keep editing', '/reminder/new'],
  ])('asks before leaving with changes, and "%s" leads to %s', async (button, pathname) => {
    await renderApp('/');
    await pressControl('Remind me');
    await enterText('Title', 'Unsaved');

    await pressControl('Close');
    await pressControl(button);

    expect(screen).toHavePathname(pathname);
  });

  it.each([
    [{ ...KOCHI, timeZone: 'Asia/Calcutta' }, 0],
    [DUBAI, 1],
  ])('offers the date basis only outside India (case %#)', async (place, expectedCount) => {
    await renderApp('/reminder/new', { settings: { place } });

    await pressControl('More options');

    expect(screen.queryAllByLabelText('Work out the date for')).toHaveLength(expectedCount);
  });

  it('finds the pirannal from a date of birth', async () => {
    await renderApp('/reminder/new');

    await pressControl('Find the Naal from a date of birth');
    await selectOption('Year', '1958');
    await selectOption('Month', 'February');
    await selectOption('Day', '3');
    await pressControl('I know the time');
    await selectOption('Hour', '2 PM');
    await pressControl('Pooyam in Makaram, Shukla Chathurdashi');

    expectText('Fri, 22 Jan 2027');
  });

  it('states the limit instead of opening for a 501st reminder', async () => {
    await renderApp('/reminder/new', { reminders: buildSampleReminders(500) });

    expectText(/up to 500 reminders/);
  });

  it('explains a link to a deleted reminder', async () => {
    await renderApp('/reminder/unknown');

    expectText('This reminder is gone');
  });
});
