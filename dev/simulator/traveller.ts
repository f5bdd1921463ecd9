import { createStore } from 'zustand';

import { between, type Position } from '@core/geo/position';
import { bearingDeg, distanceM, METRES_PER_DEGREE } from '@core/geo/sphere';
import type { Ride } from '@core/ride/ride';
import { readWaypoint } from '@data/waypoints';
import { at, fixAt } from '@dev/samples/terrain';
import type { StandIns } from '@dev/standIns/standIns';
import type { App } from '@state/app';

const RUN_UP_M = 200;
const FAST_TICK_MS = 200;

/** Where the traveller strolls when there is no ride to follow. */
const FAR_NORTH_EAST = at(500_000, 500_000);

/** Moves the simulated GPS towards the active waypoint. Gives the store that sets its pace. */
export function startTraveller(app: App, { clock, location, compass }: StandIns) {
  const pace = createStore(() => ({ speedMs: 6, accuracyM: 5, clockRate: 1 }));
  let here: Position = at(0, 0);
  let rideId: string | null = null;

  async function goalOf(ride: Ride): Promise<Position> {
    const { roadbookId, activeWaypointSeq } = ride;
    const goal = await app.database.read((sql) => readWaypoint(sql, roadbookId, activeWaypointSeq));
    if (ride.id !== rideId) {
      rideId = ride.id;
      here = ride.trace.lastAccepted ?? { ...goal, lat: goal.lat - RUN_UP_M / METRES_PER_DEGREE };
      // A reload sets the clock back to real time, which may be before the ride's last fix.
      clock.skip(Math.max(0, (ride.lastFixAt ?? ride.runningSince) - clock.now()));
    }
    return goal;
  }

  async function move(seconds: number): Promise<void> {
    const { ride } = app.ride.store.getState();
    const goal = ride?.state === 'active' ? await goalOf(ride) : FAR_NORTH_EAST;
    const { speedMs, accuracyM } = pace.getState();
    const gapM = distanceM(here, goal);
    const courseDeg = bearingDeg(here, goal);
    here = gapM <= speedMs * seconds ? goal : between(here, goal, (speedMs * seconds) / gapM);
    const motion = { speedMs: gapM === 0 ? 0 : speedMs, courseDeg };
    compass.report({ deg: courseDeg, source: 'compass' });
    await location.report(fixAt(here, clock.now(), { ...motion, accuracyM, altitudeM: 1240 }));
  }

  async function tick(): Promise<void> {
    const { clockRate } = pace.getState();
    const realMs = clockRate === 1 ? 1000 : FAST_TICK_MS;
    setTimeout(tick, realMs);
    if (location.watchSamplings().length === 0) return;
    clock.skip(realMs * (clockRate - 1));
    await move((realMs * clockRate) / 1000);
  }

  void tick();
  return pace;
}

export type Traveller = ReturnType<typeof startTraveller>;
