import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Settings, Units } from '@core/settings';

import type { App } from './app';
import type { LiveRide } from './ride/store';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs an AppContext above it');
  return app;
}

export function useSettings(): Settings {
  return useStore(useApp().settings.store);
}

export function useUnits(): Units {
  return useStore(useApp().settings.store, (settings) => settings.units);
}

export function useLiveRide<T>(select: (live: LiveRide) => T): T {
  return useStore(useApp().ride.store, select);
}
