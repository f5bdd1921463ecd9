import { RADIANS_PER_DEGREE } from './angles';
import type { Position } from './position';

/** A place on the square world map: 0 to 1, from the north-west corner. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** The poles themselves lie at infinity. */
const MAX_LAT = 89.9999;

export function toWorld({ lat, lon }: Position): WorldPoint {
  const finiteLat = Math.min(MAX_LAT, Math.max(-MAX_LAT, lat));
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(finiteLat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export interface WorldBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function boxAround(points: WorldPoint[]): WorldBox {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x);
    box.bottom = Math.max(box.bottom, y);
  }
  return box;
}
