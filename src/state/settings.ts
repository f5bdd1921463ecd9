import { createStore } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@core/settings';
import type { Database } from '@data/database';
import { readSettings, writeSettings } from '@data/settings';

export function createPreferences(database: Database) {
  const store = createStore(() => DEFAULT_SETTINGS);

  return {
    store,

    async load(): Promise<void> {
      store.setState(await database.read(readSettings));
    },

    async change(changes: Partial<Settings>): Promise<void> {
      await database.write(async (sql) => {
        await writeSettings(sql, { ...(await readSettings(sql)), ...changes });
      });
      store.setState(changes);
    },
  };
}

export type Preferences = ReturnType<typeof createPreferences>;
