import type { Position } from '@core/geo/position';
import { distanceM } from '@core/geo/sphere';

/** How the user has closed on the active waypoint since it became active. */
export interface Approach {
  closestM: number;
  gapM: number;
  /** They are clearly leaving it behind, so a later waypoint may take over. */
  hasLeft: boolean;
  /** They have gone past it, and should be told. */
  isMissed: boolean;
}

const MIN_RETREAT_M = 50;

/** Far from a waypoint a winding road leads away for a while, so the retreat has to scale. */
const RETREAT_SHARE = 0.5;

/** A pass this close to the radius was surely meant for the waypoint. */
const NEAR_PASS_M = 100;

/** One move, as seen from the active waypoint. */
interface Sighting {
  /** The least distance during the move, and the distance at its end. */
  passM: number;
  gapM: number;
  isNearerToNext: boolean;
}

export function sightingOf(
  active: Position,
  next: Position | undefined,
  nearest: Position,
  end: Position,
): Sighting {
  const gapM = distanceM(end, active);
  const isNearerToNext = next !== undefined && distanceM(end, next) < gapM;
  return { passM: distanceM(nearest, active), gapM, isNearerToNext };
}

/** Leaving and missing both stand until the user comes closer than before. */
export function approachAfter(
  before: Approach | null,
  sighting: Sighting,
  radiusM: number,
): Approach {
  const { passM, gapM, isNearerToNext } = sighting;
  const standing = before && passM >= before.closestM ? before : null;
  const closestM = standing?.closestM ?? passM;
  const isLeaving = gapM - closestM >= Math.max(MIN_RETREAT_M, closestM * RETREAT_SHARE);
  const hasPassed = closestM <= radiusM + NEAR_PASS_M || isNearerToNext;
  return {
    closestM,
    gapM,
    hasLeft: standing?.hasLeft || isLeaving,
    isMissed: standing?.isMissed || (isLeaving && hasPassed),
  };
}
