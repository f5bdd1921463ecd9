import { at, fixAt } from '@dev/samples/terrain';
import { rideThrough } from '@dev/testing/rideThrough';

const road = [at(-5000, 0), at(5000, 0)];
const asideBy = (gapsM) => gapsM.map((gapM, index) => fixAt(at(0, gapM), index * 10_000));
const offTrackM = (fixes) => rideThrough(road, fixes).offTrackM;

it.each([
  ['is not off a track never joined', [500, 41, 200], null],
  ['is still on it at 75 m', [0, 74], null],
  ['is off it past 75 m', [0, 76], expect.closeTo(76)],
  ['stays off it until within 40 m', [0, 100, 41], expect.closeTo(41)],
  ['is back on it within 40 m', [0, 100, 39], null],
])('%s', (_, gapsM, expected) => {
  expect(offTrackM(asideBy(gapsM))).toEqual(expected);
});

it('is never put off the track by a weak fix', () => {
  const [on, off] = asideBy([0, 300]);

  expect(offTrackM([on, { ...off, accuracyM: 60 }])).toBeNull();
});
