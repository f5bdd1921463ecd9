import { durationMeasure, shareMeasure, speedMeasure } from './measures';
import { accuracyText, directionText, distanceText, measureText, turnText } from './words';

it.each([
  [30, 'metric', '30 m'],
  [999.6, 'metric', '1.0 km'],
  [62_606, 'metric', '62.6 km'],
  [6_141_677, 'metric', '6142 km'],
  [160, 'imperial', '525 ft'],
  [161, 'imperial', '0.10 mi'],
  [48_280, 'imperial', '30.0 mi'],
  [30, 'nautical', '0.016 NM'],
  [1852, 'nautical', '1.00 NM'],
  [null, 'metric', '—'],
])('writes %s m in %s units as "%s"', (metres, units, expected) => {
  expect(distanceText(metres, units)).toBe(expected);
});

it.each([
  ['metric', '36.0 km/h'],
  ['imperial', '22.4 mph'],
  ['nautical', '19.4 kn'],
])('writes 10 m/s in %s units as "%s"', (units, expected) => {
  expect(measureText(speedMeasure(10, units))).toBe(expected);
});

it.each([
  ['imperial', '±33 ft'],
  ['nautical', '±10 m'],
])('writes an accuracy of 10 m in %s units as "%s"', (units, expected) => {
  expect(accuracyText(10, units)).toBe(expected);
});

it.each([
  [47.2, '047°'],
  [359.7, '000°'],
])('writes a direction of %d as "%s"', (deg, expected) => {
  expect(directionText(deg)).toBe(expected);
});

it.each([
  [10, 'Ahead'],
  [351, 'Ahead'],
  [36, 'Right 35°'],
  [280, 'Left 80°'],
])('calls a clockwise turn of %d° "%s"', (deg, expected) => {
  expect(turnText(deg)).toBe(expected);
});

it.each([
  [65_000, '1:05 min'],
  [3_900_000, '1:05 h'],
])('writes %d ms as "%s"', (ms, expected) => {
  expect(measureText(durationMeasure(ms))).toBe(expected);
});

it('does not round a share up to 100%', () => {
  expect(shareMeasure(0.999).value).toBe('99');
});
