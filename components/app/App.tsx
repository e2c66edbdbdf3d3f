import { ExpoRoot } from 'expo-router';

import type { Services } from '@/lib/services/services';

import { RuntimeProvider } from './RuntimeProvider';

const routes = require.context('../../app');

export function App({ services }: { services: Services }) {
  return (
    <RuntimeProvider services={services}>
      <ExpoRoot context={routes} />
    </RuntimeProvider>
  );
}
