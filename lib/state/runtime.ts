import { createListenerMiddleware } from '@reduxjs/toolkit';

import type { PermissionStatus } from '@/lib/alerts/alert-scheduler';
import { serializeTask } from '@/lib/async';
import type { Calendar } from '@/lib/calendar/calendar';
import { getOrCompute } from '@/lib/collections';
import type { Services } from '@/lib/services/services';
import { getCivilDate } from '@/lib/time/zoned-time';
import { buildWidgetSnapshot, type WidgetSnapshot } from '@/lib/widget/snapshot';

import { hydrateState } from './actions';
import { createAlertsTask } from './alerts-task';
import { openPersistence, type Persistence } from './persistence';
import {
  TASK_NAMES,
  reportLoadFailure,
  reportTaskResult,
  setDeviceTime,
  type TaskName,
} from './session-slice';
import { updateSettings } from './settings-slice';
import { createAppStore, type AppStore, type RootState } from './store';
import { TASK_TRIGGERS } from './task-triggers';

/** The store and its side effects. The screens and the headless tasks of a process share one. */
export interface AppRuntime {
  services: Services;
  calendar: Calendar;
  store: AppStore;
  /** Reads the stored state unless it is already loaded. A failure sets `loadStatus`. */
  loadState(): Promise<void>;
  /** Copies the device's date and zone into the store. */
  updateDeviceTime(): void;
  /** Brings storage, alerts and widget up to date. Resolves with whether all of them succeeded. */
  refreshAll(): Promise<boolean>;
  /** Shows the system prompt if it can still be shown, then schedules the alerts. */
  requestAlertPermission(): Promise<PermissionStatus | null>;
  buildSnapshot(): WidgetSnapshot;
}

export function createRuntime(services: Services): AppRuntime {
  const { alertScheduler, appHost, clock, widgetPublisher } = services;
  const calendar = services.loadCalendar();
  const listeners = createListenerMiddleware<RootState>();
  const store = createAppStore(listeners.middleware);
  let persistence: Persistence | undefined;

  const loadState = serializeTask(async () => {
    if (persistence) return;
    try {
      persistence = await openPersistence(services, store.getState().settings);
      store.dispatch(hydrateState(persistence.loadedState));
    } catch (error) {
      console.warn('Loading the stored state failed', error);
      store.dispatch(reportLoadFailure());
    }
  });

  /** No task runs before the state has loaded: it would act on an empty list of reminders. */
  function defineTask(name: TaskName, runTask: (persistence: Persistence) => Promise<void>) {
    return serializeTask(async () => {
      if (!persistence) return;
      try {
        await runTask(persistence);
        store.dispatch(reportTaskResult({ name, hasFailed: false }));
      } catch (error) {
        console.warn(`Task "${name}" failed`, error);
        store.dispatch(reportTaskResult({ name, hasFailed: true }));
      }
    });
  }

  function buildSnapshot(): WidgetSnapshot {
    const { session, settings } = store.getState();
    return buildWidgetSnapshot(calendar, session.deviceTime, settings);
  }

  const tasks: Record<TaskName, () => Promise<void>> = {
    save: defineTask('save', ({ writeState }) => writeState(store.getState())),
    alerts: defineTask('alerts', createAlertsTask(store, calendar, services)),
    widget: defineTask('widget', () => widgetPublisher.publishSnapshot(buildSnapshot())),
  };

  function updateDeviceTime(): void {
    const timeZone = clock.getTimeZone();
    store.dispatch(setDeviceTime({ today: getCivilDate(clock.getNow(), timeZone), timeZone }));
  }

  async function refreshAll(): Promise<boolean> {
    await loadState();
    updateDeviceTime();
    await Promise.all([tasks.alerts(), tasks.widget()]);
    await tasks.save();

    const { loadStatus, hasTaskFailed } = store.getState().session;
    return loadStatus === 'loaded' && !TASK_NAMES.some((name) => hasTaskFailed[name]);
  }

  async function requestAlertPermission(): Promise<PermissionStatus | null> {
    // The task reads the resulting status, so a failed prompt shows as "alerts off".
    await alertScheduler
      .requestPermission()
      .catch((error: unknown) => console.warn('Requesting the alert permission failed', error));
    await tasks.alerts();
    return store.getState().session.alertPermission;
  }

  store.dispatch(updateSettings({ labelLanguage: appHost.getLanguage() }));
  updateDeviceTime();
  for (const name of TASK_NAMES) {
    listeners.startListening({
      // Hydration starts no task, so that the first screen renders before `refreshAll` runs them.
      predicate: (action, state, previousState) =>
        !hydrateState.match(action) && TASK_TRIGGERS[name](action, state, previousState),
      effect: tasks[name],
    });
  }

  return {
    services,
    calendar,
    store,
    loadState,
    updateDeviceTime,
    refreshAll,
    requestAlertPermission,
    buildSnapshot,
  };
}

const runtimes = new WeakMap<Services, AppRuntime>();

export function getRuntime(services: Services): AppRuntime {
  return getOrCompute(runtimes, services, () => createRuntime(services));
}
