import { distanceM } from '@core/geo/sphere';

import { pause, resume } from './controls';
import type { Fix } from './fix';
import type { Ride } from './ride';

const MAX_SILENCE_MS = 10 * 60_000;

/** Further than anyone gets between setting off from a rest and the next fix. */
const MAX_UNSEEN_MOVE_M = 400;

/** The receiver's time and the phone's may differ by this much. */
const CLOCK_SLACK_MS = 30_000;

function lastHeardAt(ride: Ride): number {
  return ride.lastFixAt ?? ride.runningSince;
}

/** For an app that was killed: pauses at the last fix, so that the drive home is not counted. */
export function pauseIfSilent(ride: Ride, now: number): Ride {
  const since = lastHeardAt(ride);
  return now - since > MAX_SILENCE_MS ? pause(ride, since, 'interrupted') : ride;
}

/** Energy saver is silent through a rest, which a fix from the same spot gives away. */
export function hasStayedPut(ride: Ride, fix: Fix): boolean {
  return distanceM(ride.trace.lastAccepted ?? fix, fix) <= MAX_UNSEEN_MOVE_M;
}

export function isCurrent(fix: Fix, now: number): boolean {
  return Math.abs(fix.t - now) <= CLOCK_SLACK_MS;
}

export function isInFuture(t: number, now: number): boolean {
  return t - now > 2 * CLOCK_SLACK_MS;
}

/** After a misdated fix, or a clock set back, every true fix would look old and be dropped. */
export function rewindIfAhead(ride: Ride, fix: Fix, now: number): Ride {
  const isAhead = ride.state === 'active' && isInFuture(lastHeardAt(ride), now);
  if (!isAhead || !isCurrent(fix, now)) return ride;
  // When even the start is in the future, it was the clock that moved, and the time ridden is true.
  const riddenUntil = fix.t < ride.runningSince ? lastHeardAt(ride) : fix.t;
  return resume(pause(ride, riddenUntil, 'interrupted'), fix.t);
}
