import type { Position } from '@core/geo/position';
import { distanceM } from '@core/geo/sphere';

import type { Target } from './surroundings';

/** Real loops end a street or two from where they start. */
const ABOUT_AS_NEAR_M = 200;

/** A shorter way round than this is a bend or a switchback, and not another pass. */
const MIN_LOOP_M = 500;

function nearestOf(targets: Target[], here: Position): Target {
  return targets.reduce((best, target) =>
    distanceM(here, target) < distanceM(here, best) ? target : best,
  );
}

/** Where the route comes by more than once, as a loop does, the earlier pass wins. */
export function nearestSeq(targets: Target[], here: Position): number {
  const nearest = nearestOf(targets, here);
  const reachM = distanceM(here, nearest) + ABOUT_AS_NEAR_M;
  const minLoopM = Math.min(MIN_LOOP_M, nearest.alongM / 2);
  const earlierPasses = targets.filter(
    (target) =>
      distanceM(here, target) <= reachM &&
      nearest.alongM - target.alongM > 2 * distanceM(target, nearest) + minLoopM,
  );
  return earlierPasses.length > 0 ? nearestSeq(earlierPasses, here) : nearest.seq;
}
