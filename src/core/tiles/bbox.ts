import { toWorld, type WorldBox } from '@core/geo/mercator';
import { unwrapLines, type Line } from '@core/geo/position';
import { lonScale, METRES_PER_DEGREE } from '@core/geo/sphere';

import type { Tile } from './tile';

/** Across 180°, the longitudes run past ±180, so that west is always less than east. */
export type Bbox = [west: number, south: number, east: number, north: number];

/** Web maps end here. */
const MAP_EDGE_LAT = 85.05;

/** How many degrees of longitude `metres` spans at `lat`. */
export function lonSpanDeg(metres: number, lat: number): number {
  return metres / METRES_PER_DEGREE / lonScale(Math.min(Math.abs(lat), MAP_EDGE_LAT));
}

export function bboxAround(lines: Line[], marginM: number): Bbox {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of unwrapLines(lines).flat()) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  const latMargin = marginM / METRES_PER_DEGREE;
  const lonMargin = lonSpanDeg(marginM, Math.max(north, -south));
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}

export function toWorldBox([west, south, east, north]: Bbox): WorldBox {
  const { x: left, y: top } = toWorld({ lat: north, lon: west });
  const { x: right, y: bottom } = toWorld({ lat: south, lon: east });
  return { left, top, right, bottom };
}

export function touches(bbox: Bbox, { z, x, y }: Tile): boolean {
  const { left, top, right, bottom } = toWorldBox(bbox);
  const side = 2 ** z;
  const isWithin = (index: number, from: number, to: number) =>
    index >= Math.floor(from * side) && index <= Math.floor(to * side);
  return (
    isWithin(y, top, bottom) && [x - side, x, x + side].some((copy) => isWithin(copy, left, right))
  );
}
