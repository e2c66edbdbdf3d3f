import type {
  Alert,
  AlertContent,
  AlertScheduler,
  PermissionStatus,
} from '@/lib/alerts/alert-scheduler';
import type { Clock } from '@/lib/services/services';

import { createEmitter } from './emitter';
import { createFaultInjector } from './faults';

/** Keeps alerts in memory, and delivers each one once `clock` has passed its instant. */
export function createFakeAlertScheduler(clock: Clock) {
  const pendingAlerts = new Map<string, Alert>();
  const deliveredAlerts: (AlertContent & Partial<Alert>)[] = [];
  const faults = createFaultInjector<keyof AlertScheduler>();
  const taps = createEmitter<string>();
  const permission = {
    status: 'undetermined' as PermissionStatus,
    /** The user's response to the system prompt. */
    response: 'granted' as PermissionStatus,
  };
  let launchAlertId: string | null = null;

  function deliverDueAlerts() {
    for (const alert of pendingAlerts.values()) {
      if (alert.firesAt > clock.getNow()) continue;
      pendingAlerts.delete(alert.id);
      deliveredAlerts.push(alert);
    }
  }

  function getPendingAlerts(): Alert[] {
    deliverDueAlerts();
    return [...pendingAlerts.values()].sort((a, b) => a.firesAt - b.firesAt);
  }

  const scheduler: AlertScheduler = {
    async scheduleAlert(alert) {
      faults.throwIfFailing('scheduleAlert');
      if (permission.status !== 'granted') return null;
      pendingAlerts.set(alert.id, alert);
      return alert.id;
    },
    async cancelAlert(id) {
      faults.throwIfFailing('cancelAlert');
      pendingAlerts.delete(id);
    },
    cancelAllAlerts: async () => pendingAlerts.clear(),
    async listPendingAlerts() {
      faults.throwIfFailing('listPendingAlerts');
      return getPendingAlerts();
    },
    getPermissionStatus: async () => permission.status,
    async requestPermission() {
      if (permission.status === 'undetermined') permission.status = permission.response;
      return permission.status;
    },
    async presentAlert(content) {
      faults.throwIfFailing('presentAlert');
      deliveredAlerts.push(content);
    },
    subscribeToTaps(listener) {
      if (launchAlertId) listener(launchAlertId);
      launchAlertId = null;
      return taps.subscribe(listener);
    },
  };

  return {
    ...scheduler,
    faults,
    permission,
    getPendingAlerts,
    getDeliveredAlerts() {
      deliverDueAlerts();
      return deliveredAlerts;
    },
    /** With no subscriber, the tap is kept as the one that launches the app. */
    tapAlert(id: string) {
      if (!taps.emit(id)) launchAlertId = id;
    },
  };
}
