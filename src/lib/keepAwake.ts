import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Stop } from '@core/ports/device';

const TAG = 'ride';

export function keepAwake(): Stop {
  // Both reject once Android has destroyed the activity, when there is no screen to hold on.
  void Promise.allSettled([activateKeepAwakeAsync(TAG)]);
  return () => void Promise.allSettled([deactivateKeepAwake(TAG)]);
}
