import { at, place, roadbook } from '@dev/samples/terrain';

import { reversed } from './reverse';

it('renames only the waypoints whose names told their order', () => {
  const waypoints = ['Start', 'WP 2', 'Mill', 'Finish'].map((name) => place(name, 0, 0));

  expect(reversed(roadbook(waypoints)).waypoints.map(({ name }) => name)).toEqual([
    'Start',
    'Mill',
    'WP 3',
    'Finish',
  ]);
});

it('turns the segments and their points round', () => {
  const [a, b, c] = [at(0, 0), at(1, 0), at(2, 0)];

  expect(reversed(roadbook([], { track: [[a, b], [c]] })).track).toEqual([[c], [b, a]]);
});

it('keeps a long name within the limit', () => {
  expect(reversed(roadbook([], { name: 'a'.repeat(80) })).name).toMatch(/^a{68}… \(reversed\)$/);
});
