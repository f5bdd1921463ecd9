import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { Fix } from '@core/ride/fix';
import { chooseHeading, NORTH_UP, type CompassReading, type Heading } from '@core/ride/heading';
import { useApp } from '@state/context';

export type HeadingStore = StoreApi<Heading>;

function createHeadingTracker() {
  const store = createStore(() => NORTH_UP);
  const inputs: { fix: Fix | null; compass: CompassReading | null } = { fix: null, compass: null };

  function update(changes: Partial<typeof inputs>): void {
    Object.assign(inputs, changes);
    store.setState(chooseHeading(store.getState(), inputs.fix, inputs.compass));
  }

  return { store, update };
}

/** A store and not React state, so that a compass tick does not render the screen again. */
export function useHeading(freshFix: Fix | null, isCompassOn: boolean): HeadingStore {
  const { compass } = useApp().services;
  const [{ store, update }] = useState(createHeadingTracker);

  useEffect(() => update({ fix: freshFix }), [update, freshFix]);

  useEffect(() => {
    if (!isCompassOn) return;
    const stop = compass.watch((reading) => update({ compass: reading }));
    return () => {
      stop();
      update({ compass: null });
    };
  }, [update, compass, isCompassOn]);

  return store;
}
