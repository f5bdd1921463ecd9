import * as fc from 'fast-check';

import { at } from '@dev/samples/terrain';

import { simplifyLine } from './simplify';
import { sketchOf } from './sketch';
import { closestPass } from './sphere';

describe('simplifyLine', () => {
  it('keeps only the ends and the bend', () => {
    const line = [at(0, 0), at(500, 5), at(1000, 0), at(1000, 500), at(1000, 1000)];

    expect(simplifyLine(line, 20)).toEqual([at(0, 0), at(1000, 0), at(1000, 1000)]);
  });

  it('leaves no point further from the result than the tolerance', () => {
    const offsetM = fc.integer({ min: -500, max: 500 });
    const lines = fc.array(fc.tuple(offsetM, offsetM), {
      minLength: 2,
      maxLength: 60,
      size: 'max',
    });

    const holds = fc.property(lines, (corners) => {
      const line = corners.map(([east, north]) => at(east, north));
      const kept = simplifyLine(line, 50);
      const gapM = (point) =>
        Math.min(...kept.slice(1).map((to, i) => closestPass(point, kept[i], to).gapM));
      expect(Math.max(...line.map(gapM))).toBeLessThan(50.1);
    });

    fc.assert(holds, { seed: 2 });
  });

  it('survives a zigzag too long to recurse over', () => {
    const zigzag = Array.from({ length: 12_000 }, (_, index) => at(300 * (index % 2), 60 * index));

    expect(simplifyLine(zigzag, 20)).toHaveLength(12_000);
  });
});

describe('sketchOf', () => {
  it('fits a route to the square, north up', () => {
    const sketch = sketchOf([at(0, 0), at(1000, 0), at(1000, 500)], []);

    expect(sketch.legsPath).toBe('M0 75L100 75L100 25');
  });

  it('puts a lone waypoint in the middle', () => {
    expect(sketchOf([at(0, 0)], []).beads).toEqual([{ x: 50, y: 50 }]);
  });

  it('draws a route across 180° from west to east', () => {
    const route = [
      { lat: 0, lon: 179 },
      { lat: 0, lon: -179 },
    ];

    expect(sketchOf(route, []).legsPath).toBe('M0 50L100 50');
  });
});
