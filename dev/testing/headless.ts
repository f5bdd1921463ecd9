import type { Ride } from '@core/ride/ride';
import type { RoadbookContent } from '@core/roadbook/roadbook';
import type { Settings } from '@core/settings';
import { findCurrentRide } from '@data/rides';
import type { Conditions } from '@dev/standIns/conditions';
import { createNodePhone, type NodePhone } from '@dev/standIns/nodePhone';
import { createApp, type App } from '@state/app';

import { riverWalk } from './fixtures';

export interface Setup {
  roadbooks?: RoadbookContent[];
  settings?: Partial<Settings>;
  conditions?: Partial<Conditions>;
}

/** A phone with the app's data in place, and the app not yet opened. */
export async function install({ roadbooks = [], settings = {}, conditions = {} }: Setup = {}) {
  jest.useFakeTimers({ now: Date.UTC(2027, 5, 1, 12) });
  const phone = createNodePhone();
  phone.conditions.setState(conditions);
  const app = createApp(phone.services);
  await app.settings.change(settings);
  const ids = await Promise.all(roadbooks.map((content) => app.library.add(content, 'created')));
  return { phone, app, ids, roadbookId: ids[0] ?? '' };
}

/** The app with no screens, on a ride that has just started. */
export async function startRide(setup: Setup = {}) {
  const installed = await install({ roadbooks: [riverWalk], ...setup });
  await installed.app.open();
  await installed.app.ride.start(installed.roadbookId);
  return installed;
}

/** Ends the process, and starts a new one that has not opened its screens. */
export function restart(phone: NodePhone): App {
  // Clearing Jest's timers also winds its clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  phone.killApp();
  return createApp(phone.services);
}

export async function storedRide(phone: NodePhone): Promise<Ride> {
  await jest.advanceTimersByTimeAsync(0);
  const ride = await findCurrentRide(phone.sqlite.sql);
  if (!ride) throw new Error('There is no current ride');
  return ride;
}
