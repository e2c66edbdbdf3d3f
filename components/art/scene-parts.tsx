import { useId } from 'react';
import { Circle, Defs, G, Path, RadialGradient, Stop, type PathProps } from 'react-native-svg';

import { buildLeaf, getCurvePoint, repeatPath, type Point } from './paths';

export const ART_COLORS = {
  light: '#fff4d6',
  sun: '#f6cf72',
  yellow: '#ffd93b',
  brass: '#e3b04b',
  darkBrass: '#b07d26',
  orange: '#f28c28',
  red: '#d6392b',
  leaf: '#5fa052',
  darkLeaf: '#2f7a45',
} as const;

export function Stroke({
  color,
  width = 1,
  ...props
}: PathProps & { color: string; width?: number }) {
  return (
    <Path
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...props}
    />
  );
}

export function Glow({ center: [x, y], radius }: { center: Point; radius: number }) {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={ART_COLORS.sun} stopOpacity={0.5} />
          <Stop offset={0.5} stopColor={ART_COLORS.sun} stopOpacity={0.16} />
          <Stop offset={1} stopColor={ART_COLORS.sun} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius} fill={`url(#${id})`} />
    </>
  );
}

export function Flame({ base: [x, y], scale = 1 }: { base: Point; scale?: number }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M0 0C-7 -2 -5 -9 0 -19C5 -9 7 -2 0 0Z" fill={ART_COLORS.orange} />
      <Path d="M0 0C-4 -2 -3 -6 0 -13C3 -6 4 -2 0 0Z" fill={ART_COLORS.light} />
    </G>
  );
}

/** The reflection on water of a light above `x`. */
export function Reflection({ x }: { x: number }) {
  return (
    <Stroke
      d={`M${x - 22} 146h44m-37 6h30m-23 6h16m-11 6h6`}
      color={ART_COLORS.sun}
      width={1.8}
      opacity={0.55}
    />
  );
}

// The control point and the tip of each frond, from the centre of the crown.
// prettier-ignore
const FRONDS: [Point, Point][] = [
  [[-14, 0], [-19, 18]], [[-19, -10], [-30, 4]], [[-13, -21], [-27, -15]], [[-1, -20], [-10, -27]],
  [[5, -22], [17, -24]], [[16, -17], [29, -9]], [[19, -6], [28, 9]], [[12, 2], [15, 19]],
];

const PALM_CROWN = FRONDS.map(([control, tip]) =>
  repeatPath(12, (index) => {
    const progress = (index + 0.5) / 12;
    const point = getCurvePoint([[0, 0], control, tip], progress);
    const next = getCurvePoint([[0, 0], control, tip], progress + 0.05);
    const angle = (Math.atan2(next[0] - point[0], point[1] - next[1]) * 180) / Math.PI;
    const length = 4.5 + 4.5 * Math.sin(Math.PI * progress);
    const droop = Math.sign(tip[0]);
    return (
      buildLeaf(point, length, 1.7, angle + 52 * droop) +
      buildLeaf(point, length * 0.75, 1.7, angle - 22 * droop) +
      buildLeaf(point, 6, 1.4, angle + 8 * droop)
    );
  }),
).join('');

interface PalmProps {
  baseX: number;
  crown: Point;
  color: string;
  scale?: number;
}

export function Palm({ baseX, crown: [x, y], color, scale = 1 }: PalmProps) {
  const bendY = (y + 140) / 2;
  return (
    <G fill={color}>
      <Path
        d={`M${baseX - 3} 141Q${baseX - 1} ${bendY} ${x - 1.3} ${y}h2.6Q${baseX + 3} ${bendY} ${baseX + 3} 141Z`}
      />
      <Path d={PALM_CROWN} transform={`translate(${x} ${y}) scale(${scale})`} />
    </G>
  );
}
