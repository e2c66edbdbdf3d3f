import { randomUUID } from 'expo-crypto';
import { createCalendar, type Calendar } from '@/lib/calendar/calendar';
import { readBundledData } from '@/lib/calendar/bundled-calendar';
import { buildCoordinatePlace } from '@/lib/places/coordinates';
import { getTownPlace } from '@/lib/places/towns';
import { deviceClock } from '@/lib/services/device/clock';
import { deviceStorage } from '@/lib/services/device/storage';
import type { Clock, Services } from '@/lib/services/services';
import type { Settings } from '@/lib/settings/settings';
import { getCivilDate } from '@/lib/time/zoned-time';

import { browserSharing } from './browser-sharing';
import type { FakeAdProvider } from './fakes/ad-provider';
import { createFakeServices } from './fakes/services';
import { emulatePhoneInput } from './preview-input';
import { readPreviewOptions, type PreviewOptions } from './preview-options';
import { buildSampleReminders } from './sample-reminders';

const SVALBARD = { latitude: 78.22, longitude: 15.63, timeZone: 'Arctic/Longyearbyen' };

/** A clock that starts at `now` and then runs in real time. */
function createPreviewClock({ now, zone }: PreviewOptions): Clock {
  const offsetMs = now ? Date.parse(now) - Date.now() : 0;
  return {
    getNow: () => Date.now() + offsetMs,
    getTimeZone: () => zone ?? deviceClock.getTimeZone(),
  };
}

function buildSettings({
  theme = 'system',
  fontScale = 1,
  town,
}: PreviewOptions): Partial<Settings> {
  if (!town) return { theme, fontScale };
  const place = town === 'polar' ? buildCoordinatePlace(SVALBARD, 'manual') : getTownPlace(town);
  return { theme, fontScale, place, isWelcomeDismissed: true };
}

function loadPreviewCalendar({ fault }: PreviewOptions, clock: Clock): Calendar {
  const { days, events } = readBundledData();
  const today = getCivilDate(clock.getNow(), clock.getTimeZone());
  const calendar = createCalendar({
    days: fault === 'record' ? days.filter((day) => day.gregorianDate !== today) : days,
    events,
  });
  if (fault === 'crash') {
    calendar.getRecord = () => {
      throw new Error('Injected failure in getRecord');
    };
  }
  return calendar;
}

export function createPreviewServices(adProvider: FakeAdProvider): Services {
  const options = readPreviewOptions();
  const { fault } = options;
  const clock = createPreviewClock(options);
  const fakes = createFakeServices({
    clock,
    language: options.language,
    position: options.position,
    settings: buildSettings(options),
    reminders: buildSampleReminders(options.reminders ?? 0, options.language),
  });

  adProvider.state = options.ad ?? 'loaded';
  fakes.alertScheduler.permission.status = options.alerts ?? 'granted';
  fakes.alertScheduler.faults.shouldFail = () => fault === 'alerts';
  fakes.storage.faults.shouldFail = (operation) =>
    fault === 'load' || (fault === 'save' && operation === 'writeEntries');
  if (fault === 'unreadable') fakes.storage.values.set('reminder:unreadable', '{');

  emulatePhoneInput(fakes.appHost.pressBack);

  const isScenario = Object.keys(options).length > 0;
  return {
    ...fakes,
    adProvider,
    createUuid: randomUUID,
    loadCalendar: () => loadPreviewCalendar(options, clock),
    sharing: browserSharing,
    // A scenario runs in memory, so that it never alters what the plain preview has stored.
    storage: isScenario ? fakes.storage : deviceStorage,
  };
}
