// Builders of SVG path data. Repeated shapes join into one path, which is one native view.

export type Point = readonly [x: number, y: number];

function formatPoint([x, y]: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Angles are in degrees, clockwise from straight up. */
function offsetPoint([x, y]: Point, distance: number, angle: number): Point {
  const radians = (angle * Math.PI) / 180;
  return [x + distance * Math.sin(radians), y - distance * Math.cos(radians)];
}

/** Returns the point at `progress`, from 0 to 1, along a quadratic Bézier curve. */
export function getCurvePoint(
  [start, control, end]: [Point, Point, Point],
  progress: number,
): Point {
  const interpolateAxis = (axis: 0 | 1) =>
    (1 - progress) ** 2 * start[axis] +
    2 * progress * (1 - progress) * control[axis] +
    progress ** 2 * end[axis];
  return [interpolateAxis(0), interpolateAxis(1)];
}

export function repeatPath(count: number, buildPath: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => buildPath(index)).join('');
}

export function buildLine(start: Point, end: Point): string {
  return `M${formatPoint(start)}L${formatPoint(end)}`;
}

export function buildDot([x, y]: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${formatPoint([x - radius, y])}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

/** A pointed oval that grows from `base`. */
export function buildLeaf(base: Point, length: number, width: number, angle: number): string {
  const middle = offsetPoint(base, length / 2, angle);
  const [left, tip, right] = [
    offsetPoint(middle, width, angle - 90),
    offsetPoint(base, length, angle),
    offsetPoint(middle, width, angle + 90),
  ].map(formatPoint);
  return `M${formatPoint(base)}Q${left} ${tip}Q${right} ${formatPoint(base)}Z`;
}

/** Repeats a shape at `count` evenly spaced points on a circle. */
export function buildRing(
  center: Point,
  radius: number,
  count: number,
  buildShape: (point: Point, angle: number) => string,
): string {
  return repeatPath(count, (index) => {
    const angle = (index * 360) / count;
    return buildShape(offsetPoint(center, radius, angle), angle);
  });
}

/** A four-pointed star. */
export function buildSparkle([x, y]: Point, radius: number): string {
  const curve = `Q${x} ${y}`;
  return `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}Z`;
}
