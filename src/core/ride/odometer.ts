import { distanceM } from '@core/geo/sphere';

import { reportsMovement, type AccurateFix } from './fix';
import { MAX_PLAUSIBLE_SPEED_MS, speedBetweenMs } from './jumps';
import type { Ride } from './ride';

/** In accuracies. A position at rest wanders for hours, and even rare excursions must not count. */
const DRIFT_WHEN_STILL = 4;

/** How far from `counted` drift alone could put `fix`. One fix's speed may be noise; two are not. */
function driftM(counted: AccurateFix, previous: AccurateFix, fix: AccurateFix): number {
  const isMoving = reportsMovement(previous) && reportsMovement(fix);
  const accuracyM = Math.max(counted.accuracyM, fix.accuracyM);
  return isMoving ? accuracyM : accuracyM * DRIFT_WHEN_STILL;
}

/** A hairpin can turn within the drift allowance, and a straight line would cut it off. */
function hairpinM(counted: AccurateFix, apex: AccurateFix, fix: AccurateFix): number {
  const detourM = distanceM(counted, apex) + distanceM(apex, fix) - distanceM(counted, fix);
  return detourM > fix.accuracyM ? detourM : 0;
}

/** The receiver's own speed is the better figure, even the one from a fix ago. */
function travelSpeedMs(counted: AccurateFix, previous: AccurateFix, fix: AccurateFix): number {
  const reportedMs = fix.speedMs ?? previous.speedMs;
  const isBelievable = reportedMs !== null && reportedMs <= MAX_PLAUSIBLE_SPEED_MS;
  return isBelievable ? reportedMs : speedBetweenMs(counted, fix);
}

/** Adds to the distance done and the top speed, once the move is more than drift. */
export function countMovement(ride: Ride, fix: AccurateFix): Ride {
  const { lastCounted, lastAccepted } = ride.trace;
  const trace = { ...ride.trace, lastCounted: fix, apex: null };
  if (!lastCounted || !lastAccepted) return { ...ride, trace };

  const apex = ride.trace.apex ?? lastCounted;
  const detourM = hairpinM(lastCounted, apex, fix);
  const gapM = distanceM(lastCounted, fix);
  if (gapM <= driftM(lastCounted, lastAccepted, fix)) {
    const isNewApex = detourM === 0 && gapM > distanceM(lastCounted, apex);
    return isNewApex ? { ...ride, trace: { ...ride.trace, apex: fix } } : ride;
  }
  return {
    ...ride,
    distanceDoneM: ride.distanceDoneM + gapM + detourM,
    maxSpeedMs: Math.max(ride.maxSpeedMs, travelSpeedMs(lastCounted, lastAccepted, fix)),
    trace,
  };
}
