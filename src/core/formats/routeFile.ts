import { isOnEarth, type Line, type Position } from '@core/geo/position';
import type { Place } from '@core/roadbook/roadbook';

/** A route, a folder or a track. */
export interface Part {
  name: string;
  description: string;
}

export interface PlaceGroup extends Part {
  places: Place[];
}

export interface FileRoute extends PlaceGroup {
  /** The places, with Garmin's shaping points between them. */
  shape: Line;
}

export interface Track extends Part {
  segments: Line[];
}

/** What a GPX or KML file holds, before we choose how to read it as a roadbook. */
export interface RouteFile extends Part {
  format: 'gpx' | 'kml';
  places: Place[];
  folders: PlaceGroup[];
  routes: FileRoute[];
  tracks: Track[];
  /** Points left out for having no valid position. */
  unplacedCount: number;
  /** KML areas and pictures, which a roadbook has no use for. */
  shapeCount?: number;
  networkLinkCount?: number;
  /** More route files in the same zip. */
  otherFileCount?: number;
}

/** Joins the texts that say something, each once. */
export function paragraphs(...texts: string[]): string {
  return [...new Set(texts)].filter((text) => text !== '').join('\n\n');
}

/** NaN for a blank, which `Number` would read as 0 and so place off the coast of Africa. */
export function readNumber(text: string | undefined): number {
  if (!text?.trim()) return NaN;
  return Number(text) || Number(text.replace(',', '.'));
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
export function trackIfAny(part: Part, segments: Line[]): Track[] {
  const drawn = segments.filter((segment) => segment.length > 0);
  return drawn.length > 0 ? [{ ...part, segments: drawn }] : [];
}
