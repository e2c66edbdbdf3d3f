import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { PAPER_VARIANTS } from '@/lib/theme/paper-theme';
import { useTheme } from '@/lib/theme/theme-context';
import { FONT_FAMILIES, FONT_SIZES, type ColorName } from '@/lib/theme/tokens';
import { getFontMetrics } from '@/lib/theme/typography';

export interface TextProps extends Omit<NativeTextProps, 'className'> {
  children: ReactNode;
  variant?: keyof typeof FONT_SIZES;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Caps the scaled size, for text whose container cannot grow. */
  maxFontSize?: number;
}

export function Text({
  variant = 'body',
  weight = 'regular',
  color = 'onSurface',
  align,
  maxFontSize = Infinity,
  style,
  ...props
}: TextProps) {
  const { colors, textScale } = useTheme();
  const isCapped = FONT_SIZES[variant] * textScale > maxFontSize;

  return (
    <PaperText
      variant={PAPER_VARIANTS[variant]}
      // The theme's type scale already includes the phone's font scale.
      allowFontScaling={false}
      style={[
        {
          color: colors[color],
          fontFamily: FONT_FAMILIES[weight],
          textAlign: align,
          flexShrink: 1,
        },
        isCapped && getFontMetrics(maxFontSize),
        style,
      ]}
      {...props}
    />
  );
}
