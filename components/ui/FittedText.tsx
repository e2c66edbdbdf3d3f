import { getWrappingFontSize } from '@/lib/theme/typography';

import { useContentWidth } from './layout';
import { Text, type TextProps } from './Text';

interface FittedTextProps extends TextProps {
  children: string;
  /** The part of the page's content width that the rest of the row takes. */
  reservedWidth: number;
}

/** Text that stops growing before its longest word would have to split across lines. */
export function FittedText({ reservedWidth, ...props }: FittedTextProps) {
  const maxFontSize = getWrappingFontSize(props.children, useContentWidth() - reservedWidth);
  return <Text maxFontSize={maxFontSize} {...props} />;
}
