import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { LocationAccess } from '@core/ports/location';

import { useApp } from './context';
import { useIsInBackground } from './useIsInBackground';

/** Android's quick settings turn location off and on with no event for us. */
const CHECK_EVERY_MS = 5000;

/** For a screen that uses location: keeps the state of the permissions up to date. */
export function useLocationAccess(): LocationAccess {
  const { access } = useApp();
  const isInBackground = useIsInBackground();

  useEffect(() => {
    if (isInBackground) return;
    const timer = setInterval(() => void access.refresh(), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [access, isInBackground]);

  return useStore(access.store);
}
