import { chooseWaypoint, finish, pause, reach, resume } from '@core/ride/controls';
import { isUnderWay, newRide, USUAL_START } from '@core/ride/ride';
import { findCurrentRide, insertRide, shelveRide } from '@data/rides';
import { markRoadbookUsed, readRoadbook } from '@data/roadbooks';

import { createEngine } from './engine';
import { createLifecycle } from './lifecycle';
import { createRideStore, NO_LIVE_RIDE, type RideContext } from './store';

/** The one ride under way, and what the user can do to it. */
export function createRideSession(context: RideContext) {
  const { services, revision } = context;
  const store = createRideStore();
  const engine = createEngine(context, store);

  return {
    store,
    recover: createLifecycle(context, store, engine).recover,
    receiveBackgroundFixes: engine.receiveBackgroundFixes,

    async start(roadbookId: string, options = USUAL_START): Promise<void> {
      const startedAt = services.clock.now();
      const ride = await revision.write(async (sql) => {
        const current = await findCurrentRide(sql);
        if (current && isUnderWay(current)) throw new Error('Another ride is under way.');
        if (current) await shelveRide(sql, current.id);
        const { waypointCount: waypointTotal } = await readRoadbook(sql, roadbookId);
        const plan = { id: services.newId(), roadbookId, startedAt, waypointTotal };
        const started = newRide(plan, options);
        await insertRide(sql, started);
        await markRoadbookUsed(sql, roadbookId, startedAt);
        return started;
      });
      store.setState({ ...NO_LIVE_RIDE, ride });
      await engine.syncTracking();
    },

    async resume(): Promise<void> {
      // The user may be far from where the ride was paused.
      store.setState({ latestFix: null });
      await engine.command(resume);
    },

    confirmReached(seq: number): Promise<void> {
      const isLast = seq + 1 === store.getState().ride?.waypointTotal;
      const run = isLast ? engine.closingCommand : engine.command;
      return run((ride, now) => reach(ride, seq, now));
    },

    pause: () => engine.closingCommand((ride, now) => pause(ride, now, 'user')),
    stop: () => engine.closingCommand(finish),
    chooseWaypoint: (seq: number) => engine.command((ride) => chooseWaypoint(ride, seq)),

    acknowledgePause: () => store.setState({ wasPausedInBackground: false }),
  };
}
