import { hex as getContrastRatio } from 'wcag-contrast';

import { HERO_COLORS, MONTH_PALETTES, PALETTES, WIDGET_GRADIENTS } from './tokens';
import { getTextScale } from './typography';

const TONES = ['primary', 'festival', 'holiday', 'error'];
const SURFACES = [
  'background',
  'surface',
  'surfaceVariant',
  ...TONES.map((tone) => `${tone}Container`),
];

function listLowContrastPairs(foregrounds, backgrounds) {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter((pair) => getContrastRatio(...pair) < 4.5);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  const getColors = (names) => names.map((name) => palette[name]);

  it.each([
    [['onSurface', 'onSurfaceVariant', ...TONES], SURFACES],
    [['onPrimary'], TONES],
    [['placeholder'], ['surface']],
  ])('has a contrast of at least 4.5 for %j on %j', (foregrounds, backgrounds) => {
    expect(listLowContrastPairs(getColors(foregrounds), getColors(backgrounds))).toEqual([]);
  });
});

it('has a contrast of at least 4.5 on every hero and widget background', () => {
  const { text, mutedText, gold } = HERO_COLORS;
  const backgrounds = [
    ...MONTH_PALETTES.flatMap(({ sky, ground }) => [...sky, ground]),
    ...Object.values(WIDGET_GRADIENTS).flat(),
  ];

  expect(listLowContrastPairs([text, mutedText, gold], backgrounds)).toEqual([]);
});

it('caps the product of both font scales at 200%', () => {
  expect(getTextScale(1.6, 1.5)).toBe(2);
});
