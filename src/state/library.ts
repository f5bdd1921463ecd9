import { roadbookToGpx } from '@core/formats/writeGpx';
import type { Services } from '@core/ports/services';
import type { Sql } from '@core/ports/sql';
import { reversed } from '@core/roadbook/reverse';
import type { RoadbookContent, SourceFormat } from '@core/roadbook/roadbook';
import type { Database } from '@data/database';
import { deleteDraft } from '@data/drafts';
import { deleteRoadbook, listRoadbooks, readRoadbook } from '@data/roadbooks';
import { insertTrack, readTrack } from '@data/tracks';
import { listWaypoints } from '@data/waypoints';

import type { Packs } from './packs/packs';
import type { Revision } from './revision';
import { assertNotRidden, readRoute, writeRoute } from './route';

async function readContent(sql: Sql, id: string): Promise<RoadbookContent> {
  const { name, description } = await readRoadbook(sql, id);
  const waypoints = await listWaypoints(sql, id);
  return { name, description, waypoints, track: await readTrack(sql, id) };
}

export function createLibrary(
  services: Services,
  database: Database,
  revision: Revision,
  packs: Packs,
) {
  /** Resolves to the new roadbook's id. */
  async function add(content: RoadbookContent, sourceFormat: SourceFormat): Promise<string> {
    const id = services.newId();
    const stamp = { id, sourceFormat, updatedAt: services.clock.now(), routeVersion: 1 };
    await revision.write(async (sql) => {
      await writeRoute(sql, stamp, content);
      await insertTrack(sql, id, content.track);
    });
    return id;
  }

  return {
    add,
    list: () => database.read(listRoadbooks),
    read: (id: string) => database.read((sql) => readRoadbook(sql, id)),
    readRoute: (id: string) => database.read((sql) => readRoute(sql, id)),
    exportGpx: (id: string) => database.read((sql) => readContent(sql, id)).then(roadbookToGpx),

    async addReversed(id: string): Promise<string> {
      return add(reversed(await database.read((sql) => readContent(sql, id))), 'created');
    },

    async remove(id: string): Promise<void> {
      await database.write(async (sql) => {
        await assertNotRidden(sql, id);
        await deleteRoadbook(sql, id);
        await deleteDraft(sql, id);
      });
      await packs.remove(id).finally(revision.bump);
    },
  };
}
