import { at, fixAt } from '@dev/samples/terrain';
import { freshRide, rideThrough } from '@dev/testing/rideThrough';

import { chooseWaypoint, finish, pause, resume } from './controls';
import { pauseIfSilent } from './interruption';
import { averageSpeedMs, elapsedMs } from './ride';

const MINUTE = 60_000;
const waypoints = [at(5000, 0), at(6000, 0)];
const ride = freshRide(waypoints);
const withABreak = resume(pause(ride, 10 * MINUTE, 'user'), 40 * MINUTE);

it('leaves paused time out of the elapsed time', () => {
  expect(elapsedMs(withABreak, 50 * MINUTE)).toBe(20 * MINUTE);
});

it('leaves paused time out of the average speed', () => {
  expect(averageSpeedMs(finish({ ...withABreak, distanceDoneM: 6000 }, 50 * MINUTE))).toBe(5);
});

it('has no average speed for a ride of no time', () => {
  expect(averageSpeedMs(finish(ride, 0))).toBeNull();
});

it.each([-1, 2])('ignores a choice of waypoint %d out of two', (seq) => {
  expect(chooseWaypoint(ride, seq)).toBe(ride);
});

describe('an interrupted ride', () => {
  const heardAtFive = rideThrough(waypoints, [fixAt(at(0, 0), 5 * MINUTE)]);

  it('carries on after ten minutes of silence', () => {
    expect(pauseIfSilent(heardAtFive, 15 * MINUTE).state).toBe('active');
  });

  it('is paused at its last fix after any longer', () => {
    const paused = pauseIfSilent(heardAtFive, 16 * MINUTE);

    expect(paused).toMatchObject({ pauseReason: 'interrupted', bankedMs: 5 * MINUTE });
  });
});
