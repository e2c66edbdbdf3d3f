import type { Tone } from '@/lib/theme/tokens';

// Tailwind generates only the class names that appear whole in the source.
export const SOLID_BACKGROUNDS: Record<Tone, string> = {
  primary: 'bg-primary',
  festival: 'bg-festival',
  holiday: 'bg-holiday',
  error: 'bg-error',
};

export const TINTED_BACKGROUNDS: Record<Tone, string> = {
  primary: 'bg-primaryContainer',
  festival: 'bg-festivalContainer',
  holiday: 'bg-holidayContainer',
  error: 'bg-errorContainer',
};
