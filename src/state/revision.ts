import { createStore } from 'zustand';

import type { Database } from '@data/database';

/** Counts the writes that screens show, so that `useStored` knows when to read again. */
export function createRevision(database: Database) {
  const store = createStore(() => 0);
  const bump = () => store.setState((count) => count + 1);

  const write: Database['write'] = async (work) => {
    const result = await database.write(work);
    bump();
    return result;
  };

  return { store, bump, write };
}

export type Revision = ReturnType<typeof createRevision>;
