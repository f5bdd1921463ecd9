import type { Stop } from '@core/ports/device';
import type { LocationSource } from '@core/ports/location';
import type { Fix } from '@core/ride/fix';
import type { Sampling } from '@core/ride/sampling';

const RETRY_AFTER_MS = 5000;

/** A position watch that starts again after an error, which on iOS would end it for good. */
export function keepWatching(
  location: LocationSource,
  sampling: Sampling,
  onFix: (fix: Fix) => void,
): Stop {
  let isWanted = true;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let watch = start();

  function start(): Promise<Stop | void> {
    return location.watch(sampling, onFix, retrySoon).catch(retrySoon);
  }

  function end(): void {
    clearTimeout(retryTimer);
    void watch.then((stop) => stop?.());
  }

  function retrySoon(): void {
    if (!isWanted) return;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => {
      end();
      watch = start();
    }, RETRY_AFTER_MS);
  }

  return () => {
    isWanted = false;
    end();
  };
}
