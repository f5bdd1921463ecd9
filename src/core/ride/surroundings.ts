import type { Line, Position } from '@core/geo/position';
import { distanceM } from '@core/geo/sphere';
import type { Waypoint } from '@core/roadbook/roadbook';

import type { Ride } from './ride';

/** After a miss the ride looks this many waypoints ahead, or this far, whichever is more. */
export const LOOKAHEAD = { count: 3, lengthM: 500 };

export type Target = Pick<Waypoint, 'seq' | 'lat' | 'lon' | 'alongM'>;

/** The small part of a roadbook that one fix is tested against. */
export interface Surroundings {
  /** The active waypoint, then those within the `horizon`. */
  ahead: Target[];
  finish: Target;
  /** Holds the nearest point of the track. Empty when the roadbook has none. */
  nearestTrack: Line[];
}

/** How far past the active waypoint `fix` could take the ride. */
export function horizon(ride: Ride, fix: Position, radiusM: number): typeof LOOKAHEAD {
  if (ride.seeksNearest) return { count: ride.waypointTotal, lengthM: 0 };
  const movedM = distanceM(ride.trace.lastAccepted ?? fix, fix);
  return { count: 2 * LOOKAHEAD.count, lengthM: LOOKAHEAD.lengthM + movedM + 2 * radiusM };
}
