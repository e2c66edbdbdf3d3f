import { POSITION_TIMEOUT_MS } from '@/lib/places/request-position';
import { actAndSettle, enterText, expectText, pressControl, renderApp } from '@/test/render-app';

async function openLocation(options) {
  const services = await renderApp('/', options);
  await pressControl(/^Sunrise/);
  return services;
}

it('applies a town found by its Malayalam name', async () => {
  await openLocation();

  await enterText('Search towns', 'ദുബാ');
  await pressControl('Dubai');

  expectText('7:06 AM', 'until 7:43 AM');
});

it('applies the phone’s position', async () => {
  await openLocation();

  await pressControl('Use my position');

  expectText('Near Thrissur', 'Dhanu 24');
});

it.each([
  ['denied', /permission was not given/],
  ['blocked', /blocked for Naalvazhi/],
  ['servicesOff', /switched off on this phone/],
  ['timedOut', /took too long/],
  ['unavailable', /could not be found/],
])(
  'explains a position request that ends as %s, and keeps the manual choices',
  async (position, message) => {
    await openLocation({ position });

    await pressControl('Use my position');
    await actAndSettle(undefined, POSITION_TIMEOUT_MS);

    expectText(message, 'Kozhikode', 'Enter coordinates');
  },
);

it('ignores a position that arrives after the user chose a town', async () => {
  const { positionProvider } = await openLocation();
  let resolvePosition;
  positionProvider.getPosition = () => new Promise((resolve) => (resolvePosition = resolve));
  await pressControl('Use my position');
  await pressControl('Kannur');

  await actAndSettle(() => resolvePosition({ latitude: 0, longitude: 0 }));

  expectText('Kannur');
});

describe('manual entry', () => {
  async function enterCoordinates(latitude, longitude) {
    await openLocation();
    await pressControl('Enter coordinates');
    await enterText('Latitude', latitude);
    await enterText('Longitude', longitude);
  }

  it('applies coordinates with the chosen zone', async () => {
    await enterCoordinates('51,51 N', '-0.13');

    await pressControl('Time zone, Asia / Kolkata');
    await enterText('City or region', 'london');
    await pressControl('Europe / London');
    await pressControl('Use these coordinates');

    expectText('51.51°, -0.13°', '8:04 AM');
  });

  it('shows an out-of-range value as a field error', async () => {
    await enterCoordinates('95', '76');

    await pressControl('Use these coordinates');

    expectText('Enter a value from −90 to 90.');
  });
});
