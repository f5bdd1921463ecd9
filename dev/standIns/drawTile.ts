import { buf as crc32 } from 'crc-32';
import { strToU8, zlibSync } from 'fflate';

import { TILE_SIZE, type Tile } from '@core/tiles/tile';

const [WATER, MEADOW, PAPER, WOOD, CONTOUR] = [0, 1, 2, 3, 4];
const PALETTE = [196, 220, 228, 229, 234, 208, 241, 237, 222, 208, 223, 188, 205, 190, 158];

/** Closer in than this, the invented hills keep their place on the ground. */
const HILL_ZOOM = 13;

function groundAt(height: number): number {
  if (height < -1.9) return WATER;
  if (height < -0.5) return MEADOW;
  return height < 0.7 ? PAPER : WOOD;
}

/** Three waves along one side of a tile. Their products make the hills. */
function waves(index: number, z: number): [number, number, number][] {
  return Array.from({ length: TILE_SIZE + 1 }, (_, pixel) => {
    const along = (index + pixel / TILE_SIZE) / 2 ** Math.max(0, z - HILL_ZOOM);
    return [Math.sin(along * 3.1), Math.sin(along * 7.3 + 1), Math.sin(along * 17.9 + 2)];
  });
}

/** A PNG of invented hills in calm map colours. */
export function drawTile({ z, x, y }: Tile): Uint8Array {
  const across = waves(x, z);
  const heights = waves(y, z).map(([wide, mid, fine]) =>
    across.map(
      ([a, b, c]) => a + wide * 0.8 + b * wide * 0.5 + a * mid * 0.4 + (c * mid + b * fine) * 0.12,
    ),
  );
  const contoursPerUnit = 3 * 1.6 ** Math.max(0, z - HILL_ZOOM);
  const band = (row: number, column: number) =>
    Math.floor((heights[row]?.[column] ?? 0) * contoursPerUnit);

  // Each row starts with a filter byte, left at 0.
  const pixels = new Uint8Array(TILE_SIZE * (TILE_SIZE + 1));
  for (let row = 0; row < TILE_SIZE; row += 1) {
    for (let column = 0; column < TILE_SIZE; column += 1) {
      const ground = groundAt(heights[row]?.[column] ?? 0);
      const here = band(row, column);
      const isContour =
        ground !== WATER && (here !== band(row + 1, column) || here !== band(row, column + 1));
      pixels[row * (TILE_SIZE + 1) + column + 1] = isContour ? CONTOUR : ground;
    }
  }
  return toPng(pixels);
}

function toPng(pixels: Uint8Array): Uint8Array {
  const eightBitPalette = [8, 3, 0, 0, 0];
  return Uint8Array.from([
    ...strToU8('\x89PNG\r\n\x1A\n', true),
    ...chunk('IHDR', [...fourBytes(TILE_SIZE), ...fourBytes(TILE_SIZE), ...eightBitPalette]),
    ...chunk('PLTE', PALETTE),
    ...chunk('IDAT', [...zlibSync(pixels, { level: 1 })]),
    ...chunk('IEND', []),
  ]);
}

function chunk(type: string, data: number[]): number[] {
  const body = [...strToU8(type, true), ...data];
  return [...fourBytes(data.length), ...body, ...fourBytes(crc32(body))];
}

function fourBytes(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}
