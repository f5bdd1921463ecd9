import type { Line, Position } from '@core/geo/position';
import { distanceM } from '@core/geo/sphere';
import type { Waypoint } from '@core/roadbook/roadbook';

import type { Ride } from './ride';

/** After a miss the ride looks this many waypoints ahead, or this far, whichever is more. */
const LOOKAHEAD = { count: 3, lengthM: 500 };

/** Bounds what one fix reads, however far the user has gone. */
const MAX_OVERSHOOT_M = 5000;

export type Target = Pick<Waypoint, 'seq' | 'lat' | 'lon' | 'alongM'>;

/** The small part of a roadbook that one fix is tested against. */
export interface Surroundings {
  /** The active waypoint, then those within the `horizon`. */
  ahead: Target[];
  finish: Target;
  /** Holds the nearest point of the track. Empty when the roadbook has none. */
  nearestTrack: Line[];
}

/** It starts from where the user has got to, or a tunnel would carry them past all of it. */
function lookaheadM(overshootM: number): number {
  return LOOKAHEAD.lengthM + Math.min(overshootM, MAX_OVERSHOOT_M);
}

export function isWithinLookahead(missed: Target, target: Target, overshootM: number): boolean {
  return (
    target.seq - missed.seq <= LOOKAHEAD.count ||
    target.alongM - missed.alongM <= lookaheadM(overshootM)
  );
}

/** How far past the active waypoint `fix` could take the ride. */
export function horizon(ride: Ride, fix: Position, radiusM: number): typeof LOOKAHEAD {
  if (ride.seeksNearest) return { count: ride.waypointTotal, lengthM: 0 };
  const movedM = distanceM(ride.trace.lastAccepted ?? fix, fix);
  const overshootM = ride.approach?.hasLeft ? ride.approach.gapM : 0;
  return { count: 2 * LOOKAHEAD.count, lengthM: lookaheadM(overshootM + movedM) + 2 * radiusM };
}
