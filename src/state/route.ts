import type { Line } from '@core/geo/position';
import { sketchOf } from '@core/geo/sketch';
import { lengthM } from '@core/geo/sphere';
import type { Sql } from '@core/ports/sql';
import { isUnderWay } from '@core/ride/ride';
import type { Roadbook, RoadbookContent, Waypoint } from '@core/roadbook/roadbook';
import { findCurrentRide } from '@data/rides';
import { readRoadbook, writeRoadbook } from '@data/roadbooks';
import { readOutline } from '@data/tracks';
import { listWaypoints, replaceWaypoints } from '@data/waypoints';

/** A roadbook with what its screens draw. */
export interface Route {
  roadbook: Roadbook;
  waypoints: Waypoint[];
  /** The track, thinned for drawing. */
  outline: Line[];
}

/** The legs, then the track. */
export function linesOf({ waypoints, outline }: Route): Line[] {
  return [waypoints, ...outline];
}

export async function readRoute(sql: Sql, id: string): Promise<Route> {
  return {
    roadbook: await readRoadbook(sql, id),
    waypoints: await listWaypoints(sql, id),
    outline: await readOutline(sql, id),
  };
}

/** Stores the waypoints with the count, distance and thumbnail that follow from them. */
export async function writeRoute(
  sql: Sql,
  stamp: Pick<Roadbook, 'id' | 'sourceFormat' | 'updatedAt' | 'routeVersion'>,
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
export async function assertNotRidden(sql: Sql, roadbookId: string): Promise<void> {
  const ride = await findCurrentRide(sql);
  if (ride?.roadbookId === roadbookId && isUnderWay(ride)) {
    throw new Error('A ride on this roadbook is under way. Stop it first.');
  }
}
