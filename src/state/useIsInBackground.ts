import { useSyncExternalStore } from 'react';

import { useApp } from './context';

export function useIsInBackground(): boolean {
  const { visibility } = useApp().services;
  return useSyncExternalStore(visibility.watch, visibility.isInBackground);
}
