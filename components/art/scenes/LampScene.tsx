import { G, Path } from 'react-native-svg';

import type { Point } from '../paths';
import { ART_COLORS, Flame, Glow, Stroke } from '../scene-parts';

/** The right half of a nilavilakku, from its finial to its base. */
const HALF_PROFILE =
  'M0 16c1 7 6 11 6 17c0 4 -4 5 -4 8l4 2l-3.5 3V68H31c-2 8 -16 11 -27 13v8l5 3l-5 3c0 6 4 8 4 12s-4 6 -4 12l6 3l-6 3c0 14 8 20 22 24l1 4l4 2v4H0Z';

function ClayLamp({ base: [x, y] }: { base: Point }) {
  return (
    <>
      <Glow center={[x, y - 6]} radius={20} />
      <Flame base={[x, y]} scale={0.65} />
      <Path d={`M${x - 10} ${y}h20c-2 9 -18 9 -20 0Z`} fill="#c2622f" />
    </>
  );
}

export function LampScene() {
  return (
    <>
      <Glow center={[80, 66]} radius={66} />
      <Glow center={[80, 60]} radius={44} />
      <G transform="translate(80 0)">
        <Path d={HALF_PROFILE} fill={ART_COLORS.darkBrass} />
        <Path d={HALF_PROFILE} fill={ART_COLORS.brass} transform="scale(0.5 1)" />
        <Path d={HALF_PROFILE} fill={ART_COLORS.brass} transform="translate(0.3 0) scale(-1 1)" />
        <Stroke d="M-32 68h64M-8 92h16M-9 122h18M-26 150h52" color={ART_COLORS.sun} width={2.2} />
      </G>
      <Flame base={[51, 67]} />
      <Flame base={[66, 68]} scale={0.85} />
      <Flame base={[94, 68]} scale={0.85} />
      <Flame base={[109, 67]} />
      <ClayLamp base={[28, 150]} />
      <ClayLamp base={[131, 150]} />
    </>
  );
}
