import { Path } from 'react-native-svg';

import { buildDot } from '../paths';
import { ART_COLORS, Glow, Palm, Reflection, Stroke } from '../scene-parts';

const SILHOUETTE = '#031e26';

export function BackwaterScene() {
  return (
    <>
      <Glow center={[68, 108]} radius={66} />
      <Path d="M46 140a32 32 0 1 1 44 0Z" fill={ART_COLORS.sun} />
      <Reflection x={68} />
      <Path d="M104 142q18 -11 46 -10v14Z" fill={SILHOUETTE} />
      <Palm baseX={128} crown={[108, 44]} scale={1.08} color={SILHOUETTE} />
      <Palm baseX={140} crown={[134, 86]} scale={0.78} color={SILHOUETTE} />
      <Path d="M16 128c14 9 54 9 68 0c-3 11 -14 15 -34 15s-31 -4 -34 -15Z" fill={SILHOUETTE} />
      <Path d={`${buildDot([63, 107], 3.2)}M60 111h6l2 13l-1 12h-9l1 -13Z`} fill={SILHOUETTE} />
      <Stroke d="M64 113l8 3M62 114l7 -6" color={SILHOUETTE} width={2} />
      <Stroke d="M65 96l19 54" color={SILHOUETTE} width={1.2} />
      <Stroke
        d="M36 66q4 -4 7 1q3 -5 7 -1M54 54q3 -3 5 1q2 -4 5 -1"
        color={ART_COLORS.sun}
        width={1.1}
      />
    </>
  );
}
