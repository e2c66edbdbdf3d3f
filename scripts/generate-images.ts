// Renders the app icons, the splash, the widget preview and the store graphics from SVG.
import { readFileSync } from 'node:fs';

import { loadBundledCalendar } from '@/lib/calendar/bundled-calendar';
import { getLocale } from '@/lib/i18n/locale';
import { REFERENCE_PLACE } from '@/lib/places/place';
import { HERO_COLORS, PALETTES, WIDGET_GRADIENTS } from '@/lib/theme/tokens';
import { WIDGET_DETAIL_FIELDS, getWidgetContent } from '@/lib/widget/content';
import { buildWidgetSnapshot } from '@/lib/widget/snapshot';
import { WIDGET_FONT_PATHS } from '@/plugins/widget-plugins';

import { launchChromium } from './chromium';

const MARK = readFileSync('assets/images/mark.svg', 'utf8');
const { gold, kasavu, mutedText, text: white } = HERO_COLORS;

function drawMark(centerX: number, centerY: number, size: number, color: string): string {
  const origin = `${centerX - size / 2} ${centerY - size / 2}`;
  return `<g color="${color}" transform="translate(${origin}) scale(${size / 100})">${MARK}</g>`;
}

function drawBackground(cornerRadius = 0): string {
  const [top, bottom] = WIDGET_GRADIENTS.light;
  return `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#sky)"/>`;
}

function drawText(
  text: string,
  x: number,
  y: number,
  size: number,
  color: string,
  anchor = 'start',
) {
  const weight = color === white ? 700 : 500;
  return `<text x="${x}" y="${y}" font-size="${size}" font-weight="${weight}" fill="${color}" text-anchor="${anchor}">${text}</text>`;
}

function drawWidgetPreview(): string {
  const deviceTime = { today: '2027-04-15', timeZone: REFERENCE_PLACE.timeZone };
  const settings = { place: REFERENCE_PLACE, labelLanguage: 'ml' } as const;
  const snapshot = buildWidgetSnapshot(loadBundledCalendar(), deviceTime, settings);
  const { day, labels } = getWidgetContent(snapshot);
  if (!day) throw new RangeError(`The preview date ${deviceTime.today} is outside the calendar`);

  const rows = WIDGET_DETAIL_FIELDS.flatMap((field, row) => [
    drawText(labels[field], 340, 62 + row * 44, 24, mutedText),
    drawText(day[field], 612, 62 + row * 44, 24, white, 'end'),
  ]);
  return [
    drawBackground(32),
    drawText(day.gregorianDate, 28, 84, 23, gold),
    drawText(day.malayalamDate, 28, 160, 60, white),
    drawText(day.event, 28, 212, 26, gold),
    ...rows,
  ].join('');
}

function drawFeatureGraphic(): string {
  return [
    drawBackground(),
    drawMark(220, 250, 260, kasavu),
    drawText(getLocale('ml').t('common.appName'), 410, 260, 108, white),
    drawText(getLocale('en').t('about.tagline').replace('&', '&amp;'), 416, 330, 33, gold),
  ].join('');
}

// Android masks an adaptive icon to the central 61% of its canvas.
const IMAGES: [path: string, width: number, height: number, content: string][] = [
  ['assets/images/icon.png', 1024, 1024, drawBackground() + drawMark(512, 512, 700, kasavu)],
  ['assets/images/adaptive-icon.png', 1024, 1024, drawMark(512, 512, 500, kasavu)],
  ['assets/images/monochrome-icon.png', 1024, 1024, drawMark(512, 512, 500, white)],
  ['assets/images/notification-icon.png', 96, 96, drawMark(48, 48, 92, white)],
  ['assets/images/splash-light.png', 1024, 1024, drawMark(512, 512, 900, PALETTES.light.primary)],
  ['assets/images/splash-dark.png', 1024, 1024, drawMark(512, 512, 900, PALETTES.dark.primary)],
  ['assets/images/widget-preview.png', 640, 280, drawWidgetPreview()],
  ['store/graphics/icon.png', 512, 512, drawBackground() + drawMark(256, 256, 350, kasavu)],
  ['store/graphics/feature.png', 1024, 500, drawFeatureGraphic()],
];

function buildStyleSheet(): string {
  const fontFaces = WIDGET_FONT_PATHS.map((path) => {
    const source = `url(data:font/ttf;base64,${readFileSync(path, 'base64')})`;
    return `@font-face { font-family: Noto; font-weight: ${path.includes('Bold') ? 700 : 500}; src: ${source} }`;
  });
  return `<style>${fontFaces.join('')} body { margin: 0; font-family: Noto }</style>`;
}

// Chromium renders the images because it shapes Malayalam text correctly.
async function generateImages(): Promise<void> {
  const browser = await launchChromium();
  for (const [path, width, height, content] of IMAGES) {
    const page = await browser.newPage({ viewport: { width, height } });
    await page.setContent(
      `${buildStyleSheet()}<svg width="${width}" height="${height}">${content}</svg>`,
    );
    await page.screenshot({ path, omitBackground: true });
    console.log(`Wrote ${path}`);
  }
  await browser.close();
}

void generateImages();
