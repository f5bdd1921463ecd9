import type { Position } from '@core/geo/position';
import type { Fix } from '@core/ride/fix';
import { barePlace, defaultWaypointName } from '@core/roadbook/roadbook';
import { fixAt, roadbook } from '@dev/samples/terrain';
import { createNodePhone } from '@dev/standIns/nodePhone';
import { createApp } from '@state/app';

import { printEach } from './eachFile';

interface Recording {
  waypoints: Position[];
  fixes: (Position & Pick<Fix, 't'> & Partial<Fix>)[];
}

/** Rides a recording on default settings, through the database as the app does. */
async function replay(bytes: Buffer): Promise<object> {
  const { waypoints, fixes } = JSON.parse(bytes.toString()) as Recording;
  const phone = createNodePhone();
  const app = createApp({ ...phone.services, clock: { now: () => fixes[0]?.t ?? 0 } });
  await app.open();

  const places = waypoints.map((point, seq) => barePlace(point, defaultWaypointName(seq)));
  await app.ride.start(await app.library.add(roadbook(places), 'created'));
  await phone.location.toTask(fixes.map((fix) => fixAt(fix, fix.t, { accuracyM: null, ...fix })));

  const { ride, saveFailure } = app.ride.store.getState();
  if (!ride || saveFailure) return { error: saveFailure };
  return {
    finished: ride.state === 'finished',
    reachedCount: ride.reachedSeqs.length,
    distanceDoneM: ride.distanceDoneM,
  };
}

void printEach(process.argv.slice(2), replay);
