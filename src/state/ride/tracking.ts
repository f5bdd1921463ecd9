import pLimit from 'p-limit';

import type { Stop } from '@core/ports/device';
import type { Fix } from '@core/ride/fix';
import { samplingFor, type Sampling } from '@core/ride/sampling';
import { keepWatching } from '@state/keepWatching';

import type { LiveRide, RideContext, RideStore } from './store';

/** Gives a function that makes GPS match the ride, the settings and the permissions. */
export function createTracking(context: RideContext, store: RideStore, onFix: (fix: Fix) => void) {
  const { settings, access } = context;
  const { location, visibility } = context.services;
  const queue = pLimit(1);
  let stopWatch: Stop | null = null;

  function restartWatch(sampling: Sampling | null): void {
    stopWatch?.();
    stopWatch = sampling && keepWatching(location, sampling, onFix);
  }

  async function restartTask(sampling: Sampling | null): Promise<LiveRide['backgroundTask']> {
    const isWanted = sampling !== null && settings.store.getState().backgroundNav;
    if (isWanted && access.store.getState().background === 'granted') {
      return location.startBackground(sampling).then(
        () => 'running',
        () => 'unavailable',
      );
    }
    await location.stopBackground();
    return isWanted ? 'unavailable' : 'off';
  }

  async function sync(): Promise<void> {
    const isRunning = store.getState().ride?.state === 'active';
    // The systems let nothing start from the background. What runs already carries on.
    if (isRunning && visibility.isInBackground()) return;

    const canTrack = isRunning && access.store.getState().foreground === 'granted';
    const sampling = canTrack ? samplingFor(settings.store.getState()) : null;
    restartWatch(sampling);
    store.setState({ backgroundTask: await restartTask(sampling) });
  }

  return () => queue(sync);
}
