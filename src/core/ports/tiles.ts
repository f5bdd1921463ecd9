import type { Tile } from '@core/tiles/tile';

export interface TileSource {
  getTileUrl(z: number, x: number, y: number): string;
  /** The credit that the provider asks for, as plain text. */
  attribution: string;
}

export interface TileResponse {
  status: number;
  retryAfter: string | null;
  body: Uint8Array;
}

export interface TileClient {
  /** Resolves for any HTTP status. Rejects, in words for the user, when there is no answer. */
  get(url: string, signal: AbortSignal): Promise<TileResponse>;
}

/** The packs' tiles on disk. */
export interface TileStore {
  /** For the map to try. The tile may not be there. */
  urlOf(packId: string, tile: Tile): string;
  /** The `y` of each tile that is stored in one column. */
  listColumn(packId: string, z: number, x: number): Promise<number[]>;
  /** Stores the whole tile or none of it. */
  write(packId: string, tile: Tile, bytes: Uint8Array): Promise<void>;
  listPackIds(): Promise<string[]>;
  remove(packId: string): Promise<void>;
  /** Null when the system does not say. */
  freeBytes(): number | null;
}
