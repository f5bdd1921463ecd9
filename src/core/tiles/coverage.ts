import { toWorld } from '@core/geo/mercator';
import type { Line, Position } from '@core/geo/position';

import { lonSpanDeg, toWorldBox, type Bbox } from './bbox';

/** An unbroken run of tiles in one column. Counting by strips never lists the tiles themselves. */
export interface Strip {
  z: number;
  x: number;
  fromY: number;
  toY: number;
}

export function countTiles(strips: Strip[]): number {
  return strips.reduce((count, { fromY, toY }) => count + toY - fromY + 1, 0);
}

/** `x` may lie in a neighbouring copy of the world, and the rows beyond its edges. */
function strip(z: number, x: number, top: number, bottom: number): Strip {
  const side = 2 ** z;
  return {
    z,
    x: ((x % side) + side) % side,
    fromY: Math.min(side - 1, Math.max(0, Math.floor(top))),
    toY: Math.min(side - 1, Math.max(0, Math.floor(bottom))),
  };
}

export function coverBox(bbox: Bbox, z: number): Strip[] {
  const side = 2 ** z;
  const { left, top, right, bottom } = toWorldBox(bbox);
  const firstX = Math.floor(left * side);
  const length = Math.min(side, Math.floor(right * side) - firstX + 1);
  return Array.from({ length }, (_, index) => strip(z, firstX + index, top * side, bottom * side));
}

/** The tiles within `marginM` of the lines, which must be unwrapped. */
export function coverCorridor(lines: Line[], marginM: number, z: number): Strip[] {
  const columns = new Map<number, Strip[]>();
  for (const line of lines) {
    line.forEach((from, index) => {
      for (const added of coverLeg(from, line[index + 1] ?? from, marginM, z)) {
        columns.set(added.x, joined(columns.get(added.x) ?? [], added));
      }
    });
  }
  return [...columns.values()].flat();
}

function coverLeg(from: Position, to: Position, marginM: number, z: number): Strip[] {
  const side = 2 ** z;
  const margin = (lonSpanDeg(marginM, Math.max(Math.abs(from.lat), Math.abs(to.lat))) / 360) * side;
  const a = toWorld(from);
  const b = toWorld(to);
  const top = Math.min(a.y, b.y) * side - margin;
  const bottom = Math.max(a.y, b.y) * side + margin;
  const right = Math.max(a.x, b.x) * side + margin;

  // Within one column the band reaches this far above and below the leg's midpoint there.
  const slope = a.x === b.x ? 0 : (b.y - a.y) / (b.x - a.x);
  const reach = a.x === b.x ? Infinity : margin * Math.hypot(1, slope) + Math.abs(slope) / 2;

  const strips: Strip[] = [];
  for (let x = Math.floor(Math.min(a.x, b.x) * side - margin); x <= right; x += 1) {
    const middle = a.y * side + (x + 0.5 - a.x * side) * slope;
    strips.push(strip(z, x, Math.max(top, middle - reach), Math.min(bottom, middle + reach)));
  }
  return strips;
}

/** A column's strips with `added` merged into those that it overlaps. */
function joined(column: Strip[], added: Strip): Strip[] {
  const merged = { z: added.z, x: added.x, fromY: added.fromY, toY: added.toY };
  const result = [merged];
  for (const other of column) {
    if (other.toY < added.fromY || other.fromY > added.toY) {
      result.push(other);
    } else {
      merged.fromY = Math.min(merged.fromY, other.fromY);
      merged.toY = Math.max(merged.toY, other.toY);
    }
  }
  return result;
}
