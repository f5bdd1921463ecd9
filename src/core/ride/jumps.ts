import { distanceM } from '@core/geo/sphere';

import type { AccurateFix, Fix } from './fix';
import type { Trace } from './ride';

/** Faster than anyone travels by roadbook. */
export const MAX_PLAUSIBLE_SPEED_MS = 70;

/** This many dissenters in a row mean that the last accepted fix was the wild one. */
export const DISSENTERS_TO_START_AGAIN = 3;

export function speedBetweenMs(earlier: Fix, later: Fix): number {
  return distanceM(earlier, later) / ((later.t - earlier.t) / 1000);
}

function isJump(earlier: Fix, later: Fix): boolean {
  return speedBetweenMs(earlier, later) > MAX_PLAUSIBLE_SPEED_MS;
}

/** The run of fixes that contradict the last accepted one. Empty when `fix` can be believed. */
export function dissentersAfter(trace: Trace, fix: AccurateFix): AccurateFix[] {
  const { lastAccepted, dissenters } = trace;
  if (!lastAccepted) return [];

  // Given time any gap looks plausible, so a fix sides with whichever of the two is nearer.
  const rival = dissenters.at(-1);
  if (rival && !isJump(rival, fix) && distanceM(rival, fix) < distanceM(lastAccepted, fix)) {
    return [...dissenters, fix];
  }
  return isJump(lastAccepted, fix) ? [fix] : [];
}
