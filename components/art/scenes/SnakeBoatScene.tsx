import { Circle, Path } from 'react-native-svg';

import { buildDot, buildLeaf, buildLine, repeatPath } from '../paths';
import { ART_COLORS, Glow, Stroke } from '../scene-parts';

const HULL = '#140d0c';
const SKIN = '#c98a55';

function repeatForRowers(buildPath: (x: number) => string): string {
  return repeatPath(7, (index) => buildPath(30 + index * 10.5));
}

export function SnakeBoatScene() {
  return (
    <>
      <Glow center={[96, 70]} radius={68} />
      <Circle cx={108} cy={66} r={33} fill={ART_COLORS.light} opacity={0.92} />
      <Stroke
        d="M30 46q4 -4 7 1q3 -5 7 -1M48 32q3 -3 5 1q2 -4 5 -1"
        color={ART_COLORS.light}
        width={1.1}
      />
      <Stroke d="M66 134V84" color={ART_COLORS.brass} width={1.2} />
      <Path d="M48 99q18 -24 36 0Z" fill={ART_COLORS.red} />
      <Stroke
        d={`M48 99h36${repeatPath(10, (index) => `M${48 + index * 4} 99v4`)}`}
        color={ART_COLORS.sun}
        width={1.3}
      />
      <Stroke d={repeatForRowers((x) => `M${x + 2} 136l-3 -10`)} color={SKIN} width={4.6} />
      <Path d={repeatForRowers((x) => buildDot([x - 2.5, 120.5], 2.7))} fill={SKIN} />
      <Stroke
        d={repeatForRowers((x) => `M${x - 5} 119l4.6 -1`)}
        color={ART_COLORS.light}
        width={2}
      />
      <Path
        d="M4 124c26 10 62 12 88 9c22 -3 30 -24 30 -58c0 -16 3 -29 13 -30c8 0 9 10 3 12c-3 2 -2 12 -2 22c0 46 -14 69 -48 70c-34 1 -62 -5 -84 -25Z"
        fill={HULL}
      />
      <Stroke
        d="M8 126c26 11 58 13 85 10c24 -3 32 -26 32 -61c0 -14 2 -25 10 -27"
        color={ART_COLORS.brass}
        width={1.3}
      />
      <Path
        d={repeatPath(4, (index) => buildDot([130.5 - index ** 2 * 0.25, 68 + index * 11], 2.2))}
        fill={ART_COLORS.sun}
      />
      <Path d="M134 46V26l13 5l-12 5v10Z" fill={ART_COLORS.orange} />
      <Stroke
        d={repeatForRowers((x) => buildLine([x - 6, 126], [x + 3, 148]))}
        color={ART_COLORS.sun}
      />
      <Path
        d={repeatForRowers((x) => buildLeaf([x + 2, 145], 10, 3.6, 158))}
        fill={ART_COLORS.sun}
      />
      <Stroke
        d={`M20 154${'q6 -4 12 0t12 0'.repeat(5)}M48 163${'q6 -3 12 0t12 0'.repeat(3)}`}
        color="#8fc8e6"
        width={1.4}
        opacity={0.7}
      />
    </>
  );
}
