// Takes the store screenshots and the pictures in the docs from the browser preview.
import { LANGUAGES } from '@/lib/i18n/language';
import { PALETTES } from '@/lib/theme/tokens';

import type { PreviewOptions } from '../preview-options';
import { startPreview, type Preview } from './preview-server';

interface Shot {
  path: string;
  options: PreviewOptions;
}

const STORE_SHOTS: Record<string, Shot> = {
  '1-today': { path: '/', options: { now: '2027-09-12T05:30:00Z' } },
  '2-month': { path: '/month', options: { reminders: 4, theme: 'dark' } },
  '3-reminders': { path: '/reminders', options: { reminders: 4 } },
  '4-editor': {
    path: '/reminder/00000000-0000-4000-8000-000000000001',
    options: { reminders: 4, theme: 'dark' },
  },
  '5-search': { path: '/search', options: { now: '2027-09-11T05:30:00Z' } },
};

/** One festival in each Malayalam month, from Chingam. */
// prettier-ignore
const ART_DATES = [
  '2026-08-26', '2026-10-02', '2026-11-08', '2026-11-24', '2026-12-24', '2027-01-22',
  '2027-02-21', '2027-03-20', '2027-04-15', '2027-05-17', '2027-07-03', '2027-08-02',
];

/** 1080 × 2160 pixels: Google Play accepts no taller aspect ratio. */
const STORE_SCREEN = { viewport: { width: 400, height: 800 }, deviceScaleFactor: 2.7 };

async function takeScreenshot(
  preview: Preview,
  { path, options }: Shot,
  selector: string,
  outputPath?: string,
) {
  const page = await preview.browser.newPage(STORE_SCREEN);
  await page.goto(preview.buildUrl(path, { town: 'Kochi', ...options }), {
    waitUntil: 'networkidle',
  });
  const image = await page.locator(selector).last().screenshot({ path: outputPath });
  await page.close();
  return image;
}

async function writeContactSheet(
  preview: Preview,
  images: Buffer[],
  columnCount: number,
  path: string,
) {
  const page = await preview.browser.newPage({ viewport: { width: 1400, height: 100 } });
  const cells = images.map(
    (image) =>
      `<img style="width:100%;border-radius:20px" src="data:image/png;base64,${image.toString('base64')}">`,
  );
  const style = `display:grid;grid-template-columns:repeat(${columnCount},1fr);gap:16px;margin:16px;background:${PALETTES.light.outline}`;
  await page.setContent(`<!doctype html><body style="${style}">${cells.join('')}</body>`);
  await page.screenshot({ path, fullPage: true });
}

async function generateScreenshots(preview: Preview): Promise<void> {
  const overviewImages: Buffer[] = [];
  for (const [name, { path, options }] of Object.entries(STORE_SHOTS)) {
    for (const language of LANGUAGES) {
      const outputPath = `store/screenshots/browser-preview/${language}-${name}.png`;
      const image = await takeScreenshot(
        preview,
        { path, options: { ...options, language } },
        'body',
        outputPath,
      );
      if ((language === 'ml') === (options.theme === 'dark')) overviewImages.push(image);
    }
  }
  await writeContactSheet(preview, overviewImages.slice(0, 4), 4, 'docs/images/screens.png');

  const heroImages: Buffer[] = [];
  for (const date of ART_DATES) {
    heroImages.push(
      await takeScreenshot(preview, { path: `/day/${date}`, options: {} }, '[data-testid=hero]'),
    );
  }
  await writeContactSheet(preview, heroImages, 3, 'docs/images/months.png');
}

void startPreview().then((preview) => generateScreenshots(preview).finally(preview.close));
