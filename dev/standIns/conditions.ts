import { createStore } from 'zustand';

import type { LocationAccess } from '@core/ports/location';

/** The state of the imaginary phone, which the panel and the tests set. */
export interface Conditions extends LocationAccess {
  /** How the user answers a permission dialog. */
  answer: 'granted' | 'denied';
  isInBackground: boolean;
}

export function createConditions() {
  return createStore<Conditions>(() => ({
    foreground: 'granted',
    background: 'granted',
    answer: 'granted',
    isInBackground: false,
  }));
}

export type ConditionsStore = ReturnType<typeof createConditions>;
