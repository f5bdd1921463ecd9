import { place } from '@dev/samples/terrain';

import { checkWaypointForm, fieldsOf } from './waypointForm';

const hut = place('Hut', 123, 456, { elevationM: 812 });
const check = (typed) => checkWaypointForm({ ...fieldsOf(hut), ...typed }, hut);

it('keeps the exact position and the elevation when only the name changes', () => {
  expect(check({ name: ' Refuge ' }).place).toEqual({ ...hut, name: 'Refuge' });
});

it('forgets the elevation when the place moves', () => {
  expect(check({ lat: '40' }).place.elevationM).toBeNull();
});

it('lets a pasted pair overrule the other field', () => {
  expect(check({ lat: 'nonsense', lon: '48.5, 2.25' }).position).toEqual({ lat: 48.5, lon: 2.25 });
});

it.each([
  ['', 'Enter a name.'],
  ['a'.repeat(60), undefined],
  ['a'.repeat(61), 'This name has 61 characters. The limit is 60.'],
])('for the name "%s" says: %s', (name, error) => {
  expect(check({ name }).errors.name).toBe(error);
});
