import { createStore } from 'zustand';

import type { TileStore } from '@core/ports/tiles';
import { isDownloading, type Pack } from '@core/tiles/pack';
import type { Database } from '@data/database';
import { deletePack, listPacks, writePack } from '@data/packs';

export function failed(pack: Pack, failure: string): Pack {
  return { ...pack, state: 'failed', failure };
}

/** A pack as it really is at launch, whatever the database last heard. */
function afterLaunch(pack: Pack, hasFolder: boolean): Pack {
  if (isDownloading(pack)) {
    return failed(pack, 'The app was closed during the download.');
  }
  // A backup restores the database without the tiles.
  if (!hasFolder && pack.bytes > 0) {
    return failed({ ...pack, bytes: 0, progress: 0 }, 'Its tiles are no longer on this phone.');
  }
  return pack;
}

/** The packs: in a store for the screens, in the database, and on disk. */
export function createShelf(database: Database, tileStore: TileStore) {
  const store = createStore(() => ({ packs: [] as Pack[] }));
  const others = (id: string) => store.getState().packs.filter((pack) => pack.id !== id);
  let isLoaded = false;
  let retryAt = 0;

  function show(pack: Pack): void {
    retryAt = Math.max(retryAt, pack.retryAt ?? 0);
    store.setState({ packs: [...others(pack.id), pack] });
  }

  /** Nobody waits for this. Whatever it leaves behind, the next launch removes. */
  function removeTiles(packIds: string[]): void {
    void Promise.allSettled(packIds.map((id) => tileStore.remove(id)));
  }

  return {
    store,
    show,

    /** Every pack comes from the same server, so one's `Retry-After` holds for all. */
    retryAt: () => retryAt,

    async load(): Promise<void> {
      if (isLoaded) return;
      const stored = await database.read(listPacks);
      const folders = await tileStore.listPackIds();
      isLoaded = true;
      for (const pack of stored) show(afterLaunch(pack, folders.includes(pack.id)));

      removeTiles(folders.filter((id) => !stored.some((pack) => pack.id === id)));
    },

    async save(pack: Pack): Promise<void> {
      await database.write((sql) => writePack(sql, pack));
      show(pack);
    },

    async remove(id: string): Promise<void> {
      await database.write((sql) => deletePack(sql, id));
      store.setState({ packs: others(id) });
      removeTiles([id]);
    },
  };
}

export type Shelf = ReturnType<typeof createShelf>;
