import pLimit from 'p-limit';

import type { Services } from '@core/ports/services';
import { causeOf } from '@core/result';
import { MIN_PACK_ZOOM, packFor, type Pack, type PackChoice } from '@core/tiles/pack';
import { packBbox } from '@core/tiles/plan';
import type { Database } from '@data/database';
import { linesOf, readRoute } from '@state/route';

import { fill, type Job } from './fill';
import { createShelf, failed } from './shelf';

interface Download {
  controller: AbortController;
  /** What Cancel goes back to. Null for a first download. */
  before: Pack | null;
  /** Set once it has left the queue. */
  running?: Promise<void>;
}

type Unplanned = Omit<Pack, 'bbox' | 'routeVersion' | 'state' | 'failure'>;

/** Offline maps. They download one at a time, whatever screen the user is on. */
export function createPacks(services: Services, database: Database) {
  const shelf = createShelf(database, services.tileStore);
  const queue = pLimit(1);
  const downloads = new Map<string, Download>();
  const packOf = (roadbookId: string) => packFor(shelf.store.getState().packs, roadbookId);

  async function run(job: Job): Promise<void> {
    // A locked screen suspends the app, and would fail the download.
    const allowSleep = services.keepAwake();
    try {
      const pack = await fill(services, shelf, job);
      if (!job.signal.aborted) await shelf.save(pack);
    } catch (error) {
      shelf.show(failed(packOf(job.pack.roadbookId) ?? job.pack, causeOf(error)));
    } finally {
      allowSleep();
    }
  }

  async function enqueue(unplanned: Unplanned, before: Pack | null): Promise<void> {
    const route = await database.read((sql) => readRoute(sql, unplanned.roadbookId));
    const lines = linesOf(route);
    const { routeVersion } = route.roadbook;
    const pack: Pack = {
      ...unplanned,
      bbox: packBbox(lines),
      routeVersion,
      state: 'queued',
      failure: null,
    };
    await shelf.save(pack);

    const download: Download = { controller: new AbortController(), before };
    const { signal } = download.controller;
    downloads.set(pack.id, download);
    void queue(() => {
      if (!signal.aborted) download.running = run({ pack, lines, signal });
      return download.running;
    });
  }

  async function halt({ id }: Pack): Promise<Download | undefined> {
    const download = downloads.get(id);
    downloads.delete(id);
    download?.controller.abort();
    await download?.running;
    return download;
  }

  async function remove(roadbookId: string): Promise<void> {
    const pack = packOf(roadbookId);
    if (!pack) return;
    await halt(pack);
    await shelf.remove(pack.id);
  }

  return {
    store: shelf.store,
    load: shelf.load,
    remove,

    /** Download, Retry and Update. A pack that is there already fetches only what it lacks. */
    download(roadbookId: string, { shape, maxZoom }: PackChoice): Promise<void> {
      const before = packOf(roadbookId) ?? null;
      const empty = { minZoom: MIN_PACK_ZOOM, bytes: 0, progress: 0, retryAt: null };
      const start = before ?? { ...empty, id: services.newId(), roadbookId };
      return enqueue({ ...start, shape, maxZoom }, before);
    },

    async cancel(pack: Pack): Promise<void> {
      const before = (await halt(pack))?.before;
      if (!before) return shelf.remove(pack.id);
      const { bytes, progress } = packOf(pack.roadbookId) ?? pack;
      await shelf.save({ ...before, bytes, progress: Math.max(progress, before.progress) });
    },
  };
}

export type Packs = ReturnType<typeof createPacks>;
