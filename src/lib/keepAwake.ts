import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Stop } from '@core/ports/device';

export function keepAwake(): Stop {
  // A tag of its own, since a ride and a download can each hold the screen on.
  const tag = randomUUID();
  // Both reject once Android has destroyed the activity, when there is no screen to hold on.
  void Promise.allSettled([activateKeepAwakeAsync(tag)]);
  return () => void Promise.allSettled([deactivateKeepAwake(tag)]);
}
