import { requestWidgetUpdate, type WidgetTaskHandler } from 'react-native-android-widget';

import type { KeyValueStorage, WidgetPublisher } from '@/lib/services/services';
import type { AppRuntime } from '@/lib/state/runtime';
import { getWidgetContent } from '@/lib/widget/content';
import { WIDGET_NAME } from '@/lib/widget/identity';
import type { WidgetSnapshot } from '@/lib/widget/snapshot';
import { readSnapshot, writeSnapshot } from '@/lib/widget/stored-snapshot';

import { renderAndroidWidget } from './AndroidWidget';

export function createAndroidWidgetPublisher(storage: KeyValueStorage): WidgetPublisher {
  return {
    async publishSnapshot(snapshot) {
      const content = getWidgetContent(snapshot);
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (size) => renderAndroidWidget(content, size),
      });
      await writeSnapshot(storage, snapshot);
    },
  };
}

/**
 * Returns the stored snapshot if it was built today in the current zone. Rebuilding it also
 * synchronises the alerts, so they stay current on a phone where the app is not opened.
 */
async function loadCurrentSnapshot(runtime: AppRuntime): Promise<WidgetSnapshot> {
  const snapshot = await readSnapshot(runtime.services.storage);
  runtime.updateDeviceTime();
  const { today, timeZone } = runtime.store.getState().session.deviceTime;
  if (snapshot?.deviceTime.today === today && snapshot.deviceTime.timeZone === timeZone) {
    return snapshot;
  }
  await runtime.refreshAll();
  return runtime.buildSnapshot();
}

export function createAndroidWidgetTask(runtime: AppRuntime): WidgetTaskHandler {
  return async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    const snapshot = await loadCurrentSnapshot(runtime);
    const content = getWidgetContent(snapshot);
    renderWidget(renderAndroidWidget(content, widgetInfo));
  };
}
