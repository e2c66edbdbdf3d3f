import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI offline. On failure the error includes its output. */
export function runExpo(cliArguments: string[], workingDirectory = process.cwd()): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}
