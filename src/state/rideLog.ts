import { rideToGpx } from '@core/formats/writeGpx';
import { sketchOf, type Sketch } from '@core/geo/sketch';
import type { Sql } from '@core/ports/sql';
import type { Ride } from '@core/ride/ride';
import { dateText } from '@core/units/words';
import type { Database } from '@data/database';
import { readPath, readPathSample } from '@data/rideFixes';
import { discardRide, findCurrentRide, listFinishedRides, readRide, shelveRide } from '@data/rides';
import { readRoadbook } from '@data/roadbooks';
import { listWaypoints } from '@data/waypoints';

import type { Revision } from './revision';
import type { RideStore } from './ride/store';

export interface RideSummary {
  ride: Ride;
  roadbookName: string;
  sketch: Sketch;
}

/** Rides that have ended. */
export function createRideLog(database: Database, revision: Revision, live: RideStore) {
  async function close(work: (sql: Sql) => Promise<void>): Promise<void> {
    const ride = await revision.write(async (sql) => {
      await work(sql);
      return findCurrentRide(sql);
    });
    live.setState({ ride });
  }

  return {
    list: (roadbookId: string) => database.read((sql) => listFinishedRides(sql, roadbookId)),

    exportGpx: (id: string) =>
      database.read(async (sql) => {
        const ride = await readRide(sql, id);
        const { name } = await readRoadbook(sql, ride.roadbookId);
        const stretches = await readPath(sql, id);
        if (stretches.length === 0) throw new Error('It has no GPS positions.');
        return rideToGpx(`${dateText(ride.startedAt)} · ${name}`, stretches);
      }),

    readSummary: (id: string) =>
      database.read(async (sql): Promise<RideSummary> => {
        const ride = await readRide(sql, id);
        const { name } = await readRoadbook(sql, ride.roadbookId);
        const waypoints = await listWaypoints(sql, ride.roadbookId);
        const sketch = sketchOf(waypoints, await readPathSample(sql, ride));
        return { ride, roadbookName: name, sketch };
      }),

    keep: (id: string) => close((sql) => shelveRide(sql, id)),
    discard: (id: string) => close((sql) => discardRide(sql, id)),
  };
}
