import { distanceM } from '@core/geo/sphere';

import { reportsMovement, type AccurateFix } from './fix';
import { MAX_PLAUSIBLE_SPEED_MS, speedBetweenMs } from './jumps';
import type { Ride } from './ride';

/** Accuracy is a 68% radius, so this is one standard deviation. More would cut switchbacks. */
const DRIFT_WHEN_MOVING = 2 / 3;

/** A position at rest wanders for hours, so even its rare excursions must not count. */
const DRIFT_WHEN_STILL = 4;

/** How far from `counted` drift alone could put `fix`. One fix's speed may be noise; two are not. */
function driftM(counted: AccurateFix, previous: AccurateFix, fix: AccurateFix): number {
  const isMoving = reportsMovement(previous) && reportsMovement(fix);
  const accuracyM = Math.max(counted.accuracyM, fix.accuracyM);
  return accuracyM * (isMoving ? DRIFT_WHEN_MOVING : DRIFT_WHEN_STILL);
}

/** The receiver's own speed is the better figure, when it gives a believable one. */
function travelSpeedMs(counted: AccurateFix, fix: AccurateFix): number {
  const reportedMs = fix.speedMs ?? 0;
  const isBelievable = reportedMs > 0 && reportedMs <= MAX_PLAUSIBLE_SPEED_MS;
  return isBelievable ? reportedMs : speedBetweenMs(counted, fix);
}

/** Adds to the distance done and the top speed, once the move is more than drift. */
export function countMovement(ride: Ride, fix: AccurateFix): Ride {
  const { lastCounted, lastAccepted } = ride.trace;
  const trace = { ...ride.trace, lastCounted: fix };
  if (!lastCounted || !lastAccepted) return { ...ride, trace };

  const movedM = distanceM(lastCounted, fix);
  if (movedM <= driftM(lastCounted, lastAccepted, fix)) return ride;
  return {
    ...ride,
    distanceDoneM: ride.distanceDoneM + movedM,
    maxSpeedMs: Math.max(ride.maxSpeedMs, travelSpeedMs(lastCounted, fix)),
    trace,
  };
}
