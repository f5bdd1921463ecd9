import { sketchOf, type Sketch } from '@core/geo/sketch';
import type { Sql } from '@core/ports/sql';
import type { Ride } from '@core/ride/ride';
import type { Database } from '@data/database';
import { readPathSample } from '@data/rideFixes';
import { discardRide, findCurrentRide, readRide, shelveRide } from '@data/rides';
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
