// Runs every Jest project, then repeats the pure modules under three more process time zones.
// With arguments, it passes them to one Jest run.
import { spawnSync } from 'node:child_process';

const EXTRA_TIME_ZONES = ['Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Kiritimati'];

function runJest(timeZone, jestArguments) {
  console.log(`\nTZ=${timeZone} jest ${jestArguments.join(' ')}`);
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...jestArguments],
    {
      env: { ...process.env, TZ: timeZone },
      stdio: 'inherit',
    },
  );
  if (status !== 0) process.exit(status ?? 1);
}

const userArguments = process.argv.slice(2);
runJest('UTC', userArguments);
if (userArguments.length === 0) {
  for (const timeZone of EXTRA_TIME_ZONES) runJest(timeZone, ['--selectProjects', 'core']);
}
