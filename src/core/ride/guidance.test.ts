import { at } from '@dev/samples/terrain';
import { ford, gate, mill } from '@dev/testing/fixtures';
import { freshRide } from '@dev/testing/rideThrough';

import { guidanceFor } from './guidance';

const waypoints = [gate, ford, mill].map((place, seq) => ({ ...place, seq, alongM: 1000 * seq }));
const ride = freshRide(waypoints);

it('has no leg before the first waypoint', () => {
  expect(guidanceFor(ride, waypoints, at(0, 0)).legM).toBeNull();
});

it('stops the share of the total at 100%', () => {
  expect(guidanceFor({ ...ride, distanceDoneM: 2600 }, waypoints, null).shareDone).toBe(1);
});

it('has no share of a total of zero', () => {
  expect(guidanceFor(ride, waypoints.slice(0, 1), null).shareDone).toBeNull();
});
