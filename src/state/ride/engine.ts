import type { Fix } from '@core/ride/fix';
import { pauseIfLeftBehind } from '@core/ride/interruption';
import type { Ride } from '@core/ride/ride';

import { createHoldBack } from './holdBack';
import { createRecorder } from './recorder';
import type { RideContext, RideStore } from './store';
import { createTracking } from './tracking';

/** A fix this much older than the start or resume is the system's cached one, from elsewhere. */
const MAX_CACHED_FIX_AGE_MS = 10_000;

/** Joins the receiver to the stored ride, and keeps GPS on only while the ride runs. */
export function createEngine(context: RideContext, store: RideStore) {
  const recorder = createRecorder(context, store);
  const holdBack = createHoldBack(record);
  const syncTracking = createTracking(context, store, (fix) => {
    show(fix);
    holdBack.offer(fix);
  });

  function show(fix: Fix): void {
    const { ride, latestFix } = store.getState();
    const notBefore = latestFix?.t ?? (ride?.runningSince ?? 0) - MAX_CACHED_FIX_AGE_MS;
    if (fix.t > notBefore) store.setState({ latestFix: fix });
  }

  async function record(fixes: Fix[]): Promise<void> {
    await recorder.record(fixes);
    const { ride, saveFailure } = store.getState();
    if (!saveFailure && ride?.state !== 'active') await syncTracking();
  }

  return {
    holdBack,
    syncTracking,
    reportFailure: recorder.reportFailure,

    async command(update: (ride: Ride, now: number) => Ride): Promise<void> {
      await holdBack.release();
      const stateBefore = store.getState().ride?.state;
      await recorder.change((ride) => update(ride, context.services.clock.now()));
      if (store.getState().ride?.state !== stateBefore) await syncTracking();
    },

    async receiveBackgroundFixes(fixes: Fix[]): Promise<void> {
      const [first] = fixes;
      const hasJustWoken = store.getState().ride === null;
      if (first && hasJustWoken) {
        const check = recorder.change((ride) => pauseIfLeftBehind(ride, first));
        await check.catch(recorder.reportFailure);
      }
      fixes.forEach(show);
      await record(fixes);
    },
  };
}

export type Engine = ReturnType<typeof createEngine>;
