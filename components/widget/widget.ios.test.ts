import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import { runInNewContext } from 'node:vm';

import { DAY_MS } from '@/lib/time/units';
import { createTestServices, formatInstant, parseInstant } from '@/test/fixtures';
import { launchRuntime } from '@/test/runtime';

import { iosWidgetPublisher } from './ios-host';

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));

async function launchPhone(options) {
  const services = { ...createTestServices(options), widgetPublisher: iosWidgetPublisher };
  return { ...services, runtime: await launchRuntime(services) };
}

const getTimeline = () => createWidget.mock.results[0].value.updateTimeline.mock.lastCall[0];

/** Evaluates the serialised widget function with only the globals that the extension provides. */
function evaluateWidget(props, widgetFamily) {
  const createElement = (type, elementProps) => ({ type, ...elementProps });
  const components = { HStack: 'HStack', Spacer: 'Spacer', Text: 'Text', VStack: 'VStack' };
  const jsxRuntime = {
    _jsx: createElement,
    _jsxs: createElement,
    _jsxDEV: createElement,
    _jsxFileName: '',
  };
  const [, source] = createWidget.mock.lastCall;
  const renderWidget = runInNewContext(`(${source})`, {
    ...modifiers,
    ...components,
    ...jsxRuntime,
  });
  return renderWidget(JSON.parse(JSON.stringify(props)), { widgetFamily, colorScheme: 'light' });
}

function listTexts(node) {
  if (typeof node === 'string') return [node];
  return node ? [node.children].flat(2).flatMap(listTexts) : [];
}

function readWidgetAt(instant, widgetFamily = 'systemSmall') {
  const { props } = getTimeline().findLast(({ date }) => date <= instant);
  return listTexts(evaluateWidget(props, widgetFamily));
}

describe('acceptance check 12: the iOS widget shows the new day', () => {
  it.each([
    ['at local midnight', 'Asia/Kolkata', '2027-01-09', 'Fri, 8 Jan 2027', 'Sat, 9 Jan 2027'],
    ['after a DST night', 'Europe/London', '2027-03-29', 'Sun, 28 Mar 2027', 'Mon, 29 Mar 2027'],
  ])('%s', async (_, timeZone, date, before, after) => {
    await launchPhone({ timeZone });
    const midnight = parseInstant(`${date} 00:00`, timeZone);

    expect([readWidgetAt(midnight - 1)[0], readWidgetAt(midnight)[0]]).toEqual([before, after]);
  });

  it('after a zone change, from the next refresh', async () => {
    const { clock, runtime } = await launchPhone();
    clock.timeZone = 'America/Los_Angeles';

    await runtime.refreshAll();

    expect(readWidgetAt(clock.now)[0]).toBe('Thu, 7 Jan 2027');
  });

  it('or, after 400 days without opening the app, a request to open it and no old day', async () => {
    const { clock } = await launchPhone();

    expect(readWidgetAt(clock.now + 400 * DAY_MS)).toEqual(['Open Naalvazhi to see today.']);
  });
});

it('has an entry at each local midnight for at least 60 days', async () => {
  await launchPhone({ timeZone: 'Europe/London' });

  const times = getTimeline().map(({ date }) =>
    formatInstant(date.getTime(), 'Europe/London').slice(-5),
  );

  expect(new Set(times)).toEqual(new Set(['00:00']));
  expect(times.length).toBeGreaterThan(60);
});

it.each(['systemSmall', 'systemMedium'])('shows the six fields in %s', async (widgetFamily) => {
  const { clock } = await launchPhone();

  expect(readWidgetAt(clock.now, widgetFamily)).toEqual(
    expect.arrayContaining(['Fri, 8 Jan 2027', 'Dhanu 24', 'Pooradam', 'Prathama', '6:44', '6:19']),
  );
});

it('renders the placeholder, which has no props', async () => {
  await launchPhone();

  expect(evaluateWidget({}, 'systemSmall').type).toBe('Spacer');
});

it('has no null in its timeline, which UserDefaults would reject', async () => {
  await launchPhone();

  expect(JSON.stringify(getTimeline())).not.toContain('null');
});
