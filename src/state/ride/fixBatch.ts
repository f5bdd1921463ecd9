import type { Sql } from '@core/ports/sql';
import { cueFor, eventsBetween, type Cue } from '@core/ride/cues';
import type { Fix } from '@core/ride/fix';
import type { Ride } from '@core/ride/ride';
import { isNews, stepRide } from '@core/ride/step';
import { horizon, type Surroundings } from '@core/ride/surroundings';
import type { Settings, Units } from '@core/settings';
import { insertFix } from '@data/rideFixes';
import { readSettings } from '@data/settings';
import { readOutlineNear } from '@data/tracks';
import { listTargetsFrom, readWaypoint } from '@data/waypoints';

async function readSurroundings(
  sql: Sql,
  ride: Ride,
  fix: Fix,
  settings: Settings,
): Promise<Surroundings> {
  const { roadbookId, activeWaypointSeq, waypointTotal } = ride;
  const reach = horizon(ride, fix, settings.autoSwitchM);
  return {
    ahead: await listTargetsFrom(sql, roadbookId, activeWaypointSeq, reach),
    finish: await readWaypoint(sql, roadbookId, waypointTotal - 1),
    nearestTrack: await readOutlineNear(sql, roadbookId, fix),
  };
}

async function readCue(sql: Sql, before: Ride, ride: Ride, units: Units): Promise<Cue | null> {
  const events = eventsBetween(before, ride);
  if (events.length === 0) return null;
  const active = await readWaypoint(sql, ride.roadbookId, ride.activeWaypointSeq);
  const previous = await readWaypoint(sql, ride.roadbookId, Math.max(0, active.seq - 1));
  return cueFor(events, { ride, previous, active, units });
}

/** Steps the ride through the fixes in time order, and stores those that it accepts. */
export async function applyBatch(sql: Sql, before: Ride, fixes: Fix[]) {
  // Not from the store, which is empty when the system starts the app for the task alone.
  const settings = await readSettings(sql);
  let ride = before;
  for (const fix of [...fixes].sort((a, b) => a.t - b.t)) {
    if (!isNews(ride, fix)) continue;
    ride = stepRide(ride, fix, await readSurroundings(sql, ride, fix, settings), settings);
    if (ride.trace.lastAccepted === fix) await insertFix(sql, ride, fix);
  }
  return { ride, cue: settings.cues ? await readCue(sql, before, ride, settings.units) : null };
}
