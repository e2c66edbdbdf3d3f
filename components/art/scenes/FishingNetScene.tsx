import { Circle, Path } from 'react-native-svg';

import { repeatPath } from '../paths';
import { ART_COLORS, Glow, Reflection, Stroke } from '../scene-parts';

const TIMBER = '#240a12';

export function FishingNetScene() {
  const meridians = repeatPath(11, (index) => {
    const x = 18 + index * 8.4;
    return `M${x} ${88 + 9 * Math.sin((Math.PI * index) / 10)}Q${(x + 60) / 2} 124 60 128`;
  });
  const parallels = repeatPath(5, (index) => `M18 88Q60 ${106 + index * 15.5} 102 88`);

  return (
    <>
      <Glow center={[66, 96]} radius={66} />
      <Circle cx={64} cy={100} r={29} fill={ART_COLORS.sun} />
      <Reflection x={64} />
      <Path d="M18 88Q60 106 102 88Q60 168 18 88Z" fill={TIMBER} opacity={0.25} />
      <Stroke d={meridians + parallels} color={TIMBER} width={0.5} opacity={0.8} />
      <Stroke
        d="M18 88Q28 52 62 40Q94 54 102 88M43 96Q46 60 62 40Q77 62 78 96"
        color={TIMBER}
        width={1.6}
      />
      <Stroke d="M59 36L126 126L141 44" color={TIMBER} width={2.8} />
      <Stroke d="M62 40Q102 52 141 46L92 80M141 46l5 60" color={TIMBER} width={0.8} />
      <Stroke d="M144 84v1m.9 9v1m.9 9v1" color={TIMBER} width={4.5} />
      <Stroke
        d="M104 127h46M110 127v24m16 -24v28m17 -28v24M110 144l16 -16l17 16"
        color={TIMBER}
        width={2.4}
      />
      <Stroke
        d="M88 22q4 -4 7 1q3 -5 7 -1M108 30q3 -3 5 1q2 -4 5 -1M24 42q3 -3 5 1q2 -4 5 -1"
        color={ART_COLORS.sun}
        width={1.1}
      />
    </>
  );
}
