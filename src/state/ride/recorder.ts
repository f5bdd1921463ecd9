import type { Sql } from '@core/ports/sql';
import { causeOf } from '@core/result';
import type { Fix } from '@core/ride/fix';
import type { Ride } from '@core/ride/ride';
import { isNews, stepRide } from '@core/ride/step';
import { horizon } from '@core/ride/surroundings';
import type { Settings } from '@core/settings';
import { insertFix } from '@data/rideFixes';
import { findCurrentRide, writeRide } from '@data/rides';
import { readSettings } from '@data/settings';
import { listTargetsFrom, readWaypoint } from '@data/waypoints';

import type { RideContext, RideStore } from './store';

/** Ten minutes' worth. Retrying more than this with every fix would stall the screen. */
const MAX_UNSAVED_FIXES = 600;

async function applyFix(sql: Sql, ride: Ride, fix: Fix, settings: Settings): Promise<Ride> {
  const { roadbookId, activeWaypointSeq, waypointTotal } = ride;
  const reach = horizon(ride, fix, settings.autoSwitchM);
  const around = {
    ahead: await listTargetsFrom(sql, roadbookId, activeWaypointSeq, reach),
    finish: await readWaypoint(sql, roadbookId, waypointTotal - 1),
  };
  const next = stepRide(ride, fix, around, settings);
  if (next.trace.lastAccepted === fix) await insertFix(sql, next, fix);
  return next;
}

async function applyFixes(sql: Sql, before: Ride, fixes: Fix[]): Promise<Ride> {
  const settings = await readSettings(sql);
  let ride = before;
  for (const fix of [...fixes].sort((a, b) => a.t - b.t)) {
    if (isNews(ride, fix)) ride = await applyFix(sql, ride, fix, settings);
  }
  return ride;
}

/** Changes the current ride in the database, which holds the truth, and then tells the store. */
export function createRecorder({ database }: RideContext, store: RideStore) {
  let unsaved: Fix[] = [];

  async function change(update: (ride: Ride, sql: Sql) => Ride | Promise<Ride>): Promise<void> {
    const ride = await database.write(async (sql) => {
      const before = await findCurrentRide(sql);
      if (!before) return null;
      const after = await update(before, sql);
      if (after !== before) await writeRide(sql, after);
      return after;
    });
    store.setState({ ride, saveFailure: null });
  }

  function reportFailure(error: unknown): void {
    store.setState({ saveFailure: causeOf(error) });
  }

  /** The one path for fixes. Those that fail to be saved go in with the next batch. */
  async function record(batch: Fix[]): Promise<void> {
    unsaved = [...unsaved.slice(-MAX_UNSAVED_FIXES), ...batch];
    const fixes = new Set(unsaved);
    try {
      await change((ride, sql) => applyFixes(sql, ride, [...fixes]));
      unsaved = unsaved.filter((fix) => !fixes.has(fix));
    } catch (error) {
      reportFailure(error);
    }
  }

  return { change, record, reportFailure };
}
