import { between, type Position } from '@core/geo/position';
import { closestPass, distanceM } from '@core/geo/sphere';

import { approachAfter } from './approach';
import { reach } from './controls';
import type { Fix } from './fix';
import type { Ride } from './ride';
import { LOOKAHEAD, type Surroundings, type Target } from './surroundings';

/** Over a longer gap, a straight line says little about where the user went. */
const MAX_BRIDGED_GAP_MS = 30_000;

/** Where the move that ends at `fix` is known to begin. */
function moveStart(previous: Fix | null, fix: Fix): Position {
  return previous && fix.t - previous.t <= MAX_BRIDGED_GAP_MS ? previous : fix;
}

/** Whether arriving at `target` moves the ride on, though `missed` is the active waypoint. */
function canRejoinAt(ride: Ride, missed: Target, target: Target, finish: Target): boolean {
  if (target.seq === finish.seq && ride.hasVisitedFinish) return false;
  return (
    target.seq - missed.seq <= LOOKAHEAD.count || target.alongM - missed.alongM <= LOOKAHEAD.lengthM
  );
}

/** Two places are one when their circles overlap. */
function noteVisit(ride: Ride, place: Position, finish: Target, radiusM: number): Ride {
  return distanceM(place, finish) <= 2 * radiusM ? { ...ride, hasVisitedFinish: true } : ride;
}

function followApproach(ride: Ride, gapM: number, radiusM: number): Ride {
  // The user chose to go back to this one, so the ride must not skip it for them.
  if (ride.reachedSeqs.includes(ride.activeWaypointSeq)) return ride;
  const approach = approachAfter(ride.trace.approach, gapM, radiusM);
  return { ...ride, trace: { ...ride.trace, approach } };
}

export function hasMissedWaypoint(ride: Ride): boolean {
  return ride.trace.approach?.isMissed ?? false;
}

/** Reaches, in order, each waypoint that the move to `fix` came within `radiusM` of. */
export function autoSwitch(before: Ride, fix: Fix, around: Surroundings, radiusM: number): Ride {
  const { finish } = around;
  const ahead = around.ahead.filter((target) => target.seq >= before.activeWaypointSeq);
  const [active = finish] = ahead;
  const gapM = distanceM(fix, active);
  if (before.mustLeaveFirst) {
    return { ...before, mustLeaveFirst: gapM <= radiusM + (fix.accuracyM ?? 0) };
  }

  let ride = followApproach(before, gapM, radiusM);
  if (ride.distanceDoneM === 0) ride = noteVisit(ride, fix, finish, radiusM);

  let from = moveStart(ride.trace.lastAccepted, fix);
  for (const target of ahead) {
    const isDue =
      target.seq === ride.activeWaypointSeq ||
      (hasMissedWaypoint(ride) && canRejoinAt(ride, active, target, finish));
    if (!isDue) break;

    const pass = closestPass(target, from, fix);
    if (pass.gapM <= radiusM) {
      ride = noteVisit(reach(ride, target.seq, fix.t), target, finish, radiusM);
      // Only the rest of the move can reach the next one, or a hairpin would count twice.
      from = between(from, fix, pass.share);
    }
  }
  return ride;
}
