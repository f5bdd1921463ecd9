import { at, fixAt } from '@dev/samples/terrain';

import { chooseHeading, NORTH_UP } from './heading';

const compass = { deg: 200, source: 'compass' };
const course = { deg: 90, source: 'course' };
const eastAt = (speedMs) => fixAt(at(0, 0), 0, { speedMs, courseDeg: 90 });

it('uses the GPS course above 1 m/s', () => {
  expect(chooseHeading(compass, eastAt(1.1), compass)).toEqual(course);
});

it('uses the compass below 1 m/s', () => {
  expect(chooseHeading(compass, eastAt(0.9), compass)).toEqual(compass);
});

it('keeps the course through a dip in walking pace', () => {
  expect(chooseHeading(course, eastAt(0.9), compass)).toEqual(course);
});

it('goes back to the compass on slowing down', () => {
  expect(chooseHeading(course, eastAt(0.5), compass)).toEqual(compass);
});

it('uses the compass when a fast fix has no course', () => {
  expect(chooseHeading(course, { ...eastAt(5), courseDeg: null }, compass)).toEqual(compass);
});

it('is north up with neither', () => {
  expect(chooseHeading(course, null, null)).toBe(NORTH_UP);
});
