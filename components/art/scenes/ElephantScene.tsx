import { G, Path } from 'react-native-svg';

import { buildDot, getCurvePoint, repeatPath, type Point } from '../paths';
import { ART_COLORS, Glow, Stroke } from '../scene-parts';

const HIDE = '#2a2428';
// prettier-ignore
const CAPARISON_EDGE: [Point, Point, Point] = [[19, 70], [16, 98], [0, 126]];

function buildTassels(parity: 0 | 1): string {
  return repeatPath(7, (index) =>
    buildDot(getCurvePoint(CAPARISON_EDGE, (2 * index + parity) / 13), 2.3),
  );
}

/** The parts that appear on both sides, drawn for the right side. */
function Side() {
  return (
    <>
      <Path d="M0 84h22c14 12 13 36 7 50l-1 28H10l-1 -24H0Z" fill="#1b171b" />
      <Path d="M18 70c14 -12 32 -6 31 10c-1 14 -9 28 -19 32c-5 -4 -8 -10 -12 -14Z" fill="#3b3338" />
      <Path d="M47 86c-3 12 -9 22 -17 26l-3 -4c9 -4 15 -11 20 -22Z" fill="#c99583" />
      <Path d="M-1 62c10 -5 24 -1 25 14c2 16 -2 28 -13 38H-1Z" fill={HIDE} />
      <Path d={buildDot([20.5, 94], 1.2)} fill={ART_COLORS.light} />
      <Path d="M10 112l6 -4c2 10 5 19 12 25c-10 -1 -16 -10 -18 -21Z" fill={ART_COLORS.light} />
      <Stroke d="M11 152h16" color={ART_COLORS.brass} width={2} />
      <Stroke d="M14 161h1m4 0h1m4 0h1" color="#cdbfa8" width={2.4} />
    </>
  );
}

export function ElephantScene() {
  const fringe = repeatPath(15, (index) => `M${-35 + index * 5} 36v5`);
  const bosses = [3, 3, 2, 1, 1].map((count, row) =>
    repeatPath(count, (index) =>
      buildDot([(index - (count - 1) / 2) * (10 - row), 76 + row * 9.5], 4 - row * 0.55),
    ),
  );

  return (
    <G transform="translate(82 0)">
      <Glow center={[0, 88]} radius={80} />
      <Glow center={[0, 92]} radius={66} />
      <Stroke d="M0 8V64" color={ART_COLORS.sun} width={1.8} />
      <Path d="M-36 36C-28 8 28 8 36 36Z" fill={ART_COLORS.red} />
      <Path
        d="M0 15Q-16 20 -21 36h13Q-6 22 0 15Q16 20 21 36H8Q6 22 0 15Z"
        fill={ART_COLORS.orange}
      />
      <Stroke d={`M-36 36h72${fringe}`} color={ART_COLORS.sun} width={1.8} />
      <Side />
      <G transform="scale(-1 1)">
        <Side />
      </G>
      <Path
        d="M-11 108h22c-1 16 -5 28 -5 40c0 9 -4 14 -11 12c-4 -1 -4 -6 0 -6c2 0 2 -3 1 -7c-3 -12 -6 -24 -7 -39Z"
        fill="#3b3338"
      />
      {[1, -1].map((direction) => (
        <G key={direction} transform={`scale(${direction} 1)`}>
          <Path d={buildTassels(0)} fill={ART_COLORS.red} />
          <Path d={buildTassels(1)} fill={ART_COLORS.leaf} />
        </G>
      ))}
      <Path d="M-18 68Q0 59 18 68Q15 98 0 124Q-15 98 -18 68Z" fill={ART_COLORS.brass} />
      <Path d={bosses.join('')} fill="#ffe9a3" stroke={ART_COLORS.darkBrass} />
    </G>
  );
}
