import { createStore } from 'zustand';

import type { LocationAccess } from '@core/ports/location';

/** The state of the imaginary phone, which the panel and the tests set. */
export interface Conditions extends LocationAccess {
  /** How the user answers a permission dialog. */
  answer: 'granted' | 'denied';
  isInBackground: boolean;
  network: 'online' | 'slow' | 'offline';
  /** How many more tiles the map server will give before it refuses. */
  tilesLeft: number;
  freeBytes: number;
}

export function createConditions() {
  return createStore<Conditions>(() => ({
    foreground: 'granted',
    background: 'granted',
    answer: 'granted',
    isInBackground: false,
    network: 'online',
    tilesLeft: Infinity,
    freeBytes: Infinity,
  }));
}

export type ConditionsStore = ReturnType<typeof createConditions>;
