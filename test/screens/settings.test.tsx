import { fireEvent, screen } from 'expo-router/testing-library';

import { PALETTES } from '@/lib/theme/tokens';
import { buildReminder, listPendingTimes } from '@/test/fixtures';
import {
  actAndSettle,
  expectText,
  pressControl,
  renderApp,
  restartApp,
  selectOption,
} from '@/test/render-app';

it('keeps the language across a restart', async () => {
  const services = await renderApp('/settings');

  await pressControl(/^Language/);
  await pressControl('മലയാളം');
  await restartApp(services);

  expectText('ധനു 24');
});

it('applies the dark theme to the app and to the system’s controls', async () => {
  const { appHost } = await renderApp('/settings');

  await pressControl(/^Theme/);
  await pressControl('Dark');

  expect(screen.getByText('Font size')).toHaveStyle({ color: PALETTES.dark.onSurface });
  expect(appHost.state.colorScheme).toBe('dark');
});

it('previews the font size during a drag, without resizing the screen', async () => {
  await renderApp('/settings');
  const slider = screen.getByLabelText('Font size');

  await actAndSettle(() => fireEvent(slider, 'slidingStart', 1));
  await actAndSettle(() => fireEvent(slider, 'valueChange', 1.6000000238));

  expect(screen.getByText('Dhanu 24 · Pooradam')).toHaveStyle({ fontSize: 24 });
  expect(screen.getByText('Font size')).toHaveStyle({ fontSize: 15 });
});

it('shows on Today the Islamic date that the adjustment previewed', async () => {
  await renderApp('/settings');

  await pressControl(/^Islamic date adjustment/);
  await pressControl('+2 days, Today: 1448 Sha’ban 1');
  await pressControl('Today');

  expectText('Hijri 1448 Sha’ban 1');
});

it('starts a new reminder at the default alert time', async () => {
  const services = await renderApp('/settings');

  await pressControl(/^Default alert time/);
  await selectOption('Minute', '45');
  await restartApp(services, '/reminder/new');

  expectText('7:45 AM');
});

it('states in About that no data is collected', async () => {
  await renderApp('/settings');

  await pressControl('About and privacy');

  expectText('No data is collected');
});

it('shows a picture of the widget', async () => {
  await renderApp('/widget');

  expect(screen.getByRole('img', { name: /^Fri, 8 Jan 2027, Dhanu 24/ })).toBeOnTheScreen();
});

describe('Check alerts', () => {
  it('shows the permission and the next alert', async () => {
    await renderApp('/check-alerts', { reminders: [buildReminder()] });

    expectText('Allowed', /Alert on Sat, 23 Jan at 7:00 AM/);
  });

  it('asks for permission and sends a test alert', async () => {
    const { alertScheduler } = await renderApp('/check-alerts', { permission: 'undetermined' });

    await pressControl('Send a test alert');

    expect(alertScheduler.getDeliveredAlerts()).toMatchObject([{ title: 'Alerts are working' }]);
  });
});

describe('Backup', () => {
  it('moves reminders and their alerts to a new phone', async () => {
    const oldPhone = await renderApp('/backup', { reminders: [buildReminder()] });
    await pressControl(/^Save a backup/);
    screen.unmount();
    const newPhone = await renderApp('/backup', { permission: 'undetermined' });
    newPhone.sharing.queuedFileContents.push(oldPhone.sharing.sharedFiles[0].content);

    await pressControl(/^Restore from a backup/);
    expectText('Restore 1 reminder?');
    await pressControl('Restore');

    expect(listPendingTimes(newPhone)).toEqual(listPendingTimes(oldPhone));
  });

  it('names the cause when a file is rejected', async () => {
    const { sharing } = await renderApp('/backup');
    sharing.queuedFileContents.push('{"format": "naalvazhi-backup", "vers');

    await pressControl(/^Restore from a backup/);

    expectText('Nothing was changed', /incomplete or damaged/);
  });

  it('reports a file that cannot be saved', async () => {
    const { sharing } = await renderApp('/backup', { reminders: [buildReminder()] });
    sharing.faults.shouldFail = () => true;

    await pressControl(/^Save a backup/);

    expectText(/could not be saved/);
  });

  it('exports an .ics file', async () => {
    const { sharing } = await renderApp('/backup', { reminders: [buildReminder()] });

    await pressControl(/^Export to another calendar/);

    expect(sharing.sharedFiles).toMatchObject([
      { name: 'naalvazhi-2027-01-08.ics', content: expect.stringContaining('DATE:20270123') },
    ]);
  });
});
