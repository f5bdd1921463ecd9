import type { Position } from '@core/geo/position';

/** One position from the receiver. A value that it did not report is null. */
export interface Fix extends Position {
  /** Epoch milliseconds, by the receiver. */
  t: number;
  accuracyM: number | null;
  speedMs: number | null;
  /** The direction of travel, from true north. */
  courseDeg: number | null;
  altitudeM: number | null;
}

/** As much of a fix as a GPX track holds. */
export type PathPoint = Pick<Fix, 'lat' | 'lon' | 't' | 'altitudeM'>;

export interface AccurateFix extends Fix {
  accuracyM: number;
}

export function isAccurate(fix: Fix, requiredAccuracyM: number): fix is AccurateFix {
  return fix.accuracyM !== null && fix.accuracyM <= requiredAccuracyM;
}

/** Below a slow walk, and above the noise in the speed of a receiver at rest. */
const MIN_MOVING_SPEED_MS = 0.5;

export function reportsMovement(fix: Fix): fix is Fix & { speedMs: number } {
  return fix.speedMs !== null && fix.speedMs >= MIN_MOVING_SPEED_MS;
}
