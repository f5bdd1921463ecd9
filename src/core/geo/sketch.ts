import simplify from 'simplify-js';

import { boxAround, toWorld, type WorldPoint } from './mercator';
import { countPoints, unwrapLines, type Line } from './position';

export const SKETCH_SIZE = 100;

const MAX_SAMPLED_POINTS = 400;
const MAX_BEADS = 20;
const TOLERANCE = 0.3;

/** A small drawing of a route, as SVG paths in a square of `SKETCH_SIZE`. */
export interface Sketch {
  legsPath: string;
  /** A track, or the way that a ride went. */
  trailPath: string;
  /** Every waypoint of a short roadbook, or the two ends of a long one. */
  beads: WorldPoint[];
}

export function sketchOf(waypoints: Line, trail: Line[]): Sketch {
  const lines = unwrapLines([...sample([waypoints]), ...sample(trail)]);
  const [legs = [], ...trailLines] = scaleIntoSketch(lines.map((line) => line.map(toWorld)));
  return {
    legsPath: toPath(legs),
    trailPath: trailLines.map(toPath).join(''),
    beads: legs.length <= MAX_BEADS ? legs : [...legs.slice(0, 1), ...legs.slice(-1)],
  };
}

function sample(lines: Line[]): Line[] {
  const stride = Math.ceil(countPoints(lines) / MAX_SAMPLED_POINTS);
  return lines.map((line) =>
    line.filter((_, index) => index % stride === 0 || index === line.length - 1),
  );
}

function scaleIntoSketch(lines: WorldPoint[][]): WorldPoint[][] {
  const { left, top, right, bottom } = boxAround(lines.flat());
  const span = Math.max(right - left, bottom - top) || 1;
  const place = (offset: number) => Math.round((offset / span + 0.5) * SKETCH_SIZE * 10) / 10;
  return lines.map((line) =>
    line.map(({ x, y }) => ({
      x: place(x - (left + right) / 2),
      y: place(y - (top + bottom) / 2),
    })),
  );
}

function toPath(line: WorldPoint[]): string {
  return simplify(line, TOLERANCE)
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`)
    .join('');
}
