import { Circle, Path } from 'react-native-svg';

import { buildLeaf, repeatPath } from '../paths';
import { ART_COLORS, Glow, Palm, Stroke } from '../scene-parts';

function buildSeedlingRow(y: number, height: number, firstX: number, spacing: number): string {
  return repeatPath(Math.ceil((152 - firstX) / spacing), (column) =>
    repeatPath(5, (blade) =>
      buildLeaf(
        [firstX + column * spacing, y],
        height - 2 * Math.abs(blade - 2),
        1.8,
        (blade - 2) * 17,
      ),
    ),
  );
}

export function PaddyScene() {
  return (
    <>
      <Glow center={[86, 62]} radius={58} />
      <Circle cx={88} cy={58} r={17} fill={ART_COLORS.light} opacity={0.9} />
      <Path d="M2 140C34 132 44 84 62 80S84 90 96 76S128 46 150 66V140Z" fill="#3f8070" />
      <Path d="M26 140C58 130 78 104 100 104S130 96 150 92V140Z" fill="#20594c" />
      <Stroke d="M62 66h34M104 40h26M52 72h20" color="#cfe6dc" width={4} opacity={0.35} />
      <Palm baseX={136} crown={[128, 82]} scale={0.72} color="#0b2a28" />
      <Path d={buildSeedlingRow(145, 12, 26, 13)} fill={ART_COLORS.darkLeaf} />
      <Stroke d="M78 126l2 13l-1 18M84 126l5 11l-3 18" color="#d8c58a" width={1.2} />
      <Path
        d="M56 88c1 -5 10 -6 12 0c2 6 -5 11 -3 16c2 3 6 0 12 1c12 2 19 14 26 25c-9 -1 -13 -2 -20 -2c-12 0 -22 -9 -24 -19c-2 -8 5 -14 4 -18q-3 1 -7 0Z"
        fill="#ffffff"
      />
      <Stroke d="M72 112q6 11 22 13" color="#c6d8d3" width={1.2} />
      <Path d="M57 87l-14 4.5l14 -.5Z" fill={ART_COLORS.yellow} />
      <Circle cx={60.5} cy={87.5} r={0.9} fill="#123a45" />
      <Path d={buildSeedlingRow(156, 15, 33, 18)} fill={ART_COLORS.leaf} />
      <Path d={buildSeedlingRow(170, 19, 42, 24)} fill="#9ccc5a" />
    </>
  );
}
