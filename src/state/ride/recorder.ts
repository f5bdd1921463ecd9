import type { Sql } from '@core/ports/sql';
import { causeOf } from '@core/result';
import type { Cue } from '@core/ride/cues';
import type { Fix } from '@core/ride/fix';
import type { Ride } from '@core/ride/ride';
import { findCurrentRide, writeRide } from '@data/rides';

import { applyBatch } from './fixBatch';
import type { RideContext, RideStore } from './store';

/** Ten minutes' worth. Retrying more than this with every fix would stall the screen. */
const MAX_UNSAVED_FIXES = 600;

type Update = (ride: Ride, sql: Sql) => Promise<{ ride: Ride; cue: Cue | null }>;

/** Changes the current ride in the database, which holds the truth, and then tells the user. */
export function createRecorder({ database, services }: RideContext, store: RideStore) {
  let unsaved: Fix[] = [];

  async function transact(update: Update): Promise<void> {
    const outcome = await database.write(async (sql) => {
      const before = await findCurrentRide(sql);
      const after = before && (await update(before, sql));
      if (after && after.ride !== before) await writeRide(sql, after.ride);
      return after;
    });
    store.setState({ ride: outcome?.ride ?? null, saveFailure: null });
    if (outcome?.cue) await play(outcome.cue);
  }

  async function play(cue: Cue): Promise<void> {
    const { onScreen, inBackground } = services.cuePlayer;
    // A cue that the system will not play must not hold up the ride.
    await Promise.allSettled([
      services.visibility.isInBackground() ? inBackground(cue) : onScreen(cue),
    ]);
  }

  function reportFailure(error: unknown): void {
    store.setState({ saveFailure: causeOf(error) });
  }

  return {
    reportFailure,

    change: (update: (ride: Ride) => Ride) =>
      transact(async (ride) => ({ ride: update(ride), cue: null })),

    /** The one path for fixes. Those that fail to be saved go in with the next batch. */
    async record(batch: Fix[]): Promise<void> {
      unsaved = [...unsaved.slice(-MAX_UNSAVED_FIXES), ...batch];
      const fixes = new Set(unsaved);
      try {
        await transact((ride, sql) => applyBatch(sql, ride, [...fixes]));
        unsaved = unsaved.filter((fix) => !fixes.has(fix));
      } catch (error) {
        reportFailure(error);
      }
    },
  };
}
