import { randomUUID } from 'expo-crypto';

import { loadBundledCalendar } from '@/lib/calendar/bundled-calendar';

import type { Services } from '../services';
import { createDeviceAlertScheduler } from './alert-scheduler';
import { deviceAppHost } from './app-host';
import { deviceClock } from './clock';
import { devicePositionProvider } from './position-provider';
import { deviceSharing } from './sharing';
import { deviceStorage } from './storage';

export function createDeviceServices(): Omit<Services, 'widgetPublisher'> {
  return {
    alertScheduler: createDeviceAlertScheduler({ appHost: deviceAppHost, clock: deviceClock }),
    appHost: deviceAppHost,
    clock: deviceClock,
    createUuid: randomUUID,
    loadCalendar: loadBundledCalendar,
    positionProvider: devicePositionProvider,
    sharing: deviceSharing,
    storage: deviceStorage,
  };
}
