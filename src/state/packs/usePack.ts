import { useStore } from 'zustand';

import { packFor, type Pack } from '@core/tiles/pack';
import { useApp } from '@state/context';

export function usePack(roadbookId: string): Pack | undefined {
  return useStore(useApp().packs.store, ({ packs }) => packFor(packs, roadbookId));
}
