import { fireEvent, screen } from 'expo-router/testing-library';

import { actAndSettle, expectText, pressControl, renderApp } from './render-app';

it.each([
  ['Today', 'Dhanu 24'],
  ['Month', 'January 2027'],
  ['Search', 'Makaravilakku'],
  ['Reminders', 'No reminders yet'],
  ['Settings', 'Font size'],
])('renders the %s tab', async (tab, expected) => {
  await renderApp('/');

  await pressControl(tab);

  expectText(expected);
});

it('chooses a Naal on a wheel in a sheet', async () => {
  await renderApp('/reminder/new?date=2027-01-23');

  await pressControl('Naal, Pooyam');
  const wheel = screen.UNSAFE_getByType('RNCPicker');
  await actAndSettle(() =>
    fireEvent(wheel, 'change', { nativeEvent: { newValue: 4, newIndex: 3 } }),
  );
  await pressControl('Done');

  expectText('Tue, 19 Jan 2027');
});

it('gives the iOS steps for adding the widget', async () => {
  await renderApp('/widget');

  expectText(/Tap Edit, then Add Widget/);
});
