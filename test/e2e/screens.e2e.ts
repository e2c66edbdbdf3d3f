import assert from 'node:assert/strict';
import { availableParallelism } from 'node:os';
import { after, before, describe, it } from 'node:test';

import { startPreview } from '@/dev/browser/preview-server';
import { getLocale } from '@/lib/i18n/locale';

import { createDriver } from './driver';
import { SCENARIOS } from './scenarios';

// Each language meets both themes and all three widths; each text size appears at least once.
const CONFIGURATIONS = [
  { language: 'en', theme: 'light', fontScale: 1, width: 390, height: 844 },
  { language: 'en', theme: 'dark', fontScale: 1.6, width: 320, height: 640 },
  { language: 'en', theme: 'dark', fontScale: 0.8, width: 900, height: 700 },
  { language: 'ml', theme: 'dark', fontScale: 1.5, width: 390, height: 844 },
  { language: 'ml', theme: 'light', fontScale: 1.6, width: 320, height: 640 },
  { language: 'ml', theme: 'light', fontScale: 1, width: 900, height: 1100 },
];

let preview;
before(async () => (preview = await startPreview()));
after(() => preview.close());

/** Returns an array that collects console errors and requests to any other origin. */
async function watchPage(page) {
  const faults = [];
  page.on('pageerror', (error) => faults.push(`Uncaught error: ${error.message}`));
  page.on('console', (message) => {
    const isUnexpected = message.type() === 'error' && !message.text().includes('Injected failure');
    if (isUnexpected) faults.push(`Console error: ${message.text()}`);
  });
  await page.route(
    ({ origin }) => origin !== preview.origin,
    (route) => {
      faults.push(`Request to ${route.request().url()}`);
      return route.abort();
    },
  );
  return faults;
}

/** Audits again after a delay, because a list or a sheet can still be settling. */
async function findPersistentFaults(page, language) {
  const auditPage = () => page.evaluate((code) => findLayoutFaults(code), language);
  if ((await auditPage()).length === 0) return [];
  await page.waitForTimeout(1500);
  return auditPage();
}

async function auditScenario(
  { path, options, run },
  { width, height, ...settings },
  screenshotPath,
) {
  const page = await preview.browser.newPage({
    viewport: { width, height },
    colorScheme: settings.theme,
    reducedMotion: 'reduce',
  });
  try {
    const faults = await watchPage(page);
    await page.addInitScript({ path: require.resolve('./layout-audit.js') });
    await page.goto(preview.buildUrl(path, { ...settings, ...options }));
    const driver = createDriver(page, getLocale(settings.language));
    await page.getByRole('heading').first().waitFor();
    await run(driver);
    await driver.waitUntilIdle();
    await page.screenshot({ path: screenshotPath, animations: 'disabled' });
    const layoutFaults = await findPersistentFaults(page, settings.language);
    return [...faults, ...layoutFaults];
  } finally {
    await page.close();
  }
}

it('the audit reports each kind of fault on a broken page', async () => {
  const html = `<div style="width:40px;overflow:hidden">Overflowing</div>
    <div>Upper</div><div style="margin-top:-1em">Lower</div>
    <button aria-label="Hidden" style="position:fixed;bottom:0;width:20px;height:20px"></button>
    <div style="position:fixed;bottom:0;width:100%;height:60px"></div>`;
  const run = ({ page }) =>
    page.evaluate((content) => void (document.body.innerHTML = content), html);

  const faults = await auditScenario({ path: '/', options: {}, run }, CONFIGURATIONS[0]);

  assert.deepEqual(faults, [
    '"Overflowing" is clipped or overflows its container',
    '"Upper" overlaps "Lower"',
    'Control "Hidden" is only 20 x 20',
    'Control "Hidden" cannot be scrolled clear',
  ]);
});

describe('acceptance check 8: no layout clips', { concurrency: availableParallelism() }, () => {
  for (const configuration of CONFIGURATIONS) {
    const { language, theme, fontScale, width } = configuration;
    for (const scenario of SCENARIOS) {
      const name = `${language}-${theme}-${fontScale * 100}-${width}/${scenario.name}`;
      it(name, { timeout: 120_000 }, async () => {
        assert.deepEqual(
          await auditScenario(scenario, configuration, `test-results/${name}.png`),
          [],
        );
      });
    }
  }
});
