import Svg, { Circle, Path } from 'react-native-svg';

import { AMAVASI, INTERVAL_COUNTS, POURNAMI } from '@/lib/calendar/numbering';
import { MOON_COLORS } from '@/lib/theme/tokens';

const RADIUS = 10;

/** The lit part: the limb on one side, closed by the terminator, which is half an ellipse. */
function buildLitPath(thidhiIndex: number): string {
  const cosine = Math.cos((2 * Math.PI * thidhiIndex) / INTERVAL_COUNTS.thidhi);
  const isWaxing = thidhiIndex <= POURNAMI;
  const isCrescent = cosine > 0;
  const limb = `A${RADIUS} ${RADIUS} 0 0 ${isWaxing ? 1 : 0} 0 ${RADIUS}`;
  const terminatorRadius = Math.abs(cosine * RADIUS).toFixed(2);
  const terminator = `A${terminatorRadius} ${RADIUS} 0 0 ${isWaxing === isCrescent ? 0 : 1} 0 -${RADIUS}`;
  return `M0 -${RADIUS}${limb}${terminator}Z`;
}

export function Moon({ thidhiIndex, size }: { thidhiIndex: number; size: number }) {
  return (
    <Svg width={size} height={size} viewBox="-11 -11 22 22">
      <Circle r={RADIUS} fill={MOON_COLORS.dark} stroke={MOON_COLORS.rim} strokeWidth={1.6} />
      {thidhiIndex !== AMAVASI && <Path d={buildLitPath(thidhiIndex)} fill={MOON_COLORS.lit} />}
    </Svg>
  );
}
