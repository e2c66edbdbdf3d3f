import { Path } from 'react-native-svg';

import { buildDot, buildSparkle, getCurvePoint, repeatPath, type Point } from '../paths';
import { ART_COLORS, Flame, Glow, Stroke } from '../scene-parts';

// prettier-ignore
const GARLAND: [Point, Point, Point] = [[47, 100], [80, 118], [113, 100]];

export function PongalaScene() {
  const beads = repeatPath(11, (index) => buildDot(getCurvePoint(GARLAND, index / 10), 1.7));
  return (
    <>
      <Glow center={[80, 108]} radius={76} />
      <Stroke
        d="M64 46c-8 -9 7 -13 0 -23M80 40c-9 -11 8 -17 0 -29M96 46c-8 -9 7 -13 0 -23"
        color={ART_COLORS.light}
        width={2.6}
        opacity={0.4}
      />
      <Path
        d="M60 76h40c1 7 17 11 17 29c0 17 -17 28 -37 28s-37 -11 -37 -28c0 -18 16 -22 17 -29Z"
        fill="#cf6a34"
      />
      <Path
        d="M100 76c1 7 17 11 17 29c0 17 -17 28 -37 28c-14 0 -26 -5 -32 -14c30 14 72 -4 52 -43Z"
        fill="#a34a24"
      />
      <Stroke d="M47 93q33 18 66 0M44 106q36 20 72 0" color={ART_COLORS.light} width={1.4} />
      <Path d={beads} fill={ART_COLORS.yellow} />
      <Stroke d="M55 73h50" color="#e38448" width={7} />
      <Path
        d="M56 71a8 8 0 0 1 6 -12a11 11 0 0 1 17 -6a11 11 0 0 1 18 5a8 8 0 0 1 7 13c-2 2 -5 1 -5 5v5a3 3 0 0 1 -6 0v-3a4 4 0 0 0 -8 -1a4 4 0 0 1 -7 0a3 3 0 0 0 -6 1v10a3.5 3.5 0 0 1 -7 0v-11c0 -5 -6 -3 -9 -6Z"
        fill={ART_COLORS.light}
      />
      <Flame base={[69, 156]} scale={1.4} />
      <Flame base={[91, 156]} scale={1.4} />
      <Flame base={[80, 157]} scale={2} />
      <Path
        d="M40 127h20v15H40ZM37 143h23v15H37ZM100 127h20v15h-20ZM100 143h23v15h-23Z"
        fill="#b5452b"
      />
      <Stroke d="M62 164l22 -8M98 164l-22 -8" color="#7a4a2a" width={4} />
      <Path
        d={buildSparkle([28, 104], 4) + buildSparkle([131, 84], 4.5) + buildSparkle([135, 116], 3)}
        fill={ART_COLORS.sun}
      />
    </>
  );
}
