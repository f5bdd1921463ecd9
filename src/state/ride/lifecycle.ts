import pLimit from 'p-limit';

import { pause, resume } from '@core/ride/controls';
import { pauseIfSilent } from '@core/ride/interruption';
import { samplingFor } from '@core/ride/sampling';
import { findCurrentRide } from '@data/rides';

import type { Engine } from './engine';
import type { RideContext, RideStore } from './store';

/** What happens to the ride as the app is launched, left and returned to. */
export function createLifecycle(context: RideContext, store: RideStore, engine: Engine) {
  const { database, settings, access } = context;
  const { visibility } = context.services;
  let hasLaunched = false;

  async function leaveApp(isOurDialog: boolean): Promise<void> {
    // Timers stop in the background, so held fixes would wait for good.
    engine.holdBack.endNow();
    // The task may still be starting.
    await engine.syncTracking();
    const { ride, backgroundTask } = store.getState();
    if (ride?.state !== 'active' || backgroundTask === 'running' || isOurDialog) return;
    await engine.closingCommand((current, now) => pause(current, now, 'background'));
  }

  async function returnToApp(): Promise<void> {
    if (store.getState().ride?.state === 'active') engine.holdBack.begin();
    await access.refresh();
    if (store.getState().ride?.pauseReason !== 'background') return engine.syncTracking();
    store.setState({ wasPausedInBackground: true, latestFix: null });
    await engine.command(resume);
  }

  function followChanges(): void {
    const resync = () => engine.syncTracking().catch(engine.reportFailure);
    // In turn, so that a quick return finds the pause that leaving wrote.
    const inTurn = pLimit(1);
    visibility.watch((isInBackground) => {
      const handled = isInBackground ? inTurn(leaveApp, access.isAsking()) : inTurn(returnToApp);
      handled.catch(engine.reportFailure);
    });
    access.store.subscribe(() => void resync());
    settings.store.subscribe((next, previous) => {
      const isSameSampling = samplingFor(next) === samplingFor(previous);
      if (!isSameSampling || next.backgroundNav !== previous.backgroundNav) void resync();
    });
  }

  /** Waits for any fixes that the system kept for us, since they end the silence. */
  async function checkForInterruption(): Promise<void> {
    engine.holdBack.begin();
    await engine.closingCommand(pauseIfSilent).catch(engine.reportFailure);
    engine.markCaughtUp();
  }

  /** Picks up the ride that a killed app left behind. A failed write must not stop the launch. */
  async function recover(): Promise<void> {
    const ride = await database.read(findCurrentRide);
    store.setState({ ride });
    // Android can open the screens again in a process that never ended.
    if (!hasLaunched) {
      hasLaunched = true;
      if (ride?.state === 'active') void checkForInterruption();
      else engine.markCaughtUp();
      followChanges();
    }
    if (!visibility.isInBackground()) await returnToApp().catch(engine.reportFailure);
  }

  return { recover };
}
