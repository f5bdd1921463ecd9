import type { Line, Position } from '@core/geo/position';
import { closestPass } from '@core/geo/sphere';

import type { AccurateFix } from './fix';
import type { Ride } from './ride';

/** Two thresholds, so that riding near one of them does not cue over and over. */
const OFF_BEYOND_M = 75;
const ON_WITHIN_M = 40;

function gapToLinesM(point: Position, lines: Line[]): number {
  let nearestM = Infinity;
  for (const line of lines) {
    line.forEach((from, index) => {
      nearestM = Math.min(nearestM, closestPass(point, from, line[index + 1] ?? from).gapM);
    });
  }
  return nearestM;
}

/** Someone still on their way to the track has not left it, so it counts only once joined. */
export function checkTrack(ride: Ride, fix: AccurateFix, nearestTrack: Line[]): Ride {
  if (nearestTrack.length === 0) return ride;
  const gapM = gapToLinesM(fix, nearestTrack);
  if (gapM <= ON_WITHIN_M) return { ...ride, hasJoinedTrack: true, offTrackM: null };

  const hasLeft = ride.hasJoinedTrack && gapM > Math.max(OFF_BEYOND_M, fix.accuracyM);
  return hasLeft || ride.offTrackM !== null ? { ...ride, offTrackM: gapM } : ride;
}
