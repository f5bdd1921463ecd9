import type { Position } from '@core/geo/position';
import { distanceM } from '@core/geo/sphere';

import type { Target } from './surroundings';

/** Where the route passes the nearest place more than once, as a loop does, the earliest pass wins. */
export function nearestSeq(targets: Target[], here: Position, radiusM: number): number {
  const nearest = targets.reduce((best, target) =>
    distanceM(here, target) < distanceM(here, best) ? target : best,
  );
  const slackM = 2 * radiusM;
  const earlierPass = targets.find(
    (target) => distanceM(target, nearest) <= slackM && nearest.alongM - target.alongM > 2 * slackM,
  );
  return (earlierPass ?? nearest).seq;
}
