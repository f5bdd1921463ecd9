import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Fix } from '@core/ride/fix';
import { FULL_SAMPLING } from '@core/ride/sampling';
import { useApp } from '@state/context';
import { keepWatching } from '@state/keepWatching';
import { useIsInBackground } from '@state/useIsInBackground';
import { useLocationAccess } from '@state/useLocationAccess';
import { accessBanner } from '@ui/accessBanner';

/** The newest fix while the editor is on screen, whatever energy saver says, or why there is none. */
export function usePosition() {
  const { services, access: permissions } = useApp();
  const { location } = services;
  const access = useLocationAccess();
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  const [fix, setFix] = useState<Fix | null>(null);
  const canWatch = access.foreground === 'granted' && isFocused && !isInBackground;

  useEffect(
    () => (canWatch ? keepWatching(location, FULL_SAMPLING, setFix) : undefined),
    [canWatch, location],
  );

  const ask = permissions.askForForeground;
  const obstacle = accessBanner(access, { ask, openSystemSettings: location.openSystemSettings });
  return { fix, ask, obstacle };
}
