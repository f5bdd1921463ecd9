import { runningTotalsM } from '@core/geo/sphere';
import { at } from '@dev/samples/terrain';

import { nearestSeq } from './nearest';

function nearestOf(line, here) {
  const targets = runningTotalsM(line).map((alongM, seq) => ({ ...line[seq], seq, alongM }));
  return nearestSeq(targets, here);
}

it('picks the nearest waypoint', () => {
  expect(nearestOf([at(0, 0), at(1000, 0), at(2000, 0)], at(1400, 100))).toBe(1);
});

it('picks the start of a loop, though its finish is a little nearer', () => {
  expect(nearestOf([at(0, 0), at(1000, 0), at(0, 150)], at(0, 140))).toBe(0);
});

it('does not take a close neighbour for an earlier pass', () => {
  expect(nearestOf([at(0, 0), at(20, 0), at(40, 0), at(60, 0)], at(41, 5))).toBe(2);
});
