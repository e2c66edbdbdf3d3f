import { TOUCH_TARGET } from '@/lib/theme/tokens';

import { FittedText } from './FittedText';
import { useHasRoomForIcons } from './layout';

/** The title beside a back or close button. It never scrolls away, so it yields to large text. */
export function BarTitle({ title }: { title: string }) {
  const variant = useHasRoomForIcons() ? 'title' : 'body';
  return (
    <FittedText role="heading" variant={variant} weight="bold" reservedWidth={TOUCH_TARGET}>
      {title}
    </FittedText>
  );
}
