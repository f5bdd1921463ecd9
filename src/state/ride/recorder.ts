import pLimit from 'p-limit';

import type { Sql } from '@core/ports/sql';
import { causeOf } from '@core/result';
import type { Cue } from '@core/ride/cues';
import type { Fix } from '@core/ride/fix';
import { isCurrent } from '@core/ride/interruption';
import type { Ride } from '@core/ride/ride';
import { refreshCurrentRide, updateRide } from '@data/rides';

import { applyBatch } from './fixBatch';
import type { RideContext, RideStore } from './store';

/** Ten minutes' worth. Retrying more than this with every fix would stall the screen. */
const MAX_UNSAVED_FIXES = 600;

type Update = (ride: Ride, sql: Sql) => Promise<{ ride: Ride; cue: Cue | null }>;

/** Changes the current ride in the database, which holds the truth, and then tells the user. */
export function createRecorder({ database, services }: RideContext, store: RideStore) {
  const { clock, visibility, cuePlayer } = services;
  const inTurn = pLimit(1);
  let unsaved: Fix[] = [];
  let hasCaughtUp = false;

  async function transact(update: Update): Promise<void> {
    const outcome = await database.write(async (sql) => {
      const before = await refreshCurrentRide(sql, store.getState().ride);
      const after = before && (await update(before, sql));
      if (after && after.ride !== before) await updateRide(sql, before, after.ride);
      return after;
    });
    store.setState({ ride: outcome?.ride ?? null, saveFailure: null });
    if (outcome?.cue) await play(outcome.cue);
  }

  async function play(cue: Cue): Promise<void> {
    const { onScreen, inBackground } = cuePlayer;
    // A cue that the system will not play must not hold up the ride.
    await Promise.allSettled([visibility.isInBackground() ? inBackground(cue) : onScreen(cue)]);
  }

  function reportFailure(error: unknown): void {
    store.setState({ saveFailure: causeOf(error) });
  }

  /** Takes every fix that is waiting, so a burst of deliveries is one batch with one cue. */
  async function saveWaitingFixes(): Promise<void> {
    const fixes = unsaved;
    unsaved = [];
    const now = clock.now();
    const starter = visibility.isInBackground() ? 'task' : 'user';
    try {
      await transact((ride, sql) =>
        applyBatch(sql, ride, { fixes, now, wokenBy: hasCaughtUp ? null : starter }),
      );
      hasCaughtUp ||= fixes.some((fix) => isCurrent(fix, now));
    } catch (error) {
      unsaved = [...fixes.slice(-MAX_UNSAVED_FIXES), ...unsaved];
      reportFailure(error);
    }
  }

  return {
    reportFailure,

    /** From here on, silence means no signal, and not that the app was dead. */
    markCaughtUp(): void {
      hasCaughtUp = true;
    },

    change: (update: (ride: Ride) => Ride) =>
      transact(async (ride) => ({ ride: update(ride), cue: null })),

    /** The one path for fixes. Those that fail to be saved go in with the next batch. */
    async record(batch: Fix[]): Promise<void> {
      unsaved = unsaved.concat(batch);
      await inTurn(() => (unsaved.length > 0 ? saveWaitingFixes() : undefined));
    },
  };
}
