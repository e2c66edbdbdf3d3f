import { screen } from 'expo-router/testing-library';

import { createFakeAdProvider } from '@/dev/fakes/ad-provider';
import { MINUTE_MS } from '@/lib/time/units';
import {
  buildReminder,
  calendar,
  createTestServices,
  listPendingTimes,
  silenceWarnings,
} from '@/test/fixtures';
import {
  actAndSettle,
  expectNoText,
  expectText,
  launchApp,
  pressControl,
  renderApp,
  restartApp,
} from '@/test/render-app';

silenceWarnings();

it('holds the splash until the stored state has loaded', async () => {
  const services = createTestServices();
  let finishListing;
  services.storage.listKeys = () => new Promise((resolve) => (finishListing = resolve));

  await launchApp(services);
  expect(services.appHost.state.isSplashVisible).toBe(true);

  await actAndSettle(() => finishListing([]));
  expect(services.appHost.state.isSplashVisible).toBe(false);
});

it('offers a retry when the stored state cannot be read', async () => {
  const services = createTestServices();
  services.storage.faults.shouldFail = () => true;
  await launchApp(services);
  expectText('Your reminders could not be opened');

  services.storage.faults.shouldFail = () => false;
  await pressControl('Try again');

  expectText('Dhanu 24');
});

it('shows a failed write until a retry succeeds', async () => {
  const { storage } = await renderApp('/settings');
  storage.faults.shouldFail = () => true;
  await pressControl('Larger text');
  expectText(/not saved yet/);

  storage.faults.shouldFail = () => false;
  await pressControl('Try again');

  expectNoText(/not saved yet/);
});

it('reports an unreadable reminder until the user acknowledges it', async () => {
  const services = createTestServices();
  services.storage.values.set('reminder:1', '{');
  await launchApp(services);
  expectText(/1 saved item could not be read/);

  await pressControl('OK');
  await restartApp(services);

  expectNoText(/could not be read/);
});

it('shows the error boundary when a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getRecord = () => {
    throw new Error('Injected failure');
  };

  await renderApp('/', { calendar: { ...calendar, getRecord } });

  console.error.mockRestore();
  expectText('Something went wrong');
});

it('leads from an unknown route back to Today', async () => {
  await renderApp('/no/such/page');

  await pressControl('Go to today');

  expect(screen).toHavePathname('/');
});

it('reschedules alerts when the zone changes while the app is open', async () => {
  const services = await renderApp('/', { reminders: [buildReminder()] });

  await actAndSettle(() => (services.clock.timeZone = 'Asia/Dubai'), MINUTE_MS);

  expect(listPendingTimes(services)[0]).toBe('2027-01-23 07:00');
});

describe('a tap on an alert', () => {
  it('opens its day', async () => {
    const { alertScheduler } = await renderApp('/', {
      reminders: [buildReminder({ daysBefore: 2 })],
    });

    await actAndSettle(() => alertScheduler.tapAlert(alertScheduler.getPendingAlerts()[0].id));

    expect(screen).toHavePathname('/day/2027-01-23');
  });

  it('opens its day from a cold start', async () => {
    const services = await renderApp('/', { reminders: [buildReminder()] });
    screen.unmount();

    services.alertScheduler.tapAlert(services.alertScheduler.getPendingAlerts()[0].id);
    await launchApp(services);

    expect(screen).toHavePathname('/day/2027-01-23');
  });
});

describe('the back button', () => {
  it('does not close the app from a screen above the tabs', async () => {
    const { appHost } = await renderApp('/');
    await pressControl('Remind me');

    await actAndSettle(appHost.pressBack);

    expect(appHost.state.exitCount).toBe(0);
  });

  it('shows no second ad within three minutes, even after a restart', async () => {
    const adProvider = createFakeAdProvider('loaded');
    const services = await launchApp({ ...createTestServices(), adProvider });
    await actAndSettle(services.appHost.pressBack);

    services.clock.now += 2 * MINUTE_MS;
    await restartApp(services);
    await actAndSettle(services.appHost.pressBack);

    expect(adProvider.shownCount).toBe(1);
  });
});
