import { between, type Line, type Position } from '@core/geo/position';
import { bearingDeg, distanceM, lonScale, METRES_PER_DEGREE } from '@core/geo/sphere';
import type { Fix } from '@core/ride/fix';
import { barePlace, type Place, type RoadbookContent } from '@core/roadbook/roadbook';

const ORIGIN = { lat: 46.5, lon: 8 };

/** The position that many metres from a fixed spot in the Alps. */
export function at(eastM: number, northM: number): Position {
  return {
    lat: ORIGIN.lat + northM / METRES_PER_DEGREE,
    lon: ORIGIN.lon + eastM / (METRES_PER_DEGREE * lonScale(ORIGIN.lat)),
  };
}

export function place(name: string, eastM: number, northM: number, more?: Partial<Place>): Place {
  return { ...barePlace(at(eastM, northM), name), ...more };
}

export function roadbook(waypoints: Place[], more?: Partial<RoadbookContent>): RoadbookContent {
  return { name: 'River walk', description: '', waypoints, track: [], ...more };
}

/** A good fix, unless `more` says otherwise. */
export function fixAt({ lat, lon }: Position, t: number, more?: Partial<Fix>): Fix {
  return { lat, lon, t, accuracyM: 5, speedMs: null, courseDeg: null, altitudeM: null, ...more };
}

interface Pace {
  startAt: number;
  speedMs?: number;
  everyS?: number;
}

/** Exact fixes along straight lines from corner to corner, with one on each corner. */
export function travel(corners: Line, { startAt, speedMs = 5, everyS = 1 }: Pace): Fix[] {
  const fixes = corners.slice(0, 1).map((start) => fixAt(start, startAt, { speedMs }));
  corners.slice(1).forEach((to, index) => {
    const from = corners[index] ?? to;
    const steps = Math.max(1, Math.round(distanceM(from, to) / (speedMs * everyS)));
    const motion = { speedMs, courseDeg: bearingDeg(from, to) };
    for (let step = 1; step <= steps; step += 1) {
      const t = startAt + fixes.length * everyS * 1000;
      fixes.push(fixAt(between(from, to, step / steps), t, motion));
    }
  });
  return fixes;
}
