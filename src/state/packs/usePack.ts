import { useStore } from 'zustand';

import type { Pack } from '@core/tiles/pack';
import { useApp } from '@state/context';

export function usePack(roadbookId: string): Pack | undefined {
  return useStore(useApp().packs.store, ({ packs }) =>
    packs.find((pack) => pack.roadbookId === roadbookId),
  );
}
