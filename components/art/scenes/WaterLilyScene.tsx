import { G, Path } from 'react-native-svg';

import { buildLeaf, buildSparkle, type Point } from '../paths';
import { ART_COLORS, Glow, Stroke } from '../scene-parts';

function buildPetalFan(angles: number[], length: number, width: number): string {
  return angles.map((angle) => buildLeaf([0, 0], length, width, angle)).join('');
}

function Blossom({ base: [x, y], scale }: { base: Point; scale: number }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} stroke="#b8366f" strokeWidth={0.5}>
      <Path d={buildPetalFan([-94, -52, -17, 17, 52, 94], 36, 13)} fill="#dd5590" />
      <Path d={buildPetalFan([-72, 72], 35, 14)} fill="#f283b0" />
      <Path d={buildPetalFan([-35, 35], 36, 16)} fill="#f9a8c8" />
      <Path d={buildPetalFan([0], 39, 18)} fill="#ffd6e5" />
    </G>
  );
}

export function WaterLilyScene() {
  return (
    <>
      <Glow center={[110, 36]} radius={36} />
      <Path d="M112 20a16 16 0 1 0 14 23a14 14 0 0 1 -14 -23Z" fill={ART_COLORS.light} />
      <Path
        d={buildSparkle([58, 30], 5) + buildSparkle([32, 62], 3.5) + buildSparkle([138, 66], 3.5)}
        fill={ART_COLORS.light}
      />
      <Glow center={[82, 96]} radius={62} />
      <Path d="M52 149l-22 5a27 8 0 1 1 12 2.5ZM122 147l20 4a23 7 0 1 0 -10 2.5Z" fill="#24694b" />
      <Stroke
        d="M82 110q5 22 0 44M38 126q2 12 8 22M128 116q-5 14 -5 30"
        color={ART_COLORS.leaf}
        width={2.4}
      />
      <Path d="M88 157l8 8.5a31 9 0 1 1 13 -2Z" fill="#3d9160" />
      <Blossom base={[82, 112]} scale={1.08} />
      <Blossom base={[38, 130]} scale={0.55} />
      <Path d={buildLeaf([127, 120], 24, 12, 14)} fill="#f283b0" />
      <Path
        d={buildLeaf([127, 120], 17, 6, -12) + buildLeaf([127, 120], 17, 6, 40)}
        fill="#dd5590"
      />
    </>
  );
}
