import type { Fix } from '@core/ride/fix';
import type { CompassReading } from '@core/ride/heading';
import type { Sampling } from '@core/ride/sampling';

import type { Stop } from './device';

export interface LocationAccess {
  foreground: 'granted' | 'unasked' | 'denied' | 'approximate' | 'servicesOff';
  /** The permission that both systems call "always". */
  background: 'granted' | 'unasked' | 'denied';
}

export interface LocationSource {
  /** Never shows a dialog. */
  checkAccess(): Promise<LocationAccess>;
  askForForeground(): Promise<unknown>;
  askForBackground(): Promise<unknown>;
  /** The place where the user can mend what `checkAccess` reports. */
  openSystemSettings(): Promise<void>;
  watch(sampling: Sampling, onFix: (fix: Fix) => void, onError: () => void): Promise<Stop>;
  /** Call while the entry module loads: the system may start the app for this alone. */
  handleBackgroundFixes(handler: (fixes: Fix[]) => Promise<void>): void;
  /** Only while the app is on screen. Starting again changes the sampling. */
  startBackground(sampling: Sampling): Promise<void>;
  /** Safe when nothing is running. */
  stopBackground(): Promise<void>;
}

export interface Compass {
  /** Stays silent on a device with no magnetometer. */
  watch(onReading: (reading: CompassReading) => void): Stop;
}
