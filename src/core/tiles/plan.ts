import { unwrapLines, type Line } from '@core/geo/position';
import { simplifyLine } from '@core/geo/simplify';
import { bytesText, countText } from '@core/units/words';

import { bboxAround } from './bbox';
import { countTiles, coverBox, coverCorridor, type Strip } from './coverage';
import { MAX_PACK_ZOOM, MIN_PACK_ZOOM, type PackChoice } from './pack';

const MARGIN_M = 2000;

/** A corridor follows the route to within this, and is wider by as much to make up for it. */
const CORRIDOR_TOLERANCE_M = 100;

const MAX_TILES_AS_BOX = 10_000;
const MAX_TILES = 100_000;

/** A typical raster tile, for estimates. */
const BYTES_PER_TILE = 20_000;

export function packBbox(lines: Line[]) {
  return bboxAround(lines, MARGIN_M);
}

/** The tiles of a pack, lowest zoom first. Null when they are over the limit. */
export function planStrips(lines: Line[], { shape, maxZoom }: PackChoice): Strip[] | null {
  const cover = shape === 'box' ? boxCoverer(lines) : corridorCoverer(lines);
  let strips: Strip[] = [];
  for (let z = MIN_PACK_ZOOM; z <= maxZoom; z += 1) {
    strips = strips.concat(cover(z));
    if (countTiles(strips) > MAX_TILES) return null;
  }
  return strips;
}

function boxCoverer(lines: Line[]) {
  const bbox = packBbox(lines);
  return (z: number) => coverBox(bbox, z);
}

function corridorCoverer(lines: Line[]) {
  const spine = unwrapLines(lines.map((line) => simplifyLine(line, CORRIDOR_TOLERANCE_M)));
  return (z: number) => coverCorridor(spine, MARGIN_M + CORRIDOR_TOLERANCE_M, z);
}

/** The whole box while that is small. A long route's box is mostly land that it never nears. */
export function firstOffer(lines: Line[]): PackChoice {
  const box = planStrips(lines, { shape: 'box', maxZoom: MAX_PACK_ZOOM });
  const isSmall = box !== null && countTiles(box) <= MAX_TILES_AS_BOX;
  return { shape: isSmall ? 'box' : 'corridor', maxZoom: MAX_PACK_ZOOM };
}

export const TOO_MANY_TILES = `This map needs more than the limit of ${countText(MAX_TILES, 'tile')}.`;

export interface Estimate {
  size: { tileCount: number; bytes: number } | null;
  refusal: string | null;
}

export function estimatePack(
  lines: Line[],
  choice: PackChoice,
  freeBytes: number | null,
): Estimate {
  const strips = planStrips(lines, choice);
  if (!strips) return { size: null, refusal: TOO_MANY_TILES };

  const tileCount = countTiles(strips);
  const size = { tileCount, bytes: tileCount * BYTES_PER_TILE };
  if (freeBytes === null || size.bytes <= freeBytes) return { size, refusal: null };
  return { size, refusal: `The phone has only ${bytesText(freeBytes)} free.` };
}
