import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionStatus } from '@/lib/alerts/alert-scheduler';
import type { DeviceTime } from '@/lib/time/zoned-time';

import { hydrateState } from './actions';

/** The tasks that follow a state change, most important first. */
export const TASK_NAMES = ['save', 'alerts', 'widget'] as const;

export type TaskName = (typeof TASK_NAMES)[number];

/** State that is never stored. */
interface SessionState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  deviceTime: DeviceTime;
  /** Null until it is first read. */
  alertPermission: PermissionStatus | null;
  hasTaskFailed: Record<TaskName, boolean>;
  unreadableKeys: string[];
}

const initialState: SessionState = {
  loadStatus: 'loading',
  deviceTime: { today: '1970-01-01', timeZone: 'UTC' },
  alertPermission: null,
  hasTaskFailed: { save: false, alerts: false, widget: false },
  unreadableKeys: [],
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    reportLoadFailure(session) {
      session.loadStatus = 'failed';
    },
    reportTaskResult(session, { payload }: PayloadAction<{ name: TaskName; hasFailed: boolean }>) {
      session.hasTaskFailed[payload.name] = payload.hasFailed;
    },
    setDeviceTime(session, { payload }: PayloadAction<DeviceTime>) {
      Object.assign(session.deviceTime, payload);
    },
    setAlertPermission(session, { payload }: PayloadAction<PermissionStatus>) {
      session.alertPermission = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(hydrateState, (session, { payload }) => {
      session.loadStatus = 'loaded';
      session.unreadableKeys = payload.unreadableKeys;
    }),
});

export const { reportLoadFailure, reportTaskResult, setDeviceTime, setAlertPermission } =
  sessionSlice.actions;
