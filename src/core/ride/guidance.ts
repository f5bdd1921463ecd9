import type { Position } from '@core/geo/position';
import { bearingDeg, distanceM } from '@core/geo/sphere';
import { legM, type Waypoint } from '@core/roadbook/roadbook';

import type { Ride } from './ride';

/** The figures on the ride screen. One that cannot be known yet is null. */
export interface Guidance {
  waypoint: Waypoint;
  toWaypointM: number | null;
  bearingDeg: number | null;
  legM: number | null;
  shareDone: number | null;
}

export function guidanceFor(ride: Ride, waypoints: Waypoint[], here: Position | null): Guidance {
  const waypoint = waypoints[ride.activeWaypointSeq];
  if (!waypoint) throw new Error(`The ride's roadbook has no waypoint ${ride.activeWaypointSeq}`);
  const totalM = waypoints.at(-1)?.alongM ?? 0;
  return {
    waypoint,
    toWaypointM: here && distanceM(here, waypoint),
    bearingDeg: here && bearingDeg(here, waypoint),
    legM: legM(waypoints, waypoint.seq),
    // Real paths are longer than straight legs.
    shareDone: totalM > 0 ? Math.min(1, ride.distanceDoneM / totalM) : null,
  };
}
