export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The same direction, from 0 up to 360. */
export function wrapDeg(deg: number): number {
  return ((deg % 360) + 360) % 360;
}

/** The same direction, from -180 up to 180. */
export function signedDeg(deg: number): number {
  return deg - 360 * Math.round(deg / 360);
}

/** How far to turn clockwise to face `bearingDeg`. */
export function turnDeg(bearingDeg: number, headingDeg: number): number {
  return wrapDeg(bearingDeg - headingDeg);
}
