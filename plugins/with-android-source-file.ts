import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** Writes `content` to `path`, which is relative to android/app/src. */
export const withAndroidSourceFile: ConfigPlugin<{ path: string; content: string }> = (
  config,
  { path, content },
) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const outputPath = join(mod.modRequest.platformProjectRoot, 'app/src', path);
      mkdirSync(dirname(outputPath), { recursive: true });
      writeFileSync(outputPath, content);
      return mod;
    },
  ]);
