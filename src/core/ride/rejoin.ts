import type { Position } from '@core/geo/position';
import { distanceM } from '@core/geo/sphere';

import type { Ride } from './ride';
import { isWithinLookahead, type Target } from './surroundings';

/** Two places are one when their circles overlap. */
function isSamePlace(a: Position, b: Position, radiusM: number): boolean {
  return distanceM(a, b) <= 2 * radiusM;
}

/** The finish itself, or a waypoint so close before it that one fix would reach both. */
function wouldFinish(target: Target, finish: Target, radiusM: number): boolean {
  return finish.alongM - target.alongM <= 2 * radiusM;
}

export function noteVisit(ride: Ride, place: Position, finish: Target, radiusM: number): Ride {
  return isSamePlace(place, finish, radiusM) ? { ...ride, hasVisitedFinish: true } : ride;
}

/** Whether arriving at `target` moves the ride on, though `missed` is the active waypoint. */
export function canRejoinAt(
  { approach, hasVisitedFinish }: Ride,
  { missed, target, finish }: Record<'missed' | 'target' | 'finish', Target>,
  radiusM: number,
): boolean {
  if (!approach?.hasLeft) return false;
  // Turning back must not end a ride.
  if (hasVisitedFinish && wouldFinish(target, finish, radiusM)) return false;
  return isWithinLookahead(missed, target, approach.gapM);
}
