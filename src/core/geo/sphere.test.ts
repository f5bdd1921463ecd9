import * as fc from 'fast-check';

import { at } from '@dev/samples/terrain';

import { signedDeg, turnDeg } from './angles';
import { between } from './position';
import { bearingDeg, closestPass, distanceM, runningTotalsM } from './sphere';

const anywhere = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

describe('distanceM', () => {
  it('makes a quarter of the globe out of a radius of 6,371,008 m', () => {
    expect(distanceM({ lat: 0, lon: 0 }, { lat: 90, lon: 0 })).toBeCloseTo(10_007_555.96, 1);
  });

  it('takes the short way across 180°', () => {
    expect(distanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195, 0);
  });

  it('is never shortened by a detour', () => {
    const holds = fc.property(anywhere, anywhere, anywhere, (a, b, via) => {
      expect(distanceM(a, b)).toBeLessThanOrEqual(distanceM(a, via) + distanceM(via, b) + 1);
    });

    fc.assert(holds, { seed: 1 });
  });
});

describe('bearingDeg', () => {
  it.each([
    [0, { lat: 1, lon: 0 }],
    [90, { lat: 0, lon: 1 }],
    [180, { lat: -1, lon: 0 }],
    [270, { lat: 0, lon: -1 }],
  ])('is %d° from the origin to %j', (expected, to) => {
    expect(bearingDeg({ lat: 0, lon: 0 }, to)).toBeCloseTo(expected);
  });

  it('sets off on the great circle, not along the parallel', () => {
    expect(bearingDeg({ lat: 45, lon: 0 }, { lat: 45, lon: 90 })).toBeCloseTo(54.74, 2);
  });
});

describe('closestPass', () => {
  it('finds the foot of the perpendicular', () => {
    const pass = closestPass(at(250, 40), at(0, 0), at(1000, 0));

    expect(pass).toEqual({ gapM: expect.closeTo(40, 1), share: expect.closeTo(0.25, 3) });
  });

  it('stops at the end of the line', () => {
    expect(closestPass(at(1030, 40), at(0, 0), at(1000, 0)).gapM).toBeCloseTo(50, 1);
  });

  it('works across 180°', () => {
    const pass = closestPass({ lat: 0, lon: 180 }, { lat: 0, lon: 179.9 }, { lat: 0, lon: -179.9 });

    expect(pass.gapM).toBeCloseTo(0);
  });
});

it('totals the legs up to each point', () => {
  const totalsM = runningTotalsM([at(0, 0), at(300, 0), at(300, 400)]);

  expect(totalsM.map(Math.round)).toEqual([0, 300, 700]);
});

it('turns clockwise through north', () => {
  expect(turnDeg(10, 350)).toBe(20);
});

it('gives a turn past 180° as a turn to the left', () => {
  expect(signedDeg(270)).toBe(-90);
});

it('goes between two positions by the short way', () => {
  expect(between({ lat: 0, lon: 178 }, { lat: 0, lon: -176 }, 0.5).lon).toBe(-179);
});
