import './global.css';

import { registerRootComponent } from 'expo';

import { App } from '@/components/app/App';
import { startDeviceServices } from '@/components/app/device-startup';

const services = startDeviceServices();

registerRootComponent(function Root() {
  return <App services={services} />;
});
