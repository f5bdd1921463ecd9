import { between, type Position } from '@core/geo/position';
import { closestPass, distanceM } from '@core/geo/sphere';

import { approachAfter } from './approach';
import { reach } from './controls';
import type { AccurateFix, Fix } from './fix';
import type { Ride } from './ride';
import { isWithinLookahead, type Surroundings, type Target } from './surroundings';

/** Over a longer gap, a straight line says little about where the user went. */
const MAX_BRIDGED_GAP_MS = 30_000;

/** Where the move that ends at `fix` is known to begin. */
function moveStart(previous: Fix | null, fix: Fix): Position {
  return previous && fix.t - previous.t <= MAX_BRIDGED_GAP_MS ? previous : fix;
}

function isSamePlace(a: Position, b: Position, radiusM: number): boolean {
  return distanceM(a, b) <= 2 * radiusM;
}

/** By more than the fix's own error, or jitter at the edge would count as leaving and returning. */
function isClearOf(target: Target, fix: AccurateFix, radiusM: number): boolean {
  return distanceM(fix, target) > radiusM + fix.accuracyM;
}

export function hasMissedWaypoint(ride: Ride): boolean {
  return ride.approach?.isMissed ?? false;
}

/** Reaches, in order, each waypoint that the move to `fix` came within `radiusM` of. */
export function autoSwitch(
  before: Ride,
  fix: AccurateFix,
  around: Surroundings,
  radiusM: number,
): Ride {
  const ahead = around.ahead.filter((target) => target.seq >= before.activeWaypointSeq);
  let [active = around.finish] = ahead;
  if (before.revisit === 'mustLeave') {
    return isClearOf(active, fix, radiusM) ? { ...before, revisit: 'mayReturn' } : before;
  }

  const isAtFinish = (place: Position) => isSamePlace(place, around.finish, radiusM);
  const visit = (ride: Ride, place: Position) =>
    isAtFinish(place) ? { ...ride, hasVisitedFinish: true } : ride;

  /** Never at a finish where the ride has already been, so that turning back does not end it. */
  function canRejoinAt({ approach, hasVisitedFinish }: Ride, target: Target): boolean {
    if (!approach?.hasLeft || (hasVisitedFinish && isAtFinish(target))) return false;
    return isWithinLookahead(active, target, approach.gapM);
  }

  let ride = before.distanceDoneM === 0 ? visit(before, fix) : before;
  let from = moveStart(ride.trace.lastAccepted, fix);
  for (const [index, target] of ahead.entries()) {
    const isActive = target.seq === ride.activeWaypointSeq;
    if (!isActive && !canRejoinAt(ride, target)) break;

    const pass = closestPass(target, from, fix);
    if (pass.gapM <= radiusM) {
      ride = visit(reach(ride, target.seq, fix.t), target);
      // Only the rest of the move can reach the next one, or a hairpin would count twice.
      from = between(from, fix, pass.share);
    } else if (isActive && ride.revisit === null) {
      const gapM = distanceM(fix, target);
      const isNearerToNext = distanceM(fix, ahead[index + 1] ?? target) < gapM;
      const sighting = {
        passM: distanceM(between(from, fix, pass.share), target),
        gapM,
        isNearerToNext,
      };
      ride = { ...ride, approach: approachAfter(ride.approach, sighting, radiusM) };
      active = target;
    }
  }
  return ride;
}
