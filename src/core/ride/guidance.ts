import { turnDeg } from '@core/geo/angles';
import type { Position } from '@core/geo/position';
import { bearingDeg, distanceM } from '@core/geo/sphere';
import { legM, type Waypoint } from '@core/roadbook/roadbook';

import { reportsMovement, type Fix } from './fix';
import type { Ride } from './ride';

/** The figures on the ride screen. One that cannot be known yet is null. */
export interface Guidance {
  waypoint: Waypoint;
  toWaypointM: number | null;
  bearingDeg: number | null;
  legM: number | null;
  shareDone: number | null;
  /** To the waypoint, and then along the legs to the finish. */
  remainingM: number | null;
  /** At the present speed. Null at rest. */
  toWaypointMs: number | null;
  /** The turn to make at the waypoint, towards the one after it. */
  nextTurnDeg: number | null;
}

/** Closer than this, two waypoints give no direction worth turning to. */
const MIN_LEG_FOR_TURN_M = 5;

function turnAt(corner: Position, from: Position, to: Position | undefined): number | null {
  if (!to || distanceM(corner, to) < MIN_LEG_FOR_TURN_M) return null;
  return turnDeg(bearingDeg(corner, to), bearingDeg(corner, from) + 180);
}

export function guidanceFor(ride: Ride, waypoints: Waypoint[], here: Fix | null): Guidance {
  const waypoint = waypoints[ride.activeWaypointSeq];
  if (!waypoint) throw new Error(`The ride's roadbook has no waypoint ${ride.activeWaypointSeq}`);
  const totalM = waypoints.at(-1)?.alongM ?? 0;
  return {
    waypoint,
    toWaypointM: here && distanceM(here, waypoint),
    bearingDeg: here && bearingDeg(here, waypoint),
    legM: legM(waypoints, waypoint.seq),
    remainingM: here && distanceM(here, waypoint) + totalM - waypoint.alongM,
    toWaypointMs:
      here && reportsMovement(here) ? (distanceM(here, waypoint) / here.speedMs) * 1000 : null,
    nextTurnDeg: here && turnAt(waypoint, here, waypoints[waypoint.seq + 1]),
    // Real paths are longer than straight legs.
    shareDone: totalM > 0 ? Math.min(1, ride.distanceDoneM / totalM) : null,
  };
}
