import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { TileStore } from '@core/ports/tiles';
import { rowsAmong, tilePath } from '@core/tiles/tile';

import type { ConditionsStore } from './conditions';
import { drawTile } from './drawTile';
import type { TileFolder } from './tileServer';

/** Gives the file's URL. */
export function putFile(file: string, content: Uint8Array | string): string {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
  return pathToFileURL(file).href;
}

const list = (folder: string) => (existsSync(folder) ? readdirSync(folder) : []);

/** One picture serves for every tile, which keeps tests quick. */
export function createNodeTileFolder(folder: string): TileFolder {
  let url: string | undefined;
  return {
    urlOf: (tile) => (url ??= putFile(path.join(folder, 'online.png'), drawTile(tile))),
    read: async (from) => readFileSync(fileURLToPath(from)),
  };
}

export function createNodeTileStore(folder: string, conditions: ConditionsStore): TileStore {
  return {
    urlOf: (packId, tile) => pathToFileURL(path.join(folder, tilePath(packId, tile))).href,
    listColumn: async (packId, z, x) => rowsAmong(list(path.join(folder, `${packId}/${z}/${x}`))),
    listPackIds: async () => list(folder),
    remove: async (packId) => rmSync(path.join(folder, packId), { recursive: true, force: true }),
    freeBytes: () => conditions.getState().freeBytes,

    async write(packId, tile, bytes) {
      if (conditions.getState().freeBytes < bytes.length) throw new Error('ENOSPC');
      putFile(path.join(folder, tilePath(packId, tile)), bytes);
    },
  };
}
