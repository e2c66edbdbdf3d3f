import type { Config } from 'tailwindcss';

import { MAX_CONTENT_WIDTH, PAGE_INSET, PALETTES, RADII, TOUCH_TARGET } from './lib/theme/tokens';

// Each colour is a variable that ThemedRoot sets from the active palette.
const colors = Object.keys(PALETTES.light).map((name) => [name, `var(--color-${name})`]);
const radii = Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]);

export default {
  content: { relative: true, files: ['./components/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(colors) },
    extend: {
      borderRadius: Object.fromEntries(radii),
      maxWidth: { content: `${MAX_CONTENT_WIDTH}px` },
      spacing: { page: `${PAGE_INSET}px`, touch: `${TOUCH_TARGET}px` },
    },
  },
} satisfies Config;
