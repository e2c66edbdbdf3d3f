import { Ellipse, Path } from 'react-native-svg';

import { buildDot, buildLeaf, buildLine, buildRing, repeatPath } from '../paths';
import { ART_COLORS, Glow, Stroke } from '../scene-parts';

const RACEMES = [
  { x: 36, y: 40, flowerCount: 7 },
  { x: 59, y: 28, flowerCount: 11 },
  { x: 85, y: 25, flowerCount: 9 },
  { x: 110, y: 30, flowerCount: 13 },
  { x: 135, y: 44, flowerCount: 9 },
];

/** Flowers alternate sides down each stem and shrink towards its tip. */
function buildFlowers(parity: 0 | 1, part: 'petals' | 'centers'): string {
  return RACEMES.map(({ x, y, flowerCount }) =>
    repeatPath(flowerCount, (index) => {
      if (index % 2 !== parity) return '';
      const size = 1 - (0.55 * index) / flowerCount;
      const center = [x + (parity ? 6 : -6) * size ** 2, y + 9 + index * 4.4] as const;
      if (part === 'centers') return buildDot(center, 1.1 * size);
      return buildRing(center, 3.2 * size, 5, (point) => buildDot(point, 2.3 * size));
    }),
  ).join('');
}

export function KonnaScene() {
  const stems = RACEMES.map(({ x, y, flowerCount }) =>
    buildLine([x, y], [x, y + 20 + flowerCount * 4.4]),
  );
  const buds = RACEMES.map(({ x, y, flowerCount }) =>
    repeatPath(4, (index) =>
      buildDot(
        [x + (index % 2 ? -1.4 : 1.4), y + 10 + flowerCount * 4.4 + index * 3.4],
        1.8 - index * 0.2,
      ),
    ),
  );
  const leaves = RACEMES.map(
    ({ x, y }) => buildLeaf([x + 4, y - 1], 19, 8, -70) + buildLeaf([x + 9, y - 1], 17, 7, -10),
  );

  return (
    <>
      <Glow center={[84, 84]} radius={80} />
      <Path d={leaves.join('')} fill={ART_COLORS.leaf} />
      <Path d="M150 62C122 22 70 12 32 43C66 8 124 16 150 52Z" fill="#8a6238" />
      <Stroke d={stems.join('')} color="#a9c95a" width={0.9} />
      <Path d={buildFlowers(1, 'petals') + buds.join('')} fill="#f5be1e" />
      <Path d={buildFlowers(0, 'petals')} fill={ART_COLORS.yellow} />
      <Path d={buildFlowers(0, 'centers') + buildFlowers(1, 'centers')} fill="#d9821a" />
      <Path
        d={buildLeaf([66, 134], 24, 9, -58) + buildLeaf([98, 134], 24, 9, 58)}
        fill={ART_COLORS.leaf}
      />
      <Ellipse cx={74} cy={129} rx={15} ry={10} fill={ART_COLORS.orange} />
      <Stroke d="M60 128q14 -9 28 0M60 130q14 -3 28 0" color={ART_COLORS.yellow} />
      <Path d={buildDot([96, 130], 8)} fill={ART_COLORS.yellow} />
      <Stroke
        d={buildDot([46, 141], 3.5) + buildDot([118, 141], 3.5)}
        color={ART_COLORS.darkBrass}
        width={1.8}
      />
      <Path d="M51 136h62c5 14 -8 23 -31 23s-36 -9 -31 -23Z" fill={ART_COLORS.brass} />
      <Path d="M51 147q31 13 62 0c-4 8 -15 12 -31 12s-27 -4 -31 -12Z" fill={ART_COLORS.darkBrass} />
      <Stroke d="M47 135h70" color={ART_COLORS.sun} width={3.6} />
    </>
  );
}
