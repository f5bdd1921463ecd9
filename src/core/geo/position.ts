import { signedDeg } from './angles';

export interface Position {
  lat: number;
  lon: number;
}

export type Line = Position[];

export function isOnEarth({ lat, lon }: Position): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** The position that `share` (0 to 1) of the way from `a` to `b`. */
export function between(a: Position, b: Position, share: number): Position {
  return {
    lat: a.lat + (b.lat - a.lat) * share,
    lon: signedDeg(a.lon + signedDeg(b.lon - a.lon) * share),
  };
}

/** The same meridian as `lon`, written so that it is within 180° of `referenceLon`. */
export function lonNear(lon: number, referenceLon: number): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}

/** Lets longitudes run past ±180, so that a line across that meridian takes the short way. */
export function unwrapLine(line: Line, referenceLon = line[0]?.lon ?? 0): Line {
  let lon = referenceLon;
  return line.map((point) => {
    lon = lonNear(point.lon, lon);
    return { lat: point.lat, lon };
  });
}

/** Unwraps each line beside the first, so that they share one copy of the world. */
export function unwrapLines(lines: Line[]): Line[] {
  const referenceLon = lines.find((line) => line.length > 0)?.[0]?.lon;
  return lines.map((line) => unwrapLine(line, referenceLon));
}

/** The same text for the same position, for use in a set. */
export function spotKey({ lat, lon }: Position): string {
  return `${lat},${lon}`;
}

export function countPoints(lines: Line[]): number {
  return lines.reduce((count, line) => count + line.length, 0);
}
