import { distanceM } from '@core/geo/sphere';

import { pause } from './controls';
import type { Fix } from './fix';
import type { Ride } from './ride';

const MAX_SILENCE_MS = 10 * 60_000;

/** Further than anyone gets between setting off from a rest and the next fix. */
const MAX_UNSEEN_MOVE_M = 400;

/** For a ride found at launch: pauses it at its last fix, so that the drive home is not counted. */
export function pauseIfSilent(ride: Ride, now: number): Ride {
  const lastHeardAt = ride.lastFixAt ?? ride.runningSince;
  return now - lastHeardAt > MAX_SILENCE_MS ? pause(ride, lastHeardAt, 'interrupted') : ride;
}

/**
 * The same, when a fix wakes a killed app. Energy saver is silent through a long rest, so here
 * silence counts only if the user has also moved on.
 */
export function pauseIfLeftBehind(ride: Ride, fix: Fix): Ride {
  const unseenM = distanceM(ride.trace.lastAccepted ?? fix, fix) - (fix.accuracyM ?? 0);
  return unseenM > MAX_UNSEEN_MOVE_M ? pauseIfSilent(ride, fix.t) : ride;
}
