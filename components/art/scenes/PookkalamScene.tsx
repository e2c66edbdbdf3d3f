import { Circle, G, Path } from 'react-native-svg';

import { buildDot, buildLeaf, buildRing } from '../paths';
import { ART_COLORS, Glow } from '../scene-parts';

const PURPLE = '#6d2a7a';

function buildPetals(radius: number, count: number, length: number, width: number): string {
  return buildRing([0, 0], radius, count, (point, angle) => buildLeaf(point, length, width, angle));
}

function buildBeads(radius: number, count: number, beadRadius: number): string {
  return buildRing([0, 0], radius, count, (point) => buildDot(point, beadRadius));
}

export function PookkalamScene() {
  return (
    <G transform="translate(80 88)">
      <Glow center={[0, 0]} radius={80} />
      <Path d={buildPetals(44, 24, 22, 13)} fill={ART_COLORS.darkLeaf} transform="rotate(7.5)" />
      <Path d={buildBeads(52, 24, 7.2)} fill={ART_COLORS.orange} />
      <Circle r={52} fill={ART_COLORS.yellow} />
      <Path d={buildBeads(52, 24, 3.4)} fill={ART_COLORS.yellow} />
      <Circle r={47} fill="#8e1b26" />
      <Path d={buildBeads(42, 12, 2.4)} fill={ART_COLORS.light} transform="rotate(15)" />
      <Path d={buildPetals(14, 12, 34, 17)} fill={ART_COLORS.light} />
      <Path d={buildPetals(16, 12, 27, 11)} fill={ART_COLORS.orange} />
      <Path d={buildPetals(18, 12, 18, 5)} fill={ART_COLORS.red} />
      <Circle r={26} fill={ART_COLORS.darkLeaf} />
      <Path d={buildBeads(23.5, 24, 1.2)} fill={ART_COLORS.yellow} />
      <Circle r={21} fill={PURPLE} />
      <Path d={buildPetals(3, 8, 16, 6)} fill="#f078a0" transform="rotate(22.5)" />
      <Path d={buildPetals(1, 8, 20, 8)} fill={ART_COLORS.yellow} />
      <Circle r={6.5} fill={ART_COLORS.red} />
      <Circle r={3} fill={ART_COLORS.light} />
    </G>
  );
}
