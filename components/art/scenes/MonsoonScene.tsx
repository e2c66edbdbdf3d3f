import { Path, Rect } from 'react-native-svg';

import { buildLine, repeatPath } from '../paths';
import { ART_COLORS, Glow, Palm, Reflection, Stroke } from '../scene-parts';

const TIMBER = '#3a2119';

export function MonsoonScene() {
  const rain = repeatPath(46, (index) => {
    const x = 20 + ((index * 47) % 130);
    const y = 42 + ((index * 29) % 96);
    return buildLine([x, y], [x - 2.5, y + 8]);
  });
  const tiles = repeatPath(11, (index) => buildLine([62 + index * 4, 90], [34 + index * 9.6, 113]));

  return (
    <>
      <Palm baseX={138} crown={[130, 66]} scale={0.8} color="#111b26" />
      <Path
        d="M72 30a11 11 0 0 1 14 -13a17 17 0 0 1 31 -1a13 13 0 0 1 21 8a7 7 0 0 1 0 13H78Z"
        fill="#4b6278"
      />
      <Path
        d="M36 45a8 8 0 0 1 2 -16a15 15 0 0 1 27 -5a12 12 0 0 1 20 7a7 7 0 0 1 2 14Z"
        fill="#7c94a8"
      />
      <Rect x={42} y={110} width={80} height={28} fill="#d9c7a3" />
      <Path
        d="M75 118h14v20H75ZM50 119h15v11H50ZM99 119h15v11H99Z"
        fill="#ffc44d"
        stroke={TIMBER}
        strokeWidth={1.6}
      />
      <Stroke
        d="M55 119v11m5 -11v11M104 119v11m5 -11v11M38 114v23M126 114v23"
        color={TIMBER}
        width={1.3}
      />
      <Rect x={33} y={136} width={98} height={5} rx={1} fill={TIMBER} />
      <Path d="M60 89h44q14 17 35 24v2H25v-2q21 -7 35 -24Z" fill="#b5532f" />
      <Stroke d={tiles} color="#84381f" width={0.9} />
      <Path d="M82 66q8 15 21 24H61q13 -9 21 -24Z" fill={TIMBER} />
      <Stroke d="M82 76v12m-5 -7v7m10 -7v7" color={ART_COLORS.darkBrass} />
      <Stroke d="M58 91q15 -9 24 -26q9 17 24 26" color="#d9703f" width={3} />
      <Glow center={[82, 128]} radius={42} />
      <Reflection x={82} />
      <Stroke d={rain} color="#cfe3f2" width={0.9} opacity={0.55} />
    </>
  );
}
