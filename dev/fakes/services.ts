import { loadBundledCalendar } from '@/lib/calendar/bundled-calendar';
import type { Language } from '@/lib/i18n/language';
import type { Reminder } from '@/lib/reminders/reminder';
import type { Clock, Services, StorageEntry } from '@/lib/services/services';
import { buildDefaultSettings, type Settings } from '@/lib/settings/settings';
import { encodeValue, mapValuesByKey } from '@/lib/state/stored-state';
import type { WidgetSnapshot } from '@/lib/widget/snapshot';

import { createFakeAlertScheduler } from './alert-scheduler';
import { createFakeAppHost } from './app-host';
import { createFakePositionProvider, type PositionOutcome } from './position-provider';
import { createFakeSharing } from './sharing';
import { createFakeStorage } from './storage';

interface FakeServiceOptions<FakeClock> {
  clock: FakeClock;
  language?: Language;
  position?: PositionOutcome;
  /** Stored before launch. Without `settings` and `reminders`, the app is freshly installed. */
  settings?: Partial<Settings>;
  reminders?: Reminder[];
}

let uuidCount = 0;

export function createSequentialUuid(): string {
  uuidCount += 1;
  return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
}

export function createFakeServices<FakeClock extends Clock>({
  clock,
  language = 'en',
  position = 'granted',
  settings,
  reminders,
}: FakeServiceOptions<FakeClock>) {
  const storedValues = mapValuesByKey({
    settings: { ...buildDefaultSettings(language), ...settings },
    reminders: reminders ?? [],
    alertRecords: [],
  });
  const entries = [...storedValues].map(([key, value]): StorageEntry => [key, encodeValue(value)]);
  const snapshots: WidgetSnapshot[] = [];

  const services = {
    alertScheduler: createFakeAlertScheduler(clock),
    appHost: createFakeAppHost(language),
    clock,
    createUuid: createSequentialUuid,
    loadCalendar: loadBundledCalendar,
    positionProvider: createFakePositionProvider(position),
    sharing: createFakeSharing(),
    storage: createFakeStorage(settings || reminders ? entries : []),
    widgetPublisher: {
      snapshots,
      publishSnapshot: async (snapshot: WidgetSnapshot) => void snapshots.push(snapshot),
    },
  };
  return services satisfies Services;
}
