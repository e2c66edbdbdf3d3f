import { screen } from 'expo-router/testing-library';

import { buildReminder } from '@/test/fixtures';
import { enterText, expectText, pressControl, renderApp, selectOption } from '@/test/render-app';

describe('Month', () => {
  it('gives each cell a full spoken label', async () => {
    const reminders = [buildReminder({ type: 'gregorian', gregorianDate: '1990-01-26' })];

    await renderApp('/month', { reminders });

    expect(screen.getByLabelText(/^Tuesday, 26 January/)).toHaveAccessibleName(
      'Tuesday, 26 January 2027, Makaram 12, Uthram, Krishna Panchami, Holiday, Republic Day, 1 reminder',
    );
  });

  it('opens a day from its cell', async () => {
    await renderApp('/month');

    await pressControl(/^Friday, 15 January/);

    expect(screen).toHavePathname('/day/2027-01-15');
  });

  it('jumps to any month', async () => {
    await renderApp('/month');

    await pressControl(/^January 2027/);
    await selectOption('Year', '2031');
    await pressControl('August');

    expectText('August 2031', 'Karkidakam 1206 –', 'Chingam 1207');
  });

  it('lists the festivals before the routine observances', async () => {
    await renderApp('/month');

    const titles = screen
      .getAllByText(/^(Republic Day|Ekadashi)$/)
      .map(({ props }) => props.children);

    expect(titles).toEqual(['Republic Day', 'Ekadashi', 'Ekadashi']);
  });
});

describe('Search', () => {
  async function enterQuery(query) {
    await renderApp('/search');
    await enterText('Festival, holiday or date', query);
  }

  const getFirstMonthHeading = () => screen.getAllByText(/^[A-Z][a-z]+ 20\d\d$/)[0];

  it('opens at the next upcoming result', async () => {
    await enterQuery('christmas');

    expect(getFirstMonthHeading()).toHaveTextContent('December 2027');
  });

  it('reaches the earlier results', async () => {
    await enterQuery('christmas');

    await pressControl('Show earlier dates');

    expect(getFirstMonthHeading()).toHaveTextContent('December 2023');
  });

  it('filters the upcoming events by category', async () => {
    await renderApp('/search');

    await pressControl('Public holiday');

    expect(screen.getAllByLabelText(/ 2027, /)[0]).toHaveAccessibleName(/^Republic Day/);
  });

  it('converts a typed Malayalam date and opens that day', async () => {
    await enterQuery('ചിങ്ങം 1 1203');

    await pressControl(/^Go to this day/);

    expect(screen).toHavePathname('/day/2027-08-18');
  });

  it.each([
    ['zzzq', 'No events found'],
    ['31/2/2027', 'There is no such date'],
    ['1/1/1990', 'That day is outside this calendar'],
  ])('explains why "%s" has no result', async (query, expected) => {
    await enterQuery(query);

    expectText(expected);
  });
});
