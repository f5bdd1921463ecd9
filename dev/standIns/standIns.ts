import type { Services } from '@core/ports/services';
import type { CompassReading } from '@core/ride/heading';

import { createClock } from './clock';
import { createConditions } from './conditions';
import { createLocation } from './location';

function createListeners<T>() {
  const listeners = new Set<(value: T) => void>();
  return {
    watch(listener: (value: T) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    report: (value: T) => listeners.forEach((listener) => listener(value)),
    isWatched: () => listeners.size > 0,
    drop: () => listeners.clear(),
  };
}

/** The stand-ins that the dev entry and the tests share, with the handles that drive them. */
export function createStandIns() {
  const conditions = createConditions();
  const clock = createClock();
  const location = createLocation(conditions);
  const compass = createListeners<CompassReading>();
  const visibility = createListeners<boolean>();

  conditions.subscribe(({ isInBackground }, previous) => {
    if (isInBackground !== previous.isInBackground) visibility.report(isInBackground);
  });

  const services = {
    clock,
    location: location.source,
    compass,
    visibility: {
      isInBackground: () => conditions.getState().isInBackground,
      watch: visibility.watch,
    },
  } satisfies Partial<Services>;

  /** Cuts the app off, as when the system ends its process. */
  function killApp(): void {
    location.dropWatches();
    visibility.drop();
  }

  return { services, conditions, clock, location, compass, killApp };
}

export type StandIns = ReturnType<typeof createStandIns>;
