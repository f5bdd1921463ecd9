import { distanceM } from '@core/geo/sphere';

import type { AccurateFix, Fix } from './fix';
import type { Trace } from './ride';

/** Faster than anyone travels by roadbook. */
export const MAX_PLAUSIBLE_SPEED_MS = 70;

/** This many dissenters in a row mean that the last accepted fix was the wild one. */
export const DISSENTERS_TO_START_AGAIN = 3;

const WIDE_GAP_M = 500;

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

  const rival = dissenters.at(-1);
  const agreesWithRival = rival !== undefined && !isJump(rival, fix);
  if (isJump(lastAccepted, fix)) return agreesWithRival ? [...dissenters, fix] : [fix];
  return agreesWithRival && sidesWith(rival, lastAccepted, fix) ? [...dissenters, fix] : [];
}

/** Slow fixes leave time for any gap to look plausible, so across a wide one, nearness decides. */
function sidesWith(rival: Fix, accepted: Fix, fix: Fix): boolean {
  return (
    distanceM(accepted, rival) > WIDE_GAP_M && distanceM(rival, fix) < distanceM(accepted, fix)
  );
}
