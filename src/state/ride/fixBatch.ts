import type { Sql } from '@core/ports/sql';
import { cueFor, eventsBetween, type Cue } from '@core/ride/cues';
import type { Fix } from '@core/ride/fix';
import { hasStayedPut, pauseIfSilent, rewindIfAhead } from '@core/ride/interruption';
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

interface Delivery {
  fixes: Fix[];
  now: number;
  /** How this process was started, until it has caught up with the receiver. */
  wokenBy: 'user' | 'task' | null;
}

/** Deals with any break in time before `fix`. */
function catchUp(ride: Ride, fix: Fix, { now, wokenBy }: Delivery, settings: Settings): Ride {
  // Android starts a new process for each of energy saver's fixes, so waking proves little there.
  const hasOnlyRested = wokenBy === 'task' && settings.energySaver && hasStayedPut(ride, fix);
  const checked = wokenBy && !hasOnlyRested ? pauseIfSilent(ride, fix.t) : ride;
  return rewindIfAhead(checked, fix, now);
}

/** Steps the ride through the fixes in time order, and stores those that it accepts. */
export async function applyBatch(sql: Sql, before: Ride, delivery: Delivery) {
  // Not from the store, which is empty when the system starts the app for the task alone.
  const settings = await readSettings(sql);
  let ride = before;
  for (const fix of [...delivery.fixes].sort((a, b) => a.t - b.t)) {
    ride = catchUp(ride, fix, delivery, settings);
    if (!isNews(ride, fix)) continue;
    ride = stepRide(ride, fix, await readSurroundings(sql, ride, fix, settings), settings);
    if (ride.trace.lastAccepted === fix) await insertFix(sql, ride, fix);
  }
  return { ride, cue: settings.cues ? await readCue(sql, before, ride, settings.units) : null };
}
