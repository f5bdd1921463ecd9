import { toBase64 } from '@exodus/bytes/base64.js';

import type { TileStore } from '@core/ports/tiles';
import type { Tile } from '@core/tiles/tile';
import { drawTile } from '@dev/standIns/drawTile';
import { DEAD_URL, type TileFolder } from '@dev/standIns/tileServer';

const dataUrl = (tile: Tile) => `data:image/png;base64,${toBase64(drawTile(tile))}`;

export const browserTileFolder: TileFolder = {
  urlOf: dataUrl,
  read: async (url) => new Uint8Array(await (await fetch(url)).arrayBuffer()),
};

const PREFIX = 'tiles/';
const columnKey = (packId: string, z: number, x: number) => `${PREFIX}${packId}/${z}/${x}`;
const rowsIn = (key: string) => JSON.parse(localStorage.getItem(key) ?? '[]') as number[];
const keysUnder = (prefix: string) =>
  Object.keys(localStorage).filter((key) => key.startsWith(prefix));

/** Remembers which tiles were stored, and draws them again when asked. */
export const browserTileStore: TileStore = {
  urlOf: (packId, tile) =>
    rowsIn(columnKey(packId, tile.z, tile.x)).includes(tile.y) ? dataUrl(tile) : DEAD_URL,
  listColumn: async (packId, z, x) => rowsIn(columnKey(packId, z, x)),
  listPackIds: async () => [...new Set(keysUnder(PREFIX).map((key) => key.split('/')[1] ?? ''))],
  remove: async (packId) =>
    keysUnder(PREFIX + packId).forEach((key) => localStorage.removeItem(key)),
  freeBytes: () => null,

  async write(packId, { z, x, y }) {
    const key = columnKey(packId, z, x);
    localStorage.setItem(key, JSON.stringify([...rowsIn(key), y]));
  },
};
