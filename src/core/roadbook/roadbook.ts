import type { Line, Position } from '@core/geo/position';
import type { Sketch } from '@core/geo/sketch';

export const MAX_WAYPOINTS = 2000;
export const MAX_TRACK_POINTS = 50_000;
export const MAX_ROADBOOK_NAME_LENGTH = 80;
export const MAX_WAYPOINT_NAME_LENGTH = 60;

export type SourceFormat = 'gpx' | 'kml' | 'created';

/** A waypoint as a file or an editor has it, before it has a place in a roadbook. */
export interface Place extends Position {
  name: string;
  description: string;
  comments: string;
  elevationM: number | null;
}

export interface Waypoint extends Place {
  /** From 0. People see `seq + 1`. */
  seq: number;
  /** The sum of the legs up to here. */
  alongM: number;
}

/** Everything that goes into a roadbook, and into its export. */
export interface RoadbookContent {
  name: string;
  description: string;
  waypoints: Place[];
  track: Line[];
}

export interface Roadbook {
  id: string;
  name: string;
  description: string;
  sourceFormat: SourceFormat;
  createdAt: number;
  updatedAt: number;
  lastUsedAt: number | null;
  totalDistanceM: number;
  waypointCount: number;
  sketch: Sketch;
  /** Goes up when the waypoints move, so that an offline map can tell that it is out of date. */
  routeVersion: number;
}

/** For the ends of a track that came with no waypoints. */
export const START_NAME = 'Start';
export const FINISH_NAME = 'Finish';

export function defaultWaypointName(seq: number): string {
  return `WP ${seq + 1}`;
}

export function barePlace({ lat, lon }: Position, name = ''): Place {
  return { lat, lon, name, description: '', comments: '', elevationM: null };
}

/** The leg that ends at `seq`. The first waypoint has none. */
export function legM(waypoints: Waypoint[], seq: number): number | null {
  const from = waypoints[seq - 1];
  const to = waypoints[seq];
  return from && to ? to.alongM - from.alongM : null;
}
