import pMap from 'p-map';

import type { Clock } from '@core/ports/device';
import type { TileClient, TileSource, TileStore } from '@core/ports/tiles';
import { causeOf } from '@core/result';

import { countTiles, type Strip } from './coverage';
import { failureOf, isAbsent, type Failure } from './response';
import type { Tile } from './tile';

const REQUESTS_AT_ONCE = 4;
const REPORT_EVERY_MS = 500;

/** With more than this missing, a pack must not pass for ready. */
const MAX_ABSENT_SHARE = 0.5;

interface Ports {
  tileSource: TileSource;
  tileClient: TileClient;
  tileStore: TileStore;
  clock: Clock;
}

export interface Tally {
  /** The share of the pack that is done, from 0 to 1. */
  progress: number;
  addedBytes: number;
}

interface Download {
  packId: string;
  strips: Strip[];
  signal: AbortSignal;
  onProgress: (tally: Tally) => Promise<void>;
}

async function listMissing(store: TileStore, packId: string, strips: Strip[]): Promise<Tile[]> {
  const missing: Tile[] = [];
  for (const { z, x, fromY, toY } of strips) {
    const present = new Set(await store.listColumn(packId, z, x));
    for (let y = fromY; y <= toY; y += 1) {
      if (!present.has(y)) missing.push({ z, x, y });
    }
  }
  return missing;
}

function* untilAborted(tiles: Tile[], signal: AbortSignal): Generator<Tile> {
  for (const tile of tiles) {
    if (signal.aborted) return;
    yield tile;
  }
}

/**
 * Fetches the tiles that a pack lacks. The first failure stops every request, and nothing is
 * still being written when this resolves.
 */
export async function downloadTiles(
  ports: Ports,
  { packId, strips, signal, onProgress }: Download,
) {
  const { tileSource, tileClient, tileStore, clock } = ports;
  const requests = new AbortController();
  signal.addEventListener('abort', () => requests.abort());
  if (signal.aborted) requests.abort();

  const total = countTiles(strips);
  const missing = await listMissing(tileStore, packId, strips);
  const outcome = {
    storedCount: total - missing.length,
    absentCount: 0,
    addedBytes: 0,
    failure: null as Failure | null,
  };
  const tally = (): Tally => ({
    progress: (outcome.storedCount + outcome.absentCount) / total,
    addedBytes: outcome.addedBytes,
  });
  let reportedAt = -Infinity;

  function fail(failure: Failure): void {
    if (!requests.signal.aborted) outcome.failure = failure;
    requests.abort();
  }

  async function fetchTile(tile: Tile): Promise<void> {
    const url = tileSource.getTileUrl(tile.z, tile.x, tile.y);
    const response = await tileClient.get(url, requests.signal);
    if (isAbsent(response)) {
      outcome.absentCount += 1;
      if (outcome.absentCount > total * MAX_ABSENT_SHARE) {
        throw new Error('The map server lacks most of these tiles. Less detail may work.');
      }
    } else {
      const failure = failureOf(response, clock.now());
      if (failure) return fail(failure);
      await tileStore.write(packId, tile, response.body);
      outcome.storedCount += 1;
      outcome.addedBytes += response.body.length;
    }
    if (clock.now() - reportedAt < REPORT_EVERY_MS) return;
    reportedAt = clock.now();
    await onProgress(tally());
  }

  await pMap(
    untilAborted(missing, requests.signal),
    (tile) =>
      fetchTile(tile).catch((error: unknown) => fail({ reason: causeOf(error), retryAt: null })),
    { concurrency: REQUESTS_AT_ONCE },
  );
  return { ...tally(), absentCount: outcome.absentCount, failure: outcome.failure };
}
