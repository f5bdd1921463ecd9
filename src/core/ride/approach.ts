/** How the user has closed on the active waypoint since it became active. */
export interface Approach {
  farthestM: number;
  closestM: number;
  isMissed: boolean;
}

/** More than GPS noise. */
const MIN_PROGRESS_M = 20;

/** Waypoints can lie so close that there is no room to make progress towards the next one. */
const ALREADY_NEAR_M = 100;

const MIN_RETREAT_M = 50;

/** Far from a waypoint a winding road leads away for a while, so the retreat has to scale. */
const RETREAT_SHARE = 0.5;

function hasComeTowards({ farthestM, closestM }: Approach, radiusM: number): boolean {
  return farthestM - closestM >= MIN_PROGRESS_M || closestM <= radiusM + ALREADY_NEAR_M;
}

function isLeaving({ closestM }: Approach, gapM: number): boolean {
  return gapM - closestM >= Math.max(MIN_RETREAT_M, closestM * RETREAT_SHARE);
}

/** The approach once the user is `gapM` away. A miss stands until they come closer than before. */
export function approachAfter(approach: Approach | null, gapM: number, radiusM: number): Approach {
  const fresh = { farthestM: gapM, closestM: gapM, isMissed: false };
  if (!approach) return fresh;
  if (gapM < approach.closestM) return { ...approach, closestM: gapM, isMissed: false };
  if (hasComeTowards(approach, radiusM)) {
    return { ...approach, isMissed: approach.isMissed || isLeaving(approach, gapM) };
  }
  return gapM > approach.farthestM ? fresh : approach;
}
