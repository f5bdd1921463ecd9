import type { Line, Position } from '@core/geo/position';
import { simplifyLine } from '@core/geo/simplify';
import { closestPass, distanceM, runningTotalsM } from '@core/geo/sphere';
import {
  barePlace,
  FINISH_NAME,
  MAX_WAYPOINTS,
  START_NAME,
  type Place,
} from '@core/roadbook/roadbook';

export const BEND_TOLERANCE_M = 50;

/** A place further than this from a track belongs to some other part of the file. */
export const MAX_DETOUR_M = 1000;

/** Spent on a first pass, which leaves few points for the passes that look for bends. */
const FIRST_PASS_M = 5;

/** A bend this close to one of the file's own places would only repeat it. */
const SAME_SPOT_M = 5;

/** The longest track can always be brought down to this many bends. */
const MIN_ROOM_FOR_BENDS = 50;

/**
 * Waypoints at a track's start, bends and end, with `places` set in along it.
 * Null when those places leave no room for the bends.
 */
export function followTrack(segments: Line[], places: Place[]) {
  const outline = simplifyLine(segments.flat(), FIRST_PASS_M);
  let toleranceM = BEND_TOLERANCE_M;
  const findBends = () => simplifyLine(outline, toleranceM - FIRST_PASS_M - SAME_SPOT_M);

  let bends = findBends();
  const nearby = locateAll(places, bends).filter(({ gapM }) => gapM <= MAX_DETOUR_M);
  const kept = nearby.map(({ place }) => place);
  const room = MAX_WAYPOINTS - kept.length;
  if (room < Math.min(bends.length, MIN_ROOM_FOR_BENDS)) return null;

  while (bends.length > room) {
    toleranceM *= 1.5;
    bends = findBends();
  }
  const located = toleranceM === BEND_TOLERANCE_M ? nearby : locateAll(kept, bends);
  return { waypoints: interleave(bends, located), toleranceM, keptPlaceCount: kept.length };
}

interface Located {
  place: Place;
  /** How far along the line: the index of a leg, plus the share of it. */
  order: number;
  gapM: number;
}

function locateAll(places: Place[], line: Line): Located[] {
  const totalsM = runningTotalsM(line);
  return places.map((place) => ({ place, ...locate(place, line, totalsM) }));
}

function locate(place: Position, line: Line, totalsM: number[]) {
  let best = { order: 0, gapM: Infinity };
  let hopelessUntilM = 0;
  line.forEach((from, index) => {
    const legEndM = totalsM[index + 1] ?? Infinity;
    if (legEndM < hopelessUntilM) return;
    const { gapM, share } = closestPass(place, from, line[index + 1] ?? from);
    if (gapM < best.gapM) best = { order: index + share, gapM };
    // The line has to run at least this much further before it can matter.
    hopelessUntilM = legEndM + (gapM - Math.min(best.gapM, MAX_DETOUR_M)) / 2;
  });
  return best;
}

function interleave(bends: Line, located: Located[]): Place[] {
  const repeated = new Set<number>();
  for (const { place, order } of located) {
    const nearest = bends[Math.round(order)];
    if (nearest && distanceM(place, nearest) <= SAME_SPOT_M) repeated.add(Math.round(order));
  }
  const added = bends
    .map((bend, order) => ({ place: barePlace(bend, bendName(order, bends.length)), order }))
    .filter(({ order }) => !repeated.has(order));
  return [...added, ...located].sort((a, b) => a.order - b.order).map(({ place }) => place);
}

function bendName(index: number, count: number): string {
  if (index === 0) return START_NAME;
  return index === count - 1 ? FINISH_NAME : '';
}
