import { isAccurate, type Fix } from './fix';
import type { Sampling } from './sampling';

export type Signal = 'searching' | 'lost' | 'weak' | 'good';

/** How late a fix may be before it no longer tells what is happening now. */
const GRACE_MS = 9000;

export function isFresh(fix: Fix, now: number, sampling: Sampling): boolean {
  return now - fix.t <= sampling.intervalMs + GRACE_MS;
}

/** From this speed, stopping takes long enough to give a slower fix first. */
const NO_SUDDEN_STOP_SPEED_MS = 8;

/** Behind a distance filter, standing still gives no fixes. That silence is not lost GPS. */
function mayBeStandingStill(fix: Fix, sampling: Sampling): boolean {
  return sampling.distanceFilterM > 0 && (fix.speedMs ?? 0) < NO_SUDDEN_STOP_SPEED_MS;
}

export function signalOf(
  fix: Fix | null,
  now: number,
  sampling: Sampling,
  requiredAccuracyM: number,
): Signal {
  if (!fix) return 'searching';
  if (!isFresh(fix, now, sampling) && !mayBeStandingStill(fix, sampling)) return 'lost';
  return isAccurate(fix, requiredAccuracyM) ? 'good' : 'weak';
}
