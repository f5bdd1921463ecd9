import { createStore } from 'zustand';

import type { Services } from '@core/ports/services';
import type { Fix } from '@core/ride/fix';
import type { Ride } from '@core/ride/ride';
import type { Database } from '@data/database';
import type { Access } from '@state/locationAccess';
import type { Revision } from '@state/revision';
import type { Preferences } from '@state/settings';

export interface LiveRide {
  /** A copy of the database's current ride, for the screens. */
  ride: Ride | null;
  /** The newest fix, accurate or not. */
  latestFix: Fix | null;
  backgroundTask: 'off' | 'running' | 'unavailable';
  /** The ride has just resumed itself, and the user has not acknowledged that. */
  wasPausedInBackground: boolean;
  /** Why the last write that the user did not ask for failed. */
  saveFailure: string | null;
}

export const NO_LIVE_RIDE: LiveRide = {
  ride: null,
  latestFix: null,
  backgroundTask: 'off',
  wasPausedInBackground: false,
  saveFailure: null,
};

export function createRideStore() {
  return createStore(() => NO_LIVE_RIDE);
}

export type RideStore = ReturnType<typeof createRideStore>;

/** What the parts of a ride session share. */
export interface RideContext {
  services: Services;
  database: Database;
  revision: Revision;
  settings: Preferences;
  access: Access;
}
