import { Path } from 'react-native-svg';

import { buildDot, buildSparkle, repeatPath, type Point } from '../paths';
import { ART_COLORS, Flame, Glow, Stroke } from '../scene-parts';

// prettier-ignore
const STARS: Point[] = [[24, 48], [38, 22], [52, 56], [66, 14], [80, 40], [140, 12], [142, 54]];

export function HillTempleScene() {
  const steps = repeatPath(9, (index) => `M${69 - index} ${131 + index * 4}h${18 + 2 * index}`);

  return (
    <>
      <Path
        d={STARS.map((star) => buildDot(star, 0.9)).join('')}
        fill={ART_COLORS.light}
        opacity={0.8}
      />
      <Glow center={[116, 34]} radius={34} />
      <Path d={buildSparkle([116, 34], 19)} fill={ART_COLORS.light} />
      <Path d={buildSparkle([116, 34], 10)} fill={ART_COLORS.light} transform="rotate(45 116 34)" />
      <Path d="M0 140C26 130 36 84 54 78S82 84 96 72S126 62 150 84V140Z" fill="#27306b" />
      <Path d="M14 140C40 130 60 112 90 112S130 98 150 104V140Z" fill="#171f4e" />
      <Glow center={[78, 112]} radius={54} />
      <Path d="M66 84h24v14H66ZM56 108h44v20H56Z" fill="#6b3320" />
      <Path d="M48 127h60v14H48ZM68 128h20l11 38H57Z" fill="#2c2848" />
      <Path d="M72 128v-10a6 6 0 0 1 12 0v10Z" fill="#2a1210" />
      <Flame base={[78, 127]} scale={0.6} />
      <Path
        d="M72 72h12q6 10 16 15H56q10 -5 16 -15ZM65 94h26q8 11 21 17H44q13 -6 21 -17Z"
        fill={ART_COLORS.brass}
      />
      <Stroke
        d="M56 87h44M44 111h68M78 72v-8m-4 8v-4m8 4v-4M61 113v13M95 113v13"
        color={ART_COLORS.sun}
        width={1.7}
      />
      <Stroke d={steps} color={ART_COLORS.brass} width={1.8} />
      <Stroke
        d="M124 146V80m-2.5 14h5m-5 14h5m-5 14h5m-7 24h9M118 84h8"
        color={ART_COLORS.brass}
        width={2.2}
      />
    </>
  );
}
