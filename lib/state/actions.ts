// Actions that more than one slice handles.
import { createAction } from '@reduxjs/toolkit';

import type { SynchronizationResult } from '@/lib/alerts/synchronize-alerts';

import type { DecodedState } from './stored-state';

export const hydrateState = createAction<DecodedState>('app/hydrateState');

export const recordAlerts = createAction<Omit<SynchronizationResult, 'errors'>>('app/recordAlerts');
