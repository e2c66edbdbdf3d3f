// The development entry point: real services on a phone, and fakes in the browser preview.
import '@expo/metro-runtime';
import '../global.css';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '@/components/app/App';
import { readBundledData, validateCalendarData } from '@/lib/calendar/bundled-calendar';
import type { Services } from '@/lib/services/services';

import { FakeAdOverlay } from './FakeAdOverlay';
import { createFakeAdProvider } from './fakes/ad-provider';

const adProvider = createFakeAdProvider('loaded');

// Each branch loads its module on demand, because each fails on the other platform.
function createServices(): Services {
  if (Platform.OS === 'web') {
    const preview: typeof import('./preview-services') = require('./preview-services');
    return preview.createPreviewServices(adProvider);
  }
  const device: typeof import('@/components/app/device-startup') = require('@/components/app/device-startup');
  return device.startDeviceServices({ adProvider });
}

if (__DEV__) validateCalendarData(readBundledData());
const services = createServices();

registerRootComponent(function DevRoot() {
  return (
    <>
      <App services={services} />
      <FakeAdOverlay adProvider={adProvider} />
    </>
  );
});
