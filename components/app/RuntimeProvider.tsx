import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import type { Services } from '@/lib/services/services';
import { RuntimeContext } from '@/lib/state/hooks';
import { getRuntime } from '@/lib/state/runtime';

export function RuntimeProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  const runtime = getRuntime(services);
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>{children}</Provider>
    </RuntimeContext>
  );
}
