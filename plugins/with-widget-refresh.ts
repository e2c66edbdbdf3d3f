import {
  AndroidConfig,
  withAndroidManifest,
  withMainApplication,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { WIDGET_NAME } from '../lib/widget/identity';
import { withAndroidSourceFile } from './with-android-source-file';

const RECEIVER = 'WidgetRefreshReceiver';
const ACTIONS = ['TIME_SET', 'TIMEZONE_CHANGED', 'BOOT_COMPLETED', 'MY_PACKAGE_REPLACED'];

const withReceiverDeclaration: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const action = ACTIONS.map((name) => ({
      $: { 'android:name': `android.intent.action.${name}` },
    }));
    application.receiver = [
      ...(application.receiver ?? []).filter(({ $ }) => $['android:name'] !== `.${RECEIVER}`),
      {
        $: { 'android:name': `.${RECEIVER}`, 'android:exported': 'false' },
        'intent-filter': [{ action }],
      },
    ];
    return mod;
  });

/** Sets the first alarm whenever the process starts, which includes the widget being placed. */
const withFirstAlarm: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    const anchor = 'super.onCreate()';
    const call = `${RECEIVER}.scheduleNextMidnight(this)`;
    const { contents } = mod.modResults;
    if (!contents.includes(anchor)) throw new Error(`MainApplication does not contain "${anchor}"`);
    if (!contents.includes(call)) {
      mod.modResults.contents = contents.replace(anchor, `${anchor}\n    ${call}`);
    }
    return mod;
  });

/** Adds the receiver that the Android widget library lacks. */
export const withWidgetRefresh: ConfigPlugin<string> = (config, packageName) =>
  withAndroidSourceFile(withFirstAlarm(withReceiverDeclaration(config)), {
    path: `main/java/${packageName.replaceAll('.', '/')}/${RECEIVER}.kt`,
    content: readFileSync(join(__dirname, `${RECEIVER}.kt`), 'utf8')
      .replace('__PACKAGE__', packageName)
      .replace('__WIDGET_NAME__', WIDGET_NAME),
  });
