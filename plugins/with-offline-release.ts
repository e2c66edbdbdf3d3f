import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { join } from 'node:path';

import { withAndroidSourceFile } from './with-android-source-file';

const { Manifest, Permissions } = AndroidConfig;
const INTERNET = 'android.permission.INTERNET';

// A build type's manifest outranks the libraries' manifests, several of which request INTERNET.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="${INTERNET}" tools:node="remove"/>
</manifest>
`;

const withReleaseManifest: ConfigPlugin = (config) =>
  withAndroidSourceFile(config, { path: 'release/AndroidManifest.xml', content: RELEASE_MANIFEST });

const withoutInternet: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    Permissions.removePermissions(mod.modResults, [INTERNET]);
    return mod;
  });

/** Development builds load their JavaScript from Metro. */
const withDebugInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const buildType of ['debug', 'debugOptimized']) {
        const path = join(
          mod.modRequest.platformProjectRoot,
          'app/src',
          buildType,
          'AndroidManifest.xml',
        );
        const manifest = await Manifest.readAndroidManifestAsync(path);
        Permissions.ensurePermission(manifest, INTERNET);
        await Manifest.writeAndroidManifestAsync(path, manifest);
      }
      return mod;
    },
  ]);

/** expo-notifications and expo-widgets both add it, although local alerts do not need it. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Apply this before the libraries' plugins: the mod that is added first runs last. */
export const withOfflineRelease: ConfigPlugin = (config) =>
  withoutPushEntitlement(withReleaseManifest(withDebugInternet(withoutInternet(config))));
