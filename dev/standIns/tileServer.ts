import type { TileClient, TileSource } from '@core/ports/tiles';
import type { Tile } from '@core/tiles/tile';

import type { ConditionsStore } from './conditions';

const SLOW_TILE_MS = 400;

/** Loads as no image, as an online address does with no network. */
export const DEAD_URL = 'data:,';

/** Where generated tiles are kept. */
export interface TileFolder {
  urlOf(tile: Tile): string;
  read(url: string): Promise<Uint8Array>;
}

/** A tile provider that can go offline, be slow, or refuse after a number of tiles. */
export function createTileServer(conditions: ConditionsStore, folder: TileFolder) {
  const tileSource: TileSource = {
    attribution: 'Simulated map',
    getTileUrl: (z, x, y) =>
      conditions.getState().network === 'offline' ? DEAD_URL : folder.urlOf({ z, x, y }),
  };

  const tileClient: TileClient = {
    async get(url) {
      const { network, tilesLeft } = conditions.getState();
      conditions.setState({ tilesLeft: Math.max(0, tilesLeft - 1) });
      await new Promise((resolve) => setTimeout(resolve, network === 'slow' ? SLOW_TILE_MS : 0));
      if (url === DEAD_URL) throw new Error('The map server could not be reached.');
      if (tilesLeft === 0) return { status: 429, retryAfter: '60', body: new Uint8Array() };
      return { status: 200, retryAfter: null, body: await folder.read(url) };
    },
  };

  return { tileSource, tileClient };
}
