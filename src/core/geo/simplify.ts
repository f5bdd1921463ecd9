import simplify from 'simplify-js';

import { toWorld } from './mercator';
import { lonNear, type Line } from './position';
import { lonScale, METRES_PER_DEGREE } from './sphere';

/** On a zigzag the library recurses once a point, so a long line goes to it in runs. */
const LEGS_PER_RUN = 2000;

/** Cuts a line into runs of at most `legs` legs. Each starts where the last one ends. */
export function cutIntoRuns(line: Line, legs: number): Line[] {
  if (line.length === 1) return [line];
  const runs: Line[] = [];
  for (let start = 0; start < line.length - 1; start += legs) {
    runs.push(line.slice(start, start + legs + 1));
  }
  return runs;
}

/** Keeps the ends and the bends, so that no dropped point is over `toleranceM` from the result. */
export function simplifyLine(line: Line, toleranceM: number): Line {
  return cutIntoRuns(line, LEGS_PER_RUN).flatMap((run, index) =>
    simplifyRun(run, toleranceM).slice(index === 0 ? 0 : 1),
  );
}

function simplifyRun(run: Line, toleranceM: number): Line {
  let lon = run[0]?.lon ?? 0;
  let lowestLat = 90;
  const projected = run.map((source) => {
    lon = lonNear(source.lon, lon);
    lowestLat = Math.min(lowestLat, Math.abs(source.lat));
    const { x, y } = toWorld({ lat: source.lat, lon });
    return { x, y, source };
  });
  // The map stretches least nearest the equator, so a tolerance taken there holds for all.
  const worldWidthM = 360 * METRES_PER_DEGREE * lonScale(lowestLat);
  const kept = simplify(projected, toleranceM / worldWidthM, true) as typeof projected;
  return kept.map((point) => point.source);
}
