import type { ErrorBoundaryProps } from 'expo-router';

import { AppFrame } from './AppFrame';
import { FailureState } from './FailureState';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <AppFrame>
      <FailureState failure="crash" onRetry={retry} />
    </AppFrame>
  );
}
