// Exports the production bundles of both platforms and inspects them.
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, it } from 'node:test';

import { runExpo } from '@/dev/run-expo';

const MAX_ANDROID_BUNDLE_BYTES = 10_000_000;

const outputDirectory = mkdtempSync(join(tmpdir(), 'naalvazhi-export-'));
const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

before(() => runExpo(['export', '--source-maps', '--output-dir', outputDirectory]));
after(() => rmSync(outputDirectory, { recursive: true }));

function getBundlePath(platform) {
  const { fileMetadata } = readJson(join(outputDirectory, 'metadata.json'));
  return join(outputDirectory, fileMetadata[platform].bundle);
}

for (const platform of ['android', 'ios']) {
  it(`the ${platform} bundle has the app's modules and none from dev/ or tests`, () => {
    const { sources } = readJson(`${getBundlePath(platform)}.map`);
    const projectSources = sources
      .filter((source) => !source.includes('node_modules'))
      .map((source) => source.replace(process.cwd(), ''));

    assert.ok(projectSources.includes('/components/day/TodayScreen.tsx'));
    assert.deepEqual(
      projectSources.filter((source) => /^\/(dev|test)\/|\.test\./.test(source)),
      [],
    );
  });
}

it('the Android bytecode bundle is under 10 MB', (context) => {
  const { size } = statSync(getBundlePath('android'));

  context.diagnostic(`Android bytecode: ${size} bytes`);
  assert.ok(size < MAX_ANDROID_BUNDLE_BYTES);
});
