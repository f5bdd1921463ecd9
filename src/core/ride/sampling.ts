import type { Settings } from '@core/settings';

/** What to ask of the receiver. */
export interface Sampling {
  accuracy: 'best' | 'high' | 'balanced';
  intervalMs: number;
  distanceFilterM: number;
}

export const FULL_SAMPLING: Sampling = { accuracy: 'best', intervalMs: 1000, distanceFilterM: 0 };
const SAVER_HIGH: Sampling = { accuracy: 'high', intervalMs: 10_000, distanceFilterM: 10 };
const SAVER_BALANCED: Sampling = { ...SAVER_HIGH, accuracy: 'balanced' };

/** "Balanced" fixes are about this good, so a tighter requirement would ignore them all. */
const BALANCED_ACCURACY_M = 100;

export function samplingFor({ energySaver, requiredAccuracyM }: Settings): Sampling {
  if (!energySaver) return FULL_SAMPLING;
  return requiredAccuracyM >= BALANCED_ACCURACY_M ? SAVER_BALANCED : SAVER_HIGH;
}
