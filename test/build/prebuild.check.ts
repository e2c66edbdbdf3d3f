// Generates both native projects in a temporary directory and inspects them. Nothing is compiled.
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, describe, it } from 'node:test';

import { runExpo } from '@/dev/run-expo';

const PROJECT_PATHS = [
  'app.config.ts',
  'assets/images',
  'lib',
  'package.json',
  'plugins',
  'tsconfig.json',
];
const ANDROID_MAIN = 'android/app/src/main';
const ANDROID_SOURCES = `${ANDROID_MAIN}/java/app/naalvazhi/calendar`;

const projectDirectory = mkdtempSync(join(tmpdir(), 'naalvazhi-prebuild-'));
const readText = (path) => readFileSync(join(projectDirectory, path), 'utf8');
const readPlist = (path) => ({ ...plist.parse(readText(`ios/${path}`)) });
const getShortName = ({ $ }) => $['android:name'].split('.').at(-1);

before(() => {
  for (const path of PROJECT_PATHS) cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], projectDirectory);
});
after(() => rmSync(projectDirectory, { recursive: true }));

async function readManifest(sourceSet) {
  const path = join(projectDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml');
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
}

async function listPermissions(sourceSet, mergeRule) {
  const permissions = (await readManifest(sourceSet))['uses-permission'];
  return permissions
    .filter(({ $ }) => $['tools:node'] === mergeRule)
    .map(getShortName)
    .sort();
}

async function listReceiverActions(name) {
  const [{ receiver }] = (await readManifest('main')).application;
  const [{ action }] = receiver.find((element) => getShortName(element) === name)['intent-filter'];
  return action.map(getShortName);
}

describe('Android', () => {
  it('requests only the permissions that the app needs', async () => {
    assert.deepEqual(await listPermissions('main'), [
      'ACCESS_COARSE_LOCATION',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it('removes the storage, overlay, precise location and push permissions of libraries', async () => {
    assert.deepEqual(await listPermissions('main', 'remove'), [
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BIND_GET_INSTALL_REFERRER_SERVICE',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes INTERNET from a release build', async () => {
    assert.deepEqual(await listPermissions('release', 'remove'), ['INTERNET']);
  });

  it('lets a debug build reach Metro', async () => {
    assert.ok((await listPermissions('debug')).includes('INTERNET'));
  });

  it('has no cloud backup', async () => {
    assert.equal((await readManifest('main')).application[0].$['android:allowBackup'], 'false');
  });

  it('declares the widget', async () => {
    assert.ok((await listReceiverActions('TodayWidget')).includes('APPWIDGET_UPDATE'));
  });

  it('bundles the widget’s font and preview image', () => {
    for (const path of [
      'assets/fonts/NotoSansMalayalam_700Bold.ttf',
      'res/drawable/todaywidget_preview.png',
    ]) {
      assert.ok(existsSync(join(projectDirectory, ANDROID_MAIN, path)), `${path} is missing`);
    }
  });

  it('declares the refresh receiver for time, zone, boot and app-update broadcasts', async () => {
    assert.deepEqual(await listReceiverActions('WidgetRefreshReceiver'), [
      'TIME_SET',
      'TIMEZONE_CHANGED',
      'BOOT_COMPLETED',
      'MY_PACKAGE_REPLACED',
    ]);
  });

  it('writes the receiver with the app’s package and the widget’s name', () => {
    const source = readText(`${ANDROID_SOURCES}/WidgetRefreshReceiver.kt`);

    assert.match(
      source,
      /^package app\.naalvazhi\.calendar\n.*requestWidgetUpdate\(context, "TodayWidget"\)/s,
    );
  });

  it('sets the midnight alarm when the process starts', () => {
    assert.match(readText(`${ANDROID_SOURCES}/MainApplication.kt`), /scheduleNextMidnight\(this\)/);
  });

  it('has the app’s name in Malayalam', () => {
    assert.match(readText(`${ANDROID_MAIN}/res/values-b+ml/strings.xml`), /app_name">"നാൾവഴി"/);
  });
});

describe('iOS', () => {
  for (const target of ['Naalvazhi', 'ExpoWidgetsTarget']) {
    it(`gives ${target} the app group and no push entitlement`, () => {
      assert.deepEqual(readPlist(`${target}/${target}.entitlements`), {
        'com.apple.security.application-groups': ['group.app.naalvazhi.calendar'],
      });
    });
  }

  it('has a widget extension target', () => {
    assert.match(
      readText('ios/Naalvazhi.xcodeproj/project.pbxproj'),
      /product-type\.app-extension/,
    );
  });

  it('offers the small and the medium widget', () => {
    assert.match(
      readText('ios/ExpoWidgetsTarget/TodayWidget.swift'),
      /\[\.systemSmall, \.systemMedium\]/,
    );
  });

  it('asks for location only while the app is in use', () => {
    const keys = Object.keys(readPlist('Naalvazhi/Info.plist'));

    assert.deepEqual(
      keys.filter((key) => /(Location|Motion).*UsageDescription/.test(key)),
      ['NSLocationWhenInUseUsageDescription'],
    );
  });

  it('has the app’s name and purpose string in Malayalam', () => {
    const strings = readText('ios/Naalvazhi/Supporting/ml.lproj/InfoPlist.strings');

    assert.match(strings, /CFBundleDisplayName"? = "നാൾവഴി".*UsageDescription"? = "ഉദയവും/s);
  });

  it('declares in its privacy manifest that it collects nothing', () => {
    const manifest = readPlist('Naalvazhi/PrivacyInfo.xcprivacy');

    assert.deepEqual(
      [manifest.NSPrivacyTracking, manifest.NSPrivacyCollectedDataTypes],
      [false, []],
    );
  });
});
