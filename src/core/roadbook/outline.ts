import type { Line, Position } from '@core/geo/position';
import { cutIntoRuns, simplifyLine } from '@core/geo/simplify';
import { distanceM } from '@core/geo/sphere';

/** Finer than a map's line is wide, and than GPS can tell. */
const TOLERANCE_M = 3;

const LEGS_PER_PIECE = 50;

/** A short part of a track, inside a circle that tells whether it is worth reading. */
interface OutlinePiece extends Position {
  radiusM: number;
  line: Line;
}

/** The track as screens and rides use it. Only an export needs every point. */
export function outlinePieces(track: Line[]): OutlinePiece[] {
  return track
    .flatMap((segment) => cutIntoRuns(simplifyLine(segment, TOLERANCE_M), LEGS_PER_PIECE))
    .flatMap((line) => {
      const middle = line[Math.floor(line.length / 2)];
      if (!middle) return [];
      const radiusM = Math.max(...line.map((point) => distanceM(middle, point)));
      return { lat: middle.lat, lon: middle.lon, radiusM, line };
    });
}
