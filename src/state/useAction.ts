import { useCallback, useRef, useState } from 'react';

import { causeOf } from '@core/result';

/** Runs what a button does, one at a time, and keeps the words for a failure. */
export function useAction() {
  const [error, setError] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  // State alone would let a quick second tap through before the next render.
  const isRunning = useRef(false);

  const run = useCallback(async (failure: string, work: () => Promise<unknown>) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setError(null);
    try {
      await work();
    } catch (thrown) {
      setError(`${failure} ${causeOf(thrown)}`);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }, []);

  return { run, error, isBusy, clearError: () => setError(null) };
}

export type Action = ReturnType<typeof useAction>;
