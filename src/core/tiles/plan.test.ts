import * as fc from 'fast-check';

import { between } from '@core/geo/position';
import { at } from '@dev/samples/terrain';

import { countTiles } from './coverage';
import { estimatePack, firstOffer, planStrips } from './plan';
import { tileAt } from './tile';

const box = { shape: 'box', maxZoom: 16 };
const corridor = { shape: 'corridor', maxZoom: 16 };
const walk = [[at(0, 0), at(5000, 5000)]];
const tour = [[at(0, 0), at(200_000, 200_000)]];

const stripsHolding = (strips, tile) =>
  strips.filter(
    ({ z, x, fromY, toY }) => z === tile.z && x === tile.x && fromY <= tile.y && tile.y <= toY,
  );

it('numbers tiles as map servers do', () => {
  expect(tileAt({ lat: 51.5, lon: -0.12 }, 10)).toEqual({ z: 10, x: 511, y: 340 });
});

it('covers zooms 8 to 16', () => {
  expect([...new Set(planStrips(walk, box).map(({ z }) => z))]).toEqual([
    8, 9, 10, 11, 12, 13, 14, 15, 16,
  ]);
});

it.each([
  [1990, 1],
  [2500, 0],
])('at %d m outside the route’s box, holds the tile %d times', (outsideM, times) => {
  const tile = tileAt(at(-outsideM, 5000 + outsideM), 16);

  expect(stripsHolding(planStrips(walk, box), tile)).toHaveLength(times);
});

it('offers a short route its box', () => {
  expect(firstOffer(walk)).toEqual(box);
});

it('offers a long route a corridor', () => {
  expect(firstOffer(tour)).toEqual(corridor);
});

it('holds every tile within 2 km of a corridor’s route exactly once', () => {
  const offsetM = fc.integer({ min: -9, max: 9 }).map((km) => km * 1000);
  const corner = fc.tuple(offsetM, offsetM).map(([east, north]) => at(east, north));
  const share = fc.double({ min: 0, max: 1, noNaN: true });

  const holds = fc.property(corner, corner, corner, share, fc.nat(359), (a, b, c, along, deg) => {
    const onRoute = between(a, b, along);
    const aside = at(1980 * Math.sin(deg), 1980 * Math.cos(deg));
    const spot = {
      lat: onRoute.lat + aside.lat - at(0, 0).lat,
      lon: onRoute.lon + aside.lon - at(0, 0).lon,
    };
    expect(stripsHolding(planStrips([[a, b, c]], corridor), tileAt(spot, 16))).toHaveLength(1);
  });

  fc.assert(holds, { seed: 5, numRuns: 300 });
});

it('leaves out of a corridor the land 3 km from the route', () => {
  expect(stripsHolding(planStrips(tour, corridor), tileAt(at(50_000, 54_300), 16))).toEqual([]);
});

it.each([box, corridor])('takes the short way across 180° as a $shape', (choice) => {
  const strait = (lon) => [
    [
      { lat: -17, lon: lon - 0.01 },
      { lat: -17, lon: 0.01 - lon },
    ],
  ];

  expect(countTiles(planStrips(strait(180), choice))).toBe(
    countTiles(planStrips(strait(0), choice)),
  );
});

it('refuses more than 100,000 tiles', () => {
  expect(estimatePack(tour, box, null).refusal).toBe(
    'This map needs more than the limit of 100,000 tiles.',
  );
});

it('accepts the same area at a lower top zoom', () => {
  expect(estimatePack(tour, { ...box, maxZoom: 14 }, null).refusal).toBeNull();
});

it('refuses more than the free space', () => {
  expect(estimatePack(walk, box, 2e6).refusal).toBe('The phone has only 2.0 MB free.');
});
