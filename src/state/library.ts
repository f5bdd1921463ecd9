import { roadbookToGpx } from '@core/formats/writeGpx';
import type { Line } from '@core/geo/position';
import { sketchOf } from '@core/geo/sketch';
import { lengthM } from '@core/geo/sphere';
import type { Services } from '@core/ports/services';
import type { Sql } from '@core/ports/sql';
import { isUnderWay } from '@core/ride/ride';
import type { Roadbook, RoadbookContent, SourceFormat, Waypoint } from '@core/roadbook/roadbook';
import type { Database } from '@data/database';
import { findCurrentRide } from '@data/rides';
import { deleteRoadbook, listRoadbooks, readRoadbook, writeRoadbook } from '@data/roadbooks';
import { insertTrack, readOutline, readTrack } from '@data/tracks';
import { listWaypoints, replaceWaypoints } from '@data/waypoints';

import type { Revision } from './revision';

/** A roadbook with what its screens draw. */
export interface Route {
  roadbook: Roadbook;
  waypoints: Waypoint[];
  /** The track, thinned for drawing. */
  outline: Line[];
}

export async function readRoute(sql: Sql, id: string): Promise<Route> {
  return {
    roadbook: await readRoadbook(sql, id),
    waypoints: await listWaypoints(sql, id),
    outline: await readOutline(sql, id),
  };
}

async function readContent(sql: Sql, id: string): Promise<RoadbookContent> {
  const { name, description } = await readRoadbook(sql, id);
  const waypoints = await listWaypoints(sql, id);
  return { name, description, waypoints, track: await readTrack(sql, id) };
}

/** Stores the waypoints with the count, distance and thumbnail that follow from them. */
export async function writeRoute(
  sql: Sql,
  stamp: Pick<Roadbook, 'id' | 'sourceFormat' | 'updatedAt'>,
  { name, description, waypoints, track }: RoadbookContent,
): Promise<void> {
  await assertNotRidden(sql, stamp.id);
  await writeRoadbook(sql, {
    ...stamp,
    name,
    description,
    totalDistanceM: lengthM(waypoints),
    waypointCount: waypoints.length,
    sketch: sketchOf(waypoints, track),
  });
  await replaceWaypoints(sql, stamp.id, waypoints);
}

/** The screens refuse first, with a link to the ride. This guards the data itself. */
async function assertNotRidden(sql: Sql, roadbookId: string): Promise<void> {
  const ride = await findCurrentRide(sql);
  if (ride?.roadbookId === roadbookId && isUnderWay(ride)) {
    throw new Error('A ride on this roadbook is under way. Stop it first.');
  }
}

export function createLibrary({ newId, clock }: Services, database: Database, revision: Revision) {
  return {
    list: () => database.read(listRoadbooks),

    readRoute: (id: string) => database.read((sql) => readRoute(sql, id)),

    exportGpx: (id: string) => database.read((sql) => readContent(sql, id)).then(roadbookToGpx),

    /** Resolves to the new roadbook's id. */
    async add(content: RoadbookContent, sourceFormat: SourceFormat): Promise<string> {
      const id = newId();
      await revision.write(async (sql) => {
        await writeRoute(sql, { id, sourceFormat, updatedAt: clock.now() }, content);
        await insertTrack(sql, id, content.track);
      });
      return id;
    },

    async remove(id: string): Promise<void> {
      await revision.write(async (sql) => {
        await assertNotRidden(sql, id);
        await deleteRoadbook(sql, id);
      });
    },
  };
}
