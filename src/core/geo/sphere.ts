import { RADIANS_PER_DEGREE, signedDeg, wrapDeg } from './angles';
import type { Line, Position } from './position';

const EARTH_RADIUS_M = 6_371_008;

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** The length of a degree of longitude at `lat`, as a share of a degree of latitude. */
export function lonScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** The haversine distance. */
export function distanceM(a: Position, b: Position): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine = north * north + lonScale(a.lat) * lonScale(b.lat) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The initial great-circle bearing, clockwise from true north. */
export function bearingDeg(from: Position, to: Position): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonGap = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonGap) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonGap);
  return wrapDeg(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** For each point, the distance along the line from its start. */
export function runningTotalsM(line: Line): number[] {
  let totalM = 0;
  return line.map((point, index) => {
    totalM += distanceM(line[index - 1] ?? point, point);
    return totalM;
  });
}

export function lengthM(line: Line): number {
  return runningTotalsM(line).at(-1) ?? 0;
}

/** Where the line from `a` to `b` is nearest to `point`: how near, and at what share of the way. */
export function closestPass(point: Position, a: Position, b: Position) {
  // Flat around `point`, which is exact enough at the distances where the answer matters.
  const scale = lonScale(point.lat);
  const startX = signedDeg(a.lon - point.lon) * scale;
  const startY = a.lat - point.lat;
  const runX = signedDeg(b.lon - a.lon) * scale;
  const runY = b.lat - a.lat;
  const runSquared = runX * runX + runY * runY;
  const projected = runSquared === 0 ? 0 : -(startX * runX + startY * runY) / runSquared;
  const share = Math.min(1, Math.max(0, projected));
  const gapM = Math.hypot(startX + runX * share, startY + runY * share) * METRES_PER_DEGREE;
  return { gapM, share };
}
