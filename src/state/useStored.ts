import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { causeOf, type Loadable } from '@core/result';

import { useApp } from './context';

/** Reads from the database, and again after each change. The old value shows in the meantime. */
export function useStored<T>(read: (id: string) => Promise<T>, id = ''): Loadable<T> {
  const { revision } = useApp();
  const count = useStore(revision.store);
  const [stored, setStored] = useState<Loadable<T>>({ status: 'loading' });

  useEffect(() => {
    let isWanted = true;
    const show = (next: Loadable<T>) => isWanted && setStored(next);
    read(id).then(
      (value) => show({ status: 'ready', value }),
      (error: unknown) => show({ status: 'failed', cause: causeOf(error), retry: revision.bump }),
    );
    return () => {
      isWanted = false;
    };
  }, [read, id, revision, count]);

  return stored;
}
