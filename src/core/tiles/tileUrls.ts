import type { TileSource, TileStore } from '@core/ports/tiles';

import { touches } from './bbox';
import type { Pack } from './pack';
import type { Tile } from './tile';

/** Beside a corridor, or in a pack that is not complete, only lower zooms cover a place. */
const SPARE_ZOOMS = 4;

export interface StoredTile {
  url: string;
  /** Above 0, it is of a lower zoom, and has to be enlarged. */
  zoomsOut: number;
}

/** Where the map may find a tile. */
export interface TileUrls {
  /** In any roadbook's pack, the sharpest first. */
  stored: StoredTile[];
  online: string | null;
}

function placesIn(pack: Pack, tile: Tile, store: TileStore): StoredTile[] {
  const places: StoredTile[] = [];
  const topZoom = Math.min(tile.z, pack.maxZoom);
  for (let z = topZoom; z >= Math.max(pack.minZoom, topZoom - SPARE_ZOOMS); z -= 1) {
    const zoomsOut = tile.z - z;
    const stored = { z, x: tile.x >> zoomsOut, y: tile.y >> zoomsOut };
    if (touches(pack.bbox, stored)) places.push({ url: store.urlOf(pack.id, stored), zoomsOut });
  }
  return places;
}

export function tileUrls(
  tile: Tile,
  packs: Pack[],
  store: TileStore,
  source: TileSource | null,
): TileUrls {
  return {
    stored: packs
      .flatMap((pack) => placesIn(pack, tile, store))
      .sort((a, b) => a.zoomsOut - b.zoomsOut),
    online: source && source.getTileUrl(tile.z, tile.x, tile.y),
  };
}
