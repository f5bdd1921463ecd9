import type { Line, Position } from '@core/geo/position';
import { closestPass, runningTotalsM } from '@core/geo/sphere';
import type { Place } from '@core/roadbook/roadbook';

/** A place further than this from a track belongs to some other part of the file. */
const MAX_DETOUR_M = 1000;

/** The way out and the way back along one road can differ by this much once simplified. */
const ABOUT_AS_NEAR_M = 50;

interface Pass {
  /** How far along the line: the index of a leg, plus the share of it. */
  order: number;
  gapM: number;
}

export interface Located extends Pass {
  place: Place;
}

/** Where the line passes each place. If it does so twice, the order of the places decides. */
export function locatePlaces(places: Place[], line: Line): Located[] {
  const totalsM = runningTotalsM(line);
  let previousOrder = -1;
  return places.flatMap((place) => {
    const passes = nearPasses(place, line, totalsM);
    const gapM = Math.min(...passes.map((pass) => pass.gapM));
    const chosen =
      passes.find((pass) => pass.order > previousOrder && pass.gapM <= gapM + ABOUT_AS_NEAR_M) ??
      passes.find((pass) => pass.gapM === gapM);
    if (!chosen) return [];
    previousOrder = chosen.order;
    return { place, order: chosen.order, gapM };
  });
}

/** In order, each spot within `MAX_DETOUR_M` where the line stops nearing `place`. */
function nearPasses(place: Position, line: Line, totalsM: number[]): Pass[] {
  const passes: Pass[] = [];
  let hopelessUntilM = 0;
  let wasNearing = true;
  for (let index = 0; index < line.length; index += 1) {
    const legEndM = totalsM[index + 1] ?? Infinity;
    if (legEndM < hopelessUntilM) continue;
    const [from = place, to = from] = line.slice(index, index + 2);
    const { gapM, share } = closestPass(place, from, to);
    const turnsAway = share < 1 && (share > 0 || wasNearing);
    if (turnsAway && gapM <= MAX_DETOUR_M) passes.push({ order: index + share, gapM });
    wasNearing = share === 1;
    // The line has to run at least this much further before it can come within reach.
    hopelessUntilM = legEndM + (gapM - MAX_DETOUR_M) / 2;
  }
  return passes;
}
