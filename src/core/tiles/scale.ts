import { lonScale, METRES_PER_DEGREE } from '@core/geo/sphere';
import type { Units } from '@core/settings';
import { FOOT_M, MILE_M, NAUTICAL_MILE_M } from '@core/units/measures';

import { TILE_SIZE } from './tile';

const MAX_WIDTH = 96;

function unitFor(metres: number, units: Units): [name: string, lengthM: number] {
  if (units === 'nautical') return ['NM', NAUTICAL_MILE_M];
  if (units === 'imperial') return metres < MILE_M / 10 ? ['ft', FOOT_M] : ['mi', MILE_M];
  return metres < 1000 ? ['m', 1] : ['km', 1000];
}

/** The longest round distance that fits a scale bar, and its width on the screen. */
export function roundScale(lat: number, zoom: number, units: Units) {
  const metresPerPoint = (360 * METRES_PER_DEGREE * lonScale(lat)) / (TILE_SIZE * 2 ** zoom);
  const [unit, unitM] = unitFor(metresPerPoint * MAX_WIDTH, units);
  const most = (metresPerPoint * MAX_WIDTH) / unitM;
  const magnitude = 10 ** Math.floor(Math.log10(most));
  const round = ([5, 2].find((digit) => digit * magnitude <= most) ?? 1) * magnitude;
  return { text: `${Number(round.toPrecision(1))} ${unit}`, width: (round / most) * MAX_WIDTH };
}
