import type { Services } from '@core/ports/services';
import { createDatabase } from '@data/database';

import { createDrafts } from './editor/drafts';
import { createLibrary } from './library';
import { createLocationAccess } from './locationAccess';
import { createPacks } from './packs/packs';
import { createRevision } from './revision';
import { createRideSession } from './ride/session';
import { createRideLog } from './rideLog';
import { createPreferences } from './settings';

/** Builds every store and workflow. It needs no React tree: Android may start the app with none. */
export function createApp(services: Services) {
  const database = createDatabase(services.openDatabase);
  const revision = createRevision(database);
  const settings = createPreferences(database);
  const access = createLocationAccess(services);
  const ride = createRideSession({ services, database, revision, settings, access });

  const packs = createPacks(services, database);

  services.location.handleBackgroundFixes(ride.receiveBackgroundFixes);

  return {
    services,
    database,
    revision,
    settings,
    access,
    ride,
    packs,
    library: createLibrary(services, database, revision, packs),
    drafts: createDrafts(services, database, revision),
    rideLog: createRideLog(database, revision, ride.store),

    /** Loads what the first screen needs. After a failure it can be called again. */
    async open(): Promise<void> {
      await settings.load();
      await packs.load();
      await ride.recover();
    },
  };
}

export type App = ReturnType<typeof createApp>;
