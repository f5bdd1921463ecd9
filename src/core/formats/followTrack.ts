import { between, type Line } from '@core/geo/position';
import { simplifyLine } from '@core/geo/simplify';
import { distanceM } from '@core/geo/sphere';
import { barePlace, FINISH_NAME, MAX_WAYPOINTS, START_NAME } from '@core/roadbook/roadbook';
import type { Place } from '@core/roadbook/roadbook';

import { locatePlaces, type Located } from './alongTrack';

export const BEND_TOLERANCE_M = 50;

/** Spent on a first pass, which leaves few points for the passes that look for bends. */
const FIRST_PASS_M = 5;

/** A bend this close to one of the file's own places would only repeat it. */
const SAME_SPOT_M = 5;

/** The longest track can always be brought down to this many bends. */
const MIN_ROOM_FOR_BENDS = 50;

interface Followed {
  waypoints: Place[];
  toleranceM: number;
  keptPlaceCount: number;
  detourCount: number;
}

/** Waypoints at a track's start, bends and end, with `places` set in along it if they fit. */
export function followTrack(segments: Line[], places: Place[]): Followed {
  return follow(simplifyLine(segments.flat(), FIRST_PASS_M), places, BEND_TOLERANCE_M);
}

function follow(outline: Line, places: Place[], toleranceM: number): Followed {
  const bends = simplifyLine(outline, toleranceM - FIRST_PASS_M - SAME_SPOT_M);
  const located = locatePlaces(places, bends);
  const isDetour = ({ gapM }: Located) => gapM > toleranceM;
  const stops = located.flatMap((each) => (isDetour(each) ? asDetour(each, bends) : each));
  const waypoints = interleave(bends, stops);

  if (waypoints.length <= MAX_WAYPOINTS) {
    const detourCount = located.filter(isDetour).length;
    return { waypoints, toleranceM, keptPlaceCount: located.length, detourCount };
  }
  const canEverFit = stops.length + MIN_ROOM_FOR_BENDS <= MAX_WAYPOINTS;
  return canEverFit ? follow(outline, places, toleranceM * 1.5) : follow(outline, [], toleranceM);
}

/** Leaves the track beside the place and returns there, so that the other legs stay on it. */
function asDetour(located: Located, bends: Line): Located[] {
  const [from = located.place, to = from] = bends.slice(Math.floor(located.order));
  const junction = { ...located, place: barePlace(between(from, to, located.order % 1)) };
  return [junction, located, junction];
}

function interleave(bends: Line, stops: Located[]): Place[] {
  const repeated = new Set<number>();
  for (const { place, order } of stops) {
    const nearest = bends[Math.round(order)];
    if (nearest && distanceM(place, nearest) <= SAME_SPOT_M) repeated.add(Math.round(order));
  }
  const added = bends
    .map((bend, index) => {
      if (index === 0) return { place: barePlace(bend, START_NAME), order: 0 };
      if (index < bends.length - 1) return { place: barePlace(bend), order: index };
      return { place: barePlace(bend, FINISH_NAME), order: Infinity };
    })
    .filter((_, index) => !repeated.has(index));
  return [...added, ...stops].sort((a, b) => a.order - b.order).map(({ place }) => place);
}
