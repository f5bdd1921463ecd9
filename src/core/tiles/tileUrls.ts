import type { TileSource, TileStore } from '@core/ports/tiles';

import { touches } from './bbox';
import type { Pack } from './pack';
import type { Tile } from './tile';

/** Where the map may find a tile. It tries each list in order. */
export interface TileUrls {
  sharp: string[];
  /** From a pack's top zoom, to be enlarged. Shown until a sharp one arrives, if one ever does. */
  coarse: { url: string; zoomsOut: number }[];
}

/** Tiles on disk come first, from any roadbook's pack. */
export function tileUrls(
  tile: Tile,
  packs: Pack[],
  store: TileStore,
  source: TileSource | null,
): TileUrls {
  const urls: TileUrls = { sharp: [], coarse: [] };
  for (const pack of packs) {
    const zoomsOut = Math.max(0, tile.z - pack.maxZoom);
    const stored = { z: tile.z - zoomsOut, x: tile.x >> zoomsOut, y: tile.y >> zoomsOut };
    if (stored.z < pack.minZoom || !touches(pack.bbox, stored)) continue;
    const url = store.urlOf(pack.id, stored);
    if (zoomsOut === 0) urls.sharp.push(url);
    else urls.coarse.push({ url, zoomsOut });
  }
  if (source) urls.sharp.push(source.getTileUrl(tile.z, tile.x, tile.y));
  urls.coarse.sort((a, b) => a.zoomsOut - b.zoomsOut);
  return urls;
}
