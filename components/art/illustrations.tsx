// The illustrations of the empty and error states. They take their colours from the theme.
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/lib/theme/theme-context';

import {
  buildDot,
  buildLeaf,
  buildLine,
  buildSparkle,
  getCurvePoint,
  repeatPath,
  type Point,
} from './paths';
import { ART_COLORS, Palm, Stroke } from './scene-parts';

const PALM_LEAF = '#ecd29a';
const INK = '#7a5420';
// prettier-ignore
const FESTOON: [Point, Point, Point] = [[28, 22], [100, 50], [172, 22]];

function Illustration({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Svg width={200} height={160} viewBox="0 0 200 160">
      <Circle cx={100} cy={82} r={74} fill={colors.primaryContainer} />
      {children}
    </Svg>
  );
}

/** A temple bell under a festoon of mango leaves. */
export function BellIllustration() {
  const { colors } = useTheme();
  const repeatOnFestoon = (buildPath: (point: Point) => string) =>
    repeatPath(8, (index) => buildPath(getCurvePoint(FESTOON, (index + 0.5) / 8)));

  return (
    <Illustration>
      <Stroke d="M28 22Q100 50 172 22M100 36v22" color={ART_COLORS.darkBrass} width={2} />
      <Path d={repeatOnFestoon((point) => buildLeaf(point, 22, 9, 180))} fill={ART_COLORS.leaf} />
      <Path d={repeatOnFestoon((point) => buildDot(point, 3.6))} fill={ART_COLORS.orange} />
      <Stroke d={buildDot([100, 62], 5)} color={ART_COLORS.darkBrass} width={3} />
      <Circle cx={100} cy={133} r={7} fill={ART_COLORS.darkBrass} />
      <Path
        d="M100 67c18 0 23 14 23 30c0 14 4 20 10 26H67c6 -6 10 -12 10 -26c0 -16 5 -30 23 -30Z"
        fill={ART_COLORS.brass}
      />
      <Stroke d="M78 104h44M76 111h48" color={ART_COLORS.darkBrass} width={1.5} />
      <Stroke d="M85 94q0 -15 9 -19" color={ART_COLORS.light} width={3} />
      <Stroke d="M66 125h68" color={ART_COLORS.darkBrass} width={6} />
      <Stroke
        d="M58 86q-7 12 -3 26M47 82q-9 16 -4 34M142 86q7 12 3 26M153 82q9 16 4 34"
        color={colors.primary}
        width={2.5}
      />
    </Illustration>
  );
}

/** A palm-leaf manuscript under a magnifying glass. */
export function ManuscriptIllustration() {
  const { colors } = useTheme();
  return (
    <Illustration>
      {[-30, -15, 0].map((angle) => (
        <G key={angle} transform={`rotate(${angle} 44 108)`}>
          <Rect
            x={28}
            y={96}
            width={140}
            height={24}
            rx={8}
            fill={PALM_LEAF}
            stroke={ART_COLORS.darkBrass}
          />
          <Stroke
            d="M60 104h22m6 0h30m6 0h32M60 112h36m6 0h18m6 0h20"
            color={INK}
            width={1.5}
            opacity={0.6}
          />
        </G>
      ))}
      <Stroke d="M44 108c-12 12 6 20 -4 32" color={ART_COLORS.red} width={2} />
      <Path d={buildDot([44, 108], 3.5) + buildLeaf([41, 138], 14, 7, 200)} fill={ART_COLORS.red} />
      <Circle cx={124} cy={84} r={25} fill={colors.surface} opacity={0.85} />
      <Stroke d={buildDot([124, 84], 25)} color={colors.primary} width={5} />
      <Stroke d="M142 104l22 28" color={colors.primary} width={8} />
      <Path d={buildSparkle([124, 84], 12)} fill={ART_COLORS.brass} />
    </Illustration>
  );
}

/** An empty canoe on the backwaters. */
export function CanoeIllustration() {
  const { colors } = useTheme();
  return (
    <Illustration>
      <Circle cx={78} cy={66} r={20} fill={ART_COLORS.sun} />
      <G transform="translate(0 -28)">
        <Palm baseX={148} crown={[134, 72]} color={ART_COLORS.darkLeaf} />
      </G>
      <Path d="M116 114q28 -14 58 0Z" fill={ART_COLORS.darkLeaf} />
      <Stroke d="M70 114l34 -24" color={INK} width={2.5} />
      <Path d={buildLeaf([98, 94], 20, 8, 55)} fill={INK} />
      <Path
        d="M26 100c22 14 86 14 108 0c-5 20 -22 28 -54 28s-49 -8 -54 -28Z"
        fill={ART_COLORS.darkBrass}
      />
      <Stroke d="M36 111c22 9 66 9 88 0" color={PALM_LEAF} width={1.5} />
      <Stroke
        d={`M28 129${'q9 -6 18 0t18 0'.repeat(4)}M64 142${'q9 -5 18 0t18 0'.repeat(2)}`}
        color={colors.primary}
        width={2.5}
      />
    </Illustration>
  );
}

/** A palm-leaf umbrella that shelters a calendar from the rain. */
export function UmbrellaIllustration() {
  const { colors } = useTheme();
  const ribs = repeatPath(7, (index) => buildLine([100, 36], [52 + index * 16, 68]));
  return (
    <Illustration>
      <Stroke
        d="M52 30l-3 9M72 18l-3 9M132 18l-3 9M154 32l-3 9M36 82l-3 9M44 106l-3 9M168 80l-3 9M160 106l-3 9"
        color={colors.primary}
        width={2.5}
      />
      <Stroke d="M100 28v66" color={INK} width={3.5} />
      <Path d="M36 68Q100 2 164 68Z" fill={PALM_LEAF} />
      <Stroke d={ribs} color={ART_COLORS.darkBrass} />
      <Stroke d="M36 68h128" color={ART_COLORS.darkBrass} width={4} />
      <Rect
        x={72}
        y={88}
        width={56}
        height={52}
        rx={9}
        fill={ART_COLORS.light}
        stroke={ART_COLORS.darkBrass}
      />
      <Path d="M72 104v-7a9 9 0 0 1 9 -9h38a9 9 0 0 1 9 9v7Z" fill={ART_COLORS.red} />
      <Path
        d={repeatPath(8, (index) =>
          buildDot([83.5 + (index % 4) * 11, index < 4 ? 116 : 128], 2.6),
        )}
        fill={INK}
      />
    </Illustration>
  );
}
