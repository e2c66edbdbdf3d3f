import { requestWidgetUpdate } from 'react-native-android-widget';

import { createRuntime } from '@/lib/state/runtime';
import { DAY_MS } from '@/lib/time/units';
import { buildReminder, createTestServices, listPendingTimes, parseInstant } from '@/test/fixtures';
import { launchRuntime } from '@/test/runtime';

import { buildWidgetTree } from '../../node_modules/react-native-android-widget/src/api/build-widget-tree';
import { createAndroidWidgetPublisher, createAndroidWidgetTask } from './android-host';

jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  requestWidgetUpdate: jest.fn(),
}));

const COMPACT = { width: 130, height: 150 };
const WIDE = { width: 330, height: 150 };

function createPhone(options) {
  const services = createTestServices(options);
  return { ...services, widgetPublisher: createAndroidWidgetPublisher(services.storage) };
}

/** Runs the headless task in a new process, and returns the trees that the native side receives. */
async function runWidgetTask(services, widgetInfo = WIDE) {
  const renderWidget = jest.fn();
  const task = createAndroidWidgetTask(createRuntime(services));
  await task({ widgetAction: 'WIDGET_UPDATE', widgetInfo, renderWidget });
  const [{ light, dark }] = renderWidget.mock.lastCall;
  return { light: buildWidgetTree(light), dark: buildWidgetTree(dark) };
}

function listTexts({ props, children = [] }) {
  return props.text ? [props.text] : children.flatMap(listTexts);
}

async function readWidgetDate(services) {
  return listTexts((await runWidgetTask(services)).light)[0];
}

describe('acceptance check 12: the Android widget shows the new day', () => {
  it.each([
    ['at local midnight', 'Asia/Kolkata', '2027-01-08', 'Fri, 8 Jan 2027', 'Sat, 9 Jan 2027'],
    ['after a 23-hour day', 'Europe/London', '2027-03-28', 'Sun, 28 Mar 2027', 'Mon, 29 Mar 2027'],
    ['after a 25-hour day', 'Europe/London', '2027-10-31', 'Sun, 31 Oct 2027', 'Mon, 1 Nov 2027'],
  ])('%s', async (_, timeZone, date, before, after) => {
    const services = createPhone({ now: `${date} 00:10`, timeZone });
    await launchRuntime(services);

    services.clock.now = parseInstant(`${date} 23:59`, timeZone);
    expect(await readWidgetDate(services)).toBe(before);

    services.clock.now += 60_000;
    expect(await readWidgetDate(services)).toBe(after);
  });

  it('after a zone change', async () => {
    const services = createPhone();
    await launchRuntime(services);

    services.clock.timeZone = 'America/Los_Angeles';

    expect(await readWidgetDate(services)).toBe('Thu, 7 Jan 2027');
  });

  it('after 400 days without opening the app, in the saved language', async () => {
    const services = createPhone({ settings: { labelLanguage: 'ml' } });
    await launchRuntime(services);

    services.clock.now += 400 * DAY_MS;

    expect(await readWidgetDate(services)).toBe('2028 ഫെബ്രു 12, ശനി');
  });
});

it.each([COMPACT, WIDE])('shows the six fields at %j, before the first launch', async (size) => {
  const { light } = await runWidgetTask(createPhone(), size);

  expect(listTexts(light)).toEqual(
    expect.arrayContaining(['Fri, 8 Jan 2027', 'Dhanu 24', 'Pooradam', 'Prathama', '6:44', '6:19']),
  );
});

it('rebuilds an unreadable snapshot', async () => {
  const services = createPhone();
  services.storage.values.set('widget-snapshot', '{"days":');

  expect(await readWidgetDate(services)).toBe('Fri, 8 Jan 2027');
});

it('opens Today on a tap and has a spoken label', async () => {
  const { light } = await runWidgetTask(createPhone());

  expect(light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'naalvazhi:///' },
    accessibilityLabel: expect.stringContaining('Naal Pooradam'),
  });
});

it('has its own background in the dark theme', async () => {
  const { light, dark } = await runWidgetTask(createPhone());

  expect(dark.children[0].props.backgroundGradient).not.toEqual(
    light.children[0].props.backgroundGradient,
  );
});

it('is redrawn when the app publishes a snapshot', async () => {
  await launchRuntime(createPhone({ now: '2027-04-15 09:00' }));

  const [{ renderWidget }] = requestWidgetUpdate.mock.lastCall;

  expect(listTexts(buildWidgetTree(renderWidget(WIDE).light))).toContain('Vishu');
});

it('moves the alerts to the new zone without the app being opened', async () => {
  const services = createPhone({ reminders: [buildReminder()] });
  await launchRuntime(services);
  services.clock.timeZone = 'Asia/Dubai';

  await runWidgetTask(services);

  expect(listPendingTimes(services)[0]).toBe('2027-01-23 07:00');
});
