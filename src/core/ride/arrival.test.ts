import { at, fixAt, travel } from '@dev/samples/terrain';
import { rideThrough } from '@dev/testing/rideThrough';

import { hasMissedWaypoint } from './arrival';
import { chooseWaypoint, pause, resume } from './controls';

const along = (...corners) => travel(corners, { startAt: 0 });

describe('arrival', () => {
  const waypoints = [at(100, 0), at(1000, 0)];

  it.each([
    [29, [0]],
    [31, []],
  ])('at %d m from a 30 m waypoint reaches %j', (gapM, reached) => {
    expect(rideThrough(waypoints, [fixAt(at(100, gapM), 0)]).reachedSeqs).toEqual(reached);
  });

  it.each([
    [30, [0]],
    [31, []],
  ])('between two fixes %d s apart reaches %j', (seconds, reached) => {
    const fixes = [fixAt(at(0, 0), 0), fixAt(at(200, 0), seconds * 1000)];

    expect(rideThrough(waypoints, fixes).reachedSeqs).toEqual(reached);
  });

  it('reaches several close waypoints with one fix, in order', () => {
    const close = [at(0, 0), at(10, 0), at(20, 0), at(500, 0)];

    expect(rideThrough(close, [fixAt(at(5, 0), 0)]).reachedSeqs).toEqual([0, 1, 2]);
  });

  it('does not let the way out count for the way back', () => {
    const hairpin = [at(100, 0), at(300, 0), at(100, 0)];
    const fixes = [fixAt(at(0, 0), 0), fixAt(at(300, 0), 10_000)];

    expect(rideThrough(hairpin, fixes).reachedSeqs).toEqual([0, 1]);
  });

  it('finishes at the time of the fix that reaches the last waypoint', () => {
    const ride = rideThrough([at(0, 0)], [fixAt(at(0, 0), 7000)]);

    expect(ride).toMatchObject({ state: 'finished', endedAt: 7000 });
  });

  it('does not finish a loop at its start', () => {
    const loop = [at(0, 0), at(500, 0), at(0, 0)];

    expect(rideThrough(loop, along(at(0, 0), at(20, 0))).reachedSeqs).toEqual([0]);
  });

  it('ignores a later waypoint that lies on the way to the active one', () => {
    const thereAndBack = [at(800, 0), at(400, 0), at(0, 500)];

    expect(rideThrough(thereAndBack, along(at(0, 0), at(600, 0))).reachedSeqs).toEqual([]);
  });
});

describe('a missed waypoint', () => {
  const offTheRoad = [at(500, 70), at(1000, 0), at(1500, 0)];

  it('is not missed while the user is level with it', () => {
    expect(hasMissedWaypoint(rideThrough(offTheRoad, along(at(0, 0), at(540, 0))))).toBe(false);
  });

  it('is missed once the user clearly leaves it behind', () => {
    expect(hasMissedWaypoint(rideThrough(offTheRoad, along(at(0, 0), at(650, 0))))).toBe(true);
  });

  it('is not missed by someone who never came towards it', () => {
    expect(hasMissedWaypoint(rideThrough(offTheRoad, along(at(0, 0), at(-900, 0))))).toBe(false);
  });

  it('is not missed when a distant road winds away for a while', () => {
    const ride = rideThrough([at(5000, 0)], along(at(0, 0), at(1000, 0), at(600, 100)));

    expect(hasMissedWaypoint(ride)).toBe(false);
  });

  it('stays unreached when the ride goes on from the next', () => {
    expect(rideThrough(offTheRoad, along(at(0, 0), at(1500, 0))).reachedSeqs).toEqual([1, 2]);
  });

  it('can still be reached by turning back', () => {
    const ride = rideThrough(offTheRoad, along(at(0, 0), at(700, 0), at(500, 70)));

    expect(ride.reachedSeqs).toEqual([0]);
  });

  it('is not skipped for a waypoint more than three and 500 m ahead', () => {
    const detour = [
      at(500, 70),
      at(500, 900),
      at(700, 900),
      at(900, 900),
      at(1000, 0),
      at(2000, 0),
    ];

    expect(rideThrough(detour, along(at(0, 0), at(1100, 0))).reachedSeqs).toEqual([]);
  });

  it('is skipped for any waypoint within 500 m', () => {
    const aside = Array.from({ length: 8 }, (_, index) => at(200 + 25 * index, 50));

    const ride = rideThrough([...aside, at(450, 0), at(2000, 0)], along(at(0, 0), at(500, 0)));

    expect(ride.reachedSeqs).toEqual([8]);
  });

  it('is passed within one long move, as under energy saver', () => {
    const fixes = [fixAt(at(0, 0), 0), fixAt(at(460, 0), 20_000)];

    const ride = rideThrough([at(150, 0), at(300, 45), at(450, 0), at(600, 0)], fixes);

    expect(ride.reachedSeqs).toEqual([0, 2]);
  });

  it('does not stall a ride that starts just past it', () => {
    expect(rideThrough(offTheRoad, along(at(700, 0), at(1500, 0))).reachedSeqs).toEqual([1, 2]);
  });

  it('does not stall a ride that comes out of a tunnel far beyond it', () => {
    const posts = Array.from({ length: 30 }, (_, index) => at(100 * index, 0));

    const ride = rideThrough(posts, along(at(0, 0), at(2900, 0)).toSpliced(100, 300));

    expect(ride.state).toBe('finished');
  });

  it('is skipped for the crossing of a figure of eight, though the finish lies there too', () => {
    const eight = [at(0, 0), at(1000, 0), at(500, 70), at(0, 0), at(-1000, 0), at(0, 0)];

    expect(rideThrough(eight, along(at(0, 0), at(1000, 0), at(-100, 0))).reachedSeqs).toEqual([
      0, 1, 3,
    ]);
  });

  it('is still missed after a pause', () => {
    const missed = rideThrough(offTheRoad, along(at(0, 0), at(650, 0)));

    expect(hasMissedWaypoint(resume(pause(missed, 0, 'user'), 0))).toBe(true);
  });

  it('does not end a loop when the user turns back to its start', () => {
    const loop = [at(0, 0), at(1000, 0), at(0, 25), at(0, 0)];

    expect(rideThrough(loop, along(at(-200, 0), at(800, 0), at(0, 0))).state).toBe('active');
  });

  it('does not end a ride that the user takes back to where they set off', () => {
    const outAndHome = [at(1000, 0), at(0, 0)];

    expect(rideThrough(outAndHome, along(at(0, 0), at(800, 0), at(0, 0))).state).toBe('active');
  });
});

describe('going back to a reached waypoint', () => {
  const waypoints = [at(0, 0), at(300, 0), at(900, 0)];
  const wentBack = chooseWaypoint(rideThrough(waypoints, [fixAt(at(0, 0), 0)]), 0);
  const activeAfter = (...corners) =>
    rideThrough(waypoints, travel(corners, { startAt: 1000 }), wentBack).activeWaypointSeq;

  it('keeps it active inside its radius', () => {
    expect(activeAfter(at(0, 0), at(20, 0))).toBe(0);
  });

  it('keeps it active while the user passes the next one', () => {
    expect(activeAfter(at(0, 0), at(400, 0))).toBe(0);
  });

  it('does not stop later waypoints from being missed', () => {
    const reachedTwo = { ...wentBack, reachedSeqs: [0, 1] };
    const fixes = travel([at(0, 80), at(0, 0), at(300, 70), at(900, 0)], { startAt: 60_000 });

    expect(rideThrough(waypoints, fixes, reachedTwo).state).toBe('finished');
  });

  it('moves on once the user has left and returned', () => {
    expect(activeAfter(at(0, 0), at(0, 80), at(0, 0))).toBe(1);
  });
});
