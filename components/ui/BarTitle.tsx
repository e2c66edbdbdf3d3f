import { TOUCH_TARGET } from '@/lib/theme/tokens';

import { FittedText } from './FittedText';
import { useHasRoomForIcons } from './layout';

/** The title beside a back or close button. It is fixed, so large text uses a smaller variant. */
export function BarTitle({ title }: { title: string }) {
  const variant = useHasRoomForIcons() ? 'title' : 'body';
  return (
    <FittedText role="heading" variant={variant} weight="bold" reservedWidth={TOUCH_TARGET}>
      {title}
    </FittedText>
  );
}
