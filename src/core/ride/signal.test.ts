import { DEFAULT_SETTINGS } from '@core/settings';
import { at, fixAt } from '@dev/samples/terrain';

import { FULL_SAMPLING, samplingFor } from './sampling';
import { signalOf } from './signal';

const saver = (requiredAccuracyM) =>
  samplingFor({ ...DEFAULT_SETTINGS, energySaver: true, requiredAccuracyM });
const fixGoing = (speedMs) => fixAt(at(0, 0), 0, { speedMs });

it('asks for the best fix every second by default', () => {
  expect(samplingFor(DEFAULT_SETTINGS)).toEqual({
    accuracy: 'best',
    intervalMs: 1000,
    distanceFilterM: 0,
  });
});

it.each([
  [50, 'high'],
  [100, 'balanced'],
])('saves energy at a required %d m with %s accuracy', (requiredM, accuracy) => {
  expect(saver(requiredM)).toEqual({ accuracy, intervalMs: 10_000, distanceFilterM: 10 });
});

it('calls the signal lost when fixes stop', () => {
  expect(signalOf(fixGoing(1), 11_000, FULL_SAMPLING, 25)).toBe('lost');
});

it('takes silence under energy saver for standing still', () => {
  expect(signalOf(fixGoing(1), 600_000, saver(25), 25)).toBe('good');
});

it('takes silence at speed for a lost signal, even under energy saver', () => {
  expect(signalOf(fixGoing(25), 60_000, saver(25), 25)).toBe('lost');
});
