import type { Settings } from '@core/settings';

import { autoSwitch } from './arrival';
import { chooseWaypoint } from './controls';
import { isAccurate, type AccurateFix, type Fix } from './fix';
import { DISSENTERS_TO_START_AGAIN, dissentersAfter } from './jumps';
import { nearestSeq } from './nearest';
import { countMovement } from './odometer';
import { checkTrack } from './offTrack';
import { NO_TRACE, type Ride } from './ride';
import type { Surroundings } from './surroundings';

/** False for a repeat, a straggler, or a cached fix from before the start or resume. */
export function isNews(ride: Ride, fix: Fix): boolean {
  const isNewest = ride.lastFixAt === null || fix.t > ride.lastFixAt;
  return ride.state === 'active' && fix.t >= ride.runningSince && isNewest;
}

/** The ride after one fix. Every fix, from the screen or the background, comes through here. */
export function stepRide(before: Ride, fix: Fix, around: Surroundings, settings: Settings): Ride {
  if (!isNews(before, fix)) return before;
  const ride = { ...before, lastFixAt: fix.t };
  if (!isAccurate(fix, settings.requiredAccuracyM)) return ride;

  const dissenters = dissentersAfter(ride.trace, fix);
  if (dissenters.length === 0) return acceptFix(ride, fix, around, settings);
  if (dissenters.length < DISSENTERS_TO_START_AGAIN) {
    return { ...ride, trace: { ...ride.trace, dissenters } };
  }
  return dissenters.reduce<Ride>(
    (restarted, dissenter) => acceptFix(restarted, dissenter, around, settings),
    { ...ride, stretch: ride.stretch + 1, trace: NO_TRACE },
  );
}

function acceptFix(before: Ride, fix: AccurateFix, around: Surroundings, settings: Settings): Ride {
  if (before.state !== 'active') return before;

  let ride = checkTrack(countMovement(before, fix), fix, around.nearestTrack);
  if (ride.seeksNearest) ride = chooseWaypoint(ride, nearestSeq(around.ahead, fix));
  if (!ride.confirmsEachPoint) ride = autoSwitch(ride, fix, around, settings.autoSwitchM);
  return { ...ride, trace: { ...ride.trace, lastAccepted: fix, dissenters: [] } };
}
