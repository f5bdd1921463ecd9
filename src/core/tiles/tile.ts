import { toWorld } from '@core/geo/mercator';
import type { Position } from '@core/geo/position';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export const TILE_SIZE = 256;

export function tileKey({ z, x, y }: Tile): string {
  return `${z}/${x}/${y}`;
}

/** Where a pack keeps a tile, within the tiles folder. */
export function tilePath(packId: string, tile: Tile): string {
  return `${packId}/${tileKey(tile)}.png`;
}

/** The rows that a column's folder holds. A tile that is still being written has another name. */
export function rowsAmong(fileNames: string[]): number[] {
  return fileNames.filter((name) => /^\d+\.png$/.test(name)).map((name) => parseInt(name, 10));
}

export function tileAt(position: Position, z: number): Tile {
  const { x, y } = toWorld(position);
  return { z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) };
}
