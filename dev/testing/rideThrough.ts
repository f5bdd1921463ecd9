import type { Line } from '@core/geo/position';
import { runningTotalsM } from '@core/geo/sphere';
import type { Fix } from '@core/ride/fix';
import { newRide, USUAL_START, type Ride } from '@core/ride/ride';
import { stepRide } from '@core/ride/step';
import { DEFAULT_SETTINGS } from '@core/settings';

/** A ride over `waypoints` that starts at time 0. */
export function freshRide(waypoints: Line): Ride {
  return newRide(
    { id: 'ride', roadbookId: 'book', startedAt: 0, waypointTotal: waypoints.length },
    USUAL_START,
  );
}

/** Applies the pure ride step to each fix, on default settings. The legs serve as the track. */
export function rideThrough(waypoints: Line, fixes: Fix[], start = freshRide(waypoints)): Ride {
  const totalsM = runningTotalsM(waypoints);
  const targets = waypoints.map((point, seq) => ({ ...point, seq, alongM: totalsM[seq] ?? 0 }));
  const finish = targets.at(-1);
  if (!finish) throw new Error('A ride needs a waypoint');
  return fixes.reduce((ride, fix) => {
    const around = { ahead: targets, finish, nearestTrack: [waypoints] };
    return stepRide(ride, fix, around, DEFAULT_SETTINGS);
  }, start);
}
