import { roundScale } from './scale';

// At zoom 14, a point on the screen is 9.54 m of the equator.
it.each([
  ['metric', '500 m', 52],
  ['imperial', '0.5 mi', 84],
  ['nautical', '0.2 NM', 39],
])('in %s units, draws %s as %d points', (units, text, width) => {
  expect(roundScale(0, 14, units)).toEqual({ text, width: expect.closeTo(width, 0) });
});
