import { between, type Position } from '@core/geo/position';
import { closestPass, distanceM } from '@core/geo/sphere';

import { approachAfter, sightingOf } from './approach';
import { reach } from './controls';
import type { AccurateFix, Fix } from './fix';
import { canRejoinAt, noteVisit } from './rejoin';
import type { Ride } from './ride';
import type { Surroundings, Target } from './surroundings';

/** Over a longer gap, a straight line says little about where the user went. */
const MAX_BRIDGED_GAP_MS = 30_000;

/** Where the move that ends at `fix` is known to begin. */
function moveStart(previous: Fix | null, fix: Fix): Position {
  return previous && fix.t - previous.t <= MAX_BRIDGED_GAP_MS ? previous : fix;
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
  const hasSetOff = before.distanceDoneM > 0;
  let ride = hasSetOff ? before : noteVisit(before, fix, around.finish, radiusM);
  let from: Position | null = moveStart(ride.trace.lastAccepted, fix);
  // Only the rest of the move can reach the next waypoint, or a hairpin would count twice.
  while (from && ride.state === 'active') {
    ({ ride, reachedAt: from } = reachOne(ride, { from, fix }, around, radiusM));
  }
  return ride;
}

interface Move {
  from: Position;
  fix: AccurateFix;
}

/** `reachedAt` is where along the move a waypoint was reached, if one was. */
function reachOne(before: Ride, { from, fix }: Move, around: Surroundings, radiusM: number) {
  const { finish } = around;
  const [active, ...later] = around.ahead.filter(({ seq }) => seq >= before.activeWaypointSeq);
  const nearestTo = (target: Target) => between(from, fix, closestPass(target, from, fix).share);
  const isHit = (target: Target) => distanceM(nearestTo(target), target) <= radiusM;
  const stay = (ride: Ride) => ({ ride, reachedAt: null });
  const arrive = (target: Target) => ({
    ride: noteVisit(reach(before, target.seq, fix.t), target, finish, radiusM),
    reachedAt: nearestTo(target),
  });

  if (!active) return stay(before);
  if (before.revisit === 'mustLeave') {
    return stay(isClearOf(active, fix, radiusM) ? { ...before, revisit: 'mayReturn' } : before);
  }
  if (isHit(active)) return arrive(active);
  if (before.revisit === 'mayReturn') return stay(before);

  const sighting = sightingOf(active, later[0], nearestTo(active), fix);
  const ride = { ...before, approach: approachAfter(before.approach, sighting, radiusM) };
  const rejoined = later.find(
    (target) => canRejoinAt(ride, { missed: active, target, finish }, radiusM) && isHit(target),
  );
  return rejoined ? arrive(rejoined) : stay(ride);
}
