import { watchHeadingAsync } from 'expo-location';
import { Magnetometer } from 'expo-sensors';

import { compass } from './compass';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));
jest.mock('expo-sensors', () => ({
  Magnetometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));
jest.useFakeTimers();

async function watchFor(ms) {
  const watch = {
    onReading: jest.fn(),
    heading: { remove: jest.fn() },
    field: { remove: jest.fn() },
  };
  watchHeadingAsync.mockResolvedValue(watch.heading);
  Magnetometer.addListener.mockReturnValue(watch.field);
  const stop = compass.watch(watch.onReading);
  await jest.advanceTimersByTimeAsync(ms);
  return { ...watch, stop, reportHeading: watchHeadingAsync.mock.calls[0][0] };
}

it.each([
  [
    { trueHeading: 92, magHeading: 90 },
    { deg: 92, source: 'compass' },
  ],
  [
    { trueHeading: -8, magHeading: 4 },
    { deg: 352, source: 'compass' },
  ],
  [
    { trueHeading: -1, magHeading: 90 },
    { deg: 90, source: 'magnetic' },
  ],
])('reads %j as %j', async (heading, expected) => {
  const { onReading, reportHeading } = await watchFor(0);

  reportHeading(heading);

  expect(onReading).toHaveBeenCalledWith(expected);
});

it('falls back to the magnetometer, where north on the left means facing east', async () => {
  const { onReading } = await watchFor(2000);

  Magnetometer.addListener.mock.calls[0][0]({ x: -20, y: 0, z: -40 });

  expect(onReading).toHaveBeenCalledWith({ deg: 90, source: 'magnetic' });
});

it('drops the magnetometer when a heading comes after all', async () => {
  const { field, reportHeading } = await watchFor(2000);

  reportHeading({ trueHeading: 92, magHeading: 90 });

  expect(field.remove).toHaveBeenCalled();
});

it('ends the heading watch when stopped', async () => {
  const { heading, stop } = await watchFor(0);

  stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(heading.remove).toHaveBeenCalled();
});
