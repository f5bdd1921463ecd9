import { watchHeadingAsync, type LocationHeadingObject } from 'expo-location';
import { Magnetometer } from 'expo-sensors';
import pLimit from 'p-limit';

import { RADIANS_PER_DEGREE, wrapDeg } from '@core/geo/angles';
import type { Stop } from '@core/ports/device';
import type { Compass } from '@core/ports/location';
import type { CompassReading } from '@core/ride/heading';

type OnReading = (reading: CompassReading) => void;

const FALL_BACK_AFTER_MS = 2000;
const MAGNETOMETER_INTERVAL_MS = 200;

/** Only one heading watch works at a time, so the last must end before the next starts. */
const headingQueue = pLimit(1);

function toReading({ trueHeading, magHeading }: LocationHeadingObject): CompassReading {
  // Exactly -1 means unknown. Android's other negative values are real.
  return trueHeading === -1
    ? { deg: wrapDeg(magHeading), source: 'magnetic' }
    : { deg: wrapDeg(trueHeading), source: 'compass' };
}

function watchSystemHeading(onReading: OnReading): Stop {
  const start = () => watchHeadingAsync((heading) => onReading(toReading(heading)));
  // A watch that will not start is a silent one, and the magnetometer takes over.
  const watch = headingQueue(start).catch(() => null);
  return () => void headingQueue(async () => (await watch)?.remove());
}

/** Right only while the phone lies flat: the raw field has no tilt correction. */
function watchMagnetometer(onReading: OnReading): Stop {
  Magnetometer.setUpdateInterval(MAGNETOMETER_INTERVAL_MS);
  const subscription = Magnetometer.addListener(({ x, y }) => {
    onReading({ deg: wrapDeg(Math.atan2(-x, y) / RADIANS_PER_DEGREE), source: 'magnetic' });
  });
  return () => subscription.remove();
}

export const compass: Compass = {
  watch(onReading) {
    let stopMagnetometer: Stop | null = null;
    const timer = setTimeout(() => {
      stopMagnetometer = watchMagnetometer(onReading);
    }, FALL_BACK_AFTER_MS);

    function dropFallback(): void {
      clearTimeout(timer);
      stopMagnetometer?.();
      stopMagnetometer = null;
    }

    const stopHeading = watchSystemHeading((reading) => {
      dropFallback();
      onReading(reading);
    });

    return () => {
      dropFallback();
      stopHeading();
    };
  },
};
