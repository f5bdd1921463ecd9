import { isOnEarth, type Line, type Position } from '@core/geo/position';
import type { Place } from '@core/roadbook/roadbook';

/** A GPX route, or a KML folder. */
export interface PlaceGroup {
  name: string;
  places: Place[];
}

export interface Route extends PlaceGroup {
  /** The places, with Garmin's shaping points between them. */
  shape: Line;
}

export interface Track {
  name: string;
  segments: Line[];
}

/** What a GPX or KML file holds, before we choose how to read it as a roadbook. */
export interface RouteFile {
  format: 'gpx' | 'kml';
  name: string;
  description: string;
  places: Place[];
  folders: PlaceGroup[];
  routes: Route[];
  tracks: Track[];
  /** Points left out for having no valid position. */
  unplacedCount: number;
  /** KML areas and pictures, which a roadbook has no use for. */
  shapeCount: number;
  networkLinkCount: number;
}

/** NaN for a blank, which `Number` would read as 0 and so place off the coast of Africa. */
export function readNumber(text: string | undefined): number {
  return text?.trim() ? Number(text.replace(',', '.')) : NaN;
}

/** Garmin writes 1e25 for "unknown". */
const MAX_ELEVATION_M = 100_000;

export function readElevationM(text: string | undefined): number | null {
  const elevationM = readNumber(text);
  return Math.abs(elevationM) <= MAX_ELEVATION_M ? elevationM : null;
}

/** Filters out points with no valid position, and counts them so that the preview can say so. */
export function createSieve() {
  let droppedCount = 0;
  return {
    keepPlaced<T extends Position>(points: T[]): T[] {
      const placed = points.filter(isOnEarth);
      droppedCount += points.length - placed.length;
      return placed;
    },
    droppedCount: () => droppedCount,
  };
}

export type Sieve = ReturnType<typeof createSieve>;

/** A list of one track, or of none when no segment has a point. */
export function trackIfAny(name: string, segments: Line[]): Track[] {
  const drawn = segments.filter((segment) => segment.length > 0);
  return drawn.length > 0 ? [{ name, segments: drawn }] : [];
}
