import type { Fix } from '@core/ride/fix';
import { isInFuture } from '@core/ride/interruption';
import type { Ride } from '@core/ride/ride';

import { createHoldBack } from './holdBack';
import { createRecorder } from './recorder';
import type { RideContext, RideStore } from './store';
import { createTracking } from './tracking';

/** A fix this much older than the start or resume is the system's cached one, from elsewhere. */
const MAX_CACHED_FIX_AGE_MS = 10_000;

/** Longer than energy saver's interval, so there may be fixes that have not been delivered yet. */
const SUSPECT_SILENCE_MS = 30_000;

type Command = (ride: Ride, now: number) => Ride;

/** Joins the receiver to the stored ride, and keeps GPS on only while the ride runs. */
export function createEngine(context: RideContext, store: RideStore) {
  const { clock, visibility } = context.services;
  const recorder = createRecorder(context, store);
  const holdBack = createHoldBack(record, visibility.isInBackground);
  const syncTracking = createTracking(context, store, receiveWatchFix);

  function show(fix: Fix): void {
    const { ride, latestFix } = store.getState();
    const notBefore = latestFix?.t ?? (ride?.runningSince ?? 0) - MAX_CACHED_FIX_AGE_MS;
    if (fix.t > notBefore || isInFuture(notBefore, clock.now())) store.setState({ latestFix: fix });
  }

  function receiveWatchFix(fix: Fix): void {
    // The watch can wake just before we hear that the app is back.
    const silenceMs = fix.t - (store.getState().latestFix ?? fix).t;
    if (visibility.isInBackground() && silenceMs > SUSPECT_SILENCE_MS) holdBack.begin();
    show(fix);
    holdBack.offer(fix);
  }

  async function record(fixes: Fix[]): Promise<void> {
    await recorder.record(fixes);
    const { ride, saveFailure } = store.getState();
    if (!saveFailure && ride?.state !== 'active')
      await syncTracking().catch(recorder.reportFailure);
  }

  async function command(update: Command, at = clock.now()): Promise<void> {
    const stateBefore = store.getState().ride?.state;
    await recorder.change((ride) => update(ride, at));
    if (store.getState().ride?.state !== stateBefore) await syncTracking();
  }

  return {
    holdBack,
    syncTracking,
    command,
    reportFailure: recorder.reportFailure,
    markCaughtUp: recorder.markCaughtUp,

    /** For a command after which the ride takes no more fixes: those held or unsaved go first. */
    async closingCommand(update: Command): Promise<void> {
      const at = clock.now();
      await holdBack.released();
      await recorder.record([]);
      await command(update, at);
    },

    async receiveBackgroundFixes(fixes: Fix[]): Promise<void> {
      fixes.forEach(show);
      await record(fixes);
    },
  };
}

export type Engine = ReturnType<typeof createEngine>;
