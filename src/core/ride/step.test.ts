import { at, fixAt, travel } from '@dev/samples/terrain';
import { freshRide, rideThrough } from '@dev/testing/rideThrough';

import { pause, resume } from './controls';

const farAway = [at(90_000, 0)];
const kilometre = travel([at(0, 0), at(1000, 0)], { startAt: 0, speedMs: 10 });
const replacing = (index, changes) => kilometre.with(index, { ...kilometre[index], ...changes });

describe('the accuracy gate', () => {
  it.each([26, null])('lets a fix with an accuracy of %s reach nothing', (accuracyM) => {
    expect(rideThrough([at(0, 0)], [fixAt(at(0, 0), 0, { accuracyM })]).reachedSeqs).toEqual([]);
  });

  it('accepts a fix of exactly the required accuracy', () => {
    expect(rideThrough([at(0, 0)], [fixAt(at(0, 0), 0, { accuracyM: 25 })]).reachedSeqs).toEqual([
      0,
    ]);
  });

  it('measures straight past a weak fix', () => {
    const ride = rideThrough(farAway, replacing(50, { ...at(500, 60), accuracyM: 80 }));

    expect(ride.distanceDoneM).toBeCloseTo(1000, 0);
  });
});

describe('time', () => {
  it('drops a fix that is no newer than the last', () => {
    const ride = rideThrough(farAway, kilometre);

    expect(rideThrough(farAway, kilometre.slice(-3), ride)).toBe(ride);
  });

  it('drops a cached fix from before the start', () => {
    expect(rideThrough([at(0, 0)], [fixAt(at(0, 0), -1)]).reachedSeqs).toEqual([]);
  });
});

describe('a jump', () => {
  const wild = { ...at(500, 3000), speedMs: 60 };

  it('adds no distance', () => {
    expect(rideThrough(farAway, replacing(50, wild)).distanceDoneM).toBeCloseTo(1000, 0);
  });

  it('sets no top speed', () => {
    expect(rideThrough(farAway, replacing(50, wild)).maxSpeedMs).toBe(10);
  });

  it('reaches no waypoint', () => {
    expect(rideThrough([at(500, 3000)], replacing(50, wild)).reachedSeqs).toEqual([]);
  });

  it('is not believed just because it lands ahead of a fast car', () => {
    const drive = travel([at(0, 0), at(900, 0)], { startAt: 0, speedMs: 30 });

    expect(
      rideThrough([at(350, 50)], drive.with(10, fixAt(at(350, 50), 10_000))).reachedSeqs,
    ).toEqual([]);
  });

  it('does not block the ride when it is the first fix', () => {
    expect(rideThrough(farAway, replacing(0, wild)).distanceDoneM).toBeCloseTo(990, 0);
  });

  it('is not believed just because slow fixes leave time for it', () => {
    const slow = travel([at(0, 0), at(500, 0)], { startAt: 10_000, everyS: 10 });

    const ride = rideThrough(farAway, [fixAt(at(0, 1000), 0), ...slow]);

    expect(ride.distanceDoneM).toBeCloseTo(500, 0);
  });
});

describe('a pause', () => {
  const waypoints = [at(100, 0)];
  const acrossAPause = () => {
    const before = rideThrough(waypoints, [fixAt(at(0, 0), 0)]);
    return rideThrough(
      waypoints,
      [fixAt(at(200, 0), 20_000)],
      resume(pause(before, 1, 'user'), 19_000),
    );
  };

  it('ignores fixes', () => {
    const paused = pause(freshRide(waypoints), 0, 'user');

    expect(rideThrough(waypoints, kilometre, paused)).toBe(paused);
  });

  it('is bridged by no distance', () => {
    expect(acrossAPause().distanceDoneM).toBe(0);
  });

  it('is bridged by no arrival', () => {
    expect(acrossAPause().reachedSeqs).toEqual([]);
  });
});
